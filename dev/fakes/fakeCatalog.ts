import {utf8fromString} from '@exodus/bytes/utf8.js';
import {
  createSearchFilter,
  matchesFilter,
  rankExactTitlesFirst,
} from '../../src/domain/search/query';
import {withTimeout} from '../../src/services/catalog/withTimeout';
import type {
  DownloadOptions,
  SearchRequest,
  SearchResult,
  SubtitleCatalog,
} from '../../src/types/catalog';
import {SEARCH_PAGE_SIZE} from '../../src/types/limits';
import {AppError} from '../../src/utils/AppError';
import {foldText} from '../../src/utils/foldText';
import {CATALOG_RECORDS} from '../fixtures/catalogRecords';
import {createDialogueSrt} from '../fixtures/createDialogueSrt';

const MIN_TITLE_LENGTH = 3;
const DAILY_QUOTA = 100;
const DAY_MS = 86_400_000;
const PROGRESS_FRACTIONS = [0.25, 0.5, 0.75, 1];

export const CATALOG_FAULTS = [
  'none',
  'timeout',
  'rateLimited',
  'quotaExhausted',
  'unreachable',
  'keyRejected',
  'serverError',
  'invalidResponse',
] as const;

export interface CatalogSwitches {
  /** `quotaExhausted` affects downloads only. */
  fault: (typeof CATALOG_FAULTS)[number];
  /** The time to the first response. A download's transfer then takes as long again. */
  delayMs: number;
}

export interface FakeCatalog extends SubtitleCatalog {
  switches: CatalogSwitches;
}

function wait(delayMs: number, signal?: AbortSignal): Promise<void> {
  if (delayMs === 0) return Promise.resolve();
  return new Promise((resolve, reject) => {
    const timer = delayMs === Infinity ? undefined : setTimeout(resolve, delayMs);
    signal?.addEventListener('abort', () => {
      clearTimeout(timer);
      reject(new AppError('canceled', 'The fake catalog call was aborted'));
    });
  });
}

function findResults(request: SearchRequest): SearchResult[] {
  const filter = createSearchFilter(request);
  if (filter.title.length < MIN_TITLE_LENGTH) {
    throw new AppError('queryTooShort', `Query length ${filter.title.length} is below the minimum`);
  }
  const words = foldText(filter.title).split(' ');
  const matches = CATALOG_RECORDS.filter(record => {
    const searchText = foldText(`${record.title} ${record.year}`);
    return matchesFilter(record, filter) && words.every(word => searchText.includes(word));
  });
  return rankExactTitlesFirst(matches, filter.title);
}

function getRecord(remoteId: string): SearchResult {
  const record = CATALOG_RECORDS.find(candidate => candidate.remoteId === remoteId);
  if (!record) throw new AppError('subtitleNotFound', `No record has remoteId ${remoteId}`);
  return record;
}

export function createFakeCatalog(initialSwitches?: Partial<CatalogSwitches>): FakeCatalog {
  const switches: CatalogSwitches = {fault: 'none', delayMs: 0, ...initialSwitches};
  let downloadCount = 0;

  async function simulateRequest(signal?: AbortSignal): Promise<void> {
    const {fault, delayMs} = switches;
    await wait(fault === 'timeout' ? Infinity : delayMs, signal);
    if (fault !== 'none' && fault !== 'quotaExhausted') {
      throw new AppError(fault, `The fake catalog's fault switch is ${fault}`);
    }
  }

  function spendQuota({onQuota}: DownloadOptions): void {
    const isExhausted = switches.fault === 'quotaExhausted' || downloadCount >= DAILY_QUOTA;
    if (!isExhausted) downloadCount += 1;
    onQuota?.({
      remainingCount: isExhausted ? 0 : DAILY_QUOTA - downloadCount,
      resetsAt: Math.ceil(Date.now() / DAY_MS) * DAY_MS,
    });
    if (isExhausted) throw new AppError('quotaExhausted', "The fake catalog's quota is exhausted");
  }

  const catalog = withTimeout({
    async search(request, signal) {
      await simulateRequest(signal);
      const results = findResults(request);
      const end = request.page * SEARCH_PAGE_SIZE;
      return {
        results: results.slice(end - SEARCH_PAGE_SIZE, end),
        hasMore: results.length > end,
        totalCount: results.length,
      };
    },

    // Like the HTTPS adapter, which answers from the last search, this makes no request.
    details: async remoteId => getRecord(remoteId),

    async download(remoteId, options = {}) {
      await simulateRequest(options.signal);
      const {languageCode} = getRecord(remoteId);
      spendQuota(options);
      for (const fraction of PROGRESS_FRACTIONS) {
        await wait(switches.delayMs / PROGRESS_FRACTIONS.length, options.signal);
        options.onProgress?.(fraction);
      }
      return utf8fromString(createDialogueSrt(languageCode));
    },
  });
  return {...catalog, switches};
}
