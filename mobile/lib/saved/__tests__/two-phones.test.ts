import fc from 'fast-check';
import { memoryServer, testPhone, trainsOf } from './phone';

const ADDRESSES = ['ada@example.com', 'bo@example.com'];

const pick = fc.nat(20);
const edit = fc.oneof(
  { weight: 3, arbitrary: fc.record({ act: fc.constant('save') }) },
  { weight: 4, arbitrary: fc.record({ act: fc.constantFrom('remove', 'remove', 'toggle'), pick }) },
  {
    weight: 2,
    arbitrary: fc.record({
      act: fc.constant('signIn'),
      address: fc.constantFrom(...ADDRESSES, ADDRESSES[0]),
    }),
  },
  { weight: 1, arbitrary: fc.record({ act: fc.constantFrom('signOut', 'lapse') }) },
);
// An edit among the mishaps is made while that request's answer is under way.
const mishap = fc.oneof(fc.constantFrom('none', 'lost request', 'lost reply'), edit);
const action = fc.oneof(
  { weight: 5, arbitrary: edit },
  {
    weight: 4,
    arbitrary: fc.record({ act: fc.constant('sync'), mishaps: fc.array(mishap, { maxLength: 3 }) }),
  },
  { weight: 1, arbitrary: fc.record({ act: fc.constant('restart') }) },
  {
    weight: 1,
    arbitrary: fc.record({ act: fc.constant('connect'), offline: fc.constantFrom(true, false, false) }),
  },
);

/** Each save is of a train of its own, so the test knows what should be left, and in which account. */
async function playOut(history) {
  const server = memoryServer();
  const phones = [await testPhone(server), await testPhone(server)];
  const kept = new Set<string>();
  const savedUnder = new Map<string, string | undefined>();
  const picked = (phone, step) => phone.trips()[step.pick % phone.trips().length];

  const acts = {
    save(phone) {
      const train = `IC ${savedUnder.size}`;
      kept.add(train);
      savedUnder.set(train, phone.user()?.email);
      return phone.save(train);
    },
    async remove(phone, step) {
      const trip = picked(phone, step);
      if (!trip) return;
      kept.delete(trainsOf([trip])[0]);
      await phone.edits.remove(trip.id);
    },
    async toggle(phone, step) {
      const trip = picked(phone, step);
      if (trip) await phone.edits.change(trip.id, { notify: !trip.notify });
    },
    signOut: (phone) => phone.user() && phone.signOut(phone.user().id),
    async signIn(phone, { address }) {
      await acts.signOut(phone);
      await phone.signIn(address);
    },
    lapse: () => server.lapseSessions(),
    restart: (phone) => phone.restart(),
    connect: (phone, { offline }) => (phone.offline = offline),
    async sync(phone, { mishaps }) {
      phone.mishaps = mishaps.map((each) => (each.act ? () => acts[each.act](phone, each) : each));
      await phone.sync().catch((error) => expect(error.name).toBe('ApiError'));
      phone.mishaps = [];
    },
  };

  for (const phone of phones) await phone.signIn(ADDRESSES[0]);
  for (const [which, step] of history) await acts[step.act](phones[which], step);

  for (const address of ADDRESSES) {
    for (const phone of phones) {
      phone.offline = false;
      await acts.signIn(phone, { address });
    }
    for (const phone of [...phones, ...phones]) await phone.sync();
  }
  return { server, phones, kept: [...kept].sort(), savedUnder };
}

const essentials = (trips) => trips.map(({ id, notify, userId }) => `${id} ${notify} ${userId}`).sort();

test('two phones end up the same: no trip is lost, doubled, brought back or given to another account', async () => {
  const histories = fc.array(fc.tuple(fc.nat(1), action), { minLength: 10, maxLength: 50, size: 'max' });
  await fc.assert(
    fc.asyncProperty(histories, async (history) => {
      const { server, phones, kept, savedUnder } = await playOut(history);
      const onServer = ADDRESSES.flatMap(server.tripsOf);
      expect(trainsOf(onServer)).toEqual(kept);
      expect(server.sessionCount()).toBe(2);

      for (const address of ADDRESSES) {
        for (const train of trainsOf(server.tripsOf(address)))
          expect(savedUnder.get(train) ?? address).toBe(address);
      }
      for (const phone of phones) {
        await phone.restart();
        expect(essentials(phone.store.rows())).toEqual(essentials(onServer));
      }
    }),
    { seed: 215, numRuns: 200 },
  );
});
