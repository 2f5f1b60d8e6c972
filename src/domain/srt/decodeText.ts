/* eslint-disable @typescript-eslint/no-require-imports -- The encoding tables and the detector's
   models take over a second to load, so they are required on first use instead of at launch. */
import {utf8toString, utf8toStringLoose} from '@exodus/bytes/utf8.js';
import {UTF_8, WINDOWS_1252} from './encodings';

const MIN_DETECTION_CONFIDENCE = 0.05;

/** In jschardet's spelling. Lower-cased, its results are the ids in `ENCODINGS`. */
const DETECTABLE_ENCODINGS = [
  ...['utf-8', 'utf-16', 'utf-16-le', 'utf-16-be', 'utf-32'],
  ...['cp1250', 'cp1251', 'cp1252', 'cp1253', 'cp1254', 'cp1255', 'cp1256', 'cp1257'],
  ...['cp874', 'gb18030', 'big5hkscs', 'cp932', 'cp949', 'koi8-r', 'iso8859-2'],
];

/** Returns null if `bytes` is not well-formed UTF-8. */
export function decodeStrictUtf8(bytes: Uint8Array): string | null {
  try {
    return utf8toString(bytes);
  } catch {
    return null;
  }
}

/** Bytes that are invalid in `encodingId` become U+FFFD. */
export function decodeText(bytes: Uint8Array, encodingId: string): string {
  if (encodingId === UTF_8) return utf8toStringLoose(bytes);
  const iconv: typeof import('iconv-lite') = require('iconv-lite');
  return iconv.decode(bytes, encodingId);
}

function loadDetector(): typeof import('jschardet') {
  // jschardet uses the global TextDecoder, which Hermes lacks.
  if (!('TextDecoder' in globalThis)) {
    Object.assign(globalThis, {TextDecoder: require('@exodus/bytes/encoding.js').TextDecoder});
  }
  // The package's main entry needs node:zlib, and its portable build has no exported subpath.
  return require('../../../node_modules/jschardet/dist/jschardet.esm.min.js');
}

export function detectEncoding(bytes: Uint8Array): string {
  const {encoding, confidence} = loadDetector().detect(bytes, {
    detectEncodings: DETECTABLE_ENCODINGS,
  });
  const isConfident = encoding !== null && confidence >= MIN_DETECTION_CONFIDENCE;
  return isConfident ? encoding.toLowerCase() : WINDOWS_1252;
}
