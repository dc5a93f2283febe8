import { useTranslation } from 'react-i18next';
import { DisruptionList } from '../../components/disruptions/DisruptionList';
import { FreshnessNotice, RefreshButton, Screen } from '../../components/ui';
import { useDisruptions } from '../../lib/disruptions/use-disruptions';

export default function DisruptionsScreen() {
  const { t } = useTranslation();
  const query = useDisruptions();
  return (
    <Screen
      tab
      scroll={false}
      title={t('common.tabs.disruptions')}
      actions={<RefreshButton query={query} />}
      header={<>{query.data && <FreshnessNotice query={query} updatedAt={query.data.updatedAt} />}</>}
    >
      <DisruptionList query={query} />
    </Screen>
  );
}
