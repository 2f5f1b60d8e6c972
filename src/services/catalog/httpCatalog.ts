import {createSearchFilter} from '../../domain/search/query';
import type {SearchResult, SubtitleCatalog} from '../../types/catalog';
import type {Clock} from '../../types/services';
import {AppError} from '../../utils/AppError';
import {createApiClient} from './apiClient';
import type {CatalogConfig} from './apiClient';
import {createDownloader} from './downloader';
import {createSearchPager} from './searchPager';
import type {GetSearchPage} from './searchPager';
import {withTimeout} from './withTimeout';

export function createHttpCatalog(config: CatalogConfig, clock: Clock): SubtitleCatalog {
  const callApi = createApiClient(config);
  // The catalog cannot look up one file, so `details` answers from the results served so far.
  const resultsById = new Map<string, SearchResult>();
  let currentSearch: {key: string; getPage: GetSearchPage} | null = null;

  return withTimeout({
    async search(request, signal) {
      const filter = createSearchFilter(request);
      const key = JSON.stringify(filter);
      if (request.page === 1 || currentSearch?.key !== key) {
        currentSearch = {key, getPage: createSearchPager(callApi, filter)};
      }
      const page = await currentSearch.getPage(request.page, signal);
      for (const result of page.results) resultsById.set(result.remoteId, result);
      return page;
    },

    async details(remoteId) {
      const result = resultsById.get(remoteId);
      if (!result)
        throw new AppError('subtitleNotFound', `No search returned remoteId ${remoteId}`);
      return result;
    },

    download: createDownloader(callApi, clock),
  });
}
