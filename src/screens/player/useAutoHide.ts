import {useEffect, useState} from 'react';
import {useApp} from '../../hooks/AppContext';
import {useSubscription} from '../../hooks/useSubscription';
import {selectIsEnded} from './playerSession';
import {useSession} from './SessionContext';

const AUTO_HIDE_DELAY_MS = 3000;

/** Hides the controls after a time without a command or a change of preference. */
export function useAutoHide(isSuspended: boolean): {isVisible: boolean; toggle: () => void} {
  const session = useSession();
  const [isVisible, setIsVisible] = useState(true);
  if (isSuspended && !isVisible) setIsVisible(true);
  // Otherwise a viewer who returns to the app, or reaches the end, would face a black screen.
  useSubscription(
    useApp().services.appLifecycle,
    state => state === 'active' && setIsVisible(true),
  );
  useSubscription(session.state, (state, previous) => {
    if (selectIsEnded(state) && !selectIsEnded(previous)) setIsVisible(true);
  });

  useEffect(() => {
    if (!isVisible || isSuspended) return undefined;
    const startTimer = () => setTimeout(() => setIsVisible(false), AUTO_HIDE_DELAY_MS);
    let timer = startTimer();
    const unsubscribe = session.state.subscribe((state, previous) => {
      if (state.playback === previous.playback && state.preferences === previous.preferences)
        return;
      clearTimeout(timer);
      timer = startTimer();
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [session, isVisible, isSuspended]);

  return {isVisible, toggle: () => setIsVisible(!isVisible)};
}
