import {utf8fromString} from '@exodus/bytes/utf8.js';
import {parseFileName} from '../../src/domain/library/parseFileName';
import {serializeSrt} from '../../src/domain/srt/serializeSrt';
import type {Cue} from '../../src/types/cue';
import type {SubtitleFile} from '../../src/types/records';

export type CueTuple = [startMs: number, endMs: number, text?: string];

const THREE_CUES: CueTuple[] = [
  [1000, 3000, 'First line'],
  [4000, 6000, 'Second line'],
  [7000, 9000, 'Third line'],
];

/** Ten minutes, with a cue every ten seconds: "Line 1" at 10 s, "Line 2" at 20 s, and so on. */
export const TEN_MINUTES: CueTuple[] = Array.from({length: 60}, (_, index) => {
  const startMs = (index + 1) * 10_000;
  return [startMs, startMs + 4000, `Line ${index + 1}`];
});

export function createCues(tuples: CueTuple[]): Cue[] {
  return tuples.map(([startMs, endMs, text], index) => ({
    index,
    startMs,
    endMs,
    text: text ?? `Cue ${index}`,
  }));
}

export function createSrtText(tuples: CueTuple[] = THREE_CUES): string {
  return serializeSrt(createCues(tuples));
}

export function createNamedFile(name: string, content: string | Uint8Array = createSrtText()) {
  return {name, bytes: typeof content === 'string' ? utf8fromString(content) : content};
}

export function createFileRecord(overrides: Partial<SubtitleFile> = {}): SubtitleFile {
  return {
    ...parseFileName('Harbor.en.srt'),
    id: overrides.title ?? 'file',
    releaseName: null,
    source: 'imported',
    remoteId: null,
    localPath: 'subtitles/file.srt',
    fileSizeBytes: 100,
    encoding: 'utf-8',
    cueCount: 3,
    durationMs: 9000,
    addedAt: 0,
    lastOpenedAt: null,
    ...overrides,
  };
}
