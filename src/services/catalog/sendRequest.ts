import {MAX_FILE_SIZE_BYTES} from '../../types/limits';
import {AppError} from '../../utils/AppError';

export interface HttpRequest {
  method: 'GET' | 'POST';
  url: string;
  headers: Record<string, string>;
  body?: string;
  signal?: AbortSignal;
  onProgress?: (fraction: number | null) => void;
}

export interface HttpResponse {
  status: number;
  bytes: Uint8Array;
}

/**
 * Resolves for any HTTP status, and aborts a body above the file size limit. Uses XMLHttpRequest
 * because React Native's `fetch` reports no progress. Error messages omit `url`, which can hold
 * a query or a download token.
 */
export function sendRequest({method, url, headers, body, signal, onProgress}: HttpRequest) {
  return new Promise<HttpResponse>((resolve, reject) => {
    const request = new XMLHttpRequest();
    const abortWith = (error: AppError) => {
      reject(error);
      request.abort();
    };
    const cancel = () => abortWith(new AppError('canceled', `The ${method} request was aborted`));
    const abortIfTooLarge = (byteCount: number) => {
      if (byteCount <= MAX_FILE_SIZE_BYTES) return;
      const message = `Response size ${byteCount} exceeds the limit of ${MAX_FILE_SIZE_BYTES}`;
      abortWith(new AppError('fileTooLarge', message));
    };
    if (signal?.aborted) return cancel();

    request.open(method, url);
    request.responseType = 'arraybuffer';
    // React Native stores and sends cookies by default, which would identify the viewer.
    request.withCredentials = false;
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);

    request.onprogress = ({loaded, total, lengthComputable}) => {
      onProgress?.(lengthComputable && total > 0 ? Math.min(loaded / total, 1) : null);
      abortIfTooLarge(lengthComputable ? Math.max(loaded, total) : loaded);
    };
    request.onload = () => {
      const bytes = new Uint8Array(request.response ?? 0);
      abortIfTooLarge(bytes.length);
      resolve({status: request.status, bytes});
    };
    request.onerror = () => reject(new AppError('unreachable', `The ${method} request failed`));
    // iOS reports its own inactivity limit as a timeout.
    request.ontimeout = () => reject(new AppError('timeout', `The ${method} request timed out`));
    signal?.addEventListener('abort', cancel, {once: true});
    request.send(body);
  });
}
