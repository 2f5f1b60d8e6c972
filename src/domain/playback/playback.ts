import type {Cue} from '../../types/cue';
import {inferPlaybackRate} from './inferPlaybackRate';
import type {LineSync} from './inferPlaybackRate';
import {findNextLine, findPreviousLine} from './lineNavigation';
import type {RatePreset} from './playbackRates';
import * as machine from './transport';
import type {Transport} from './transport';

/** Something the viewer can accept with one tap. */
export type Offer =
  | {kind: 'catchUp'; leftAtWallMs: number}
  | {kind: 'undoSync'; previous: Playback}
  | {kind: 'rate'; preset: RatePreset};

/** The transport, and what is needed to help the viewer keep it in sync. */
export interface Playback {
  transport: Transport;
  /** The line syncs since the last pause or seek. */
  syncs: LineSync[];
  /** The first is shown. The rest follow as it expires. */
  offers: Offer[];
}

export type Command =
  | {type: 'play' | 'pause' | 'previousLine' | 'nextLine'}
  | {type: 'enterBackground' | 'acceptOffer' | 'expireOffer'}
  | {type: 'skip'; deltaMs: number}
  | {type: 'seek'; positionMs: number}
  | {type: 'setOffset'; offsetMs: number}
  | {type: 'setRate'; playbackRate: number}
  | {type: 'syncToLine'; cue: Cue};

export interface Instant {
  monotonicMs: number;
  wallMs: number;
}

export function createPlayback(transport: Transport): Playback {
  return {transport, syncs: [], offers: []};
}

/** The wall clock measures this because the monotonic clock stops while a phone sleeps. */
export function getTimeAwayMs(leftAtWallMs: number, nowWallMs: number): number {
  return Math.max(0, nowWallMs - leftAtWallMs);
}

/** For a change that does not move the playhead: syncs and an offer to catch up remain valid. */
function adjustTransport({syncs, offers}: Playback, transport: Transport): Playback {
  return {transport, syncs, offers: offers.filter(offer => offer.kind === 'catchUp')};
}

function seekToLine(playback: Playback, cue: Cue | null, nowMs: number): Playback {
  if (cue === null) return playback;
  const {transport} = playback;
  return createPlayback(machine.seekTo(transport, cue.startMs - transport.offsetMs, nowMs));
}

function syncToLine(playback: Playback, cue: Cue, nowMs: number): Playback {
  const syncs = [...playback.syncs, {cueStartMs: cue.startMs, timeMs: nowMs}];
  const preset = inferPlaybackRate(syncs, playback.transport.playbackRate);
  const undoOffer: Offer = {kind: 'undoSync', previous: playback};
  return {
    transport: machine.syncTo(playback.transport, cue.startMs, nowMs),
    syncs,
    offers: preset ? [undoOffer, {kind: 'rate', preset}] : [undoOffer],
  };
}

function acceptOffer(playback: Playback, {monotonicMs, wallMs}: Instant): Playback {
  const {transport, offers} = playback;
  const [offer] = offers;
  switch (offer?.kind) {
    case undefined:
      return playback;
    case 'catchUp':
      return createPlayback(
        machine.catchUp(transport, getTimeAwayMs(offer.leftAtWallMs, wallMs), monotonicMs),
      );
    case 'undoSync':
      // The earlier anchor still holds, so playback resumes as though there had been no sync.
      return offer.previous;
    case 'rate':
      // The anchor is the last sync. Keeping it also corrects the drift since that sync.
      return adjustTransport(playback, {...transport, playbackRate: offer.preset.playbackRate});
  }
}

function enterBackground(playback: Playback, {monotonicMs, wallMs}: Instant): Playback {
  if (playback.transport.status !== 'playing') return playback;
  const transport = machine.pause(playback.transport, monotonicMs);
  const offers: Offer[] =
    transport.status === 'paused' ? [{kind: 'catchUp', leftAtWallMs: wallMs}] : [];
  return {...createPlayback(transport), offers};
}

export function applyCommand(
  playback: Playback,
  command: Command,
  cues: Cue[],
  now: Instant,
): Playback {
  const {transport} = playback;
  const nowMs = now.monotonicMs;
  const timeMs = machine.getEffectiveTimeMs(transport, nowMs);
  switch (command.type) {
    case 'play':
      return createPlayback(machine.play(transport, nowMs));
    case 'pause':
      return createPlayback(machine.pause(transport, nowMs));
    case 'skip':
      return createPlayback(machine.skipBy(transport, command.deltaMs, nowMs));
    case 'seek':
      return createPlayback(machine.seekTo(transport, command.positionMs, nowMs));
    case 'previousLine':
      return seekToLine(
        playback,
        findPreviousLine(cues, timeMs, transport.status === 'playing'),
        nowMs,
      );
    case 'nextLine':
      return seekToLine(playback, findNextLine(cues, timeMs), nowMs);
    case 'setOffset':
      return adjustTransport(playback, machine.setOffset(transport, command.offsetMs, nowMs));
    case 'setRate':
      return adjustTransport(
        playback,
        machine.setPlaybackRate(transport, command.playbackRate, nowMs),
      );
    case 'syncToLine':
      return syncToLine(playback, command.cue, nowMs);
    case 'enterBackground':
      return enterBackground(playback, now);
    case 'acceptOffer':
      return acceptOffer(playback, now);
    case 'expireOffer':
      return {...playback, offers: playback.offers.slice(1)};
  }
}
