import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../lib/theme';
import { Icon, PlatformSign, Row, Text } from '../ui';
import type { Remark } from './remarks';

export function RemarkLines({ remarks }: { remarks: Remark[] }) {
  const { t } = useTranslation();
  return remarks.map(({ text, icon, tone, platforms }, position) => (
    <Row key={position}>
      <View style={styles.line}>
        <Icon name={icon} color={tone} size="medium" />
        <Text variant="small" color={tone} style={styles.words}>
          {text}
        </Text>
      </View>
      {platforms && <PlatformSign platforms={platforms} caption={t('results.platform')} />}
    </Row>
  ));
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'flex-start', flexGrow: 1, flexBasis: '60%', gap: space.sm },
  words: { flex: 1 },
});
