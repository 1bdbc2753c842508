/** A rejected input. `message` is written for the user and is displayed unchanged. */
export class ValidationError extends Error {
  override name = 'ValidationError';
}
