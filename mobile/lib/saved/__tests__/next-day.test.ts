import { lateJourney } from '@perron/dev-mobile/backend/sample-journeys';
import { at, NETWORK } from '@perron/dev-mobile/backend/sample-network';
import { comingDays, movedOn } from '../next-day';

const ZONE = NETWORK.timeZone;

// Tuesday's 08:00, expected to arrive at 08:47.
const commute = (more = {}) => ({ journey: lateJourney(), repeatDays: [1, 2, 3, 4, 5], ...more });
const next = (trip, now: string) => movedOn(trip, Date.parse(now), ZONE)?.journey.plannedDeparture;

test('stays until the server has seen it arrive, or an hour has passed without a word', () => {
  expect(next(commute(), at('09:46'))).toBeUndefined();
  expect(next(commute(), at('09:47'))).toBe(at('08:00', '2027-05-12'));
  const seenArriving = commute({ journey: { ...lateJourney(), fetchedAt: at('08:47') } });
  expect(next(seenArriving, at('08:47'))).toBe(at('08:00', '2027-05-12'));
});

test('a trip that does not repeat stays on its day', () => {
  expect(next(commute({ repeatDays: [] }), at('12:00'))).toBeUndefined();
});

test('after months unopened it is on the next working day, at its local time past the clock change', () => {
  expect(next(commute(), at('12:00', '2027-10-29'))).toBe('2027-11-01T07:00:00Z');
});

test('a skipped day can be taken back until its trains have run', () => {
  const skipped = movedOn(commute({ skipDates: ['2027-05-11'] }), Date.parse(at('07:00')), ZONE);
  expect(skipped.journey.plannedDeparture).toBe(at('08:00', '2027-05-12'));
  expect(comingDays(skipped, '2027-05-11', ZONE, 2)).toEqual(['2027-05-11', '2027-05-12']);
  expect(next({ ...skipped, skipDates: [] }, at('07:30'))).toBe(at('08:00'));
  expect(next({ ...skipped, skipDates: [] }, at('12:00'))).toBeUndefined();
});
