const SPACES = String.raw`[ \t\u00a0\ufeff]*`;
const INDEX_LINE = String.raw`[#-]?\d+[.:)]?${SPACES}\n${SPACES}`;
const TIMESTAMP = String.raw`(\d+):(\d\d?):(\d\d?)(?:[,.:](\d*))?`;
const VALID_TIMING = String.raw`${TIMESTAMP}${SPACES}-->${SPACES}${TIMESTAMP}(?!\S)`;
/** Starts like a timestamp, so that dialogue with an arrow in it remains text. */
const MALFORMED_TIMING = String.raw`-?\d+:[^\n>]{1,30}->`;

/** Later timestamps are malformed. The limit keeps every time a safe integer. */
const MAX_TIME_MS = 1000 * 3_600_000;

// Hermes resolves a global slowly, and converts with parseInt twice as fast as with Number.
const {parseInt} = Number;

/**
 * Matches from the line end above a block to the end of its valid or malformed timing line,
 * with the index line if there is one. The pattern is global, so it holds a position.
 */
export function createBlockHeaderPattern(): RegExp {
  const timing = `(?:${VALID_TIMING}|${MALFORMED_TIMING})`;
  return new RegExp(`\\n${SPACES}(?:${INDEX_LINE})?${timing}[^\\n]*`, 'g');
}

/** `group` is the index of the timestamp's first capture. Returns NaN if it did not match. */
function readTimeMs(header: RegExpExecArray, group: number): number {
  const fraction = header[group + 3] ?? '';
  return (
    parseInt(header[group] ?? '') * 3_600_000 +
    parseInt(header[group + 1] ?? '') * 60_000 +
    parseInt(header[group + 2] ?? '') * 1000 +
    // The digits are a decimal fraction: ",5" is 500 ms.
    parseInt(fraction.length === 3 ? fraction : `${fraction}000`.slice(0, 3))
  );
}

/** Returns null if the matched `header` is malformed, or does not end after it starts. */
export function readTiming(header: RegExpExecArray): {startMs: number; endMs: number} | null {
  const startMs = readTimeMs(header, 1);
  const endMs = readTimeMs(header, 5);
  return startMs < endMs && endMs < MAX_TIME_MS ? {startMs, endMs} : null;
}
