import {MAX_OFFSET_MS} from '../../types/limits';
import {clamp} from '../../utils/clamp';

export const SKIP_STEP_MS = 5000;
export const OFFSET_STEP_MS = 500;

export type TransportStatus = 'idle' | 'playing' | 'paused' | 'ended';

/**
 * The Player's state machine. The position is derived from an anchor and a monotonic time,
 * `nowMs`, so late timers cannot accumulate error.
 */
export interface Transport {
  status: TransportStatus;
  anchorPositionMs: number;
  /** The monotonic time at which the position was `anchorPositionMs`. */
  anchorTimeMs: number;
  /** Added to the position to select cues: a positive value shows them earlier. */
  offsetMs: number;
  /** Subtitle milliseconds per real millisecond. */
  playbackRate: number;
  durationMs: number;
}

export function createTransport(
  saved: {positionMs: number; offsetMs: number; playbackRate: number},
  durationMs: number,
): Transport {
  const {positionMs, offsetMs, playbackRate} = saved;
  const transport = {anchorPositionMs: 0, anchorTimeMs: 0, offsetMs, playbackRate, durationMs};
  return seekTo({...transport, status: positionMs === 0 ? 'idle' : 'paused'}, positionMs, 0);
}

/** A negative offset extends the timeline, or the last cues would never show. */
export function getEndMs({durationMs, offsetMs}: {durationMs: number; offsetMs: number}): number {
  return durationMs - Math.min(offsetMs, 0);
}

export function getPositionMs(transport: Transport, nowMs: number): number {
  const {status, anchorPositionMs, anchorTimeMs, playbackRate} = transport;
  const elapsedMs = status === 'playing' ? (nowMs - anchorTimeMs) * playbackRate : 0;
  return Math.min(anchorPositionMs + elapsedMs, getEndMs(transport));
}

export function getEffectiveTimeMs(transport: Transport, nowMs: number): number {
  return getPositionMs(transport, nowMs) + transport.offsetMs;
}

function getStatusAfterSeek(status: TransportStatus, positionMs: number, endMs: number) {
  if (positionMs >= endMs) return 'ended';
  if (status === 'playing' || (status === 'idle' && positionMs === 0)) return status;
  return 'paused';
}

export function seekTo(transport: Transport, targetMs: number, nowMs: number): Transport {
  const endMs = getEndMs(transport);
  const positionMs = clamp(targetMs, 0, endMs);
  const status = getStatusAfterSeek(transport.status, positionMs, endMs);
  return {...transport, status, anchorPositionMs: positionMs, anchorTimeMs: nowMs};
}

export function skipBy(transport: Transport, deltaMs: number, nowMs: number): Transport {
  return seekTo(transport, getPositionMs(transport, nowMs) + deltaMs, nowMs);
}

export function play(transport: Transport, nowMs: number): Transport {
  const positionMs = transport.status === 'ended' ? 0 : getPositionMs(transport, nowMs);
  return seekTo({...transport, status: 'playing'}, positionMs, nowMs);
}

export function pause(transport: Transport, nowMs: number): Transport {
  if (transport.status !== 'playing') return transport;
  return seekTo({...transport, status: 'paused'}, getPositionMs(transport, nowMs), nowMs);
}

/** Returns the same object unless playback has reached the end. */
export function endIfFinished(transport: Transport, nowMs: number): Transport {
  const isFinished = getPositionMs(transport, nowMs) >= getEndMs(transport);
  return isFinished ? pause(transport, nowMs) : transport;
}

export function clampOffset(offsetMs: number): number {
  return clamp(offsetMs, -MAX_OFFSET_MS, MAX_OFFSET_MS);
}

export function setOffset(transport: Transport, offsetMs: number, nowMs: number): Transport {
  const positionMs = getPositionMs(transport, nowMs);
  return seekTo({...transport, offsetMs: clampOffset(offsetMs)}, positionMs, nowMs);
}

export function setPlaybackRate(transport: Transport, playbackRate: number, nowMs: number) {
  return seekTo({...transport, playbackRate}, getPositionMs(transport, nowMs), nowMs);
}

/** Makes `effectiveTimeMs` the effective time at `nowMs`, and plays. */
export function syncTo(transport: Transport, effectiveTimeMs: number, nowMs: number): Transport {
  // The position cannot be negative, so a line that starts before the offset reduces the offset.
  const offsetMs = Math.min(transport.offsetMs, effectiveTimeMs);
  return seekTo({...transport, offsetMs, status: 'playing'}, effectiveTimeMs - offsetMs, nowMs);
}

/** Resumes a paused transport as though it had played for the last `awayMs` of real time. */
export function catchUp(transport: Transport, awayMs: number, nowMs: number): Transport {
  const positionMs = getPositionMs(transport, nowMs) + awayMs * transport.playbackRate;
  return seekTo({...transport, status: 'playing'}, positionMs, nowMs);
}
