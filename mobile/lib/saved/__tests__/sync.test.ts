import { refusal } from '@perron/dev-mobile/backend/memory-backend';
import { memoryServer, testPhone, trainsOf } from './phone';

const [ADA, BO] = ['ada@example.com', 'bo@example.com'];

async function signedIn(server = memoryServer()) {
  const phone = await testPhone(server);
  await phone.signIn(ADA);
  server.backend.requests.length = 0;
  return { server, phone, calls: () => server.backend.requests.map(({ call }) => call) };
}

test('replays the queue in order after a restart, and only then fetches the list', async () => {
  const { phone, calls } = await signedIn();
  const [first, second] = [await phone.save('IC 1'), await phone.save('IC 2')];
  await phone.edits.remove(first);
  await phone.restart();
  const third = await phone.save('IC 3');
  await phone.sync();
  expect(calls()).toEqual([
    `PUT /v1/saved-trips/${second}`,
    `DELETE /v1/saved-trips/${first}`,
    `PUT /v1/saved-trips/${third}`,
    'GET /v1/saved-trips',
  ]);
});

test.each(['too_many_requests', 'internal', 'unavailable'])('keeps a save queued after %s', async (code) => {
  const { server, phone, calls } = await signedIn();
  server.backend.on('PUT /v1/saved-trips/:id', () => refusal(code));
  await phone.save('IC 1');
  await expect(phone.sync()).rejects.toMatchObject({ code });
  expect(phone.store.queueOf(phone.user().id)).toHaveLength(1);
  expect(calls()).not.toContain('GET /v1/saved-trips');
});

test('a refused save stays on the phone with its reason, and goes up once there is room', async () => {
  const { server, phone } = await signedIn();
  for (let train = 0; train <= 50; train++) await phone.save(`IC ${train}`);
  await phone.sync();
  expect(phone.trips().filter(({ syncState }) => syncState === 'local')).toMatchObject([
    { refusal: 'saved_trip_limit', queued: undefined },
  ]);

  await phone.edits.remove(phone.trips()[0].id);
  await phone.sync();
  expect(trainsOf(server.tripsOf(ADA))).toContain('IC 50');
});

test('a lapsed session signs out of sync, and keeps the trips and their queue', async () => {
  const { server, phone } = await signedIn();
  await phone.save('IC 1');
  server.lapseSessions();
  await expect(phone.sync()).rejects.toMatchObject({ status: 401 });
  await phone.restart();
  expect(phone.session.snapshot()).toMatchObject({ token: undefined, user: { email: ADA } });

  await phone.signIn(BO);
  await phone.sync();
  expect(server.tripsOf(BO)).toEqual([]);
  expect(phone.trains()).toEqual(['IC 1']);

  await phone.signIn(ADA);
  await phone.sync();
  expect(trainsOf(server.tripsOf(ADA))).toEqual(['IC 1']);
});

test('changing a trip that another phone has deleted deletes it here too', async () => {
  const { server, phone } = await signedIn();
  const other = (await signedIn(server)).phone;
  const id = await phone.save('IC 1');
  await phone.sync();
  await other.sync();
  await other.edits.remove(id);
  await other.sync();

  await phone.edits.change(id, { notify: false });
  await phone.sync();
  expect(phone.store.rows()).toEqual([]);
});

test('the same journey saved on two phones becomes one trip', async () => {
  const { server, phone } = await signedIn();
  const phones = [phone, (await signedIn(server)).phone];
  for (const each of phones) await each.save('IC 1');
  for (const each of [...phones, ...phones, ...phones]) await each.sync();
  expect(trainsOf(server.tripsOf(ADA))).toEqual(['IC 1']);
  expect(phones.map((each) => each.trains())).toEqual([['IC 1'], ['IC 1']]);
});

test('signing out offline waits its turn: what came before it is sent, and what came after is not', async () => {
  const { server, phone } = await signedIn();
  const [first, second] = [await phone.save('IC 1'), await phone.save('IC 2')];
  await phone.sync();
  await phone.edits.remove(first);
  await phone.signOut(phone.user().id);
  await phone.restart();
  await phone.edits.remove(second);

  await phone.sync();
  expect(trainsOf(server.tripsOf(ADA))).toEqual(['IC 2']);
  expect(server.sessionCount()).toBe(0);
});

test('a token that outlived a reinstall is ended, not used', async () => {
  const { server, phone } = await signedIn();
  expect([...phone.storage.rows.values()].join()).not.toContain(phone.session.snapshot().token);
  phone.storage.rows.clear();
  await phone.restart();
  expect(phone.user()).toBeUndefined();
  await phone.sync();
  expect(server.sessionCount()).toBe(0);
});

test("a deleted account's trips stay, and go to whoever signs in next", async () => {
  const { server, phone } = await signedIn();
  await phone.save('IC 1');
  await phone.sync();
  await phone.deleteAccount(phone.user().id);
  await phone.signIn(BO);
  await phone.sync();
  expect(server.has(ADA)).toBe(false);
  expect(trainsOf(server.tripsOf(BO))).toEqual(['IC 1']);
});
