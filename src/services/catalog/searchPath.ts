import type {SearchFilter} from '../../domain/search/query';
import {toCatalogCodes} from './catalogLanguages';

const CATALOG_TYPES = {all: null, movie: 'movie', series: 'episode'};

function encodeValue(value: string | number): string {
  return encodeURIComponent(String(value).toLowerCase()).replaceAll('%20', '+');
}

/**
 * Builds the canonical form: sorted names, lower-case values, `+` for a space and no default
 * values. Any other form is redirected, and iOS can drop the key header on a redirect.
 */
export function createSearchPath(filter: SearchFilter, serverPage: number): string {
  const parameters = {
    episode_number: filter.episode,
    languages: toCatalogCodes(filter.languageCode).join(','),
    page: serverPage > 1 ? serverPage : null,
    query: filter.title,
    season_number: filter.season,
    type: CATALOG_TYPES[filter.mediaType],
  };
  const pairs = Object.entries(parameters).flatMap(([name, value]) =>
    value === null ? [] : `${name}=${encodeValue(value)}`,
  );
  return `/subtitles?${pairs.join('&')}`;
}
