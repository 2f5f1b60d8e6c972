import * as z from 'zod';
import {
  playbackStateSchema,
  recentQuerySchema,
  settingsSchema,
  subtitleFileSchema,
} from '../types/records';

export const SCHEMA_VERSION = 1;

/** A deleted file that Undo can still restore. Its `.srt` stays on disk until completion. */
const pendingDeletionSchema = z.object({
  file: subtitleFileSchema,
  playbackState: playbackStateSchema.nullable(),
});

export const storeSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  files: z.array(subtitleFileSchema),
  playbackStates: z.array(playbackStateSchema),
  pendingDeletions: z.array(pendingDeletionSchema),
  recentQueries: z.array(recentQuerySchema),
  settings: settingsSchema,
});

export const newerStoreSchema = z.object({schemaVersion: z.number().gt(SCHEMA_VERSION)});

export type StoreData = z.infer<typeof storeSchema>;

export function createEmptyStoreData(defaultLanguage: string): StoreData {
  return {
    schemaVersion: SCHEMA_VERSION,
    files: [],
    playbackStates: [],
    pendingDeletions: [],
    recentQueries: [],
    settings: settingsSchema.parse({defaultLanguage}),
  };
}
