import type * as z from 'zod';
import {createStore} from 'zustand/vanilla';
import type {StoreApi} from 'zustand/vanilla';
import type {CueTimeline} from '../../domain/playback/cueTimeline';
import {computeFrame} from '../../domain/playback/frame';
import type {Frame} from '../../domain/playback/frame';
import {applyCommand, createPlayback} from '../../domain/playback/playback';
import type {Command, Playback} from '../../domain/playback/playback';
import {createTransport, endIfFinished, getPositionMs} from '../../domain/playback/transport';
import type {PlaybackChanges} from '../../store/playbackStates';
import type {Cue} from '../../types/cue';
import {playbackStateSchema} from '../../types/records';
import type {PlaybackState} from '../../types/records';
import type {Clock} from '../../types/services';

/** iOS times timers by the wall clock, so a long one would follow an adjustment of that clock. */
const MAX_TIMER_MS = 250;
/** A gesture or a run of taps is saved once, after it ends. */
const SAVE_DELAY_MS = 400;

/** The saved state that is not part of the transport. */
const preferencesSchema = playbackStateSchema.omit({
  fileId: true,
  positionMs: true,
  offsetMs: true,
  playbackRate: true,
  updatedAt: true,
});
type Preferences = z.infer<typeof preferencesSchema>;

export interface SessionState extends Frame {
  playback: Playback;
  preferences: Preferences;
  cues: Cue[];
}

export function selectIsPlaying({playback}: SessionState): boolean {
  return playback.transport.status === 'playing';
}

export function selectIsEnded({playback}: SessionState): boolean {
  return playback.transport.status === 'ended';
}

export interface PlayerSession {
  state: StoreApi<SessionState>;
  dispatch(command: Command): void;
  setPreferences(changes: Partial<Preferences>): void;
  setTimeline(timeline: CueTimeline): void;
  setSecondaryTimeline(timeline: CueTimeline | null): void;
  /** Pauses, stops every timer and saves. */
  stop(): void;
}

interface Options {
  savedState: PlaybackState;
  timeline: CueTimeline;
  clock: Clock;
  onSave: (changes: PlaybackChanges) => void;
}

/** Runs the pure playback rules against the clock, with one timer that wakes at the next change. */
export function createPlayerSession({savedState, timeline, clock, onSave}: Options): PlayerSession {
  const {secondaryOffsetMs} = savedState;
  const timelines = {primary: timeline, secondary: null as CueTimeline | null};
  const initialTransport = createTransport(savedState, timeline.durationMs);
  const state = createStore<SessionState>(() => ({
    ...computeFrame({...timelines, secondaryOffsetMs}, initialTransport, 0).frame,
    playback: createPlayback(initialTransport),
    preferences: preferencesSchema.parse(savedState),
    cues: timeline.cues,
  }));
  let frameTimer: ReturnType<typeof setTimeout> | undefined;
  let saveTimer: ReturnType<typeof setTimeout> | undefined;

  function save(): void {
    clearTimeout(saveTimer);
    const {playback, preferences} = state.getState();
    const {offsetMs, playbackRate} = playback.transport;
    const positionMs = Math.round(getPositionMs(playback.transport, clock.getMonotonicMs()));
    onSave({...preferences, positionMs, offsetMs, playbackRate});
  }

  function scheduleSave(): void {
    clearTimeout(saveTimer);
    saveTimer = setTimeout(save, SAVE_DELAY_MS);
  }

  /** Publishes `changes` and the current frame in one update, and sets the timer for the next. */
  function update(changes?: Partial<SessionState>): void {
    clearTimeout(frameTimer);
    const nowMs = clock.getMonotonicMs();
    const wasPlaying = selectIsPlaying(state.getState());
    const {playback, preferences} = {...state.getState(), ...changes};
    const transport = endIfFinished(playback.transport, nowMs);
    const tracks = {...timelines, secondaryOffsetMs: preferences.secondaryOffsetMs};
    const {frame, validForMs} = computeFrame(tracks, transport, nowMs);

    if (transport.status === 'playing') {
      frameTimer = setTimeout(() => update(), Math.min(Math.ceil(validForMs), MAX_TIMER_MS));
    }
    const nextPlayback = transport === playback.transport ? playback : createPlayback(transport);
    state.setState({...changes, ...frame, playback: nextPlayback});
    if (wasPlaying && transport.status !== 'playing') save();
  }

  function dispatch(command: Command): void {
    const {playback, cues} = state.getState();
    const now = {monotonicMs: clock.getMonotonicMs(), wallMs: clock.getWallMs()};
    if (command.type !== 'expireOffer') scheduleSave();
    update({playback: applyCommand(playback, command, cues, now)});
    // The process can be killed in the background without further notice.
    if (command.type === 'enterBackground') save();
  }

  return {
    state,
    dispatch,
    setPreferences(changes) {
      scheduleSave();
      update({preferences: {...state.getState().preferences, ...changes}});
    },
    setTimeline(primary) {
      const {playback} = state.getState();
      timelines.primary = primary;
      update({
        cues: primary.cues,
        playback: {...playback, transport: {...playback.transport, durationMs: primary.durationMs}},
      });
    },
    setSecondaryTimeline(secondary) {
      timelines.secondary = secondary;
      update();
    },
    stop() {
      dispatch({type: 'pause'});
      save();
    },
  };
}
