import type {CatalogSwitches} from '../../../dev/fakes/fakeCatalog';
import type {PreviewPage} from '../support/PreviewPage';
import type {AppState, AppStates} from './appState';
import {FRENCH, LIBRARY} from './seeds';

function createSearchState(switches: Partial<CatalogSwitches>, text: AppState['text']): AppState {
  const reach = async (app: PreviewPage) => {
    await app.setCatalog(switches);
    await app.search('Amelie');
  };
  return {seed: FRENCH, reach, text};
}

async function openDetail(app: PreviewPage): Promise<void> {
  await app.search('Amelie');
  await app.press(/Amelie\.2001\.1080p\.BluRay/);
}

function createDownloadState(
  prepare: (app: PreviewPage) => Promise<void>,
  text: AppState['text'],
): AppState {
  const reach = async (app: PreviewPage) => {
    await openDetail(app);
    await prepare(app);
    await app.press('Download');
  };
  return {seed: FRENCH, reach, text};
}

function createNextPageState(switches: Partial<CatalogSwitches>, text: AppState['text']): AppState {
  const reach = async (app: PreviewPage) => {
    await app.search('Amelie');
    await app.findText('28 subtitles').waitFor();
    await app.setCatalog(switches);
    await app.page.getByTestId('results-list').evaluate(list => list.scrollBy(0, 1e5));
  };
  return {seed: FRENCH, reach, text};
}

export const CATALOG_STATES: AppStates = {
  'search-first-run': {text: 'How it works'},
  search: {
    seed: LIBRARY,
    reach: app => app.find('textbox', 'Movie or series title').fill('Amelie'),
    text: 'Recent searches',
  },
  'search-invalid': {reach: app => app.search('A'), text: 'Type at least 2 characters.'},
  'search-offline': {seed: LIBRARY, reach: app => app.goOffline(), text: "You're offline"},
  'search-no-catalog': {path: '/?no-catalog', text: 'no catalog in this build'},
  'language-sheet': {seed: LIBRARY, reach: app => app.press(/^Language/), text: 'Français'},
  'language-sheet-no-match': {
    reach: async app => {
      await app.press(/^Language/);
      await app.find('textbox', 'Find a language').fill('Klingon');
    },
    text: 'No language by that name',
  },
  results: {seed: LIBRARY, reach: app => app.search('Amelie'), text: '28 subtitles'},
  'results-episodes': {reach: app => app.search('Dark season 1'), text: '3 subtitles'},
  'results-loading': createSearchState({delayMs: 9000}, '“Amelie”'),
  'results-empty': {reach: app => app.search('Zzyzx'), text: 'No subtitles found'},
  'results-short-title': {reach: app => app.search('Up'), text: 'too short for the catalog'},
  'results-timeout': createSearchState({fault: 'timeout'}, 'took too long'),
  'results-rate-limit': createSearchState({fault: 'rateLimited'}, 'Too many requests'),
  'results-rejected-key': createSearchState({fault: 'keyRejected'}, 'app update'),
  'results-server-error': createSearchState({fault: 'serverError'}, 'having trouble'),
  'results-unreadable': createSearchState({fault: 'invalidResponse'}, "couldn't be read"),
  'results-unreachable': createSearchState({fault: 'unreachable'}, 'Results will appear'),
  'results-next-page-loading': createNextPageState({delayMs: 9000}, '28 subtitles'),
  'results-next-page-failed': createNextPageState({fault: 'rateLimited'}, 'Too many requests'),
  detail: {seed: FRENCH, reach: openDetail, text: 'Uploader rating'},
  'detail-episode': {
    reach: async app => {
      await app.search('Dark S01E03');
      await app.press(/^Dark, 2017/);
    },
    text: 'Midnight',
  },
  'detail-offline': {
    seed: FRENCH,
    reach: async app => {
      await openDetail(app);
      await app.goOffline();
    },
    text: "You're offline",
  },
  'detail-waiting': createDownloadState(app => app.setCatalog({delayMs: 9000}), 'Downloading…'),
  'detail-downloading': createDownloadState(
    app => app.setCatalog({delayMs: 4500}),
    /Downloading \d+%/,
  ),
  'detail-downloaded': createDownloadState(app => app.setCatalog({}), 'Added to library'),
  'detail-quota': createDownloadState(
    app => app.setCatalog({fault: 'quotaExhausted'}),
    'Download limit reached',
  ),
  'detail-write-failed': createDownloadState(app => app.failWrites(), "Couldn't save"),
};
