/** Input or an action that a rule turns down. The message is written for the person who gave it. */
export class Refusal extends Error {
  constructor(
    readonly code: string,
    message: string,
    /** The input at fault, so that a form can show the message beside it. */
    readonly field?: string,
  ) {
    super(message);
  }
}
