import {useEffect, useEffectEvent, useState} from 'react';

const REPEAT_INTERVAL_MS = 100;

/** Returns press handlers that call `onStep` once for a tap, and repeatedly for a long press. */
export function useRepeatWhileHeld(onStep: () => void) {
  const [isHeld, setIsHeld] = useState(false);
  const repeatStep = useEffectEvent(onStep);
  useEffect(() => {
    if (!isHeld) return undefined;
    const timer = setInterval(() => repeatStep(), REPEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isHeld]);

  function startRepeating(): void {
    onStep();
    setIsHeld(true);
  }

  return {onPress: () => onStep(), onLongPress: startRepeating, onPressOut: () => setIsHeld(false)};
}
