import type {DownloadQuota} from '../../types/catalog';
import {formatCount, formatDuration} from '../../utils/format';

function isExpired({resetsAt}: DownloadQuota, nowMs: number): boolean {
  return resetsAt !== null && resetsAt <= nowMs;
}

/** Returns null if the quota is unknown, or has been reset since it was reported. */
export function formatRemainingDownloads(
  quota: DownloadQuota | null,
  nowMs: number,
): string | null {
  if (quota === null || isExpired(quota, nowMs)) return null;
  return `${formatCount(quota.remainingCount, 'download')} left today`;
}

export function formatQuotaReset(quota: DownloadQuota | null, nowMs: number): string | null {
  if (!quota?.resetsAt || isExpired(quota, nowMs)) return null;
  return `More downloads in ${formatDuration(quota.resetsAt - nowMs)}.`;
}
