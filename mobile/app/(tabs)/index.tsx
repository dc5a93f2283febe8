import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OnTheWayCard } from '../../components/on-the-way/OnTheWayCard';
import { EndFields } from '../../components/planner/EndFields';
import { OptionsChip } from '../../components/planner/OptionsChip';
import { OptionsSheet } from '../../components/planner/OptionsSheet';
import { RecentSearches } from '../../components/planner/RecentSearches';
import { WhenField } from '../../components/planner/WhenField';
import { Button, ChipRow, IconButton, Notice, Screen } from '../../components/ui';
import { hasOptions, useSearchOptions } from '../../lib/planner/search-options';
import { usePlannerForm } from '../../lib/planner/use-planner-form';
import { useOnline } from '../../lib/query/online';

export default function PlannerScreen() {
  const { t } = useTranslation();
  const online = useOnline();
  const { search, faults, change, submit } = usePlannerForm();
  const [options, setOptions] = useSearchOptions();
  const [choosingOptions, setChoosingOptions] = useState(false);
  const openOptions = () => setChoosingOptions(true);

  return (
    <Screen
      tab
      title={t('planner.title')}
      actions={<IconButton icon="tune-variant" label={t('planner.options.title')} onPress={openOptions} />}
    >
      <OnTheWayCard />
      <EndFields search={search} faults={faults} onChange={change} />
      <WhenField search={search} fault={faults.when} onChange={change} />
      {hasOptions(options) && (
        <ChipRow>
          <OptionsChip options={options} onPress={openOptions} />
        </ChipRow>
      )}
      {!online && (
        <Notice announced icon="wifi-off" title={t('common.offline.title')} text={t('planner.offline')} />
      )}
      <Button label={t('planner.plan')} disabled={!online} onPress={() => submit()} />
      <RecentSearches onPick={submit} />
      {choosingOptions && (
        <OptionsSheet options={options} onChange={setOptions} onClose={() => setChoosingOptions(false)} />
      )}
    </Screen>
  );
}
