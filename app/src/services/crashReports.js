export const startCrashReports = () => {};

export const reportFailedSync = () => {};
