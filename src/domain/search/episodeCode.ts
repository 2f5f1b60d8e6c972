const EPISODE_PATTERNS = [
  /\bs(\d{1,2}) ?e(\d{1,3})(?:e\d{1,3})*\b/i,
  /\b(\d{1,2})x(\d{1,3})\b/i,
  /\bseason ?(\d{1,2})(?:,? ?(?:episode|ep|e) ?(\d{1,3}))?\b/i,
  /(?:^| )s(\d{1,2})\b/i,
];

export interface EpisodeReference {
  /** The text before the code, or the whole text if it has none. */
  title: string;
  season: number | null;
  episode: number | null;
}

/**
 * Reads "Dark S01E03", "dark 1x03" or "Dark season 1". A code with no title before it is a title.
 */
export function parseEpisodeReference(text: string): EpisodeReference {
  for (const pattern of EPISODE_PATTERNS) {
    const match = pattern.exec(text);
    const title = match ? text.slice(0, match.index).replace(/[\s,:._-]+$/, '') : '';
    if (match && title !== '') {
      return {title, season: Number(match[1]), episode: match[2] ? Number(match[2]) : null};
    }
  }
  return {title: text, season: null, episode: null};
}

/** "S01E03", "S01" for a whole season, or null without a season. */
export function formatEpisodeCode({
  season,
  episode,
}: Omit<EpisodeReference, 'title'>): string | null {
  if (season === null) return null;
  const seasonCode = `S${String(season).padStart(2, '0')}`;
  return episode === null ? seasonCode : `${seasonCode}E${String(episode).padStart(2, '0')}`;
}
