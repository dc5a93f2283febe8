import { User, type Session } from '@perron/domain/account';
import { z, type ZodType } from 'zod';
import type { Api } from '../api/client';
import { Observable } from '../observable';

const USER_KEY = 'perron.user.v1';
const TOKENS_KEY = 'perron.session.v1';

const Credential = z.object({ token: z.string(), userId: z.string() });

/** A sign-out that the server has yet to hear of. It comes after this place in its account's queue. */
const SignOut = Credential.extend({ afterQueued: z.int() });
export type SignOut = z.infer<typeof SignOut>;

const Tokens = z.object({ current: Credential.optional(), signOuts: z.array(SignOut) });

export interface TextStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, text: string): Promise<void>;
}

const read = <Value>(storage: TextStorage, key: string, schema: ZodType<Value>) =>
  storage
    .getItem(key)
    .then((text) => schema.parse(JSON.parse(text ?? '')))
    .catch(() => undefined);

/** Who is signed in. A user without a token is one whose session has lapsed. */
export class SessionStore extends Observable<Partial<Session> & { signOuts: SignOut[] }> {
  constructor(
    private readonly api: Api,
    private readonly storage: TextStorage,
    private readonly secrets: TextStorage,
  ) {
    super({ signOuts: [] });
  }

  async load(): Promise<void> {
    const [user, tokens] = await Promise.all([
      read(this.storage, USER_KEY, User),
      read(this.secrets, TOKENS_KEY, Tokens),
    ]);
    const { current, signOuts = [] } = tokens ?? {};
    // The keychain outlives a reinstall, so a token counts only beside its own user.
    const isLeftOver = current !== undefined && current.userId !== user?.id;
    this.publish({ signOuts: isLeftOver ? [...signOuts, { ...current, afterQueued: 0 }] : signOuts });
    this.show({ user, token: isLeftOver ? undefined : current?.token });
  }

  /** Resolves to whether the sign-in will survive a restart. */
  begin = (session: Session) => this.keep(session);

  /** Takes effect at once, and leaves a sign-out for the server. */
  end(afterQueued: number) {
    const { user, token, signOuts } = this.snapshot();
    if (user && token) this.publish({ signOuts: [...signOuts, { token, userId: user.id, afterQueued }] });
    return this.forget();
  }

  /** For a session that the server has already ended. */
  forget = () => this.keep({});

  settle(signOut: SignOut) {
    this.publish({ signOuts: this.snapshot().signOuts.filter((other) => other !== signOut) });
    return this.store();
  }

  async updateUser(user: User): Promise<void> {
    const { token, user: known } = this.snapshot();
    if (known?.id === user.id) await this.keep({ token, user });
  }

  private keep(next: Partial<Session>) {
    this.show(next);
    return this.store();
  }

  private show({ user, token }: Partial<Session>) {
    this.api.setSession(token ? { token, onLapsed: () => void this.keep({ user }) } : undefined);
    this.publish({ user, token });
  }

  private async store() {
    const { user, token, signOuts } = this.snapshot();
    const current = user && token ? { token, userId: user.id } : undefined;
    const writes = await Promise.allSettled([
      this.secrets.setItem(TOKENS_KEY, JSON.stringify({ current, signOuts })),
      this.storage.setItem(USER_KEY, JSON.stringify(user ?? null)),
    ]);
    return writes.every(({ status }) => status === 'fulfilled');
  }
}
