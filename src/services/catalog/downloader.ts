import type {SubtitleCatalog} from '../../types/catalog';
import type {Clock} from '../../types/services';
import {AppError} from '../../utils/AppError';
import {COMMON_HEADERS} from './apiClient';
import type {CallApi} from './apiClient';
import {requestDownloadLink} from './downloadLink';
import {sendRequest} from './sendRequest';

/** The catalog honors a link for 3 hours. */
const LINK_LIFETIME_MS = 2.5 * 3_600_000;
const INVALID_LINK_STATUSES = [401, 403, 404, 410];

/** Keeps each link, so that a retry after a failed transfer or a failed write spends no quota. */
export function createDownloader(callApi: CallApi, clock: Clock): SubtitleCatalog['download'] {
  const linksByRemoteId = new Map<string, {url: string; expiresAt: number}>();

  return async (remoteId, options = {}) => {
    let link = linksByRemoteId.get(remoteId);
    if (!link || link.expiresAt <= clock.getWallMs()) {
      const url = await requestDownloadLink(callApi, remoteId, options);
      link = {url, expiresAt: clock.getWallMs() + LINK_LIFETIME_MS};
      linksByRemoteId.set(remoteId, link);
    }

    // The link can name any host, so this request carries no key.
    const {status, bytes} = await sendRequest({
      method: 'GET',
      url: link.url,
      headers: {...COMMON_HEADERS, Accept: '*/*'},
      signal: options.signal,
      onProgress: options.onProgress,
    });
    if (status === 200) return bytes;
    if (INVALID_LINK_STATUSES.includes(status)) linksByRemoteId.delete(remoteId);
    const code = status === 429 ? 'rateLimited' : 'serverError';
    throw new AppError(code, `The link for remoteId ${remoteId} returned status ${status}`);
  };
}
