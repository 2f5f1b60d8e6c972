/** For cleanup and bookkeeping whose failure must not replace the outcome of the caller. */
export function ignoreRejection(promise: Promise<unknown>): Promise<unknown> {
  return promise.catch(() => undefined);
}
