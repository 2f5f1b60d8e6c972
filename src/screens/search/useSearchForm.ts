import {useState} from 'react';
import {Keyboard} from 'react-native';
import type {Filters} from '../../components/SearchFilters';
import {normalizeQuery, validateQuery} from '../../domain/search/query';
import {useApp} from '../../hooks/AppContext';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useStoreData} from '../../hooks/useStoreData';
import {addRecentQuery} from '../../store/preferences';
import type {SearchCriteria} from '../../types/catalog';
import {ignoreRejection} from '../../utils/ignoreRejection';

export function useSearchForm() {
  const {store} = useApp();
  const {openResults} = useAppNavigation();
  const defaultLanguage = useStoreData(data => data.settings.defaultLanguage);
  const [query, setQueryText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [filters, setFilters] = useState<Filters>({
    languageCode: defaultLanguage,
    mediaType: 'all',
  });

  const [appliedDefaultLanguage, setAppliedDefaultLanguage] = useState(defaultLanguage);
  if (appliedDefaultLanguage !== defaultLanguage) {
    setAppliedDefaultLanguage(defaultLanguage);
    setFilters({...filters, languageCode: defaultLanguage});
  }

  function setQuery(text: string): void {
    setQueryText(text);
    setErrorMessage(null);
  }

  function search(criteria: SearchCriteria): void {
    Keyboard.dismiss();
    void ignoreRejection(addRecentQuery(store, criteria));
    openResults(criteria);
  }

  function submitIfValid(): void {
    if (validateQuery(query) === null) search({...filters, query: normalizeQuery(query)});
  }

  function submit(): void {
    setErrorMessage(validateQuery(query));
    submitIfValid();
  }

  const changeFilters = (changes: Partial<Filters>) => setFilters({...filters, ...changes});
  return {query, setQuery, errorMessage, filters, changeFilters, search, submit, submitIfValid};
}
