import {createNextEpisodeSearch, findNextEpisode} from '../../domain/library/relatedFiles';
import {formatFullTitle} from '../../domain/library/titleLabels';
import {useApp} from '../../hooks/AppContext';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useShowError} from '../../hooks/useShowError';
import {useStoreData} from '../../hooks/useStoreData';
import {savePlaybackState} from '../../store/playbackStates';
import type {SubtitleFile} from '../../types/records';
import type {Notice} from './PlayerNotice';
import {selectIsEnded} from './playerSession';
import {useSession, useSessionState} from './SessionContext';

export function useNextEpisodeNotice(file: SubtitleFile): Notice | null {
  const {store, services} = useApp();
  const session = useSession();
  const {openPlayer, startSearch} = useAppNavigation();
  const showError = useShowError();
  const isEnded = useSessionState(selectIsEnded);
  const nextFile = useStoreData(data => (isEnded ? findNextEpisode(file, data.files) : null));
  const defaultLanguage = useStoreData(data => data.settings.defaultLanguage);

  async function openNextEpisode(fileId: string): Promise<void> {
    const {playback, preferences} = session.state.getState();
    const {fontSizePt, overlayX, overlayY, positionLocked, dimLevel} = preferences;
    const {playbackRate} = playback.transport;
    const carriedState = {fontSizePt, overlayX, overlayY, positionLocked, dimLevel, playbackRate};
    await savePlaybackState(store, fileId, {...carriedState, positionMs: 0}).catch(showError);
    openPlayer(fileId);
  }

  if (nextFile) {
    return {
      icon: 'nextLine',
      message: 'Up next',
      detail: formatFullTitle(nextFile),
      action: {label: 'Next episode', onPress: () => openNextEpisode(nextFile.id)},
    };
  }
  const criteria = isEnded && services.catalog && createNextEpisodeSearch(file, defaultLanguage);
  if (!criteria) return null;
  return {
    icon: 'search',
    message: criteria.query,
    detail: 'Not in your library yet',
    action: {label: 'Find episode', onPress: () => startSearch(criteria)},
  };
}
