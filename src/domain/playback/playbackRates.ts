export interface RatePreset {
  playbackRate: number;
  name: string;
  /** The symptom that the preset corrects, and the frame rates that cause it. */
  description: string;
}

const FRAMES_PER_SECOND = {'23.976': 24_000 / 1001, '24': 24, '25': 25};
type FrameRate = keyof typeof FRAMES_PER_SECOND;

function createPreset(name: string, symptom: string, film: FrameRate, subtitle: FrameRate) {
  return {
    playbackRate: FRAMES_PER_SECOND[film] / FRAMES_PER_SECOND[subtitle],
    name,
    description: `${symptom}\nFilm at ${film} fps, subtitle at ${subtitle}`,
  };
}

const NORMAL_RATE_PRESET: RatePreset = {
  playbackRate: 1,
  name: 'Normal',
  description: 'The lines keep time with the film',
};

/** The most common first. */
export const RATE_PRESETS: RatePreset[] = [
  NORMAL_RATE_PRESET,
  createPreset('Faster', 'Lines fall 2.6 s behind each minute', '25', '23.976'),
  createPreset('Slower', 'Lines run 2.5 s ahead each minute', '23.976', '25'),
  createPreset('Faster, from cinema', 'Lines fall 2.5 s behind each minute', '25', '24'),
  createPreset('Slower, for cinema', 'Lines run 2.4 s ahead each minute', '24', '25'),
  createPreset('A touch faster', 'Lines fall 3.6 s behind each hour', '24', '23.976'),
  createPreset('A touch slower', 'Lines run 3.6 s ahead each hour', '23.976', '24'),
];

export function findNearestPreset(playbackRate: number): RatePreset {
  const getDistance = (preset: RatePreset) => Math.abs(preset.playbackRate - playbackRate);
  return RATE_PRESETS.reduce((nearest, preset) =>
    getDistance(preset) < getDistance(nearest) ? preset : nearest,
  );
}
