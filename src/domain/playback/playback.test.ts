import {createCues, TEN_MINUTES} from '../../../tests/support/factories';
import {applyCommand, createPlayback} from './playback';
import type {Command} from './playback';
import {retimeCues} from './retimeCues';
import {createTransport, getPositionMs} from './transport';

const CUES = createCues(TEN_MINUTES);

/** Applies each command at its time, from a start at position 0. */
function runCommands(...steps: [monotonicMs: number, command: Command, wallMs?: number][]) {
  const initialPlayback = createPlayback(
    createTransport({positionMs: 0, offsetMs: 0, playbackRate: 1}, 604_000),
  );
  return steps.reduce(
    (playback, [monotonicMs, command, wallMs = monotonicMs]) =>
      applyCommand(playback, command, CUES, {monotonicMs, wallMs}),
    initialPlayback,
  );
}

test('two quick taps on Previous line during playback go back two lines', () => {
  const {transport} = runCommands(
    [0, {type: 'play'}],
    [33_000, {type: 'previousLine'}],
    [33_300, {type: 'previousLine'}],
  );

  expect(transport.anchorPositionMs).toBe(20_000);
});

test('Next line after the last line changes nothing', () => {
  const {transport} = runCommands(
    [0, {type: 'seek', positionMs: 601_000}],
    [0, {type: 'nextLine'}],
  );

  expect(transport.anchorPositionMs).toBe(601_000);
});

test('catching up counts from the first departure', () => {
  const {transport} = runCommands(
    [0, {type: 'play'}],
    [1000, {type: 'enterBackground'}],
    [5000, {type: 'enterBackground'}],
    [9000, {type: 'acceptOffer'}],
  );

  expect(getPositionMs(transport, 9000)).toBe(9000);
});

test('catching up never goes backward when the wall clock does', () => {
  const {transport} = runCommands(
    [0, {type: 'play'}],
    [5000, {type: 'enterBackground'}],
    [6000, {type: 'acceptOffer'}, -90_000],
  );

  expect(transport.anchorPositionMs).toBe(5000);
});

test('catching up past the end ends playback', () => {
  const {transport} = runCommands(
    [0, {type: 'play'}],
    [1000, {type: 'enterBackground'}],
    [2000, {type: 'acceptOffer'}, 9e6],
  );

  expect(transport.status).toBe('ended');
});

test('a skip discards the earlier syncs', () => {
  const {syncs} = runCommands(
    [0, {type: 'syncToLine', cue: CUES[0]}],
    [1000, {type: 'skip', deltaMs: 5000}],
  );

  expect(syncs).toEqual([]);
});

test('retiming drops cues before 0 and trims one that spans it', () => {
  const cues = createCues([
    [0, 1000],
    [1500, 3000],
  ]);

  expect(retimeCues(cues, 2000, 1)).toMatchObject([{startMs: 0, endMs: 1000}]);
});
