import { useTranslation } from 'react-i18next';
import { useAccount, useTraveller } from '../../lib/account/traveller';
import { openSignIn } from '../../lib/saved/links';
import { useSavedTrips } from '../../lib/saved/use-saved-trips';
import { Notice } from '../ui';

/** What is wrong with the storage or the sign-in that the trips depend on. */
export function SavedNotices() {
  const { t } = useTranslation();
  const { store } = useTraveller();
  const { damaged, full } = useSavedTrips();
  const { lapsedUser } = useAccount();
  return (
    <>
      {full && <Notice tone="critical" text={t('saved.storage.full')} />}
      {damaged && (
        <Notice
          tone="late"
          text={t('saved.storage.damaged')}
          action={{ label: t('saved.storage.drop'), onPress: store.dropUnreadable }}
        />
      )}
      {lapsedUser && (
        <Notice text={t('saved.lapsed')} action={{ label: t('account.signIn.title'), onPress: openSignIn }} />
      )}
    </>
  );
}
