import {normalizeQuery} from '../domain/search/query';
import {prependRecentQuery} from '../domain/search/recentQueries';
import type {SearchCriteria} from '../types/catalog';
import type {Settings} from '../types/records';
import {createId} from '../utils/createId';
import type {AppStore} from './appStore';

export function updateSettings(store: AppStore, changes: Partial<Settings>): Promise<void> {
  return store.update(({settings}) => ({settings: {...settings, ...changes}}));
}

export function addRecentQuery(store: AppStore, {query, languageCode, mediaType}: SearchCriteria) {
  const createdAt = store.clock.getWallMs();
  const text = normalizeQuery(query);
  const recentQuery = {id: createId(createdAt), text, languageCode, mediaType, createdAt};
  return store.update(data => ({
    recentQueries: prependRecentQuery(data.recentQueries, recentQuery),
  }));
}

export async function clearRecentQueries(store: AppStore): Promise<void> {
  await store.update(() => ({recentQueries: []}));
  // A second save replaces the backup, which still holds the queries.
  await store.update(() => ({}));
}
