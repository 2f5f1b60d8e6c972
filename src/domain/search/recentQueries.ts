import {MAX_RECENT_QUERY_COUNT} from '../../types/limits';
import type {RecentQuery} from '../../types/records';
import {foldText} from '../../utils/foldText';

/** Puts `query` first, replacing an earlier query with the same text. */
export function prependRecentQuery(queries: RecentQuery[], query: RecentQuery): RecentQuery[] {
  const otherQueries = queries.filter(({text}) => foldText(text) !== foldText(query.text));
  return [query, ...otherQueries].slice(0, MAX_RECENT_QUERY_COUNT);
}
