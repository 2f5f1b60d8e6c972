import {screen} from '@testing-library/react-native';
import {createSrtText, TEN_MINUTES} from '../support/factories';
import {advanceTime, press, pressInSheet, typeText} from '../support/renderApp';
import type {TestApp} from '../support/renderApp';
import * as viewer from '../support/viewerSteps';

/** A 25 fps broadcast of a film that was timed at 23.976 fps. */
const BROADCAST_RATE = 25 / (24_000 / 1001);

function renderAt(positionMs: number, offsetMs = 0) {
  return viewer.renderPlayer({
    files: [
      {name: 'Harbor.srt', content: createSrtText(TEN_MINUTES), playback: {positionMs, offsetMs}},
    ],
  });
}

async function leaveApp(app: TestApp, durationMs: number): Promise<void> {
  await app.runEvent(() => app.appLifecycle.emit('background'));
  app.clock.sleep(durationMs);
  await app.runEvent(() => app.appLifecycle.emit('active'));
}

describe('Lines', () => {
  test('marks the current line, and follows playback', async () => {
    await renderAt(21_000);
    await press('Play');
    await press('Lines');
    expect(screen.getByLabelText('Current line: Line 2, 0:00:20')).toBeOnTheScreen();

    await advanceTime(10_000);

    expect(screen.getByLabelText('Current line: Line 3, 0:00:30')).toBeOnTheScreen();
  });

  test('finds words, ignoring case, accents and line breaks', async () => {
    const content = createSrtText([
      [1000, 2000, 'Déjà vu,\n<i>encore</i>'],
      [3000, 4000, 'Jamais'],
    ]);
    await viewer.renderPlayer({files: [{name: 'Harbor.srt', content}]});
    await press('Lines');

    await typeText('Find words you just heard', 'DEJA VU encore');

    expect(screen.getAllByLabelText(/, 0:00:0\d$/)).toEqual([screen.getByLabelText(/^Déjà vu/)]);
  });

  test('plays from the start of a tapped line, allowing for the offset', async () => {
    await renderAt(0, 2000);

    await viewer.syncToLine('Line 30');
    await advanceTime(3999);
    expect(viewer.queryCue('Line 30')).toBeOnTheScreen();
    await advanceTime(1);

    expect(viewer.queryCue('Line 30')).toBeNull();
  });

  test('undoes a sync to where playback would have been', async () => {
    await renderAt(60_000);
    await press('Play');
    await viewer.syncToLine('Line 30');
    await advanceTime(2000);

    await press('Undo');

    expect(await viewer.getPlayhead()).toBe('0:01:02');
  });
});

test('a file opened at 0 offers to start on its first line, for as long as it takes', async () => {
  await renderAt(0);
  await advanceTime(60_000);
  expect(screen.getByText('“Line 1”')).toBeOnTheScreen();

  await press('Start here');
  await advanceTime(10_000);

  expect(viewer.queryCue('Line 2')).toBeOnTheScreen();
});

test('Previous line restarts the current line, then goes to the one before', async () => {
  await renderAt(32_000);

  await press('Previous line');
  expect(await viewer.getPlayhead()).toBe('0:00:30');
  await press('Previous line');

  expect(viewer.queryCue('Line 2')).toBeOnTheScreen();
});

test('Next line goes to the start of the next line', async () => {
  await renderAt(32_000);

  await press('Next line');

  expect(viewer.queryCue('Line 4')).toBeOnTheScreen();
});

describe('Catch up', () => {
  test('advances by the wall-clock time until the tap, and resumes', async () => {
    const app = await renderAt(10_000);
    await press('Play');
    await leaveApp(app, 88_000);
    await advanceTime(2000);

    await press('Catch up 1:30');
    await advanceTime(1000);

    expect(await viewer.getPlayhead()).toBe('0:01:41');
  });

  test('is not offered if playback was paused', async () => {
    const app = await renderAt(10_000);

    await leaveApp(app, 90_000);

    expect(screen.queryByText(/Catch up/)).toBeNull();
  });

  test('is withdrawn by Play', async () => {
    const app = await renderAt(10_000);
    await press('Play');
    await leaveApp(app, 90_000);

    await press('Play');

    expect(screen.queryByText(/Catch up/)).toBeNull();
  });
});

describe('Speed', () => {
  test('changes without a jump', async () => {
    await renderAt(0);
    await press('Play');
    await advanceTime(200_000);

    await viewer.openOption(/^Speed/);
    await press(/^Faster, Lines/, 'radio');
    expect(await viewer.getPlayhead()).toBe('0:03:20');
    await advanceTime(100_000);

    expect(await viewer.getPlayhead()).toBe('0:05:04');
  });

  test('is remembered', async () => {
    await renderAt(0);
    await viewer.openOption(/^Speed/);
    await press(/^Slower, Lines/, 'radio');
    await pressInSheet('Close');

    await press('Close player');
    await viewer.openFile('Harbor');
    await press('Player options');

    expect(screen.getByRole('button', {name: /^Speed, Slower/})).toBeOnTheScreen();
  });

  test('is not suggested across a pause', async () => {
    await renderAt(0);
    await press('Start here');
    await viewer.pressControl('Pause');
    await press('Play');
    await advanceTime(180_000 / BROADCAST_RATE);

    await viewer.syncToLine('Line 19');
    await advanceTime(5000);

    expect(screen.queryByText('Fix speed')).toBeNull();
  });
});

test('two hours at 25 fps against a 23.976 fps file, with an interruption, end within 100 ms', async () => {
  const [firstMs, secondMs, lastMs] = [30_000, 230_000, 7_500_000];
  const content = createSrtText([
    [firstMs, firstMs + 2000, 'First'],
    [secondMs, secondMs + 2000, 'Second'],
    [lastMs, lastMs + 2000, 'Last'],
  ]);
  const app = await viewer.renderPlayer({files: [{name: 'Harbor.srt', content}]});
  const filmStartMs = Date.now();
  const waitUntilSpoken = (cueStartMs: number, errorMs = 0) =>
    advanceTime(Math.round(filmStartMs + cueStartMs / BROADCAST_RATE + errorMs - Date.now()));

  await waitUntilSpoken(firstMs);
  await press('Start here');
  await waitUntilSpoken(secondMs);
  await viewer.syncToLine('Second');
  await advanceTime(8000);
  await press('Fix speed');
  await advanceTime(1_800_000);
  await leaveApp(app, 90_000);
  await advanceTime(1000);
  await press(/^Catch up/);

  await waitUntilSpoken(lastMs, -100);
  expect(viewer.queryCue('Last')).toBeNull();
  await waitUntilSpoken(lastMs, 100);
  expect(viewer.queryCue('Last')).toBeOnTheScreen();
});
