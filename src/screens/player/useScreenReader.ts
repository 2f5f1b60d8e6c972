import {useEffect, useState} from 'react';
import {stripMarkup} from '../../domain/srt/markup';
import {useApp} from '../../hooks/AppContext';
import {useSubscription} from '../../hooks/useSubscription';
import {useSessionState} from './SessionContext';

/** Returns whether a screen reader is on, and has it read the current line while paused. */
export function useScreenReader(): boolean {
  const {screenReader} = useApp().services;
  const [isEnabled, setIsEnabled] = useState(false);
  useSubscription(screenReader, setIsEnabled);

  const pausedCue = useSessionState(state =>
    state.playback.transport.status === 'paused' ? state.cue : null,
  );
  useEffect(() => {
    if (isEnabled && pausedCue) screenReader.announce(stripMarkup(pausedCue.text));
  }, [screenReader, isEnabled, pausedCue]);

  return isEnabled;
}
