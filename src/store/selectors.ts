import {playbackStateSchema} from '../types/records';
import type {PlaybackState, SubtitleFile} from '../types/records';
import type {StoreData} from './schema';

export function findFile({files}: StoreData, fileId: string | null): SubtitleFile | undefined {
  return files.find(file => file.id === fileId);
}

export function findDownloadedFile({files}: StoreData, remoteId: string): SubtitleFile | undefined {
  return files.find(file => file.remoteId === remoteId);
}

export function findPendingDeletion({pendingDeletions}: StoreData, fileId: string) {
  return pendingDeletions.find(({file}) => file.id === fileId);
}

/** Includes files whose deletion is pending. */
export function hasRecord(data: StoreData, fileId: string): boolean {
  return findFile(data, fileId) !== undefined || findPendingDeletion(data, fileId) !== undefined;
}

export function findPlaybackState({playbackStates}: StoreData, fileId: string) {
  return playbackStates.find(state => state.fileId === fileId);
}

/** Returns the saved state of the file, or the defaults if it has none. */
export function getPlaybackState(data: StoreData, fileId: string): PlaybackState {
  return (
    findPlaybackState(data, fileId) ??
    playbackStateSchema.parse({fileId, fontSizePt: data.settings.defaultFontSizePt, updatedAt: 0})
  );
}
