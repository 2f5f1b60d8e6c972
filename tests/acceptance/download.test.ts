import {act, fireEvent, screen} from '@testing-library/react-native';
import {createFakeCatalog} from '../../dev/fakes/fakeCatalog';
import {createNamedFile} from '../support/factories';
import {advanceTime, press, pressInSheet, renderApp} from '../support/renderApp';
import type {TestApp} from '../support/renderApp';
import * as viewer from '../support/viewerSteps';

async function renderDetail(...args: Parameters<typeof renderApp>) {
  const app = await renderApp(...args);
  await viewer.openDetail();
  return app;
}

function expectNothingSaved(app: TestApp): void {
  expect(app.listSubtitleFiles()).toEqual([]);
  expect(app.readStore().files).toEqual([]);
  expect(screen.getByRole('button', {name: 'Download'})).toBeEnabled();
}

test('the detail screen shows the file name, frame rate and rating', async () => {
  await renderDetail();

  expect(screen.getByText('Parasite.2019.1080p.BluRay.en.srt')).toBeOnTheScreen();
  expect(screen.getByText('Timed for 23.976 fps, as on most Blu-rays')).toBeOnTheScreen();
  expect(screen.getByText('Uploader rating')).toBeOnTheScreen();
});

test('a double tap downloads once', async () => {
  const catalog = createFakeCatalog();
  const download = jest.spyOn(catalog, 'download');
  await renderDetail(undefined, {catalog});
  const button = screen.getByRole('button', {name: 'Download'});

  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTime(10);

  expect(download).toHaveBeenCalledTimes(1);
});

test("the toast's Play opens the Player", async () => {
  await renderDetail();
  await press('Download');

  await press('Play');

  expect(screen.getByText('“Have you seen the time?”')).toBeOnTheScreen();
});

test('a download finishes after its screen closes', async () => {
  const app = await renderDetail();
  app.catalog.switches.delayMs = 1000;
  await press('Download');

  await press('Back');
  await advanceTime(2000);

  expect(viewer.getResultNames()).toEqual([expect.stringMatching(/Downloaded$/)]);
});

test('the downloads left today show once they are known', async () => {
  await renderDetail();
  expect(screen.queryByText(/left today/)).toBeNull();

  await press('Download');

  expect(screen.getByText('99 downloads left today')).toBeOnTheScreen();
});

test('Download is disabled offline', async () => {
  const app = await renderDetail();

  await app.runEvent(() => app.networkMonitor.emit(false));

  expect(screen.getByRole('button', {name: 'Download'})).toBeDisabled();
});

describe('nothing is saved, and the button returns to Download, after', () => {
  test('a cancel', async () => {
    const app = await renderDetail();
    app.catalog.switches.delayMs = 1000;
    await press('Download');
    await advanceTime(1300);

    await press('Cancel download');
    await advanceTime(2000);

    expectNothingSaved(app);
  });

  test('a refused quota', async () => {
    const app = await renderDetail();
    app.catalog.switches.fault = 'quotaExhausted';

    await press('Download');

    expect(screen.getByText('Download limit reached for now.')).toBeOnTheScreen();
    expect(screen.getByText('More downloads in 4 h.')).toBeOnTheScreen();
    expectNothingSaved(app);
  });

  test('a timeout', async () => {
    const app = await renderDetail();
    app.catalog.switches.fault = 'timeout';

    await press('Download');
    await advanceTime(10_000);

    expect(screen.getByRole('button', {name: 'Retry'})).toBeOnTheScreen();
    expectNothingSaved(app);
  });

  test('a failed write', async () => {
    const app = await renderDetail();
    app.fileSystem.switches.failsWrites = true;

    await press('Download');

    expect(screen.getByText(/Couldn't save/)).toBeOnTheScreen();
    expectNothingSaved(app);
  });

  test('low storage', async () => {
    const app = await renderDetail();
    app.fileSystem.switches.freeSpaceBytes = 1000;

    await press('Download');

    expect(screen.getByText(/Not enough storage/)).toBeOnTheScreen();
    expectNothingSaved(app);
  });

  test.each([
    ['an error page', '<html><body>502 Bad Gateway</body></html>'],
    ['an empty body', ''],
    ['a quota notice', 'You have downloaded your allowed 5 subtitles for 24h.'],
  ])('%s in place of the file', async (_description, body) => {
    const catalog = {...createFakeCatalog(), download: async () => createNamedFile('', body).bytes};
    const app = await renderDetail(undefined, {catalog});

    await press('Download');

    expect(screen.getByText("This file isn't a valid SRT")).toBeOnTheScreen();
    expectNothingSaved(app);
  });
});

describe('a downloaded file that is missing', () => {
  const seed = {
    files: [{name: 'Harbor.srt', remoteId: '1001', isMissing: true, playback: {positionMs: 5000}}],
  };

  test('can be downloaded again from the Player, at its saved position', async () => {
    await viewer.renderPlayer(seed);
    expect(screen.getByText('File not found')).toBeOnTheScreen();

    await press('Download again');

    expect(await viewer.getPlayhead()).toBe('0:00:05');
  });

  test('keeps its one entry when it is downloaded again', async () => {
    const app = await viewer.renderLibrary(seed);
    await viewer.chooseFileAction('Harbor', 'Share');

    await pressInSheet('Download again');

    expect(viewer.getLibraryTitles()).toEqual(['Harbor']);
    expect(app.listSubtitleFiles()).toHaveLength(1);
  });
});
