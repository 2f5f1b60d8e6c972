import {useCallback, useSyncExternalStore} from 'react';
import {useApp} from './AppContext';

/**
 * Returns the wall-clock time in milliseconds, rounded down to `resolutionMs`, and re-renders when
 * that changes. Null stops the clock at 0.
 */
export function useWallClock(resolutionMs: number | null): number {
  const {clock} = useApp().services;
  const subscribe = useCallback(
    (onTick: () => void) => {
      const timer = resolutionMs === null ? undefined : setInterval(onTick, resolutionMs);
      return () => clearInterval(timer);
    },
    [resolutionMs],
  );
  return useSyncExternalStore(subscribe, () =>
    resolutionMs === null ? 0 : Math.floor(clock.getWallMs() / resolutionMs) * resolutionMs,
  );
}
