/** An error whose cause the user can act on. `message` is technical; `userMessage` is shown. */
export class UserFacingError extends Error {
  constructor(
    message: string,
    readonly userMessage: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

/** A failed request. A transient one may succeed unchanged later; any other is a refusal. */
export class BackendError extends UserFacingError {
  constructor(
    readonly code: string,
    readonly isTransient: boolean,
    userMessage: string,
    options?: ErrorOptions,
  ) {
    super(`Backend request failed with code "${code}"`, userMessage, options);
  }
}
