import type {Cue} from '../../types/cue';

function padNumber(value: number, digitCount: number): string {
  return String(Math.floor(value)).padStart(digitCount, '0');
}

function formatTimestamp(timeMs: number): string {
  const hours = padNumber(timeMs / 3_600_000, 2);
  const minutes = padNumber((timeMs / 60_000) % 60, 2);
  const seconds = padNumber((timeMs / 1000) % 60, 2);
  return `${hours}:${minutes}:${seconds},${padNumber(timeMs % 1000, 3)}`;
}

/** Times must be non-negative integers. Blocks are numbered from 1 in array order. */
export function serializeSrt(cues: Omit<Cue, 'index'>[]): string {
  return cues
    .map(({startMs, endMs, text}, index) => {
      return `${index + 1}\n${formatTimestamp(startMs)} --> ${formatTimestamp(endMs)}\n${text}\n`;
    })
    .join('\n');
}
