import {useEffect, useEffectEvent} from 'react';
import type {Unsubscribe} from '../types/services';

interface Source<Args extends unknown[]> {
  subscribe(listener: (...args: Args) => void): Unsubscribe;
}

/** Subscribes once while mounted, and always calls the latest `listener`. */
export function useSubscription<Args extends unknown[]>(
  source: Source<Args>,
  listener: (...args: Args) => void,
): void {
  const handleEvent = useEffectEvent(listener);
  useEffect(() => source.subscribe((...args) => handleEvent(...args)), [source]);
}
