import { randomUUID } from 'node:crypto';
import { delayed } from '@perron/dev/feeds/live-message';
import { at, TEST_DAY } from '@perron/dev/testing/test-day';
import { startTestServer } from '@perron/dev/testing/test-server';
import { checkedOnce, signedInPhone } from '@perron/dev/testing/traveller';
import { movedToDay } from '@perron/domain/moved-journey';
import { shiftDay } from '@perron/domain/time';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { journeyOn, lines, QUICK } from '../../alerts/__tests__/lines';
import { savedTrips } from '../tables';

let server, phone, planned;
beforeAll(async () => {
  server = await startTestServer({ timetable: lines(), settings: QUICK });
  planned = await journeyOn(server);
});
beforeEach(async () => {
  // Not needlessly, since the server ignores a live message that is older than the last.
  if (server.clock.now() > Date.parse(at('08:00'))) server.clock.set(at('07:00'));
  phone = await signedInPhone(server);
});
afterAll(() => server.stop());

const put = (id, more = {}) => phone.call('put', `saved-trips/${id}`, { ...planned, notify: true, ...more });
const saveMany = (count, more) => Promise.all(Array.from({ length: count }, () => put(randomUUID(), more)));
const daysAgo = (days) => ({
  journey: movedToDay(planned.journey, shiftDay(TEST_DAY, -days), 'Europe/Amsterdam'),
});
const departure = async () => (await phone.trips())[0].journey.plannedDeparture;

test('saving a known id again changes only its preferences', async () => {
  const id = randomUUID();
  await put(id, { thresholdMin: 10 }).expect(201);
  await put(id.toUpperCase(), { ...(await journeyOn(server, 'S9')), notify: false }).expect(200);
  expect(await phone.trips()).toMatchObject([
    {
      id,
      notify: false,
      thresholdMin: 10,
      query: planned.query,
      journey: { id: planned.journey.id },
      expired: false,
    },
  ]);
});

test('a deleted id stays deleted, also when the delete overtook the save', async () => {
  for (const id of [await phone.save(planned), randomUUID()]) {
    await phone.call('delete', `saved-trips/${id}`).expect(204);
    await phone.call('delete', `saved-trips/${id}`).expect(204);
    await put(id).expect(410);
  }
  expect(await phone.trips()).toEqual([]);
});

test("one account cannot touch another's trip", async () => {
  const [id, other] = [await phone.save(planned), await signedInPhone(server)];
  await other.save(planned, { notify: false }, id);
  await other.call('delete', `saved-trips/${id}`).expect(204);
  expect(await phone.trips()).toMatchObject([{ id, notify: true }]);
  await put(id).expect(200);
});

test('the list is up to date', async () => {
  await phone.save(planned);
  await server.publish(delayed('IC1', 7));
  expect((await phone.trips())[0].journey).toMatchObject({
    status: 'delayed',
    legs: [{ expectedDep: at('08:07') }],
  });
  await server.publish();
});

test.each([
  ['a day that is no weekday', () => ({ repeatDays: [7] })],
  ['a threshold of nothing', () => ({ thresholdMin: 0 })],
  ['an endless pause', () => ({ repeatDays: [1], pausedUntil: '9999-12-31' })],
  ['a journey without legs', () => ({ journey: { ...planned.journey, legs: [] } })],
  ['a search in the year 1', () => ({ query: { ...planned.query, dateTime: '0001-01-01T00:00:00Z' } })],
])('%s is refused', async (_what, more) => {
  await put(randomUUID(), more()).expect(422);
});

test("the account's threshold is the default, and takes along the trips that still had it", async () => {
  await phone.save(planned);
  await phone.save(planned, { thresholdMin: 15 });
  await phone.call('patch', 'me', { thresholdMin: 10 }).expect(200);
  await phone.save(planned);
  expect((await phone.trips()).map(({ thresholdMin }) => thresholdMin)).toEqual([10, 15, 10]);
});

test('deleting the account deletes its trips', async () => {
  const id = await phone.save(planned);
  await phone.call('delete', 'me').expect(204);
  await phone.call('get', 'saved-trips').expect(401);
  expect(await server.context.db.$count(savedTrips, eq(savedTrips.id, id))).toBe(0);
});

