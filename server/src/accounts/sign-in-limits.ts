import { DAY_MS, HOUR_MS } from '@perron/domain/time';
import type { Context } from '../feature';
import { scaled, sharedLimit, spend } from '../limits/limit';
import type { Applicant } from './applicant';

/** An install that has signed in before answers only to its own limit, so strangers cannot lock it out. */
export function signInLimits({ db, settings }: Context) {
  const codesPerInstall = sharedLimit(db, 'codes-per-install', 5, HOUR_MS);
  const codesPerRecipient = sharedLimit(db, 'codes-per-recipient', scaled(15, settings), HOUR_MS);
  const codesPerClient = sharedLimit(db, 'codes-per-client', scaled(100, settings), HOUR_MS);
  const allMail = sharedLimit(db, 'all-mail', scaled(3000, settings), HOUR_MS);
  const allSms = sharedLimit(db, 'all-sms', scaled(200, settings), HOUR_MS);
  const wrongTries = sharedLimit(db, 'wrong-tries', scaled(30, settings), DAY_MS);

  return {
    spendCode({ address, recipient, install, client, known }: Applicant) {
      const overall = 'email' in address ? allMail : allSms;
      const wider = known ? [] : [codesPerRecipient(recipient), codesPerClient(client), overall()];
      const wanted = [codesPerInstall(recipient, install), ...wider];
      return spend(wanted, 'too_many_codes', 'Too many sign-in codes were asked for.');
    },

    spendTry: ({ recipient, known }: Applicant) =>
      spend(known ? [] : [wrongTries(recipient)], 'too_many_codes', 'Too many wrong codes were tried.'),
  };
}
