import type { CodeRequest, User } from '@perron/domain/account';
import { toInstant } from '@perron/domain/time';
import { and, eq } from 'drizzle-orm';
import type { Database, Transaction } from '../db/database';
import { Refusal } from '../http/refusal';
import { users } from './tables';

export type Account = typeof users.$inferSelect;

export const describeUser = ({ email, phone, createdAt, ...rest }: Account): User => ({
  ...rest,
  email: email ?? undefined,
  phone: phone ?? undefined,
  createdAt: toInstant(createdAt.getTime()),
});

export const hasAddress = (address: CodeRequest) =>
  'email' in address ? eq(users.email, address.email) : eq(users.phone, address.phone);

/** The first sign-in makes the account. */
export async function accountFor(tx: Transaction, address: CodeRequest, now: Date): Promise<Account> {
  const [account] = await tx
    .insert(users)
    .values({ ...address, createdAt: now })
    .onConflictDoUpdate({ target: 'email' in address ? users.email : users.phone, set: address })
    .returning();
  return account;
}

/** Runs changes to one account's data one at a time, whichever devices and processes they come through. */
export const withAccount = <T>(
  db: Database,
  userId: string,
  work: (tx: Transaction, account: Account) => Promise<T>,
) =>
  db.transaction(async (tx) => {
    const [account] = await tx.select().from(users).where(eq(users.id, userId)).for('no key update');
    if (!account) throw new Refusal('signed_out', 'This account has been deleted.');
    return work(tx, account);
  });

/** The address need not have signed in yet. */
export async function grantEditor(db: Database, email: string): Promise<void> {
  await db
    .insert(users)
    .values({ email, editor: true })
    .onConflictDoUpdate({ target: users.email, set: { editor: true } });
}

/** False when that address was no editor. */
export async function revokeEditor(db: Database, email: string): Promise<boolean> {
  const { rowCount } = await db
    .update(users)
    .set({ editor: false })
    .where(and(eq(users.email, email), users.editor));
  return rowCount === 1;
}

export const listEditors = (db: Database) =>
  db.select({ email: users.email }).from(users).where(eq(users.editor, true)).orderBy(users.email);
