import type {PlaybackState} from '../types/records';
import type {AppStore} from './appStore';
import {findFile, getPlaybackState} from './selectors';

export type PlaybackChanges = Partial<Omit<PlaybackState, 'fileId' | 'updatedAt'>>;

/** Does nothing if the file has been deleted or if `changes` equal the current values. */
export function savePlaybackState(store: AppStore, fileId: string, changes: PlaybackChanges) {
  return store.update(data => {
    const previousState = getPlaybackState(data, fileId);
    const state = {...previousState, ...changes};
    const isUnchanged = JSON.stringify(state) === JSON.stringify(previousState);
    if (isUnchanged || !findFile(data, fileId)) return null;
    const otherStates = data.playbackStates.filter(other => other.fileId !== fileId);
    return {playbackStates: [...otherStates, {...state, updatedAt: store.clock.getWallMs()}]};
  });
}
