import type { Journey } from '@perron/domain/journey';
import { ridesOf } from '@perron/domain/journey-state';
import { useEffect, useRef } from 'react';
import { announce } from '../announce';
import { useJourneyWords, type JourneyWords } from './journey-words';
import { endOf, startOf } from './stops';

const factsOf = (journey: Journey, words: JourneyWords) =>
  ridesOf(journey).flatMap((ride, index) => {
    const service = words.service(ride);
    if (ride.cancelled) return [`${words.t('journey.rideCancelled', { service })}.`];
    const change = journey.changes[index];
    return [
      `${service}: ${words.spokenStop(startOf(ride), 'departs')}`,
      words.spokenStop(endOf(ride), 'arrives'),
      ...(change ? [`${words.change(change, ride)}.`] : []),
    ];
  });

/** Tells screen readers what a refresh changed, and only that. */
export function useJourneyNews(journey: Journey): void {
  const words = useJourneyWords();
  const before = useRef(journey);
  useEffect(() => {
    if (before.current === journey) return;
    const known = factsOf(before.current, words);
    const news = factsOf(journey, words).filter((fact) => !known.includes(fact));
    before.current = journey;
    if (news.length > 0) announce(news.join(' '));
  }, [journey, words]);
}
