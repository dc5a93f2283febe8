import type { ErrorBoundaryProps } from 'expo-router';
import { hideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { dropKeptQueries } from '../../lib/query/kept-queries';
import { useServices } from '../../lib/services';
import { Announced, BlankState, Screen } from '../ui';
import { Themed } from './Themed';

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  const { crashes } = useServices();

  useEffect(() => {
    crashes.record(error);
    void hideAsync();
  }, [crashes, error]);

  // A damaged answer on the device would end every start in the same way.
  const startAfresh = () => dropKeptQueries().then(retry);

  return (
    <Themed>
      <Screen tab title="Perron">
        <Announced text={t('common.crash.title')}>
          <BlankState
            icon="alert-circle-outline"
            title={t('common.crash.title')}
            text={t('common.crash.text')}
            action={{ label: t('common.retry'), onPress: startAfresh }}
          />
        </Announced>
      </Screen>
    </Themed>
  );
}
