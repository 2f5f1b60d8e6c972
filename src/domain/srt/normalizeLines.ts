/** An index and a timing line that are each followed by a blank line, at the start of a file. */
const DOUBLE_SPACED_START = /^\ufeff?\d{1,9}\n\n[\d:,. ]{7,20}-->.{7,80}\n\n/;

function normalizeLineEnds(text: string): string {
  if (!text.includes('\r')) return text;
  // The second pass completes CR CR LF. On Hermes, one pattern is ten times slower than this.
  return text.replaceAll('\r\n', '\n').replaceAll('\r\n', '\n').replaceAll('\r', '\n');
}

/** A file whose line ends were converted twice has a blank line after every line. */
function removeDoubleSpacing(text: string): string {
  return DOUBLE_SPACED_START.test(text) ? text.replaceAll('\n\n', '\n') : text;
}

/** Converts every kind of line end to `\n`. */
export function normalizeLines(text: string): string {
  return removeDoubleSpacing(normalizeLineEnds(text));
}
