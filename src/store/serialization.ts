import {fromBase64, toBase64} from '@exodus/bytes/base64.js';
import {utf8fromString} from '@exodus/bytes/utf8.js';
import {decodeStrictUtf8} from '../domain/srt/decodeText';
import {AppError} from '../utils/AppError';
import {parseJson} from '../utils/parseJson';
import {newerStoreSchema, SCHEMA_VERSION, storeSchema} from './schema';
import type {StoreData} from './schema';

export function serializeStore(data: StoreData): string {
  return toBase64(utf8fromString(JSON.stringify(data)));
}

/** Returns null for damaged content. Throws `storeTooNew` for a later `schemaVersion`. */
export function deserializeStore(base64: string): StoreData | null {
  const json = parseJson(decodeStrictUtf8(fromBase64(base64)) ?? '');
  const newerStore = newerStoreSchema.safeParse(json).data;
  if (newerStore) {
    const message = `schemaVersion ${newerStore.schemaVersion} is later than ${SCHEMA_VERSION}`;
    throw new AppError('storeTooNew', message);
  }
  return storeSchema.safeParse(json).data ?? null;
}
