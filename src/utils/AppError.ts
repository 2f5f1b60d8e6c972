export type ErrorCode =
  // Any abortable operation
  | 'canceled'
  // Catalog
  | 'timeout'
  | 'unreachable'
  | 'rateLimited'
  | 'quotaExhausted'
  | 'keyRejected'
  | 'queryTooShort'
  | 'subtitleNotFound'
  | 'serverError'
  | 'invalidResponse'
  // SRT content
  | 'fileTooLarge'
  | 'invalidSrt'
  // Device storage
  | 'fileNotFound'
  | 'readFailed'
  | 'writeFailed'
  | 'lowStorage'
  | 'storeTooNew';

/** An expected failure. `message` is for developers; viewers see the text mapped from `code`. */
export class AppError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string, options?: {cause: unknown}) {
    super(message, options);
    this.name = 'AppError';
    this.code = code;
  }
}

export function getErrorCode(error: unknown): ErrorCode | null {
  return error instanceof AppError ? error.code : null;
}

/** Returns a rejection handler that wraps a library's error and passes an `AppError` through. */
export function rethrowAs(code: ErrorCode, message: string): (cause: unknown) => never {
  return cause => {
    throw cause instanceof AppError ? cause : new AppError(code, message, {cause});
  };
}
