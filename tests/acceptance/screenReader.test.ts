import {screen} from '@testing-library/react-native';
import {createSrtText, TEN_MINUTES} from '../support/factories';
import {advanceTime, performAccessibilityAction, press} from '../support/renderApp';
import * as viewer from '../support/viewerSteps';

async function renderWithScreenReader() {
  const app = await viewer.renderPlayer({
    files: [{name: 'Harbor.srt', content: createSrtText(TEN_MINUTES)}],
  });
  await app.runEvent(() => app.screenReader.emit(true));
  return app;
}

test('the controls never hide', async () => {
  await renderWithScreenReader();

  await advanceTime(10_000);

  expect(screen.getByRole('button', {name: 'Play'})).toBeOnTheScreen();
});

test('the current line is read on pausing, and not during playback', async () => {
  const app = await renderWithScreenReader();
  await press('Play');
  await advanceTime(21_000);

  await press('Pause');

  expect(app.screenReader.announcements.filter(text => text.startsWith('Line'))).toEqual([
    'Line 2',
  ]);
});

test('actions move the text', async () => {
  const app = await renderWithScreenReader();

  await performAccessibilityAction(viewer.getSubtitleBlock(), 'moveUp');
  await performAccessibilityAction(viewer.getSubtitleBlock(), 'moveLeft');
  await press('Close player');

  expect(app.readStore().playbackStates).toMatchObject([
    {overlayX: expect.closeTo(0.4), overlayY: expect.closeTo(0.75)},
  ]);
});

test('locked text has no actions', async () => {
  await renderWithScreenReader();

  await press('Lock position', 'switch');

  expect(viewer.getSubtitleBlock().props.accessibilityActions).toEqual([]);
});

test('actions operate the scrubber', async () => {
  await renderWithScreenReader();

  await performAccessibilityAction(screen.getByRole('adjustable', {name: 'Position'}), 'increment');

  expect(await viewer.getPlayhead()).toBe('0:00:30');
});
