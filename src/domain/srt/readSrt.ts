import type {SrtDocument} from '../../types/cue';
import {MAX_FILE_SIZE_BYTES} from '../../types/limits';
import {AppError} from '../../utils/AppError';
import {decodeStrictUtf8, decodeText, detectEncoding} from './decodeText';
import {UTF_8} from './encodings';
import {parseSrt} from './parseSrt';

export function assertSizeWithinLimit(sizeBytes: number): void {
  if (sizeBytes > MAX_FILE_SIZE_BYTES) {
    throw new AppError(
      'fileTooLarge',
      `sizeBytes ${sizeBytes} exceeds the limit of ${MAX_FILE_SIZE_BYTES}`,
    );
  }
}

/** Reads a file in a known encoding. Throws `invalidSrt` if it has no valid cue. */
export function readSrt(bytes: Uint8Array, encoding: string): SrtDocument {
  const parsedSrt = parseSrt(decodeText(bytes, encoding));
  if (parsedSrt.cues.length === 0) {
    throw new AppError('invalidSrt', `No valid cue in ${bytes.length} bytes of ${encoding}`);
  }
  return {...parsedSrt, encoding};
}

/** Reads a new file: as strict UTF-8, otherwise in its detected encoding. */
export function readSrtDetectingEncoding(bytes: Uint8Array): SrtDocument {
  assertSizeWithinLimit(bytes.length);
  const parsedSrt = parseSrt(decodeStrictUtf8(bytes) ?? '');
  // The test is for cues, because UTF-16 without a byte order mark can be well-formed UTF-8.
  if (parsedSrt.cues.length > 0) return {...parsedSrt, encoding: UTF_8};
  return readSrt(bytes, detectEncoding(bytes));
}
