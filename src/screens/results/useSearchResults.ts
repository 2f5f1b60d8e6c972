import {useInfiniteQuery} from '@tanstack/react-query';
import {useCatalog} from '../../hooks/useCatalog';
import {useConnectivity} from '../../hooks/useConnectivity';
import type {SearchCriteria} from '../../types/catalog';

/** Each `criteria` is its own query, so a late response never replaces a newer one. */
export function useSearchResults(criteria: SearchCriteria) {
  const catalog = useCatalog();
  const {isOffline, trackReachability} = useConnectivity();
  return useInfiniteQuery({
    queryKey: ['search', criteria],
    // Using `signal` makes the library abort the request when the screen closes.
    queryFn: ({pageParam, signal}) =>
      trackReachability(catalog.search({...criteria, page: pageParam}, signal)),
    initialPageParam: 1,
    getNextPageParam: (lastPage, pages) => (lastPage.hasMore ? pages.length + 1 : null),
    enabled: !isOffline,
  });
}
