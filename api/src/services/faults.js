/** Logs a fault that is not the caller's. Only the message and the stack: a database error also carries the values that it was given. */
export const reportFault = (error, where) => console.error(`${where}: ${error.message}\n${error.stack}`);
