import {decodeHTMLStrict} from 'entities/decode';
import * as z from 'zod';
import type {SearchResult} from '../../types/catalog';
import {MAX_TITLE_LENGTH} from '../../types/limits';
import {truncateText} from '../../utils/truncateText';
import {fromCatalogCode} from './catalogLanguages';

/** Some uploads are filed under this movie, and only their release name identifies them. */
const PLACEHOLDER_TITLE = 'Empty Movie (SubScene)';
const MEDIA_TYPES = {Movie: 'movie', Episode: 'series'} as const;

// Any field can be absent or null. An unusable one becomes null rather than failing its record.
const text = z
  .string()
  .trim()
  .min(1)
  .transform(value => decodeHTMLStrict(value))
  .nullable()
  .catch(null);
const count = z.int().min(0).nullable().catch(null);
/** For fields in which the catalog writes 0 for "unknown". */
const positiveNumber = z.number().positive().nullable().catch(null);

const fileSchema = z.object({file_id: z.int().positive(), cd_number: count, file_name: text});

const recordSchema = z.object({
  attributes: z.object({
    language: text,
    release: text,
    download_count: count,
    ratings: positiveNumber,
    votes: positiveNumber,
    fps: positiveNumber,
    hearing_impaired: z.boolean().catch(false),
    feature_details: z
      .object({
        feature_type: z.enum(['Movie', 'Episode']).nullable().catch(null),
        title: text,
        parent_title: text,
        year: positiveNumber,
        season_number: count,
        episode_number: count,
        imdb_id: positiveNumber,
      })
      .nullable()
      .catch(null),
    files: z.array(fileSchema),
  }),
});

type Attributes = z.infer<typeof recordSchema>['attributes'];

function getFeatureFields({feature_details: feature, release}: Attributes) {
  const isEpisode = feature?.feature_type === 'Episode';
  const featureTitle = (isEpisode ? feature.parent_title : null) ?? feature?.title;
  const title = featureTitle && featureTitle !== PLACEHOLDER_TITLE ? featureTitle : release;
  return {
    title: truncateText(title ?? 'Untitled', MAX_TITLE_LENGTH),
    year: feature?.year ?? null,
    mediaType: feature?.feature_type ? MEDIA_TYPES[feature.feature_type] : ('unknown' as const),
    season: isEpisode ? feature.season_number : null,
    episode: isEpisode ? feature.episode_number : null,
    episodeTitle: isEpisode && feature.parent_title ? feature.title : null,
    imdbId: feature?.imdb_id ? `tt${String(feature.imdb_id).padStart(7, '0')}` : null,
  };
}

/** Returns one result for each file of a search record, or none if the record is unusable. */
export function mapSearchRecord(record: unknown): SearchResult[] {
  const attributes = recordSchema.safeParse(record).data?.attributes;
  if (!attributes) return [];
  const feature = getFeatureFields(attributes);
  const releaseName = attributes.release ?? feature.title;
  const files = attributes.files.sort(
    (first, second) => (first.cd_number ?? 0) - (second.cd_number ?? 0),
  );

  return files.map((file, index) => ({
    ...feature,
    ...fromCatalogCode(attributes.language),
    remoteId: String(file.file_id),
    releaseName,
    fileName: `${(file.file_name ?? releaseName).replace(/\.srt$/i, '')}.srt`,
    part: files.length > 1 ? {number: index + 1, count: files.length} : null,
    // The catalog writes 24000/1001 fps in two ways.
    frameRate: attributes.fps === 23.98 ? 23.976 : attributes.fps,
    isHearingImpaired: attributes.hearing_impaired,
    downloadCount: attributes.download_count ?? 0,
    rating: attributes.votes === null ? null : attributes.ratings,
  }));
}
