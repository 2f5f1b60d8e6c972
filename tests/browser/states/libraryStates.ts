import type {NamedBytes} from '../../../dev/fakes/fakeDevice';
import {createNamedFile} from '../../support/factories';
import {STORE_PATH} from '../../support/seedLibrary';
import type {PreviewPage} from '../support/PreviewPage';
import type {AppState, AppStates, Step} from './appState';
import {CYRILLIC_BYTES, LIBRARY, LONG_TITLE} from './seeds';

function createTabState(
  tab: string,
  text: AppState['text'],
  step?: Step,
  seed = LIBRARY,
): AppState {
  const reach = async (app: PreviewPage) => {
    await app.press(tab, 'tab');
    await step?.(app);
  };
  return {seed, reach, text};
}

function pressInOrder(...names: (string | RegExp)[]): Step {
  return async app => {
    for (const name of names) {
      await app.press(name);
      // The next button can have the same name as this one, in the sheet that replaces this sheet.
      if (name === 'Delete') await app.find('button', 'Cancel').waitFor();
    }
  };
}

function createImportState(files: NamedBytes[], text: AppState['text'], step?: Step): AppState {
  return createTabState('Library', text, async app => {
    await app.importFiles(files);
    await step?.(app);
  });
}

const MENU = 'More actions for Parasite';
const INVALID_FILE = createNamedFile('Shopping list.txt', 'Milk');
const MIXED_FILES = [
  createNamedFile('Heat.1995.en.srt'),
  INVALID_FILE,
  createNamedFile('Stalker.ru.srt', CYRILLIC_BYTES),
];
const LONG_TITLE_SEED = {files: [{name: `${LONG_TITLE}.srt`, playback: {positionMs: 4000}}]};
const MISSING_FILE_SEED = {files: [{name: 'Parasite.en.srt', remoteId: '1001', isMissing: true}]};
const DAMAGE = {[STORE_PATH]: '{"schemaVersion": 1, "fi'};

export const LIBRARY_STATES: AppStates = {
  'library-empty': createTabState('Library', 'Your library is empty', undefined, {}),
  library: createTabState('Library', '1,284 cues'),
  'library-long-title': createTabState('Library', '3 cues', undefined, LONG_TITLE_SEED),
  'library-no-match': createTabState('Library', 'Nothing in your library matches', app =>
    app.find('textbox', 'Search your library').fill('Zzyzx'),
  ),
  'library-swiped': createTabState('Library', 'Rename', async app => {
    const row = app.find('button', 'More actions for Amélie');
    await row.evaluate(element => element.scrollIntoView({block: 'center'}));
    const box = await row.boundingBox();
    await app.drag(row, {x: Number(box?.x) - 220, y: Number(box?.y) + 22});
  }),
  'library-sort': createTabState('Library', 'Date added', pressInOrder(/^Sort by/)),
  'library-languages': createTabState(
    'Library',
    /^Japanese$/,
    pressInOrder('Language: All languages'),
  ),
  'library-menu': createTabState(
    'Library',
    'Rename',
    pressInOrder(/^More actions/),
    LONG_TITLE_SEED,
  ),
  'library-rename': createTabState('Library', 'Save', pressInOrder(MENU, 'Rename')),
  'library-rename-invalid': createTabState(
    'Library',
    'Type a name.',
    pressInOrder(MENU, 'Rename', 'Clear text', 'Save'),
  ),
  'library-delete': createTabState(
    'Library',
    'Delete this subtitle?',
    pressInOrder(MENU, 'Delete'),
  ),
  'library-undo': createTabState('Library', 'Undo', async app => {
    await pressInOrder(MENU, 'Delete')(app);
    await app.press('Delete');
  }),
  'library-missing-file': createTabState(
    'Library',
    'File not found',
    pressInOrder(MENU, 'Share'),
    MISSING_FILE_SEED,
  ),
  'import-progress': createTabState('Library', 'Importing 1 of 3', async app => {
    await app.stallReads();
    await app.importFiles(MIXED_FILES);
  }),
  'import-too-large': createImportState(
    [createNamedFile('Film.mkv', new Uint8Array(6_000_000))],
    'larger than 5 MB',
  ),
  'import-added': createImportState([createNamedFile('Heat.1995.en.srt')], 'Added to library'),
  'import-legacy-encoding': createImportState([MIXED_FILES[2]], 'Read as Cyrillic'),
  'import-invalid': createImportState([INVALID_FILE], "isn't a valid SRT"),
  'import-summary': createImportState(MIXED_FILES, 'Added 2 of 3 files'),
  'import-details': createImportState(MIXED_FILES, 'Import details', pressInOrder('Details')),
  settings: createTabState('Settings', 'This is how it looks.', undefined, {
    settings: {textColor: 'yellow', background: 'box', defaultLanguage: 'fr'},
  }),
  'settings-48pt': createTabState('Settings', '48 pt', undefined, {
    settings: {defaultFontSizePt: 48},
  }),
  'settings-about': createTabState('Settings', 'Recent searches cleared', async app => {
    await app.press('Clear recent searches');
    await app.findText('Version').evaluate(element => element.scrollIntoView());
  }),
  'settings-licenses': createTabState('Settings', '480 Design', pressInOrder('Licenses')),
  'store-restored': {seed: {...LIBRARY, overwrites: DAMAGE}, text: 'Library restored'},
  'store-reset': {seed: {files: [{name: 'Heat.srt'}], overwrites: DAMAGE}, text: 'Library rebuilt'},
  'store-unreadable': {seed: {overwrites: {[STORE_PATH]: null}}, text: "couldn't be read just now"},
  'store-too-new': {
    seed: {overwrites: {[STORE_PATH]: '{"schemaVersion": 99}'}},
    text: 'newer version',
  },
  'render-error': {
    reach: async app => {
      await app.page.evaluate(() => {
        const search = async () => ({results: [{remoteId: 'malformed'}], hasMore: false});
        Object.assign(window.previewServices?.catalog ?? {}, {search});
      });
      await app.search('Amelie');
    },
    text: 'Your library is safe',
    expectedError: /TypeError|error boundary/,
  },
};
