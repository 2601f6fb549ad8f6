/** A fault that the developer can mend. Its message is one line, and names the remedy. */
export class SetupError extends Error {}
