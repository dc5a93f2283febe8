import { useNetwork } from '../use-network';

/** What the operator has set up for accounts. Nothing is promised before the server has said so. */
export function useOffer() {
  const { mail = false, sms = false, push = false } = useNetwork().data?.features ?? {};
  const signIn = mail || sms;
  return { mail, sms, signIn, alerts: signIn && push };
}
