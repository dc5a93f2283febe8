import { serveAccounts } from '@perron/dev-mobile/backend/memory-accounts';
import { MemoryBackend } from '@perron/dev-mobile/backend/memory-backend';
import { journeyOf, ride, SAMPLE_QUERY } from '@perron/dev-mobile/backend/sample-journeys';
import { SAMPLE_NOW, STATIONS } from '@perron/dev-mobile/backend/sample-network';
import { Session } from '@perron/domain/account';
import { createTraveller } from '../../account/traveller';
import { createApi } from '../../api/client';

const clock = { now: () => Date.parse(SAMPLE_NOW) };
const caller = { installId: async () => 'install', language: () => 'en' };

export const trainsOf = (trips) => trips.map(({ journey }) => journey.legs[0].routeName).sort();

export function memoryServer() {
  const backend = new MemoryBackend();
  return { backend, ...serveAccounts(backend) };
}

function memoryStorage() {
  const rows = new Map<string, string | Error>();
  const storage = {
    rows,
    full: false,
    getAllKeys: async () => [...rows.keys()],
    removeItem: async (key) => void rows.delete(key),
    async getItem(key) {
      const text = rows.get(key) ?? null;
      if (text instanceof Error) throw text;
      return text;
    },
    async setItem(key, text) {
      if (storage.full) throw new Error('database or disk is full');
      rows.set(key, text);
    },
  };
  return storage;
}

/** The app's real stores and sync, on storage of its own and a connection that the test can break. */
export async function testPhone(server: ReturnType<typeof memoryServer>) {
  const [storage, secrets] = [memoryStorage(), memoryStorage()];

  async function adapter(config) {
    const mishap = phone.mishaps.shift();
    if (phone.offline || mishap === 'lost request') throw new Error('No connection');
    const outcome = await server.backend.adapter(config).catch((refused) => refused);
    if (typeof mishap === 'function') await mishap();
    if (mishap === 'lost reply') throw new Error('No connection');
    if (outcome instanceof Error) throw outcome;
    return outcome;
  }

  const start = () => createTraveller(createApi({ url: '', adapter }, caller), clock, storage, secrets);

  const phone = {
    ...start(),
    storage,
    secrets,
    offline: false,
    /** One for each coming request. A function runs while its answer is on the way back. */
    mishaps: [] as ('none' | 'lost request' | 'lost reply' | (() => unknown))[],
    trips: () => phone.store.snapshot().trips,
    trains: () => trainsOf(phone.trips()),
    user: () => (phone.session.snapshot().token ? phone.session.snapshot().user : undefined),

    async restart() {
      await Object.assign(phone, start()).load();
    },

    async signIn(email: string) {
      const api = createApi(server.backend, caller);
      await api.send('POST', '/v1/auth/code', { body: { email } });
      const body = { email, code: server.codeFor(email) };
      await phone.session.begin(await api.post('/v1/auth/session', Session, { body }));
    },

    async save(train: string) {
      const journey = journeyOf([ride(train, STATIONS.alder, '08:00', STATIONS.harbour, '08:40')]);
      const trip = { query: SAMPLE_QUERY, journey, notify: true, userId: phone.user()?.id, disruptions: [] };
      const { id, stored } = phone.edits.add(trip);
      await stored;
      return id;
    },
  };
  await phone.load();
  return phone;
}
