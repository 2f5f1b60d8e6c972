import {utf8toStringLoose} from '@exodus/bytes/utf8.js';
import {APP_NAME, APP_VERSION} from '../../utils/appInfo';
import {AppError} from '../../utils/AppError';
import type {ErrorCode} from '../../utils/AppError';
import {createTaskQueue} from '../../utils/createTaskQueue';
import {parseJson} from '../../utils/parseJson';
import {sendRequest} from './sendRequest';

export interface CatalogConfig {
  baseUrl: string;
  apiKey: string;
}

export interface ApiResponse {
  status: number;
  text: string;
  /** Null if the body is not JSON: errors also arrive as plain text and as HTML. */
  json: unknown;
}

/** Sends a GET, or a POST if there is a `body`. */
export type CallApi = (path: string, signal?: AbortSignal, body?: object) => Promise<ApiResponse>;

/** Safe to send to any host. The platform's own User-Agent would describe the device. */
export const COMMON_HEADERS = {
  'Cache-Control': 'no-store',
  'User-Agent': `${APP_NAME} v${APP_VERSION}`,
};

/** Requests run one at a time, because the catalog answers a burst with 429. */
export function createApiClient({baseUrl, apiKey}: CatalogConfig): CallApi {
  const enqueue = createTaskQueue();
  const headers = {...COMMON_HEADERS, Accept: 'application/json', 'Api-Key': apiKey};

  return (path, signal, body) =>
    enqueue(async () => {
      const {status, bytes} = await sendRequest({
        url: baseUrl + path,
        signal,
        ...(body
          ? {
              method: 'POST',
              headers: {...headers, 'Content-Type': 'application/json'},
              body: JSON.stringify(body),
            }
          : {method: 'GET', headers}),
      });
      const text = utf8toStringLoose(bytes);
      return {status, text, json: parseJson(text)};
    });
}

function getErrorCodeForStatus(status: number): ErrorCode {
  if (status === 200) return 'invalidResponse';
  if (status === 429) return 'rateLimited';
  return status === 401 || status === 403 ? 'keyRejected' : 'serverError';
}

/** For a response that `endpoint` has no more specific meaning for. */
export function createStatusError(endpoint: string, status: number): AppError {
  return new AppError(
    getErrorCodeForStatus(status),
    `Unusable ${endpoint} response, status ${status}`,
  );
}
