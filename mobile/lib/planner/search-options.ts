import { SearchOptions } from '@perron/domain/journey-query';
import { DEFAULTS } from '@perron/domain/limits';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../snackbar';
import type { StationDirectory } from '../stations/station-directory';
import { defineStore } from '../storage/store';
import { useStore } from '../storage/use-store';

const store = defineStore({ name: 'search-options', version: 1, schema: SearchOptions, initial: {} });

/** The options that the traveller last chose. */
export function useSearchOptions() {
  const { t } = useTranslation();
  const { value, update } = useStore(store);
  const showSnack = useSnackbar();
  async function remember(options: SearchOptions) {
    if (!(await update(() => options))) showSnack({ text: t('common.notStored') });
  }
  return [value, remember] as const;
}

export const hasOptions = (options: SearchOptions) =>
  Object.values(options).some((value) => value !== undefined);

/** A few words for each option that is not the default, or for those of them that `only` names. */
export function optionLabels(
  t: TFunction,
  options: SearchOptions,
  stations: StationDirectory,
  only = SearchOptions.keyof().options,
): string[] {
  const { via, minTransferMin, maxTransfers, walkSpeed, stepFree, bike } = options;
  const labels = {
    via: via !== undefined && t('planner.options.viaStation', { name: stations.nameOf(via, via) }),
    minTransferMin:
      minTransferMin !== undefined && t('planner.options.transferTimeOf', { minutes: minTransferMin }),
    maxTransfers: maxTransfers !== undefined && t('planner.options.transfersAtMost', { count: maxTransfers }),
    walkSpeed:
      walkSpeed !== undefined &&
      t(`planner.options.${walkSpeed < DEFAULTS.walkSpeedKmh ? 'slowWalk' : 'fastWalk'}`),
    stepFree: stepFree && t('planner.options.stepFree'),
    bike: bike && t('planner.options.bike'),
  };
  return only.flatMap((name) => labels[name] || []);
}
