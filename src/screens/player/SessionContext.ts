import {createContext, use} from 'react';
import {useStore} from 'zustand';
import type {PlayerSession, SessionState} from './playerSession';

export const SessionContext = createContext<PlayerSession | null>(null);

export function useSession(): PlayerSession {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession requires a SessionContext ancestor');
  return session;
}

/** Re-renders only when the selected value changes, so a cue change renders only the text. */
export function useSessionState<Value>(selector: (state: SessionState) => Value): Value {
  return useStore(useSession().state, selector);
}
