import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountDeletion } from '../../lib/account/use-account-deletion';
import { failureText } from '../../lib/api/failure-text';
import { Button, ListRow, Notice, RowsCard, Sheet, SheetRows, SwitchRow, Text } from '../ui';

export function DeleteAccountSheet({ userId, onClose }: { userId: string; onClose(): void }) {
  const { t } = useTranslation();
  const [wipe, setWipe] = useState(false);
  const deletion = useAccountDeletion(userId);

  return (
    <Sheet
      title={t('account.deletion.title')}
      onClose={onClose}
      footer={
        <>
          {deletion.error && <Notice announced tone="critical" text={failureText(t, deletion.error)} />}
          <Button
            variant="danger"
            label={t('account.deletion.confirm')}
            busy={deletion.isPending}
            onPress={() => deletion.mutate({ wipe })}
          />
          <Button variant="text" label={t('common.cancel')} onPress={onClose} />
        </>
      }
    >
      <Text>{t('account.deletion.intro')}</Text>
      <SheetRows>
        <ListRow icon="bookmark-outline" title={t('account.deletion.trips')} />
        <ListRow icon="bell-outline" title={t('account.deletion.devices')} />
        <ListRow icon="message-outline" title={t('account.deletion.feedback')} />
      </SheetRows>
      <RowsCard>
        <SwitchRow
          label={t('account.deletion.wipe')}
          detail={t(wipe ? 'account.deletion.wipeOn' : 'account.deletion.wipeOff')}
          value={wipe}
          onChange={setWipe}
        />
      </RowsCard>
    </Sheet>
  );
}
