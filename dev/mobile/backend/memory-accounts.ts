import { AlertPreferences, CodeRequest, SessionRequest, type User } from '@perron/domain/account';
import { DEFAULTS, LIMITS } from '@perron/domain/limits';
import { SaveRequest, type SavedTrip } from '@perron/domain/saved-trip';
import { refusal, type MemoryBackend } from './memory-backend';
import { SAMPLE_NOW } from './sample-network';

type Request = MemoryBackend['requests'][number];

interface Account {
  user: User;
  trips: Map<string, SavedTrip>;
  deletedIds: Set<string>;
}

const random = () => String(Math.random()).slice(2);
const addressIn = (request: CodeRequest) => ('email' in request ? request.email : request.phone);
const tokenIn = ({ headers }: Request) => String(headers.Authorization).replace('Bearer ', '');

const newAccount = (address: CodeRequest): Account => ({
  user: {
    ...address,
    id: random(),
    editor: false,
    notify: true,
    eveningBefore: true,
    thresholdMin: DEFAULTS.thresholdMin,
    createdAt: SAMPLE_NOW,
  },
  trips: new Map(),
  deletedIds: new Set(),
});

function saveTrip({ user, trips, deletedIds }: Account, { params: { id = '' }, body }: Request) {
  const known = trips.get(id);
  if (deletedIds.has(id)) return refusal('deleted');
  if (!known && trips.size >= LIMITS.savedTrips) return refusal('saved_trip_limit');
  const request = SaveRequest.parse(body);
  const savedTrip: SavedTrip = {
    ...request,
    id,
    userId: user.id,
    query: known?.query ?? request.query,
    journey: known?.journey ?? request.journey,
    thresholdMin: request.thresholdMin ?? known?.thresholdMin ?? user.thresholdMin,
    lastNotifiedDelayMin: 0,
    createdAt: SAMPLE_NOW,
    syncState: 'synced',
    expired: false,
  };
  trips.set(id, savedTrip);
  return { savedTrip };
}

function changePreferences(account: Account, { body }: Request) {
  const former = account.user;
  account.user = { ...former, ...AlertPreferences.partial().parse(body) };
  for (const trip of account.trips.values()) {
    if (trip.thresholdMin === former.thresholdMin) trip.thresholdMin = account.user.thresholdMin;
  }
  return { user: account.user };
}

/** Adds sign-in and saved trips to a backend, and gives a test the view from the server's side. */
export function serveAccounts(backend: MemoryBackend) {
  const codes = new Map<string, string>();
  const accounts = new Map<string, Account>();
  const addressByToken = new Map<string, string>();

  const signedIn = (handler: (account: Account, request: Request) => unknown) => (request: Request) => {
    const account = accounts.get(addressByToken.get(tokenIn(request)) ?? '');
    return account ? handler(account, request) : refusal('signed_out');
  };

  backend
    .on('POST /v1/auth/code', ({ body }) => {
      codes.set(addressIn(CodeRequest.parse(body)), random().slice(0, 6));
    })
    .on('POST /v1/auth/session', ({ body }) => {
      const { code, ...applicant } = SessionRequest.parse(body);
      const address = addressIn(applicant);
      if (code !== codes.get(address)) return refusal('wrong_code');
      const [token, account] = [random(), accounts.get(address) ?? newAccount(applicant)];
      codes.delete(address);
      accounts.set(address, account);
      addressByToken.set(token, address);
      return { token, user: account.user };
    })
    .on(
      'DELETE /v1/auth/session',
      signedIn((_, request) => void addressByToken.delete(tokenIn(request))),
    )
    .on(
      'GET /v1/me',
      signedIn(({ user }) => ({ user })),
    )
    .on('PATCH /v1/me', signedIn(changePreferences))
    .on(
      'DELETE /v1/me',
      signedIn(({ user }) => void accounts.delete(user.email ?? user.phone ?? '')),
    )
    .on(
      'PUT /v1/me/push-token',
      signedIn(() => undefined),
    )
    .on(
      'GET /v1/saved-trips',
      signedIn(({ trips }) => ({ savedTrips: [...trips.values()] })),
    )
    .on('PUT /v1/saved-trips/:id', signedIn(saveTrip))
    .on(
      'DELETE /v1/saved-trips/:id',
      signedIn(({ trips, deletedIds }, { params: { id = '' } }) => {
        trips.delete(id);
        deletedIds.add(id);
      }),
    );

  return {
    codeFor: (address: string) => codes.get(address),
    has: (address: string) => accounts.has(address),
    tripsOf: (address: string) => [...(accounts.get(address)?.trips.values() ?? [])],
    sessionCount: () => addressByToken.size,
    lapseSessions: () => addressByToken.clear(),
  };
}
