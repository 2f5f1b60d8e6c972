import type {SubtitleCatalog} from '../../types/catalog';
import {AppError} from '../../utils/AppError';

const TIMEOUT_MS = 10_000;

/** Settles at the deadline or on abort even if `task` ignores its signal. */
function runWithTimeout<Result>(
  task: (signal: AbortSignal) => Promise<Result>,
  callerSignal?: AbortSignal,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const controller = new AbortController();
    // React Native's abort signals carry no reason, so the rejection records the cause.
    const abortWith = (error: AppError) => {
      reject(error);
      controller.abort();
      cleanUp();
    };
    const cancel = () => abortWith(new AppError('canceled', 'The caller aborted the catalog call'));
    const timer = setTimeout(
      () => abortWith(new AppError('timeout', `The catalog call exceeded ${TIMEOUT_MS} ms`)),
      TIMEOUT_MS,
    );
    const cleanUp = () => {
      clearTimeout(timer);
      callerSignal?.removeEventListener('abort', cancel);
    };

    callerSignal?.addEventListener('abort', cancel);
    if (callerSignal?.aborted) cancel();
    else void task(controller.signal).then(resolve, reject).finally(cleanUp);
  });
}

/** Limits the total time of each call to `catalog`. */
export function withTimeout(catalog: SubtitleCatalog) {
  return {
    search: (request, callerSignal) =>
      runWithTimeout(signal => catalog.search(request, signal), callerSignal),
    details: (remoteId, callerSignal) =>
      runWithTimeout(signal => catalog.details(remoteId, signal), callerSignal),
    download: (remoteId, options) =>
      runWithTimeout(signal => catalog.download(remoteId, {...options, signal}), options?.signal),
  } satisfies SubtitleCatalog;
}
