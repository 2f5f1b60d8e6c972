import type {FileSystem} from '../types/services';

/** Relative to the documents directory. */
export const STORE_DIRECTORY = 'store';
export const SUBTITLES_DIRECTORY = 'subtitles';

export function getLocalPath(fileId: string): string {
  return `${SUBTITLES_DIRECTORY}/${fileId}.srt`;
}

export function resolveDocumentPath(fileSystem: FileSystem, relativePath: string): string {
  return `${fileSystem.documentsDirectory}/${relativePath}`;
}

/** `incoming` is written by native code. `share` and `import` are emptied at each launch. */
export function getCacheDirectory(fileSystem: FileSystem, name: 'incoming' | 'share' | 'import') {
  return `${fileSystem.cachesDirectory}/${name}`;
}
