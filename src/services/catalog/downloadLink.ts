import * as z from 'zod';
import type {DownloadOptions} from '../../types/catalog';
import {AppError} from '../../utils/AppError';
import {createStatusError} from './apiClient';
import type {CallApi} from './apiClient';

const bodySchema = z
  .object({
    link: z.string().nullable().catch(null),
    message: z.string().catch(''),
    remaining: z.number().nullable().catch(null),
    reset_time_utc: z.iso.datetime({offset: true}).nullable().catch(null),
  })
  .catch({link: null, message: '', remaining: null, reset_time_utc: null});

function createRefusalError(status: number, body: z.infer<typeof bodySchema>): AppError {
  const isQuotaSpent =
    (body.remaining !== null && body.remaining <= 0) ||
    body.message.includes('downloaded your allowed');
  if (!isQuotaSpent && body.message === 'Invalid file_id') {
    return new AppError('subtitleNotFound', `The catalog rejected file_id, status ${status}`);
  }
  return isQuotaSpent || status === 406
    ? new AppError('quotaExhausted', `The download quota is exhausted, status ${status}`)
    : createStatusError('download', status);
}

/** Spends one download of the quota. The link can then be fetched repeatedly at no cost. */
export async function requestDownloadLink(
  callApi: CallApi,
  remoteId: string,
  {signal, onQuota}: DownloadOptions,
): Promise<string> {
  const requestBody = {file_id: Number(remoteId), sub_format: 'srt'};
  const {status, json} = await callApi('/download', signal, requestBody);
  const body = bodySchema.parse(json);
  if (body.remaining !== null) {
    onQuota?.({
      remainingCount: Math.max(body.remaining, 0),
      resetsAt: body.reset_time_utc === null ? null : Date.parse(body.reset_time_utc),
    });
  }
  // The last allowed download has a link and `remaining` 0, so the link is checked first.
  if (status !== 200 || body.link === null) throw createRefusalError(status, body);
  if (!/^https:\/\//i.test(body.link)) {
    throw new AppError('invalidResponse', `The link for remoteId ${remoteId} is not HTTPS`);
  }
  return body.link;
}
