import type {PlaybackChanges} from '../../../src/store/playbackStates';
import {createSrtText} from '../../support/factories';
import type {Seed, SeedFile} from '../../support/seedLibrary';
import type {PreviewPage} from '../support/PreviewPage';
import type {AppState, AppStates, Step} from './appState';
import {createFilm, CYRILLIC_BYTES, LONG_TITLE, MID_FILM_MS} from './seeds';

/** Opens the last of the seed's files. The controls stay visible unless `hidesControls` is set. */
function createPlayerState(
  seed: Seed,
  text: AppState['text'],
  step?: Step,
  hidesControls = false,
): AppState {
  const reach = async (app: PreviewPage) => {
    await app.openPlayer('(?!Continue|More).*cues?');
    if (hidesControls) await app.find('button', 'Show controls').waitFor();
    else await app.pinControls();
    await step?.(app);
  };
  return {seed, reach, text};
}

function seedFilm(
  playback: PlaybackChanges = {},
  languageCode = 'fr',
  otherFiles: SeedFile[] = [],
): Seed {
  return {
    files: [
      ...otherFiles,
      createFilm(languageCode, {playback: {positionMs: MID_FILM_MS, ...playback}}),
    ],
  };
}

function openOption(name: RegExp): Step {
  return async app => {
    await app.press('Player options');
    await app.press(name);
  };
}

function searchLines(query: string): Step {
  return async app => {
    await app.press('Lines');
    await app.find('textbox', 'Find words you just heard').fill(query);
  };
}

async function syncToLine(app: PreviewPage, text: string): Promise<void> {
  await searchLines(text)(app);
  await app.press(new RegExp(`${text}, `));
  await app.find('button', 'Undo').waitFor();
}

const CUE_TEXT = 'juste avant minuit';
const BILINGUAL = seedFilm({secondaryFileId: 'file-1'}, 'fr', [
  {name: 'Parasite.en.srt'},
  createFilm('en'),
]);
const FINISHED_EPISODE = {name: 'Dark.S01E01.de.srt', playback: {positionMs: 9000}};
const TALL_CUE = createSrtText([
  [
    0,
    9000,
    'The night train for the coast will leave from platform nine in a few minutes.\nPlease keep your luggage with you at all times.',
  ],
]);
const DRIFTING_CUES = createSrtText([
  [1000, 3000, 'Hello'],
  [188_690, 250_000, 'Goodbye'],
]);

export const PLAYER_STATES: AppStates = {
  player: createPlayerState(seedFilm({offsetMs: 1500}), CUE_TEXT),
  'player-first-line': createPlayerState(seedFilm({positionMs: 0}), 'Start here'),
  'player-controls-hidden': createPlayerState(
    {...BILINGUAL, settings: {textColor: 'yellow'}},
    'just before midnight',
    undefined,
    true,
  ),
  'player-second-subtitle': createPlayerState(
    {...BILINGUAL, settings: {background: 'box'}},
    'just before midnight',
  ),
  'player-text-at-top': createPlayerState(
    seedFilm({overlayX: 0, overlayY: 0, positionLocked: true}),
    CUE_TEXT,
  ),
  'player-text-at-center': createPlayerState(seedFilm({overlayY: 0.5}), CUE_TEXT),
  'player-48pt': createPlayerState(
    {
      files: [
        {
          name: `${LONG_TITLE}.srt`,
          content: TALL_CUE,
          playback: {positionMs: 1000, fontSizePt: 48},
        },
      ],
    },
    'platform nine',
  ),
  'player-arabic': createPlayerState(seedFilm({fontSizePt: 32}, 'ar'), 'منتصف الليل'),
  'player-japanese': createPlayerState(seedFilm({fontSizePt: 32}, 'ja'), '真夜中'),
  'player-dimmed': createPlayerState(seedFilm({dimLevel: 0.6}), CUE_TEXT),
  'player-catch-up': createPlayerState(seedFilm(), /Catch up 1:3\d/, async app => {
    await app.press('Play');
    await app.setLifecycle('background');
    await app.advanceClocks(90_000);
    await app.setLifecycle('active');
  }),
  'player-synced': createPlayerState(
    {files: [{name: 'Harbor.en.srt', content: DRIFTING_CUES}]},
    'Undo',
    app => syncToLine(app, 'Goodbye'),
  ),
  'player-speed-offer': createPlayerState(
    {files: [{name: 'Harbor.en.srt', content: DRIFTING_CUES}]},
    'Fix speed',
    async app => {
      await app.freezeMonotonicClock();
      await app.press('Start here');
      await app.advanceClocks(180_000);
      await searchLines('Goodbye')(app);
      await app.press(/Goodbye, /);
    },
  ),
  'player-next-episode': createPlayerState(
    {files: [{name: 'Dark.S01E02.de.srt'}, FINISHED_EPISODE]},
    'Next episode',
  ),
  'player-find-episode': createPlayerState({files: [FINISHED_EPISODE]}, 'Find episode'),
  'player-unreadable': createPlayerState(
    {...seedFilm(), overwrites: {'/documents/subtitles/file-0.srt': null}},
    "couldn't be read",
  ),
  'player-missing-file': createPlayerState(
    {files: [{name: 'Parasite.en.srt', remoteId: '1001', isMissing: true}]},
    'File not found',
  ),
  lines: createPlayerState(seedFilm(), '0:45:11', app => app.press('Lines')),
  'lines-search': createPlayerState(seedFilm(), 'Sauf le mardi', searchLines('mardi')),
  'lines-no-match': createPlayerState(seedFilm(), 'No line has those words', searchLines('zzyzx')),
  options: createPlayerState(BILINGUAL, 'Dim for the cinema', app => app.press('Player options')),
  'options-speed': createPlayerState(seedFilm(), 'A touch slower', openOption(/^Speed/)),
  'options-second-subtitle': createPlayerState(
    BILINGUAL,
    'Same title',
    openOption(/^Second subtitle/),
  ),
  'options-second-subtitle-empty': createPlayerState(
    seedFilm(),
    'it will appear here',
    openOption(/^Second subtitle/),
  ),
  'options-encoding': createPlayerState(
    {files: [{name: 'Stalker.ru.srt', content: CYRILLIC_BYTES}]},
    'Windows-1251',
    openOption(/^Text encoding/),
  ),
};
