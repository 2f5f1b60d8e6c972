import {screen} from '@testing-library/react-native';
import {createSrtText} from '../support/factories';
import {advanceTime, press, pressInSheet} from '../support/renderApp';
import * as viewer from '../support/viewerSteps';

describe('a second subtitle', () => {
  const FRENCH_TEXT = createSrtText([[4000, 6000, 'Deuxième ligne']]);

  function renderWith(playback = {}) {
    const files = [
      {name: 'Harbor.en.srt', playback: {positionMs: 5000, ...playback}},
      {name: 'Harbor.fr.srt', content: FRENCH_TEXT},
      {name: 'Anchor.fr.srt'},
    ];
    return viewer.renderPlayer({files}, 'Harbor(?=, English)');
  }

  test('is chosen from a list that starts with the same title', async () => {
    await renderWith();

    await viewer.openOption(/^Second subtitle/);

    const names = screen.getAllByRole('radio').map(option => option.props.accessibilityLabel);
    expect(names).toEqual(['Off', 'Harbor, French · Same title', 'Anchor, French']);
  });

  test('shows with the first, and is remembered', async () => {
    await renderWith();
    await viewer.openOption(/^Second subtitle/);
    await press(/^Harbor, French/, 'radio');
    await pressInSheet('Close');

    await press('Close player');
    await viewer.openFile('Harbor(?=, English)');

    expect(viewer.getSubtitleBlock()).toHaveTextContent('Second lineDeuxième ligne');
  });

  test('has its own offset', async () => {
    await renderWith({secondaryFileId: 'file-1', positionMs: 5500});
    await viewer.openOption(/^Second subtitle/);

    await press('Show second subtitle earlier');

    expect(viewer.getSubtitleBlock()).toHaveTextContent('Second line');
  });

  test('can be deleted without harm', async () => {
    const app = await viewer.renderLibrary({
      files: [
        {name: 'Harbor.srt', playback: {positionMs: 5000, secondaryFileId: 'file-1'}},
        {name: 'Anchor.srt', content: FRENCH_TEXT},
      ],
    });
    await viewer.deleteFile('Anchor');
    await advanceTime(5000);

    await viewer.openFile('Harbor');

    expect(app.listSubtitleFiles()).toHaveLength(1);
    expect(viewer.getSubtitleBlock()).toHaveTextContent('Second line');
  });
});

test('Dim darkens the Player and its sheet', async () => {
  await viewer.renderPlayer({files: [{name: 'Harbor.srt'}]});
  await press('Player options');

  await viewer.slideTo('Dim for the cinema', 40);

  const overlays = screen.getAllByTestId('dim-overlay', {includeHiddenElements: true});
  expect(overlays).toHaveLength(2);
  for (const overlay of overlays) expect(overlay).toHaveStyle({opacity: 0.4});
});

test('a synced copy has the offset and speed built in, and the stored file is unchanged', async () => {
  const content = createSrtText([[26_000, 51_000, '<i>Hello</i>']]);
  const app = await viewer.renderPlayer({
    files: [{name: 'Harbor.srt', content, playback: {offsetMs: 1000, playbackRate: 25 / 24}}],
  });
  await press('Player options');

  await pressInSheet(/^Share synced copy/);

  const [path] = app.shareSheet.shareFile.mock.lastCall;
  expect(path).toMatch(/\/Harbor \(synced\)\.srt$/);
  expect(atob(await app.fileSystem.readBase64(path))).toBe(
    '1\n00:00:24,000 --> 00:00:48,000\n<i>Hello</i>\n',
  );
  expect(atob(await app.fileSystem.readBase64(app.listSubtitleFiles()[0]))).toBe(content);
});

describe('at the end of an episode', () => {
  const style = {fontSizePt: 40, overlayX: 0.3, overlayY: 0.2, playbackRate: 25 / 24};

  async function playToEnd(...otherNames: string[]) {
    const files = [
      {name: 'Dark.S01E02.en.srt', playback: {...style, offsetMs: 500}},
      ...otherNames.map(name => ({name})),
    ];
    const app = await viewer.renderPlayer({files}, 'Dark S01E02');
    await press('Play');
    await advanceTime(10_000);
    return app;
  }

  test('the next one opens with the same size, position and speed', async () => {
    const app = await playToEnd('Dark.S01E03.en.srt');

    await press('Next episode');

    expect(screen.getByText('Dark S01E03')).toBeOnTheScreen();
    expect(app.readStore().playbackStates).toContainEqual(
      expect.objectContaining({fileId: 'file-1', positionMs: 0, offsetMs: 0, ...style}),
    );
  });

  test('a next one that the library lacks is searched for', async () => {
    await playToEnd();

    await press('Find episode');

    expect(viewer.getResultNames()).toEqual([expect.stringContaining('S01E03 · English')]);
  });
});
