import { alert, cancelled, delayed } from '@perron/dev/feeds/live-message';
import { serverForTest } from '@perron/dev/testing/server-for-test';
import { at, TEST_DAY } from '@perron/dev/testing/test-day';
import { checkedOnce, pushesSettled } from '@perron/dev/testing/traveller';
import { describe, expect, test, vi } from 'vitest';
import { lines, QUICK, watcher } from './lines';

const EVE = '2026-06-09';

async function story(now) {
  const server = await serverForTest({ timetable: lines(), settings: QUICK, now });
  return {
    server,
    async by(moment, ...entities) {
      server.clock.set(moment);
      await server.publish(...entities);
      await pushesSettled(server);
    },
    async timetableBecomes(first) {
      await server.publishTimetable(lines(first));
      await pushesSettled(server);
    },
  };
}

describe('the watch', () => {
  test('lasts until the expected arrival', async () => {
    const { server, by } = await story();
    const kim = await watcher(server);
    await by(at('08:40'), delayed('IC1', 20));
    await by(at('08:55'), delayed('IC1', 10));
    await by(at('08:56'), cancelled('IC1'));
    expect(kim.texts()).toEqual(['08:00 to Birch is 20 min late. You reach Birch at 08:50.']);
  });

  test('gives a traveller on board the way on from the change', async () => {
    const { server, by } = await story();
    const kim = await watcher(server, { trips: 'IC1 S2' });
    await by(at('08:20'), delayed('IC1', 4));
    expect(kim.texts()).toEqual([
      "You'll miss your change at Birch. Take the 09:03 instead, arriving 09:30.",
    ]);
  });

  test('goes on by the last known delay when the feed is lost', async () => {
    const { server, by } = await story();
    const kim = await watcher(server, { repeatDays: [3, 4] });
    await by(at('08:10'), delayed('IC1', 40));
    server.feed.cut = true;
    await by(at('09:00'));
    const [trip] = await kim.trips();
    expect([kim.reasons(), trip.journey.plannedDeparture]).toEqual([['delay'], at('08:00')]);
    expect(Date.parse(trip.checkedAt)).toBeGreaterThanOrEqual(Date.parse(at('09:00')));
  });

  test('ends for a waiting push too', async () => {
    const { server, by } = await story();
    const travellers = [await watcher(server), await watcher(server, { repeatDays: [4] })];
    const send = vi.spyOn(server.pushes, 'send').mockRejectedValue(new Error('down'));
    await server.publish(delayed('IC1', 6));
    await expect.poll(() => send.mock.calls.length).toBeGreaterThan(0);
    server.clock.set(at('08:40'));
    await checkedOnce(server);
    send.mockRestore();
    await by(at('08:41'));
    expect(travellers.flatMap(({ texts }) => texts())).toEqual([]);
  });

  test('starts afresh on each day of a repeating trip', async () => {
    const { server, by } = await story();
    const kim = await watcher(server, { repeatDays: [1, 3] });
    for (const day of [TEST_DAY, '2026-06-11', '2026-06-22'])
      await by(at('07:10', day), delayed('IC1', 6, day));
    expect(kim.reasons()).toEqual(['delay', 'delay']);
  });
});

describe('a new timetable', () => {
  test('is no news when only the ids change, and the trip is still followed', async () => {
    const { server, by, timetableBecomes } = await story(at('12:00', EVE));
    const kim = await watcher(server);
    await timetableBecomes({ IC7: 'Alder/4 08:00, Birch 08:30' });
    await by(at('07:00'), delayed('IC7', 6));
    expect(kim.reasons()).toEqual(['delay']);
  });

  test('is pushed by day, once for each change', async () => {
    const { server, by, timetableBecomes } = await story(at('12:00', '2026-06-01'));
    const kim = await watcher(server);
    await timetableBecomes({ IC1: 'Alder/4 07:55, Birch 08:25' });
    await timetableBecomes({});
    await by(at('19:05', EVE));
    await by(at('07:00'));
    expect(kim.pushes()[0]).toMatchObject({
      title: 'Wed 10 Jun · Alder → Birch',
      data: { reason: 'timetable' },
    });
    expect(kim.texts()).toEqual([
      '08:00 to Birch has new times: it leaves at 07:55 and arrives at 08:25.',
      '08:00 to Birch is not running: the timetable has changed. Take the 08:17 from platform 5, arriving 09:02.',
    ]);
  });

  test.each([
    ['the morning', at('23:00', '2026-06-01'), at('06:55', '2026-06-02'), at('07:00', '2026-06-02')],
    ['the watch', at('22:00', EVE), at('05:50'), at('05:55')],
  ])('shows at once at night, but is pushed only with %s', async (_what, night, tooEarly, due) => {
    const { server, by, timetableBecomes } = await story(night);
    const kim = await watcher(server);
    await timetableBecomes({ IC1: 'Alder/4 07:55, Birch 08:25' });
    expect((await kim.trips())[0].journey.plannedDeparture).toBe(at('07:55'));
    await by(tooEarly);
    expect(kim.reasons()).toEqual([]);
    await by(due);
    expect(kim.reasons()).toEqual(['timetable']);
  });

  test('tells a commuter of lasting new times once, not every day', async () => {
    const { server, by, timetableBecomes } = await story();
    const kim = await watcher(server, { repeatDays: [3, 4] });
    await timetableBecomes({ IC1: 'Alder/4 07:55, Birch 08:25' });
    for (const moment of [at('12:00'), at('19:05'), at('07:00', '2026-06-11')]) await by(moment);
    expect(kim.reasons()).toEqual(['timetable']);
  });

  test.each([
    { after: 'one ride is no news', lastDay: TEST_DAY, more: [] },
    {
      after: 'two rides is pushed',
      lastDay: '2026-06-11',
      more: ['08:00 to Birch runs at its usual times again.'],
    },
  ])("a commuter's return to the saved times after $after", async ({ lastDay, more }) => {
    const { server, by, timetableBecomes } = await story();
    const kim = await watcher(server, { repeatDays: [3, 4, 5, 6] });
    await timetableBecomes({ IC1: 'Alder/4 08:05, Birch 08:35' });
    await by(at('12:00', lastDay));
    await timetableBecomes({ IC1: 'Alder/4 08:00, Birch 08:30' });
    for (const day of [lastDay, '2026-06-12']) await by(at('19:05', day));
    expect(kim.texts()).toEqual([expect.stringContaining('has new times'), ...more]);
  });
});

