import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTraveller } from '../../lib/account/traveller';
import { useOnline } from '../../lib/query/online';
import { useSnackbar } from '../../lib/snackbar';
import { ListRow, RowsCard } from '../ui';
import { DeleteAccountSheet } from './DeleteAccountSheet';

export function LeavingRows({ userId }: { userId: string }) {
  const { t } = useTranslation();
  const online = useOnline();
  const traveller = useTraveller();
  const showSnack = useSnackbar();
  const [deleting, setDeleting] = useState(false);

  function signOut() {
    void traveller.signOut(userId);
    showSnack({ text: t(online ? 'account.signedOut' : 'account.signedOutOffline') });
  }

  return (
    <>
      <RowsCard>
        <ListRow icon="logout" title={t('account.signOut')} onPress={signOut} />
        <ListRow
          icon="trash-can-outline"
          color="critical"
          title={t('account.deletion.open')}
          detail={online ? undefined : t('account.needsConnection')}
          disabled={!online}
          onPress={() => setDeleting(true)}
        />
      </RowsCard>
      {deleting && <DeleteAccountSheet userId={userId} onClose={() => setDeleting(false)} />}
    </>
  );
}
