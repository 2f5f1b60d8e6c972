export interface Cue {
  /** Zero-based index in start-time order. The number written in the file is ignored. */
  index: number;
  startMs: number;
  endMs: number;
  /** Lines joined by `\n`, with markup intact. Markup is parsed at display time. */
  text: string;
}

export interface TextSpan {
  text: string;
  isItalic: boolean;
  isBold: boolean;
  isUnderlined: boolean;
}

export interface ParsedSrt {
  cues: Cue[];
  /** The maximum `endMs`. */
  durationMs: number;
  skippedBlockCount: number;
}

export interface SrtDocument extends ParsedSrt {
  encoding: string;
}
