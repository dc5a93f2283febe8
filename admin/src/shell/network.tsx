import { TZDate } from '@date-fns/tz';
import type { Network } from '@perron/domain/network';
import { MINUTE_MS, toMs, type Moment } from '@perron/domain/time';
import { useQuery } from '@tanstack/react-query';
import { format } from 'date-fns';
import { createContext, use, type ReactNode } from 'react';
import { ask } from '../api/http';
import { Pending } from '../ui/Pending';

const NetworkContext = createContext<Network | undefined>(undefined);

/** Holds the pages back until the network's zone and clock are known, since every time is shown in them. */
export function NetworkGate({ children }: { children: ReactNode }) {
  const { data, error, refetch } = useQuery({
    queryKey: ['network'],
    queryFn: () => ask<Network>('network'),
    refetchInterval: MINUTE_MS / 2,
  });
  return data ? (
    <NetworkContext value={data}>{children}</NetworkContext>
  ) : (
    <Pending {...{ error, refetch }} />
  );
}

export function useNetwork(): Network {
  const network = use(NetworkContext);
  if (!network) throw new Error('useNetwork needs a NetworkGate above it.');
  return network;
}

/** Writes "Wed 10 Jun, 07:00" on the network's clock, with the year when it is another. */
export function useWhen() {
  const { now, timeZone } = useNetwork();
  const local = (moment: Moment) => new TZDate(toMs(moment), timeZone);
  return (moment: Moment) => {
    const isThisYear = local(moment).getFullYear() === local(now).getFullYear();
    return format(local(moment), isThisYear ? 'EEE d MMM, HH:mm' : 'd MMM yyyy, HH:mm');
  };
}
