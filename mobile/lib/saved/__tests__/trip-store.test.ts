import { memoryServer, testPhone } from './phone';

const keyOf = (id: string) => `perron.saved-trip.v1.${id}`;

test.each([
  ['cut short', (text) => text.slice(0, 100)],
  ['of another shape', () => '{"id": 7}'],
  ['empty', () => ''],
  ['too large to read back', () => new Error('Row too big to fit into CursorWindow')],
])('a row that is %s costs no other trip, and is not erased', async (_, damage) => {
  const phone = await testPhone(memoryServer());
  const key = keyOf(await phone.save('IC 1'));
  await phone.save('IC 2');
  phone.storage.rows.set(key, damage(phone.storage.rows.get(key)));

  await phone.restart();
  await phone.save('IC 3');
  await phone.restart();
  expect(phone.trains()).toEqual(['IC 2', 'IC 3']);
  expect(phone.store.snapshot().damaged).toBe(true);

  await phone.store.dropUnreadable();
  await phone.restart();
  expect(phone.store.snapshot()).toMatchObject({ damaged: false, trips: { length: 2 } });
});

test('damage to what a refresh brings back does not lose the trip', async () => {
  const phone = await testPhone(memoryServer());
  const key = keyOf(await phone.save('IC 1'));
  phone.storage.rows.set(key, JSON.stringify({ ...phone.trips()[0], disruptions: [7], checkedAt: 'soon' }));
  await phone.restart();
  expect(phone.trains()).toEqual(['IC 1']);
});

test('the account mends a damaged trip', async () => {
  const phone = await testPhone(memoryServer());
  await phone.signIn('ada@example.com');
  const key = keyOf(await phone.save('IC 1'));
  await phone.sync();
  phone.storage.rows.set(key, '{');
  await phone.restart();
  await phone.sync();
  expect(phone.store.snapshot()).toMatchObject({ damaged: false, trips: { length: 1 } });
});

test('full storage keeps what it holds, says so, and takes the rest when there is room again', async () => {
  const phone = await testPhone(memoryServer());
  await phone.save('IC 1');
  phone.storage.full = true;
  await phone.save('IC 2');
  expect(phone.store.snapshot()).toMatchObject({ full: true, trips: { length: 2 } });
  expect(phone.storage.rows.size).toBe(1);

  phone.storage.full = false;
  await phone.save('IC 3');
  expect(phone.store.snapshot().full).toBe(false);
  await phone.restart();
  expect(phone.trains()).toEqual(['IC 1', 'IC 2', 'IC 3']);
});

test('years of skipped days do not pile up', async () => {
  const phone = await testPhone(memoryServer());
  await phone.edits.change(await phone.save('IC 1'), {
    skipDates: ['2026-12-24', '2027-05-11', '2027-06-01'],
  });
  expect(phone.trips()[0].skipDates).toEqual(['2027-05-11', '2027-06-01']);
});

// Phones hold rows like this one. A change of schema that fails this test needs a migration, not another row.
test('a trip stored in version 1 opens whole', async () => {
  const from = { type: 'station', label: 'Alder', lat: 52, lon: 5, stationId: 'alder' };
  const to = { type: 'station', label: 'Harbour', lat: 53, lon: 5, stationId: 'harbour' };
  const [dep, arr] = ['2027-03-01T07:00:00Z', '2027-03-01T07:40:00Z'];
  const ride = {
    kind: 'train',
    tripId: 't9',
    serviceDate: '2027-03-01',
    routeName: 'IC 215',
    trainType: 'IC',
    headsign: 'Harbour',
    fromPlace: from,
    toPlace: to,
    plannedDep: dep,
    plannedArr: arr,
    platformPlanned: '4',
    cancelled: false,
    stops: [],
  };
  const row = {
    id: '3f0c2a9e-6b1d-4c57-9a43-0e8d5b7f1c26',
    query: { from, to, dateTime: dep, mode: 'depart', options: { bike: true } },
    journey: {
      id: 'j1',
      legs: [ride],
      plannedDeparture: dep,
      plannedArrival: arr,
      transfers: 0,
      status: 'normal',
      changes: [],
      disruptionIds: [],
      fetchedAt: dep,
    },
    notify: true,
    thresholdMin: 10,
    repeatDays: [1, 4],
    skipDates: ['2027-03-04'],
    pausedUntil: '2027-02-26',
    createdAt: dep,
    userId: 'kim',
    syncState: 'synced',
    queued: 3,
    disruptions: [],
  };
  const phone = await testPhone(memoryServer());
  phone.storage.rows.set(keyOf(row.id), JSON.stringify(row));
  await phone.restart();
  expect(phone.store.rows()).toEqual([row]);
});
