const RIGHT_TO_LEFT_MARK = '\u200f';
const LEFT_TO_RIGHT_MARK = '\u200e';

/** The Hebrew and Arabic blocks, the scripts between them, and their presentation forms. */
const RIGHT_TO_LEFT_WORD = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]+/g;
const LEFT_TO_RIGHT_WORD = /[a-z\u00c0-\u058f\u0904-\u1fff\u3040-\ud7ff]+/gi;

/** Positive for right-to-left text, negative for left-to-right text, and 0 for a tie. */
function getDirectionScore(text: string): number {
  const rightToLeftCount = text.match(RIGHT_TO_LEFT_WORD)?.length ?? 0;
  return rightToLeftCount - (text.match(LEFT_TO_RIGHT_WORD)?.length ?? 0);
}

/**
 * Returns the mark to put before each of a cue's `lines`, or `''` for each if none contains
 * right-to-left text. Platforms take a line's direction from its first letter, which puts the
 * punctuation on the wrong side when an Arabic line starts with a Latin name.
 */
export function getDirectionMarks(lines: string[]): string[] {
  const hasRightToLeftText = lines.some(line => line.search(RIGHT_TO_LEFT_WORD) !== -1);
  return lines.map(line => {
    if (!hasRightToLeftText) return '';
    return getDirectionScore(line) >= 0 ? RIGHT_TO_LEFT_MARK : LEFT_TO_RIGHT_MARK;
  });
}
