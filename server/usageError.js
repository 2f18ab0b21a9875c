/** A fault that whoever runs a command can mend. It is printed as its message, with no stack. */
export class UsageError extends Error {}
