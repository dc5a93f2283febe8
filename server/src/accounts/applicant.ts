import type { CodeRequest } from '@perron/domain/account';
import { and, desc, eq, notInArray } from 'drizzle-orm';
import type { Request } from 'express';
import type { Database, Transaction } from '../db/database';
import { clientAddress, installId } from '../http/caller';
import { digest } from '../limits/digest';
import { knownInstalls, users } from './tables';
import { hasAddress } from './users';

const INSTALLS_REMEMBERED = 10;

/** Someone who is trying to sign in. */
export interface Applicant {
  address: CodeRequest;
  /** The e-mail address or the phone number. */
  recipient: string;
  install: string;
  client: string;
  /** This install has signed in to this address before. */
  known: boolean;
}

export async function applicantOf(db: Database, request: Request, address: CodeRequest): Promise<Applicant> {
  const install = installId(request);
  const matches = await db
    .select({ userId: users.id })
    .from(knownInstalls)
    .innerJoin(users, eq(users.id, knownInstalls.userId))
    .where(and(hasAddress(address), eq(knownInstalls.installHash, digest(install))));
  return {
    address,
    recipient: 'email' in address ? address.email : address.phone,
    install,
    client: clientAddress(request),
    known: matches.length > 0,
  };
}

export async function rememberInstall(tx: Transaction, userId: string, install: string, signedInAt: Date) {
  // Anyone can send no install id, so that earns no trust.
  if (!install) return;
  const { installHash } = knownInstalls;
  await tx
    .insert(knownInstalls)
    .values({ userId, installHash: digest(install), signedInAt })
    .onConflictDoUpdate({ target: [knownInstalls.userId, installHash], set: { signedInAt } });
  const ofAccount = eq(knownInstalls.userId, userId);
  const newest = tx
    .select({ installHash })
    .from(knownInstalls)
    .where(ofAccount)
    .orderBy(desc(knownInstalls.signedInAt))
    .limit(INSTALLS_REMEMBERED);
  await tx.delete(knownInstalls).where(and(ofAccount, notInArray(installHash, newest)));
}
