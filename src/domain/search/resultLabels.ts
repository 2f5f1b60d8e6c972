import type {SearchResult} from '../../types/catalog';
import type {MediaTypeFilter} from '../../types/records';
import {joinDetails} from '../../utils/format';
import {formatLanguage, formatPart} from '../library/titleLabels';
import {formatEpisodeCode} from './episodeCode';

export const MEDIA_TYPE_LABELS: Record<MediaTypeFilter, string> = {
  all: 'All',
  movie: 'Movie',
  series: 'Series',
};

const FRAME_RATE_SOURCES = new Map([
  [23.976, 'as on most Blu-rays'],
  [24, 'as in the cinema'],
  [25, 'as on European TV and DVDs'],
  [29.97, 'as on American TV'],
]);

/** "2017 · Series · S01E03 · German". */
export function formatResultSummary(result: SearchResult): string {
  const type = result.mediaType !== 'unknown' && MEDIA_TYPE_LABELS[result.mediaType];
  return joinDetails(result.year, type, formatEpisodeCode(result), formatLanguage(result));
}

export function formatFrameRateNote(frameRate: number | null): string {
  if (frameRate === null) return 'Not stated. If lines drift, change Speed in the player.';
  const source = FRAME_RATE_SOURCES.get(frameRate);
  return `Timed for ${frameRate} fps${source ? `, ${source}` : ''}`;
}

export function getResultTags(result: SearchResult): string[] {
  const tags = [formatPart(result), result.isHearingImpaired ? 'Sound descriptions' : null];
  return tags.filter(tag => tag !== null);
}
