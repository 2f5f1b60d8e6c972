import * as z from 'zod';
import {matchesFilter, rankExactTitlesFirst} from '../../domain/search/query';
import type {SearchFilter} from '../../domain/search/query';
import type {SearchPage, SearchResult} from '../../types/catalog';
import {SEARCH_PAGE_SIZE} from '../../types/limits';
import {AppError} from '../../utils/AppError';
import {createTaskQueue} from '../../utils/createTaskQueue';
import {createStatusError} from './apiClient';
import type {CallApi} from './apiClient';
import {createSearchPath} from './searchPath';
import {mapSearchRecord} from './searchRecord';

/** The catalog answers 400 for a page that starts at or after this record. */
const MAX_RECORD_OFFSET = 1000;

const envelopeSchema = z.object({
  total_pages: z.int(),
  total_count: z.int().catch(0),
  per_page: z.int().positive().catch(50),
  data: z.array(z.unknown()),
});

export type GetSearchPage = (page: number, signal?: AbortSignal) => Promise<SearchPage>;

/** Serves one search in the app's pages, fetching the catalog's larger pages as they are needed. */
export function createSearchPager(callApi: CallApi, filter: SearchFilter): GetSearchPage {
  const enqueue = createTaskQueue();
  // Records repeat across the catalog's pages. A Map keeps the position of the first occurrence.
  const resultsById = new Map<string, SearchResult>();
  let nextServerPage: number | null = 1;
  let estimatedCount = 0;

  async function fetchServerPage(serverPage: number, signal?: AbortSignal): Promise<void> {
    const {status, text, json} = await callApi(createSearchPath(filter, serverPage), signal);
    if (status === 400 && /query is too short/i.test(text)) {
      throw new AppError(
        'queryTooShort',
        `The catalog refused query length ${filter.title.length}`,
      );
    }
    if (status === 400 && serverPage > 1 && /pagination/i.test(text)) {
      nextServerPage = null;
      return;
    }
    const envelope = envelopeSchema.safeParse(json).data;
    if (status !== 200 || !envelope) throw createStatusError('search', status);

    const results = envelope.data
      .flatMap(mapSearchRecord)
      .filter(result => matchesFilter(result, filter));
    for (const result of rankExactTitlesFirst(results, filter.title)) {
      resultsById.set(result.remoteId, result);
    }
    const lastPage = Math.min(
      envelope.total_pages,
      Math.ceil(MAX_RECORD_OFFSET / envelope.per_page),
    );
    nextServerPage = serverPage < lastPage && envelope.data.length > 0 ? serverPage + 1 : null;
    estimatedCount = Math.min(envelope.total_count, MAX_RECORD_OFFSET);
  }

  return (page, signal) =>
    enqueue(async () => {
      const end = page * SEARCH_PAGE_SIZE;
      while (resultsById.size < end && nextServerPage !== null) {
        await fetchServerPage(nextServerPage, signal);
      }
      const isComplete = nextServerPage === null;
      return {
        results: [...resultsById.values()].slice(end - SEARCH_PAGE_SIZE, end),
        hasMore: resultsById.size > end || !isComplete,
        totalCount: Math.max(resultsById.size, isComplete ? 0 : estimatedCount),
      };
    });
}
