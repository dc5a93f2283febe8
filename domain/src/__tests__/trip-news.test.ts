import { describe, expect, test } from 'vitest';
import { changeBetween } from '../journey-state';
import { MINUTE_MS, toInstant, toMs } from '../time';
import { gravestReason, newsFor, sight } from '../trip-news';

const at = (time, lateMin = 0) => toInstant(toMs(`2026-06-10T${time}Z`) + lateMin * MINUTE_MS);

const ride = (leaves, arrives, { late, ...more } = {}) => ({
  kind: 'train',
  fromPlace: {},
  toPlace: {},
  stops: [],
  platformPlanned: '4',
  plannedDep: at(leaves),
  plannedArr: at(arrives),
  ...(late !== undefined && { expectedDep: at(leaves, late), expectedArr: at(arrives, late) }),
  ...more,
});

/** Each step is one check of 08:00-08:30 and, after a change, 08:45-09:15. Gives each push's reason, or '-'. */
function pushesFor(steps, interest = {}) {
  let record = {};
  const reasons = steps.map(({ now = '07:00', feed = 'updated', hasWorks = false, second, ...first }, id) => {
    const legs = [ride('08:00', '08:30', first), ride('08:45', '09:15', second)];
    const journey = { legs, changes: [changeBetween(...legs, 3)] };
    const sighting = sight(journey, {
      id,
      nowMs: toMs(at(now)),
      timeZone: 'UTC',
      hasWorks,
      feedWord: () => feed,
    });
    const { news, told } = newsFor(sighting, record, { thresholdMin: 5, watched: true, ...interest });
    record = JSON.parse(JSON.stringify(told));
    return news.length > 0 ? gravestReason(news) : '-';
  });
  return reasons.join(' ');
}

describe('a delay', () => {
  test.each([
    [5, [6, 7, 4, 6, 11, 1], 'delay - - - delay delay'],
    [5, [4, 5, 9, 10], '- delay - delay'],
    [5, [9, 4, 5], 'delay delay delay'],
    [10, [6, 9, 10], '- - delay'],
    [5, [6, undefined, 6], 'delay - -'],
  ])('at threshold %i of %j pushes: %s', (thresholdMin, delays, expected) => {
    expect(
      pushesFor(
        delays.map((late) => ({ late })),
        { thresholdMin },
      ),
    ).toBe(expected);
  });

  test('is the largest still ahead', () => {
    expect(pushesFor([{ late: 0, second: { late: 8 } }])).toBe('delay');
    expect(pushesFor([{ now: '08:40', late: 8, second: { late: 0 } }])).toBe('-');
  });

  test('is not over when the late train loses its live data, however punctual the other is', () => {
    const second = { late: 0 };
    const steps = [
      { late: 11, second },
      { second },
      { now: '08:35', second },
      { now: '08:36', late: 12, second },
    ];
    expect(pushesFor(steps)).toBe('delay - - -');
    expect(pushesFor([{ late: 11, second }, { second }, { second: { late: 16 } }])).toBe('delay - delay');
    expect(
      pushesFor([
        { late: 11, second },
        { now: '08:42', second },
      ]),
    ).toBe('delay delay');
  });

  test('stays under its threshold after a push about something else', () => {
    expect(pushesFor([{ platformActual: '6' }, { platformActual: '6', late: 7 }], { thresholdMin: 10 })).toBe(
      'platform -',
    );
  });
});

describe('a cancellation', () => {
  const off = { cancelled: true };
  const [omitted, silent] = [{ feed: 'omitted' }, { feed: 'silent' }];

  test.each([
    ['and its withdrawal push once each', [off, off, {}, {}, off], 'cancelled - reinstated - cancelled'],
    ['is withdrawn by two checks without it', [off, omitted, omitted], 'cancelled - reinstated'],
    ['is not withdrawn by flickering', [off, omitted, off, omitted, off], 'cancelled - - - -'],
    ['is not withdrawn by silence', [off, silent, silent, silent, off], 'cancelled - - - -'],
    ['is not withdrawn once the train should have left', [off, { now: '08:05' }], 'cancelled -'],
    [
      'of another train is news again',
      [off, { ...off, second: off }, { second: off }],
      'cancelled cancelled -',
    ],
    [
      'leaves the other trains their news',
      [{ second: off }, { second: off, platformActual: '6' }, { second: off, platformActual: '6', late: 20 }],
      'cancelled platform delay',
    ],
    [
      'silences its own train',
      [off, { ...off, late: 9, platformActual: '6' }, { now: '08:25', late: 20 }],
      'cancelled - -',
    ],
    ['of a ride that lies behind is no news', [{ ...off, now: '08:40' }], '-'],
    [
      'of a late train counts past its planned arrival',
      [{ late: 14 }, { ...off, now: '08:35' }],
      'delay cancelled',
    ],
  ])('%s', (_what, steps, expected) => {
    expect(pushesFor(steps)).toBe(expected);
  });
});

describe('a platform', () => {
  const on = (platformActual, more) => ({ platformActual, ...more });
  const unplanned = { platformPlanned: undefined };

  test.each([
    [
      'pushes each time that it is new',
      [on('4'), on('6'), on('6'), on('7'), on('4')],
      '- platform - platform platform',
    ],
    ['does not move back when live data is lost', [on('6'), { feed: 'silent' }, on('6')], 'platform - -'],
    ['is no news after the boarding', [on('6', { now: '08:05' })], '-'],
    ['is news at a change', [{ now: '08:05', second: on('6') }], 'platform'],
    [
      'is no change where none was planned, until it changes',
      [on('6', unplanned), on('7', unplanned)],
      '- platform',
    ],
  ])('%s', (_what, steps, expected) => {
    expect(pushesFor(steps)).toBe(expected);
  });
});

test('a missed change pushes once, and a tight one not at all', () => {
  const steps = [14, 16, 17, 14, 16].map((late) => ({ late }));
  expect(pushesFor(steps, { thresholdMin: 30 })).toBe('- missed_change - - -');
});

test('a train that is gone is news of the timetable, as is its return', () => {
  const gone = { cancelled: true, timetableChange: { kind: 'gone' } };
  expect(pushesFor([{}, gone, gone, {}])).toBe('- timetable - timetable');
});

test('the evening before tells of works and cancellations, but not of delays', () => {
  const steps = [{ late: 9 }, { hasWorks: true }, { hasWorks: true }, { cancelled: true }];
  expect(pushesFor(steps, { watched: false, evening: true })).toBe('- works - cancelled');
  expect(pushesFor(steps, { watched: false })).toBe('- - - -');
});
