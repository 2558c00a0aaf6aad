export const EVERYONE = ['admin', 'office', 'supervisor', 'worker'];
export const APPROVERS = ['admin', 'office', 'supervisor'];
export const OFFICE = ['admin', 'office'];
export const ADMIN = ['admin'];

export const isAdmin = (user) => user.role === 'admin';
export const isOffice = (user) => OFFICE.includes(user.role);
export const isApprover = (user) => APPROVERS.includes(user.role);

/** Office is in charge of every gang, and of hours worked outside one. */
export const inChargeOf = (user, gangId) =>
  isOffice(user) || (user.role === 'supervisor' && user.led_gang_ids.includes(gangId));
