import { randomInt } from 'node:crypto';
import type { Language } from '@perron/domain/language';
import { MINUTE_MS } from '@perron/domain/time';
import { and, desc, eq, gt, lte, not, or, sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import type { Context } from '../feature';
import { Refusal } from '../http/refusal';
import { digest } from '../limits/digest';
import { RecipientRefused } from '../mail/mailer';
import type { Applicant } from './applicant';
import { CODE_LIFETIME_MIN, codeSender } from './code-message';
import { signInLimits } from './sign-in-limits';
import { signInCodes } from './tables';

const TRIES = 5;
const { addressHash, installHash, codeHash, reserved, triesLeft, expiresAt } = signInCodes;

/** Counts the try before the code is compared, so that parallel guesses get no more than their five. */
async function takeTry({ db, clock }: Context, { recipient, install }: Applicant) {
  const isForAddress = eq(addressHash, digest(recipient));
  const isOwn = eq(installHash, digest(install));
  const meant = db
    .select({ installHash })
    .from(signInCodes)
    .where(and(isForAddress, gt(expiresAt, new Date(clock.now())), or(isOwn, not(reserved))))
    .orderBy(desc(isOwn), desc(expiresAt))
    .limit(1);
  const tried = await db
    .update(signInCodes)
    .set({ triesLeft: sql`${triesLeft} - 1` })
    .where(and(isForAddress, eq(installHash, meant), gt(triesLeft, 0)))
    .returning({ addressHash, installHash });
  return tried.at(0);
}

const wrongCode = () => new Refusal('wrong_code', 'This code is wrong, used or expired.');

export function createCodes(context: Context) {
  const { db, clock, log } = context;
  const limits = signInLimits(context);

  return {
    /** The new code replaces this install's former one, but only once it is on its way. */
    async send(applicant: Applicant, language: Language): Promise<void> {
      const deliver = codeSender(context, applicant.address, language);
      const giveBack = await limits.spendCode(applicant);
      const code = String(randomInt(1_000_000)).padStart(6, '0');
      try {
        await deliver(code);
      } catch (err) {
        if (err instanceof RecipientRefused)
          throw new Refusal('address_refused', 'This address takes no messages.');
        log.error({ err }, 'A sign-in code could not be sent');
        await giveBack();
        throw new Refusal('unavailable', 'The code could not be sent.');
      }
      const fresh = {
        codeHash: digest(applicant.recipient, code),
        reserved: applicant.known,
        triesLeft: TRIES,
        expiresAt: new Date(clock.now() + CODE_LIFETIME_MIN * MINUTE_MS),
      };
      await db
        .insert(signInCodes)
        .values({
          addressHash: digest(applicant.recipient),
          installHash: digest(applicant.install),
          ...fresh,
        })
        .onConflictDoUpdate({ target: [addressHash, installHash], set: fresh });
    },

    /** Uses the code up, or refuses. */
    async redeem(applicant: Applicant, code: string): Promise<void> {
      const tried = await takeTry(context, applicant);
      if (!tried) throw wrongCode();
      const giveBack = await limits.spendTry(applicant);
      const { rowCount } = await db
        .delete(signInCodes)
        .where(
          and(
            eq(addressHash, tried.addressHash),
            eq(installHash, tried.installHash),
            eq(codeHash, digest(applicant.recipient, code)),
          ),
        );
      if (!rowCount) throw wrongCode();
      await giveBack();
    },
  };
}

export const dropExpiredCodes = (db: Database, nowMs: number) =>
  db.delete(signInCodes).where(lte(expiresAt, new Date(nowMs)));