describe('the evening before', () => {
  const works = (about) =>
    alert({
      title: 'Track\0\nrenewal.',
      cause: 'MAINTENANCE',
      start: at('05:00'),
      end: at('12:00'),
      about: [about],
    });

  test('works are told once from 19:00, with a journey that avoids them', async () => {
    const { server, by } = await story(at('15:00', EVE));
    const [kim, spared, optedOut] = [
      await watcher(server),
      await watcher(server, { trips: 'S9' }),
      await watcher(server),
    ];
    await optedOut.call('patch', 'me', { eveningBefore: false });
    const onFirstTrain = works({ trip: { tripId: 'IC1' } });
    await by(at('18:55', EVE), onFirstTrain);
    expect(kim.pushes()).toEqual([]);
    for (const moment of [at('19:00', EVE), at('21:00', EVE), at('07:00')]) await by(moment, onFirstTrain);
    expect(kim.texts()).toEqual([
      'Planned works affect the 08:00 to Birch: Track renewal. Take the 08:17 from platform 5, arriving 09:02.',
    ]);
    expect([kim.reasons(), spared.reasons(), optedOut.reasons()]).toEqual([['works'], [], []]);
  });

  test.each([
    ['21:30', ['works']],
    ['22:00', []],
  ])('works that are announced at %s push %j', async (time, reasons) => {
    const { server, by } = await story(at('19:30', EVE));
    const kim = await watcher(server);
    await pushesSettled(server);
    await by(at(time, EVE), works({ stopId: 'Birch' }));
    expect(kim.reasons()).toEqual(reasons);
  });

  test('a commuter who gets home after 22:00 hears of tomorrow too, and is still watched today', async () => {
    const tomorrow = '2026-06-11';
    const { server, by } = await story(at('15:00'));
    const [kim, dayOff, optedOut] = [
      await watcher(server, { trips: 'S11', repeatDays: [3, 4] }),
      await watcher(server, { trips: 'S11', repeatDays: [3, 4], skipDates: [tomorrow] }),
      await watcher(server, { trips: 'S11', repeatDays: [3, 4] }),
    ];
    await optedOut.call('patch', 'me', { eveningBefore: false });
    const offTomorrow = cancelled('S11', tomorrow);
    await by(at('18:55'), offTomorrow);
    expect(kim.pushes()).toEqual([]);

    await by(at('19:00'), offTomorrow);
    expect(kim.pushes()).toMatchObject([
      {
        title: 'Thu 11 Jun · Fenwick → Elm',
        text: '22:10 to Elm is cancelled. Take the 22:40 instead, arriving 23:10.',
      },
    ]);
    expect((await kim.trips())[0].journey).toMatchObject({ plannedDeparture: at('22:10'), status: 'normal' });

    await by(at('21:30'), offTomorrow, delayed('S11', 6, TEST_DAY));
    for (const moment of [at('23:30'), at('21:00', tomorrow)]) await by(moment, offTomorrow);
    expect([kim, dayOff, optedOut].map(({ reasons }) => reasons())).toEqual([
      ['cancelled', 'delay'],
      ['delay'],
      ['delay', 'cancelled'],
    ]);
  });

  test("a commuter hears that tomorrow's train does not run", async () => {
    const timetable = lines({})
      .add('calendar_dates', { service_id: 'once', date: '20260610', exception_type: 1 })
      .trip('IC1', 'Alder/4 08:00, Birch 08:30', { service_id: 'once' });
    const server = await serverForTest({ timetable, settings: QUICK });
    const kim = await watcher(server, { repeatDays: [3, 4] });
    const heard = [];
    for (const time of ['12:00', '19:00']) {
      server.clock.set(at(time));
      await pushesSettled(server);
      heard.push(kim.reasons());
    }
    expect(heard).toEqual([[], ['timetable']]);
  });
});
