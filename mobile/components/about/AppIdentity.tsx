import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { appVersion } from '../../lib/app-version';
import { radius, size, space } from '../../lib/theme';
import { Text } from '../ui';

export function AppIdentity() {
  const { t } = useTranslation();
  return (
    <View style={styles.identity}>
      <Image aria-hidden source={require('../../assets/icon.png')} style={styles.icon} />
      <Text variant="display">Perron</Text>
      <Text variant="small" color="muted" selectable>
        {t('about.version', { version: appVersion() })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingVertical: space.sm },
  icon: {
    width: 1.5 * size.touch,
    height: 1.5 * size.touch,
    marginBottom: space.sm,
    borderRadius: radius.card,
  },
});
