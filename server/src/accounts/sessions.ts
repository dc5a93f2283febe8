import { randomBytes } from 'node:crypto';
import type { PushRegistration, Session, User } from '@perron/domain/account';
import type { Language } from '@perron/domain/language';
import { DAY_MS } from '@perron/domain/time';
import { and, eq, gt, not, sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import type { Context } from '../feature';
import { digest } from '../limits/digest';
import { rememberInstall, type Applicant } from './applicant';
import { sessions, users } from './tables';
import { accountFor, describeUser } from './users';

const LAPSES_AFTER_MS = 180 * DAY_MS;

export interface Caller {
  sessionId: string;
  user: User;
}

export const isLiveSession = (nowMs: number) => gt(sessions.usedAt, new Date(nowMs - LAPSES_AFTER_MS));

export function startSession({ db, clock }: Context, applicant: Applicant): Promise<Session> {
  const token = randomBytes(32).toString('base64url');
  const now = new Date(clock.now());
  return db.transaction(async (tx) => {
    const account = await accountFor(tx, applicant.address, now);
    await tx.insert(sessions).values({ userId: account.id, tokenHash: digest(token), usedAt: now });
    await rememberInstall(tx, account.id, applicant.install, now);
    return { token, user: describeUser(account) };
  });
}

export async function findCaller({ db, clock }: Context, token: string): Promise<Caller | undefined> {
  const nowMs = clock.now();
  const [session] = await db
    .select({ id: sessions.id, usedAt: sessions.usedAt, pushToken: sessions.pushToken, account: users })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(eq(sessions.tokenHash, digest(token)), isLiveSession(nowMs)));
  if (!session) return undefined;
  if (nowMs - session.usedAt.getTime() > DAY_MS) {
    await db
      .update(sessions)
      .set({ usedAt: new Date(nowMs) })
      .where(eq(sessions.id, session.id));
  }
  const user = { ...describeUser(session.account), pushToken: session.pushToken ?? undefined };
  return { sessionId: session.id, user };
}

export async function endSession(db: Database, sessionId: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.id, sessionId));
}

/** A token belongs to the session that registered it last, so a phone never hears of its former owner's trips. */
export const registerPushToken = (
  db: Database,
  sessionId: string,
  { token, platform }: PushRegistration,
  language: Language,
) =>
  db.transaction(async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext('perron.push-token'), hashtext(${token}))`);
    await tx.update(sessions).set({ pushToken: null }).where(eq(sessions.pushToken, token));
    await tx.update(sessions).set({ pushToken: token, platform, language }).where(eq(sessions.id, sessionId));
  });

export const dropLapsedSessions = (db: Database, nowMs: number) =>
  db.delete(sessions).where(not(isLiveSession(nowMs)));
