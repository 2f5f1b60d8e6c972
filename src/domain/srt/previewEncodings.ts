import {decodeText} from './decodeText';
import {ENCODINGS} from './encodings';
import type {Encoding} from './encodings';
import {createExcerpt} from './excerpt';
import {parseSrt} from './parseSrt';

const SAMPLE_SIZE_BYTES = 8192;
const NON_ASCII = /[\u0080-\uffff]/g;

export interface EncodingPreview extends Encoding {
  sampleLine: string;
}

function countNonAscii(text: string): number {
  return text.match(NON_ASCII)?.length ?? 0;
}

/** Returns the bytes around the first that is not ASCII, since encodings agree on ASCII. */
function selectSample(bytes: Uint8Array): Uint8Array {
  const byteOrderMarkSize = 3;
  const firstIndex = bytes.findIndex((byte, index) => byte > 0x7f && index >= byteOrderMarkSize);
  // An offset that is a multiple of 4 keeps UTF-16 and UTF-32 code units aligned.
  const start = Math.max(0, firstIndex - (firstIndex % 4) - SAMPLE_SIZE_BYTES / 8);
  return bytes.subarray(start, start + SAMPLE_SIZE_BYTES);
}

/**
 * Decodes one cue of a file in each encoding: the cue with the most non-ASCII characters in
 * `currentEncodingId`, which comes first. An encoding in which that cue does not parse is left out.
 */
export function previewEncodings(bytes: Uint8Array, currentEncodingId: string): EncodingPreview[] {
  const sample = selectSample(bytes);
  const parseSample = (encodingId: string) => parseSrt(decodeText(sample, encodingId)).cues;
  const [sampleCue] = parseSample(currentEncodingId).sort(
    (first, second) => countNonAscii(second.text) - countNonAscii(first.text),
  );
  const currentEncodings = ENCODINGS.filter(({id}) => id === currentEncodingId);
  return [...new Set([...currentEncodings, ...ENCODINGS])].flatMap(encoding => {
    const cue = parseSample(encoding.id).find(({startMs}) => startMs === sampleCue?.startMs);
    if (!cue) return [];
    return [{...encoding, sampleLine: createExcerpt(cue.text)}];
  });
}
