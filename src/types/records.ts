import * as z from 'zod';
import {MAX_DIM_LEVEL, MAX_FONT_SIZE_PT, MAX_OFFSET_MS, MIN_FONT_SIZE_PT} from './limits';

/** Milliseconds since the Unix epoch. */
const timestampSchema = z.number();
const fontSizeSchema = z.number().min(MIN_FONT_SIZE_PT).max(MAX_FONT_SIZE_PT);
const offsetSchema = z.number().min(-MAX_OFFSET_MS).max(MAX_OFFSET_MS);
const fractionSchema = z.number().min(0).max(1);

export const subtitleFileSchema = z.object({
  id: z.string(),
  title: z.string(),
  year: z.number().nullable(),
  mediaType: z.enum(['movie', 'series', 'unknown']),
  season: z.number().nullable(),
  episode: z.number().nullable(),
  /** ISO 639-1, or `und` when the language is unknown. */
  languageCode: z.string(),
  languageVariant: z.string().nullable().default(null),
  part: z.object({number: z.number(), count: z.number()}).nullable().default(null),
  releaseName: z.string().nullable(),
  source: z.enum(['downloaded', 'imported']),
  remoteId: z.string().nullable(),
  /** Relative to the documents directory, whose absolute path changes on iOS. */
  localPath: z.string(),
  fileSizeBytes: z.number(),
  encoding: z.string(),
  cueCount: z.number(),
  durationMs: z.number(),
  addedAt: timestampSchema,
  lastOpenedAt: timestampSchema.nullable(),
});

export const playbackStateSchema = z.object({
  fileId: z.string(),
  positionMs: z.number().min(0).default(0),
  offsetMs: offsetSchema.default(0),
  playbackRate: z.number().positive().default(1),
  fontSizePt: fontSizeSchema,
  /** The center of the text block, as fractions of the Player's width and height. */
  overlayX: fractionSchema.default(0.5),
  overlayY: fractionSchema.default(0.85),
  positionLocked: z.boolean().default(false),
  dimLevel: z.number().min(0).max(MAX_DIM_LEVEL).default(0),
  secondaryFileId: z.string().nullable().default(null),
  secondaryOffsetMs: offsetSchema.default(0),
  updatedAt: timestampSchema,
});

export const recentQuerySchema = z.object({
  id: z.string(),
  text: z.string(),
  languageCode: z.string(),
  mediaType: z.enum(['all', 'movie', 'series']),
  createdAt: timestampSchema,
});

export const settingsSchema = z.object({
  defaultLanguage: z.string(),
  defaultFontSizePt: fontSizeSchema.default(24),
  textColor: z.enum(['white', 'yellow']).default('white'),
  background: z.enum(['none', 'shadow', 'box']).default('shadow'),
  keepAwake: z.boolean().default(true),
  librarySortOrder: z.enum(['lastOpened', 'dateAdded', 'title']).default('lastOpened'),
});

export type SubtitleFile = z.infer<typeof subtitleFileSchema>;
export type PlaybackState = z.infer<typeof playbackStateSchema>;
export type RecentQuery = z.infer<typeof recentQuerySchema>;
export type Settings = z.infer<typeof settingsSchema>;

export type MediaTypeFilter = RecentQuery['mediaType'];
export type LibrarySortOrder = Settings['librarySortOrder'];

/** What a subtitle is for, as known from the catalog or from a file name. */
export type TitleMetadata = Pick<
  SubtitleFile,
  | 'title'
  | 'year'
  | 'mediaType'
  | 'season'
  | 'episode'
  | 'languageCode'
  | 'languageVariant'
  | 'part'
  | 'releaseName'
>;
