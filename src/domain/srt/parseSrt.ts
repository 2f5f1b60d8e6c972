import type {Cue, ParsedSrt} from '../../types/cue';
import {createBlockHeaderPattern, readTiming} from './blockHeader';
import {hasVisibleText} from './markup';
import {normalizeLines} from './normalizeLines';

const BLANK_LINES = /\n\s*\n/;
const INTEGER = /^\s*\d+\s*$/;

/** Splits a trimmed block body into the cue's text and the blocks without timing that follow. */
function splitBody(body: string): {cueText: string; untimedBlockCount: number} {
  const [cueText = '', ...paragraphs] = body.split(BLANK_LINES);
  // A lone number is an index that a blank line separates from its timing line.
  const untimedBlocks = paragraphs.filter(
    text => !INTEGER.test(text) && hasVisibleText(text.trim()),
  );
  return {cueText: cueText.trim(), untimedBlockCount: untimedBlocks.length};
}

/** A number between two adjacent timing lines is text, unless it is the index in sequence. */
function recoverNumericText(nextHeader: string, nextBlockNumber: number): string {
  const line = nextHeader.split('\n')[1] ?? '';
  return INTEGER.test(line) && Number(line) !== nextBlockNumber ? line.trim() : '';
}

function sortCues(cues: Cue[]): Cue[] {
  // `index` breaks ties because Array.prototype.sort is not stable on every Hermes version.
  return cues
    .sort((first, second) => first.startMs - second.startMs || first.index - second.index)
    .map((cue, index) => ({...cue, index}));
}

/**
 * Reads every valid block of `source` in linear time, and never throws.
 *
 * A timing line always starts a block, so neither its index nor the blank line above it is
 * required. The first paragraph below it is the cue's text.
 */
export function parseSrt(source: string): ParsedSrt {
  const text = `\n${normalizeLines(source)}`;
  const headerPattern = createBlockHeaderPattern();
  const cues: Cue[] = [];
  let durationMs = 0;
  let skippedBlockCount = 0;
  let lastStartMs = 0;
  let isSorted = true;

  let header = headerPattern.exec(text);
  for (let blockNumber = 1; header !== null; blockNumber += 1) {
    const timing = readTiming(header);
    const bodyStart = headerPattern.lastIndex;
    header = headerPattern.exec(text);
    const bodyEnd = header === null ? text.length : header.index;

    let cueText = text.slice(bodyStart, bodyEnd).trim();
    if (header !== null && bodyEnd === bodyStart) {
      cueText = recoverNumericText(header[0], blockNumber + 1);
    } else if (cueText.indexOf('\n') !== cueText.lastIndexOf('\n')) {
      // Only a body of three or more lines can contain a blank one.
      const body = splitBody(cueText);
      cueText = body.cueText;
      skippedBlockCount += body.untimedBlockCount;
    }

    if (timing === null) {
      skippedBlockCount += 1;
    } else if (hasVisibleText(cueText)) {
      const {startMs, endMs} = timing;
      cues.push({index: cues.length, startMs, endMs, text: cueText});
      if (endMs > durationMs) durationMs = endMs;
      if (startMs < lastStartMs) isSorted = false;
      lastStartMs = startMs;
    }
  }
  return {cues: isSorted ? cues : sortCues(cues), durationMs, skippedBlockCount};
}
