// The twelve acceptance checks of the product, each through the whole app.
import {act, fireEvent, screen} from '@testing-library/react-native';
import {State} from 'react-native-gesture-handler';
import {fireGestureHandler, getByGestureTestId} from 'react-native-gesture-handler/jest-utils';
import {DIALOGUE_CUE_COUNT} from '../../dev/fixtures/createDialogueSrt';
import {createNamedFile, createSrtText, TEN_MINUTES} from '../support/factories';
import {advanceTime, press, renderApp} from '../support/renderApp';
import * as viewer from '../support/viewerSteps';

const HARBOR = {files: [{name: 'Harbor.en.srt'}]};

test('1. a fresh library shows the empty state and Import', async () => {
  await viewer.renderLibrary();

  expect(
    screen.getByText('Your library is empty. Search or import an SRT file.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Import'})).toBeOnTheScreen();
});

test('2. a search lists only French movie subtitles, 20 at a time', async () => {
  await renderApp();
  await viewer.chooseLanguage('French');
  await press('Movie', 'radio');

  await viewer.search('Amelie');
  expect(viewer.getResultNames()).toEqual(
    Array(20).fill(expect.stringContaining('Movie · French')),
  );

  await viewer.scrollResultsToEnd();
  expect(viewer.getLoadedResults()).toEqual(
    Array(27).fill(expect.objectContaining({languageCode: 'fr', mediaType: 'movie'})),
  );
});

test('3. a download shows progress and a toast, and adds one entry', async () => {
  const app = await renderApp();
  await viewer.openDetail();
  app.catalog.switches.delayMs = 1000;

  await press('Download');
  await advanceTime(1500);
  expect(screen.getByText('Downloading 50%')).toBeOnTheScreen();
  await advanceTime(500);
  expect(screen.getByText('Added to library')).toBeOnTheScreen();

  await press('Library');
  expect(viewer.getLibraryTitles()).toEqual(['Parasite']);
  expect(screen.getByText('English · Downloaded')).toBeOnTheScreen();
  expect(screen.getByText(`${DIALOGUE_CUE_COUNT} cues · 3 min`)).toBeOnTheScreen();
});

test('4. a downloaded result offers Open, which adds no second entry', async () => {
  const app = await renderApp();
  await viewer.openDetail();
  await press('Download');
  await press('Back');
  await press(/^Parasite, 2019.*Downloaded$/);

  await press('Open');

  expect(screen.getByRole('button', {name: 'Close player'})).toBeOnTheScreen();
  expect(app.readStore().files).toHaveLength(1);
});

test('5. a valid file of three cues shows 3 cues and 9 s', async () => {
  const app = await renderApp();

  await app.importFiles(createNamedFile('Harbor.srt'));

  expect(screen.getByText('Added to library')).toBeOnTheScreen();
  expect(screen.getByText('3 cues · 9 s')).toBeOnTheScreen();
});

test('6. a text file without timestamps is rejected', async () => {
  const app = await renderApp(HARBOR);

  await app.importFiles(createNamedFile('notes.txt', 'Buy milk.\n\nCall the dentist.'));

  expect(screen.getByText("This file isn't a valid SRT")).toBeOnTheScreen();
  expect(viewer.getLibraryTitles()).toEqual(['Harbor']);
  expect(app.listSubtitleFiles()).toHaveLength(1);
});

test('7. cue 2 shows at 5 s, and no text shows at 6.5 s', async () => {
  await viewer.renderPlayer(HARBOR);
  await press('Play');

  await advanceTime(5000);
  expect(viewer.queryCue('Second line')).toBeOnTheScreen();

  await advanceTime(1500);
  expect(viewer.queryCue(/./)).toBeNull();
});

test('8. skipping moves by 5 s and stops at 0', async () => {
  await viewer.renderPlayer({
    files: [
      {name: 'Harbor.srt', content: createSrtText(TEN_MINUTES), playback: {positionMs: 3000}},
    ],
  });

  await press('Back 5 seconds');
  expect(await viewer.getPlayhead()).toBe('0:00:00');

  await press('Forward 5 seconds');
  await press('Forward 5 seconds');
  expect(await viewer.getPlayhead()).toBe('0:00:10');
});

// Rotation needs real layout, so tests/browser/playerLayout.spec.ts completes this check.
test('9. the text position and font size are restored', async () => {
  const app = await viewer.renderPlayer({
    files: [{name: 'Harbor.srt', playback: {positionMs: 5000}}],
  });
  fireEvent(screen.getByTestId('player-surface'), 'layout', {
    nativeEvent: {layout: {width: 400, height: 800}},
  });
  fireEvent(viewer.getSubtitleBlock(), 'layout', {nativeEvent: {layout: {width: 144, height: 72}}});
  await advanceTime();
  const corner = {absoluteX: 0, absoluteY: 0};
  act(() => {
    fireGestureHandler(getByGestureTestId('subtitle-drag'), [
      {state: State.BEGAN, absoluteX: 200, absoluteY: 680},
      {state: State.ACTIVE, ...corner},
      corner,
      {state: State.END, ...corner},
    ]);
  });
  await advanceTime();
  await viewer.slideTo('Font size', 40);

  await press('Close player');
  await viewer.openFile('Harbor');

  expect(app.readStore().playbackStates).toMatchObject([
    {overlayX: 0.2, overlayY: 0.05, fontSizePt: 40},
  ]);
  expect(screen.getByRole('adjustable', {name: 'Font size'})).toHaveAccessibilityValue({
    text: '40 pt',
  });
});

test('10. offline, playback works and search is disabled', async () => {
  const app = await viewer.renderLibrary(HARBOR);
  await app.runEvent(() => app.networkMonitor.emit(false));

  await viewer.openFile('Harbor');
  await press('Play');
  await advanceTime(2000);
  expect(viewer.queryCue('First line')).toBeOnTheScreen();

  await press('Close player');
  await press('Search', 'tab');
  expect(screen.getByText("You're offline — your library still works")).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Search subtitles'})).toBeDisabled();
});

test('11. Undo restores a deleted entry, and without it the entry and its file are gone', async () => {
  const app = await viewer.renderLibrary(HARBOR);

  await viewer.deleteFile('Harbor');
  await advanceTime(4000);
  await press('Undo');
  expect(viewer.getLibraryTitles()).toEqual(['Harbor']);

  await viewer.deleteFile('Harbor');
  await advanceTime(5000);
  expect(viewer.getLibraryTitles()).toEqual([]);
  expect(app.listSubtitleFiles()).toEqual([]);
});

test('12. Share opens the system sheet with an .srt file', async () => {
  const app = await viewer.renderLibrary(HARBOR);

  await viewer.chooseFileAction('Harbor', 'Share');

  const [path] = app.shareSheet.shareFile.mock.lastCall;
  expect(path).toMatch(/\/Harbor\.en\.srt$/);
  expect(atob(await app.fileSystem.readBase64(path))).toBe(createSrtText());
});
