import {fireEvent, screen} from '@testing-library/react-native';
import {createSrtText, TEN_MINUTES} from '../support/factories';
import {advanceTime, press} from '../support/renderApp';
import * as viewer from '../support/viewerSteps';

const SHORT = {files: [{name: 'Harbor.srt'}]};
const LONG = {files: [{name: 'Harbor.srt', content: createSrtText(TEN_MINUTES)}]};

function queryButton(name: string | RegExp) {
  return screen.queryByRole('button', {name});
}

describe('playback', () => {
  test('shows a cue from the millisecond of its start', async () => {
    await viewer.renderPlayer(SHORT);
    await press('Play');

    await advanceTime(3999);
    expect(viewer.queryCue('Second line')).toBeNull();
    await advanceTime(1);

    expect(viewer.queryCue('Second line')).toBeOnTheScreen();
  });

  test('stands still while paused', async () => {
    await viewer.renderPlayer(LONG);
    await press('Play');
    await advanceTime(2000);

    await press('Pause');
    await advanceTime(30_000);

    expect(await viewer.getPlayhead()).toBe('0:00:02');
  });

  test('ends at the duration, and restarts from 0', async () => {
    await viewer.renderPlayer(SHORT);
    await press('Play');
    await advanceTime(20_000);
    expect(await viewer.getPlayhead()).toBe('0:00:09');

    await press('Play');

    expect(await viewer.getPlayhead()).toBe('0:00:00');
  });

  test('follows the scrubber', async () => {
    await viewer.renderPlayer(LONG);

    await viewer.slideTo('Position', 301_000);

    expect(viewer.queryCue('Line 30')).toBeOnTheScreen();
  });

  test('renders italic markup', async () => {
    await viewer.renderPlayer({
      files: [{name: 'Harbor.srt', content: createSrtText([[0, 9000, '{\\an8}<i>Softly</i>']])}],
    });

    expect(viewer.queryCue('Softly')).toHaveStyle({fontStyle: 'italic'});
  });

  test.each([
    ['continues', 'inactive', '0:00:10'],
    ['pauses', 'background', '0:00:00'],
  ])('%s in the lifecycle state %s', async (_outcome, state, expectedPlayhead) => {
    const app = await viewer.renderPlayer(LONG);
    await press('Play');

    await app.runEvent(() => app.appLifecycle.emit(state));
    await advanceTime(10_000);

    expect(await viewer.getPlayhead()).toBe(expectedPlayhead);
  });
});

describe('the offset', () => {
  test('shows cues earlier when positive', async () => {
    await viewer.renderPlayer(SHORT);

    await press('Show subtitles earlier');
    await press('Show subtitles earlier');

    expect(viewer.queryCue('First line')).toBeOnTheScreen();
    expect(queryButton(/now \+1\.0 s earlier/)).toBeOnTheScreen();
  });

  test('repeats while a step button is held', async () => {
    await viewer.renderPlayer(SHORT);

    fireEvent(queryButton('Show subtitles later'), 'longPress');
    for (let step = 0; step < 3; step += 1) await advanceTime(100);

    expect(queryButton(/now −2\.0 s later/)).toBeOnTheScreen();
  });

  test('resets when its value is tapped', async () => {
    await viewer.renderPlayer({files: [{name: 'Harbor.srt', playback: {offsetMs: 2500}}]});

    await press(/^Reset subtitles timing/);

    expect(screen.getByText('0.0 s')).toBeOnTheScreen();
  });
});

describe('the controls', () => {
  test('hide after 3 s, and return on a tap', async () => {
    await viewer.renderPlayer(LONG);
    await press('Play');

    await advanceTime(3000);
    expect(queryButton('Pause')).toBeNull();
    await press('Show controls');

    expect(queryButton('Pause')).toBeOnTheScreen();
  });

  test('stay for 3 s after each use', async () => {
    await viewer.renderPlayer(LONG);
    await advanceTime(2000);

    await press('Forward 5 seconds');
    await advanceTime(2000);

    expect(queryButton('Play')).toBeOnTheScreen();
  });

  test('return when playback ends', async () => {
    await viewer.renderPlayer(SHORT);
    await press('Play');
    await advanceTime(5000);

    await advanceTime(4000);

    expect(queryButton('Play')).toBeOnTheScreen();
  });

  test('return when the app does', async () => {
    const app = await viewer.renderPlayer(LONG);
    await advanceTime(3000);

    await app.runEvent(() => app.appLifecycle.emit('active'));

    expect(queryButton('Play')).toBeOnTheScreen();
  });

  test('stay under an open sheet', async () => {
    await viewer.renderPlayer(LONG);

    await press('Player options');
    await advanceTime(10_000);

    expect(queryButton('Play')).toBeOnTheScreen();
  });
});

describe('saving', () => {
  test('restores the playhead, offset and lock after closing', async () => {
    await viewer.renderPlayer(LONG);
    await press('Show subtitles later');
    await press('Lock position', 'switch');
    await press('Play');
    await advanceTime(42_000);

    await viewer.pressControl('Close player');
    await viewer.openFile('Harbor');

    expect(await viewer.getPlayhead()).toBe('0:00:42');
    expect(screen.getByText('−0.5 s')).toBeOnTheScreen();
    expect(screen.getByRole('switch', {name: 'Lock position'})).toBeChecked();
  });

  test('happens on backgrounding', async () => {
    const app = await viewer.renderPlayer(LONG);
    await press('Play');
    await advanceTime(42_000);

    await app.runEvent(() => app.appLifecycle.emit('background'));

    expect(app.readStore().playbackStates).toMatchObject([{positionMs: 42_000}]);
  });

  test('never happens while playback runs undisturbed', async () => {
    const app = await viewer.renderPlayer(LONG);
    await press('Play');
    await advanceTime(1000);
    const writeBase64 = jest.spyOn(app.fileSystem, 'writeBase64');

    await advanceTime(120_000);

    expect(writeBase64).not.toHaveBeenCalled();
  });
});

describe('keep-awake', () => {
  test('holds only while playing', async () => {
    const app = await viewer.renderPlayer(LONG);

    await press('Play');
    expect(app.keepAwake.isActive).toBe(true);
    await press('Close player');

    expect(app.keepAwake.isActive).toBe(false);
  });

  test('follows its setting', async () => {
    const app = await viewer.renderPlayer({...LONG, settings: {keepAwake: false}});

    await press('Play');

    expect(app.keepAwake.isActive).toBe(false);
  });
});

test('opening a missing file offers to remove its entry', async () => {
  await viewer.renderPlayer({files: [{name: 'Harbor.srt', isMissing: true}]});
  expect(screen.getByText('File not found')).toBeOnTheScreen();

  await press('Remove from library');

  expect(screen.getByText(/Your library is empty/)).toBeOnTheScreen();
});
