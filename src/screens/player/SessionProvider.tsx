import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect, useState} from 'react';
import type {PropsWithChildren} from 'react';
import {useStore} from 'zustand';
import type {CueTimeline} from '../../domain/playback/cueTimeline';
import {useApp} from '../../hooks/AppContext';
import {useShowError} from '../../hooks/useShowError';
import {useStoreData} from '../../hooks/useStoreData';
import {useSubscription} from '../../hooks/useSubscription';
import {markFileOpened} from '../../store/editFile';
import {savePlaybackState} from '../../store/playbackStates';
import {findFile, getPlaybackState} from '../../store/selectors';
import {ignoreRejection} from '../../utils/ignoreRejection';
import {createPlayerSession, selectIsPlaying} from './playerSession';
import type {PlayerSession} from './playerSession';
import {SessionContext} from './SessionContext';
import {useCueTimeline} from './useCueTimeline';

/** A second subtitle that is deleted or unreadable is not shown, and playback goes on. */
function useSecondaryTimeline(session: PlayerSession): void {
  const showError = useShowError();
  const fileId = useStore(session.state, state => state.preferences.secondaryFileId);
  const {data: timeline, error} = useCueTimeline(useStoreData(data => findFile(data, fileId)));
  useEffect(() => session.setSecondaryTimeline(timeline ?? null), [session, timeline]);
  useEffect(() => {
    if (error) showError(error);
  }, [error, showError]);
}

function useKeepAwakeWhilePlaying(session: PlayerSession): void {
  const {keepAwake} = useApp().services;
  const isEnabled = useStoreData(data => data.settings.keepAwake);
  const isPlaying = useStore(session.state, selectIsPlaying);
  useEffect(() => {
    if (!isEnabled || !isPlaying) return undefined;
    keepAwake.activate();
    return () => keepAwake.deactivate();
  }, [keepAwake, isEnabled, isPlaying]);
}

interface Props {
  fileId: string;
  timeline: CueTimeline;
}

/** Owns the session of one file, and connects it to the store and the device. */
export function SessionProvider({fileId, timeline, children}: PropsWithChildren<Props>) {
  const {store, services} = useApp();
  const showError = useShowError();
  const [session] = useState(() =>
    createPlayerSession({
      savedState: getPlaybackState(store.state.getState(), fileId),
      timeline,
      clock: services.clock,
      onSave: changes => void savePlaybackState(store, fileId, changes).catch(showError),
    }),
  );

  useEffect(() => session.setTimeline(timeline), [session, timeline]);
  useEffect(() => void ignoreRejection(markFileOpened(store, fileId)), [store, fileId]);
  useFocusEffect(useCallback(() => () => session.stop(), [session]));
  // Split screen and Control Center report `active` and `inactive`, which must not pause.
  useSubscription(services.appLifecycle, state => {
    if (state === 'background') session.dispatch({type: 'enterBackground'});
  });
  useSecondaryTimeline(session);
  useKeepAwakeWhilePlaying(session);

  return <SessionContext value={session}>{children}</SessionContext>;
}
