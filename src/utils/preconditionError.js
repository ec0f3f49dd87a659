/** An operation that the app refuses without asking the server. `code` selects the text to show. */
export class PreconditionError extends Error {
  constructor(code, message) {
    super(message);
    this.name = 'PreconditionError';
    this.code = code;
  }
}
