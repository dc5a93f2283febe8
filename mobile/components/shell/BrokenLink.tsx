import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { BlankState, Screen } from '../ui';

export function BrokenLink() {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.notFound.title')}>
      <BlankState
        icon="link-variant-off"
        title={t('common.notFound.heading')}
        text={t('common.notFound.text')}
        action={{ label: t('common.planJourney'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
