import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useServices } from './services';

/** The time for drawing. An action reads `useServices().clock` at the moment it happens. */
export function useNow(everyMs = 15_000): number {
  const { clock } = useServices();
  const [nowMs, setNowMs] = useState(() => clock.now());
  useEffect(() => {
    const tick = () => setNowMs(clock.now());
    const timer = setInterval(tick, everyMs);
    const stopFollowingFocus = focusManager.subscribe(tick);
    return () => {
      clearInterval(timer);
      stopFollowingFocus();
    };
  }, [clock, everyMs]);
  return nowMs;
}
