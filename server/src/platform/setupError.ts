/** Something the operator can put right. Commands print it with no stack. */
export class SetupError extends Error {}
