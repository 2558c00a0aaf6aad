// Written out here rather than taken from rules/, so that a mistake there fails a test.
export const ADMIN = ['admin'];
export const OFFICE = [...ADMIN, 'office'];

/** The office and the supervisor of the gang in question. */
export const IN_CHARGE = [...OFFICE, 'supervisor'];
export const APPROVERS = [...IN_CHARGE, 'other supervisor'];

/** Those in charge, and the worker whose own record it is. */
export const CONCERNED = [...IN_CHARGE, 'worker'];
export const ON_THE_JOB = [...CONCERNED, 'workmate'];
export const STAFF = [...ON_THE_JOB, 'other supervisor', 'other worker'];

export const SIGNED_IN = [...STAFF, 'no company'];
export const ANYONE = [...SIGNED_IN, 'leaver', 'signed out'];
