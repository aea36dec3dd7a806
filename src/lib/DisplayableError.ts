/** An expected failure whose `message` and `title` are written for the user. */
export class DisplayableError extends Error {
  constructor(
    message: string,
    readonly title?: string,
  ) {
    super(message);
    this.name = 'DisplayableError';
  }
}
