function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** `h:mm:ss`, rounded down. */
export function formatTime(timeMs: number): string {
  const seconds = Math.floor(timeMs / 1000);
  const minutes = Math.floor(seconds / 60);
  return `${Math.floor(minutes / 60)}:${padTwoDigits(minutes % 60)}:${padTwoDigits(seconds % 60)}`;
}

/** `m:ss`, or `h:mm:ss` from one hour. */
export function formatElapsedTime(timeMs: number): string {
  return formatTime(timeMs).replace(/^0:0?/, '');
}

/** "9 s", "14 min" or "1 h 59 min". */
export function formatDuration(durationMs: number): string {
  const seconds = Math.round(durationMs / 1000);
  if (seconds < 60) return `${seconds} s`;
  const minutes = Math.round(seconds / 60);
  if (minutes < 60) return `${minutes} min`;
  const hoursText = `${Math.floor(minutes / 60)} h`;
  return minutes % 60 === 0 ? hoursText : `${hoursText} ${minutes % 60} min`;
}

/** "1 cue" or "1,284 cues". `noun` must form its plural with "s". */
export function formatCount(count: number, noun: string): string {
  const groupedDigits = String(count).replace(/\B(?=(\d{3})+$)/g, ',');
  return `${groupedDigits} ${noun}${count === 1 ? '' : 's'}`;
}

/** "870", "48.2K" or "1.3M". Hermes has no compact notation on iOS. */
export function formatCompactNumber(value: number): string {
  if (value < 1000) return String(value);
  const thousands = Math.round(value / 100) / 10;
  return thousands < 1000 ? `${thousands}K` : `${Math.round(value / 100_000) / 10}M`;
}

/** Joins the non-empty `parts` with a middle dot. */
export function joinDetails(...parts: (string | number | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
