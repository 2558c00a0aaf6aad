/** A fault that whoever runs the command can mend. It is printed without a stack trace. */
export class StartupError extends Error {}
