import {useStoreData} from './useStoreData';

/** The viewer's default language, then those of their recent searches. Can contain repeats. */
export function useSuggestedLanguages(): string[] {
  return useStoreData(({settings, recentQueries}) => [
    settings.defaultLanguage,
    ...recentQueries.map(query => query.languageCode),
  ]);
}
