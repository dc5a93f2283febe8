import { DAY_MS, HOUR_MS } from '@perron/domain/time';
import type { Context } from '../feature';
import { scaled, sharedLimit, spend } from '../limits/limit';
import type { Applicant } from './applicant';

/** An install that has signed in before answers only to its own limit, so strangers cannot lock it out. */
export function signInLimits(context: Context) {
  const { settings } = context;
  const codesPerInstall = sharedLimit('codes-per-install', 5, HOUR_MS);
  const codesPerRecipient = sharedLimit('codes-per-recipient', scaled(15, settings), HOUR_MS);
  const codesPerClient = sharedLimit('codes-per-client', scaled(100, settings), HOUR_MS);
  const allMail = sharedLimit('all-mail', scaled(3000, settings), HOUR_MS);
  const allSms = sharedLimit('all-sms', scaled(200, settings), HOUR_MS);
  const wrongTries = sharedLimit('wrong-tries', scaled(30, settings), DAY_MS);

  return {
    spendCode({ address, recipient, install, client, known }: Applicant) {
      const overall = 'email' in address ? allMail : allSms;
      const wider = known ? [] : [codesPerRecipient(recipient), codesPerClient(client), overall()];
      const wanted = [codesPerInstall(recipient, install), ...wider];
      return spend(context, wanted, 'too_many_codes', 'Too many sign-in codes were asked for.');
    },

    spendTry: ({ recipient, known }: Applicant) =>
      spend(
        context,
        known ? [] : [wrongTries(recipient)],
        'too_many_codes',
        'Too many wrong codes were tried.',
      ),
  };
}
