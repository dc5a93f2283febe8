import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { AlertSettings } from '../../components/account/AlertSettings';
import { IdentityCard } from '../../components/account/IdentityCard';
import { LeavingRows } from '../../components/account/LeavingRows';
import { MapCacheRow } from '../../components/map/MapCacheRow';
import { ListRow, Notice, RowsCard, Screen } from '../../components/ui';
import { useAccount } from '../../lib/account/traveller';
import { useOffer } from '../../lib/account/use-offer';
import { useOnline } from '../../lib/query/online';

export default function AccountScreen() {
  const { t } = useTranslation();
  const { user } = useAccount();
  const { alerts } = useOffer();
  const online = useOnline();

  return (
    <Screen tab title={t('common.tabs.account')}>
      {user && !online && <Notice announced icon="wifi-off" text={t('account.offline')} />}
      <IdentityCard />
      {user && alerts && <AlertSettings user={user} />}
      <RowsCard>
        <MapCacheRow />
        <ListRow
          icon="message-outline"
          title={t('account.feedback')}
          chevron
          onPress={() => router.push('/feedback')}
        />
        <ListRow
          icon="information-outline"
          title={t('account.about')}
          chevron
          onPress={() => router.push('/about')}
        />
      </RowsCard>
      {user && <LeavingRows userId={user.id} />}
    </Screen>
  );
}
