import type { User } from '@perron/domain/account';
import { useTranslation } from 'react-i18next';
import { usePreferences } from '../../lib/account/use-preferences';
import { failureText } from '../../lib/api/failure-text';
import { usePushPermission } from '../../lib/push/use-push-permission';
import { useOnline } from '../../lib/query/online';
import { Notice, RowsCard, SectionHeading, SwitchRow } from '../ui';
import { ThresholdRow } from './ThresholdRow';

export function AlertSettings({ user }: { user: User }) {
  const { t } = useTranslation();
  const online = useOnline();
  const { permission, enable } = usePushPermission();
  const { preferences, change, error } = usePreferences(user);
  const { notify, eveningBefore, thresholdMin } = preferences;

  return (
    <>
      <SectionHeading title={t('account.alerts.title')} />
      {error && (
        <Notice announced tone="critical" title={t('account.alerts.notSaved')} text={failureText(t, error)} />
      )}
      {notify && (permission === 'denied' || permission === 'undetermined') && (
        <Notice
          icon="bell-off-outline"
          text={t('account.alerts.notAllowed')}
          action={{ label: t(`saved.alerts.${permission}`), onPress: enable }}
        />
      )}
      <RowsCard>
        <SwitchRow
          icon="bell-outline"
          label={t('account.alerts.all')}
          detail={t('account.alerts.allDetail')}
          value={notify}
          disabled={!online}
          onChange={(on) => change({ notify: on })}
        />
        {notify && (
          <SwitchRow
            icon="weather-night"
            label={t('account.alerts.evening')}
            detail={t('account.alerts.eveningDetail')}
            value={eveningBefore}
            disabled={!online}
            onChange={(on) => change({ eveningBefore: on })}
          />
        )}
        {notify && (
          <ThresholdRow
            thresholdMin={thresholdMin}
            onChange={online ? (minutes) => change({ thresholdMin: minutes }) : undefined}
          />
        )}
      </RowsCard>
    </>
  );
}
