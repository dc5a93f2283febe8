import { useState } from 'react';
import { useOnline } from '../query/online';
import type { Faults, Search } from './search';
import { useSearchOptions } from './search-options';
import { usePlan } from './use-plan';

export function usePlannerForm() {
  const [search, setSearch] = useState<Search>({ mode: 'depart' });
  const [faults, setFaults] = useState<Faults>({});
  const [options] = useSearchOptions();
  const online = useOnline();
  const plan = usePlan();

  return {
    search,
    faults,
    change(fields: Partial<Search>) {
      setSearch((before) => ({ ...before, ...fields }));
      setFaults({});
    },
    /** Offline it only fills in the form. */
    submit(asked = search) {
      setSearch(asked);
      setFaults(online ? plan(asked, options) : {});
    },
  };
}
