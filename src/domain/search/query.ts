import type {SearchCriteria, SearchResult} from '../../types/catalog';
import {MAX_QUERY_LENGTH, MIN_QUERY_LENGTH} from '../../types/limits';
import type {MediaTypeFilter} from '../../types/records';
import {foldText} from '../../utils/foldText';
import {parseEpisodeReference} from './episodeCode';
import type {EpisodeReference} from './episodeCode';

export interface SearchFilter extends EpisodeReference {
  languageCode: string;
  mediaType: MediaTypeFilter;
}

export function normalizeQuery(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}

/** Returns the message to show beside the field, or null if `text` is a valid query. */
export function validateQuery(text: string): string | null {
  const characterCount = [...normalizeQuery(text)].length;
  if (characterCount < MIN_QUERY_LENGTH) return `Type at least ${MIN_QUERY_LENGTH} characters.`;
  if (characterCount > MAX_QUERY_LENGTH) return `Use ${MAX_QUERY_LENGTH} characters or fewer.`;
  return null;
}

/** Under the Movie filter the whole query is the title, so that "Open Season 2" can be found. */
export function createSearchFilter({query, languageCode, mediaType}: SearchCriteria): SearchFilter {
  const title = normalizeQuery(query);
  if (mediaType === 'movie') return {title, season: null, episode: null, languageCode, mediaType};
  const reference = parseEpisodeReference(title);
  return {...reference, languageCode, mediaType: reference.season === null ? mediaType : 'series'};
}

/** Checks everything but the title, whose matching is the catalog's own. */
export function matchesFilter(result: SearchResult, filter: SearchFilter): boolean {
  return (
    result.languageCode === filter.languageCode &&
    (filter.mediaType === 'all' || result.mediaType === filter.mediaType) &&
    (filter.season === null || result.season === filter.season) &&
    (filter.episode === null || result.episode === filter.episode)
  );
}

/** Viewers also leave out punctuation, as in "enders game". */
function toTitleKey(title: string): string {
  return foldText(title).replace(/[\s'.,:!?-]/g, '');
}

/** Moves the results named exactly `title`, with or without their year, to the front. */
export function rankExactTitlesFirst(results: SearchResult[], title: string): SearchResult[] {
  const titleKey = toTitleKey(title);
  const isExact = (result: SearchResult) =>
    [result.title, `${result.title} ${result.year}`].map(toTitleKey).includes(titleKey);
  return [...results.filter(isExact), ...results.filter(result => !isExact(result))];
}
