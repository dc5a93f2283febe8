import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { OpeningHours, openState, weekOfHours } from '../opening-hours';
import { DAY_MS, localMoment, MINUTE_MS, toMs } from '../time';

const ZONE = 'Europe/Amsterdam';
const DAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

const hours = (text) =>
  [...text.matchAll(/(\w+) (\S+)-([\d:]+)/g)].map(([, day, open, close]) => ({
    day: DAYS.indexOf(day),
    open,
    close,
  }));

/** In the week that starts on Sunday 7 June 2026. */
function stateOn(moment, written) {
  const [day, time] = moment.split(' ');
  const now = localMoment(`2026-06-${String(7 + DAYS.indexOf(day)).padStart(2, '0')}`, time, ZONE);
  const { state, until, opens } = openState(hours(written), now, ZONE);
  return [state, DAYS[(until ?? opens)?.day], (until ?? opens)?.time].filter(Boolean).join(' ');
}

test.each([
  ['no hours are unknown, not closed', '', 'Wed 12:00', 'unknown'],
  ['open from the first minute', 'Wed 07:00-21:00', 'Wed 07:00', 'open 21:00'],
  ['closed from the closing minute', 'Wed 07:00-21:00, Mon 07:00-21:00', 'Wed 21:00', 'closed Mon 07:00'],
  ['a break at lunch', 'Wed 13:00-18:00, Wed 07:00-12:00', 'Wed 12:30', 'closed 13:00'],
  ['next week, on the same day', 'Wed 07:00-12:00', 'Wed 13:00', 'closed Wed 07:00'],
  ['last night’s late closing', 'Tue 18:00-01:30', 'Wed 01:00', 'open 01:30'],
  ['over the end of the week', 'Sat 22:00-04:00', 'Sun 03:59', 'open 04:00'],
  ['a close equal to the open lasts 24 hours', 'Tue 06:00-06:00', 'Wed 05:00', 'open 06:00'],
  ['all day', 'Wed 00:00-00:00', 'Wed 23:59', 'open 00:00'],
  ['spans that touch are one', 'Wed 18:00-00:00, Thu 00:00-02:00', 'Wed 20:00', 'open 02:00'],
  [
    'a closing over a day away names the day',
    'Wed 00:00-00:00, Thu 00:00-20:00',
    'Wed 09:00',
    'open Thu 20:00',
  ],
  ['never closing', DAYS.map((day) => `${day} 00:00-00:00`).join(), 'Sun 00:00', 'open'],
])('%s', (_name, written, moment, expected) => {
  expect(stateOn(moment, written)).toBe(expected);
});

describe('"open now", against a walk along the station’s clock', () => {
  const WEEK_MIN = 7 * 1440;
  const clockOf = (minute) => new Date(minute * MINUTE_MS).toISOString().slice(11, 16);
  const time = fc.oneof(fc.constantFrom(0, 120, 150, 180), fc.integer({ min: 0, max: 1439 })).map(clockOf);
  const week = fc.array(fc.record({ day: fc.integer({ min: 0, max: 6 }), open: time, close: time }), {
    minLength: 1,
    maxLength: 12,
  });
  const CLOCKS = Array.from({ length: 1440 }, (_, minute) => clockOf(minute));

  function openMinutes(spans) {
    const isOpen = new Uint8Array(WEEK_MIN);
    for (const { day, open, close } of spans) {
      let minute = day * 1440 + CLOCKS.indexOf(open);
      do isOpen[minute++ % WEEK_MIN] = 1;
      while (CLOCKS[minute % 1440] !== close);
    }
    return isOpen;
  }

  test.each([
    ['midnight', '2026-06-09T22:00:00Z', ZONE],
    ['the end of the week', '2026-06-13T22:00:00Z', ZONE],
    ['the clocks going forward', '2026-03-29T01:00:00Z', ZONE],
    ['the clocks going back', '2026-10-25T01:00:00Z', ZONE],
    ['the clocks going back, west of Greenwich', '2026-11-01T09:00:00Z', 'America/Los_Angeles'],
    ['the clocks going forward, in a half-hour zone', '2026-10-03T16:30:00Z', 'Australia/Adelaide'],
  ])('around %s', (_name, pivot, timeZone) => {
    const clock = new Intl.DateTimeFormat('en-US', {
      timeZone,
      weekday: 'short',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    });
    const within = (ms) => fc.integer({ min: -ms, max: ms });
    fc.assert(
      fc.property(week, fc.oneof(within(90 * MINUTE_MS), within(DAY_MS)), (spans, offsetMs) => {
        const now = toMs(pivot) + offsetMs;
        const [day, shown] = clock.format(now).split(/,?\s/);
        const start = DAYS.indexOf(day) * 1440 + CLOCKS.indexOf(shown);
        const isOpen = openMinutes(spans);
        let turn = start;
        while (turn < start + WEEK_MIN && isOpen[turn % WEEK_MIN] === isOpen[start]) turn++;

        const isDayClear = isOpen[start]
          ? turn - start < 1440
          : Math.floor(turn / 1440) === Math.floor(start / 1440);
        const next = { time: CLOCKS[turn % 1440], day: isDayClear ? undefined : Math.floor(turn / 1440) % 7 };
        expect(openState(spans, now, timeZone)).toEqual(
          isOpen[start]
            ? { state: 'open', until: turn < start + WEEK_MIN ? next : undefined }
            : { state: 'closed', opens: next },
        );
      }),
      { seed: 36, numRuns: 400 },
    );
  });
});

test('a week is shown from Monday, each day in order', () => {
  const week = weekOfHours(hours('Sun 10:00-12:00, Mon 13:00-18:00, Mon 07:00-12:00'));
  expect(week.map(({ day, spans }) => `${day} ${spans.map(({ open }) => open)}`.trim())).toEqual([
    '1 07:00,13:00',
    '2',
    '3',
    '4',
    '5',
    '6',
    '0 10:00',
  ]);
});

test.each([{ day: 7 }, { day: -1 }, { open: '9:00' }, { close: '24:00' }, { close: '12:60' }])(
  'refuses %o',
  (wrong) => {
    expect(OpeningHours.safeParse([{ day: 1, open: '09:00', close: '17:00', ...wrong }]).success).toBe(false);
  },
);
