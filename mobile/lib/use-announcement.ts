import { useEffect } from 'react';
import { announce } from './announce';

const SETTLE_MS = 700;

/** Announces the text once it has stopped changing, so that typing is not talked over. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (!text) return;
    const timer = setTimeout(() => announce(text), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [text]);
}
