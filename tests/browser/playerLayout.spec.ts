import type {PlaybackChanges} from '../../src/store/playbackStates';
import {createSrtText} from '../support/factories';
import type {PreviewPage} from './support/PreviewPage';
import {expect, test} from './support/test';

const SIZES = [
  [320, 568],
  [390, 844],
  [844, 390],
  [390, 400],
  [390, 240],
  [820, 1180],
];
const LONG_TEXT =
  'The night train will leave from platform nine.\nPlease keep your luggage with you at all times.';

async function openCue(app: PreviewPage, text: string, playback: PlaybackChanges = {}) {
  await app.open({
    files: [
      {
        name: 'Harbor.srt',
        content: createSrtText([[0, 60_000, text]]),
        playback: {positionMs: 1000, ...playback},
      },
    ],
  });
  await app.openPlayer('Harbor');
  await app.pinControls();
  await app.waitForStableLayout();
  return app.page.getByTestId('subtitle-block');
}

async function getBlockCenter(app: PreviewPage): Promise<number[]> {
  const box = await app.page.getByTestId('subtitle-block').boundingBox();
  return box ? [Math.round(box.x + box.width / 2), Math.round(box.y + box.height / 2)] : [];
}

/** Returns the names of the controls that overlap the text or are cut off by the window. */
function findMisplacedControls(app: PreviewPage): Promise<(string | null)[]> {
  return app.page.getByTestId('player-surface').evaluate(surface => {
    const block = (
      surface.querySelector('[data-testid=subtitle-block]') as Element
    ).getBoundingClientRect();
    const controls = [...surface.querySelectorAll('[aria-label]:not([aria-hidden=true])')];
    const misplacedControls = controls.filter(control => {
      const {top, right, bottom, left} = control.getBoundingClientRect();
      const overlapsText =
        top < block.bottom - 1 &&
        bottom > block.top + 1 &&
        left < block.right &&
        right > block.left;
      return overlapsText || top < 0 || left < 0 || bottom > innerHeight || right > innerWidth;
    });
    return misplacedControls.map(control => control.ariaLabel);
  });
}

test('the text starts centered at 85% of the height', async ({app}) => {
  await openCue(app, 'Hello');

  expect(await getBlockCenter(app)).toEqual([195, 717]);
});

test('the text follows a drag', async ({app}) => {
  const block = await openCue(app, 'Hello');

  await app.drag(block, {x: 120, y: 200});

  await expect.poll(() => getBlockCenter(app)).toEqual([120, 200]);
});

test('the controls hide during a drag', async ({app}) => {
  const block = await openCue(app, 'Hello');

  await app.drag(block, {x: 120, y: 200}, false);

  await expect(app.find('button', 'Play')).toBeHidden();
});

test('locked text ignores a drag', async ({app}) => {
  const block = await openCue(app, 'Hello');
  await app.press('Lock position', 'switch');

  await app.drag(block, {x: 120, y: 200});
  await app.waitForStableLayout();

  expect(await getBlockCenter(app)).toEqual([195, 717]);
});

test('a position and size set by hand are restored, and stay on screen after rotating', async ({
  app,
  page,
}) => {
  const block = await openCue(app, 'Hello there');
  const slider = app.find('slider', 'Font size');
  const {width} = (await slider.boundingBox()) ?? {width: 0};
  // The thumb's center travels the slider's width less the thumb's 20 px.
  await slider.click({position: {x: 10 + ((width - 20) * (40 - 12)) / (48 - 12), y: 22}});
  await app.drag(block, {x: 0, y: 0});
  await app.waitForStableLayout();
  const expectedBox = await block.boundingBox();

  await app.press('Close player');
  await app.openPlayer('Harbor');

  await expect(block.getByText('Hello there')).toHaveCSS('font-size', '40px');
  await expect.poll(() => block.boundingBox()).toEqual(expectedBox);
  await page.setViewportSize({width: 844, height: 390});
  await expect(block).toBeInViewport({ratio: 1});
});

for (const [target, y] of [
  ['the text', 717],
  ['the space beside the text', 660],
  ['the empty surface', 200],
] as const) {
  test(`a tap on ${target} shows the controls again`, async ({app, page}) => {
    await app.open({files: [{name: 'Harbor.srt', playback: {positionMs: 5000}}]});
    await app.openPlayer('Harbor');
    await app.find('button', 'Show controls').waitFor();

    await page.mouse.click(195, y);

    await expect(app.find('button', 'Play')).toBeVisible();
  });
}

for (const overlayY of [0, 0.5, 0.85]) {
  test(`48 pt text at height ${overlayY} stays on screen and clear of the controls at every size`, async ({
    app,
    page,
  }) => {
    const block = await openCue(app, LONG_TEXT, {fontSizePt: 48, overlayX: 1, overlayY});

    for (const [width, height] of SIZES) {
      await page.setViewportSize({width, height});
      await app.waitForStableLayout();

      await expect(block).toBeInViewport({ratio: 1});
      await expect.poll(() => findMisplacedControls(app), `at ${width} x ${height}`).toEqual([]);
    }
  });
}
