import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useRoom } from '../../lib/use-room';
import { Button, IconButton } from '../ui';

export function MapButton() {
  const { t } = useTranslation();
  const map = {
    icon: 'map-outline',
    label: t('departures.map'),
    onPress: () => router.push('/nearby'),
  } as const;
  return useRoom().narrow ? <IconButton {...map} color="link" /> : <Button {...map} variant="text" />;
}
