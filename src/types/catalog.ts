import type {MediaTypeFilter, TitleMetadata} from './records';

export interface SearchCriteria {
  /** The viewer's text, which can contain an episode code such as `S01E03`. */
  query: string;
  languageCode: string;
  mediaType: MediaTypeFilter;
}

export interface SearchRequest extends SearchCriteria {
  /** Counted from 1. */
  page: number;
}

export interface SearchResult extends TitleMetadata {
  remoteId: string;
  releaseName: string;
  episodeTitle: string | null;
  fileName: string;
  frameRate: number | null;
  isHearingImpaired: boolean;
  downloadCount: number;
  /** From 0 to 10, or null without votes. */
  rating: number | null;
  imdbId: string | null;
}

export interface SearchPage {
  results: SearchResult[];
  hasMore: boolean;
  /** Exact once `hasMore` is false; until then the catalog's estimate. */
  totalCount: number;
}

export interface DownloadOptions {
  signal?: AbortSignal;
  /** Receives a fraction from 0 to 1, or null while the length is unknown. */
  onProgress?: (fraction: number | null) => void;
  /** Called as soon as the catalog reports the quota, even if the transfer then fails. */
  onQuota?: (quota: DownloadQuota) => void;
}

export interface DownloadQuota {
  remainingCount: number;
  /** Milliseconds since the Unix epoch, or null when the catalog does not report it. */
  resetsAt: number | null;
}

/** Every method rejects with an `AppError`. An aborted call rejects with code `canceled`. */
export interface SubtitleCatalog {
  search(request: SearchRequest, signal?: AbortSignal): Promise<SearchPage>;
  details(remoteId: string, signal?: AbortSignal): Promise<SearchResult>;
  download(remoteId: string, options?: DownloadOptions): Promise<Uint8Array>;
}