describe('the limit of 50', () => {
  test('holds for saves that come at once, and never refuses a replay', async () => {
    const statuses = (await saveMany(56)).map(({ status }) => status);
    expect(statuses.toSorted()).toEqual([...Array(50).fill(201), ...Array(6).fill(409)]);
    await put((await phone.trips())[0].id).expect(200);
    await phone.call('delete', 'me');
  });

  test('leaves out an expired trip, until that starts to repeat', async () => {
    await saveMany(50);
    const id = randomUUID();
    await put(id, daysAgo(3)).expect(201);
    await put(id, { repeatDays: [1] }).expect(409);
    await phone.call('delete', 'me');
  });
});

describe('a trip', () => {
  test('expires 24 hours after its arrival', async () => {
    await phone.save(planned);
    server.clock.set(at('08:28', '2026-06-11'));
    expect(await phone.trips()).toMatchObject([{ expired: false }]);
    server.clock.set(at('08:30', '2026-06-11'));
    expect(await phone.trips()).toMatchObject([{ expired: true }]);
  });

  test('is dropped for good once 20 newer ones have expired', async () => {
    const oldest = await phone.save({ ...planned, ...daysAgo(1) });
    await saveMany(20);
    server.clock.set(at('12:00', '2026-06-12'));
    const kept = (await phone.trips()).map(({ id }) => id);
    expect([kept.length, kept.includes(oldest)]).toEqual([20, false]);
    await server.restart();
    await expect.poll(() => server.context.db.$count(savedTrips, eq(savedTrips.id, oldest))).toBe(0);
    await put(oldest).expect(410);
  });
});

describe('a repeating trip', () => {
  const repeatDays = [1, 3, 5];

  test('moves on with its search once it has arrived', async () => {
    await phone.save(planned, { repeatDays });
    server.clock.set(at('08:28'));
    expect(await departure()).toBe(at('08:00'));
    server.clock.set(at('08:30'));
    expect(await phone.trips()).toMatchObject([
      { query: { dateTime: at('07:30', '2026-06-12') }, journey: { legs: [{ serviceDate: '2026-06-12' }] } },
    ]);
  });

  test('catches up after months, at the same local time though the clocks have changed', async () => {
    await phone.save(planned, { repeatDays });
    server.clock.set(at('12:00', '2026-10-24'));
    expect(await phone.trips()).toMatchObject([
      { expired: false, journey: { plannedDeparture: '2026-10-26T07:00:00Z' } },
    ]);
  });

  test('skips, pauses and comes back, but not to a day that it has made', async () => {
    const id = await phone.save(planned, { repeatDays, skipDates: [TEST_DAY] });
    expect(await departure()).toBe(at('08:00', '2026-06-12'));
    await phone.save(planned, { repeatDays }, id);
    expect(await departure()).toBe(at('08:00'));
    await phone.save(planned, { repeatDays, pausedUntil: '2026-06-22' }, id);
    expect(await departure()).toBe(at('08:00', '2026-06-24'));
    server.clock.set(at('09:00', '2026-06-12'));
    await phone.save(planned, { repeatDays }, id);
    expect(await departure()).toBe(at('08:00', '2026-06-15'));
  });

  test('stays on its coming day when it stops repeating', async () => {
    const id = await phone.save(planned, { repeatDays });
    server.clock.set(at('12:00', '2026-06-11'));
    await phone.save(planned, { repeatDays: [] }, id);
    server.clock.set(at('12:00', '2026-06-14'));
    expect(await phone.trips()).toMatchObject([
      { expired: true, journey: { plannedDeparture: at('08:00', '2026-06-12') } },
    ]);
  });

  test('outlives a day without its train, and does not drift after a day with other times', async () => {
    await phone.save(planned, { repeatDays: [1, 2, 3, 4, 5] });
    const feed = lines({});
    const week = { 20260610: '08:00', 20260611: '07:52', 20260612: '07:44', 20260615: '08:00' };
    for (const [date, time] of Object.entries(week)) {
      feed.add('calendar_dates', { service_id: date, date, exception_type: 1 });
      feed.trip(`IC${date}`, `Alder/4 ${time}, Birch 08:30`, { service_id: date });
    }
    await server.publishTimetable(feed);

    const days = [];
    for (const day of [TEST_DAY, '2026-06-11', '2026-06-12']) {
      server.clock.set(at('12:00', day));
      await checkedOnce(server);
      const [ride] = (await phone.trips())[0].journey.legs;
      days.push([ride.plannedDep, ride.timetableChange?.kind]);
    }
    expect(days).toEqual([
      [at('07:52', '2026-06-11'), 'retimed'],
      [at('08:00', '2026-06-12'), 'gone'],
      [at('08:00', '2026-06-15'), undefined],
    ]);
  });
});
