import type { Disruption } from '@perron/domain/disruption';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SEVERITY_LOOKS, severityOf, worstOf } from '../../lib/disruptions/severity';
import { sentence } from '../../lib/format/formatter';
import { radius, space, useColors } from '../../lib/theme';
import { Icon, Tappable, Text } from '../ui';
import { DisruptionSheet } from './DisruptionSheet';

interface Props {
  disruptions: Disruption[];
  /** When the first begins, for works that touch no train yet. */
  begins?: string;
  /** For the narrow column beside a leg's line. */
  compact?: boolean;
}

/** Names the worst of these disruptions, and opens all of them. Draws nothing when there are none. */
export function DisruptionBanner({ disruptions, begins, compact }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const [open, setOpen] = useState(false);
  const named = begins ? disruptions[0] : worstOf(disruptions);
  if (!named) return null;

  const severity = begins ? named.kind : severityOf(named);
  const { tone, icon } = SEVERITY_LOOKS[severity];
  const others = disruptions.filter((other) => other !== named);
  const heading = [t(`disruptions.kind.${severity}`), begins].filter(Boolean).join(' · ');
  const more = others.length > 0 && t('disruptions.more', { count: others.length });

  return (
    <>
      <Tappable
        aria-label={sentence(`${heading}: ${named.title}`, more)}
        onPress={() => setOpen(true)}
        style={[styles.strip, compact && styles.compact, { backgroundColor: colors[tone].fill }]}
      >
        {!compact && <Icon name={icon} color={tone} size="medium" />}
        <View style={styles.words}>
          <Text variant="smallLabel" color={tone}>
            {heading}
          </Text>
          <Text variant="small" color={tone} numberOfLines={3}>
            {named.title}
          </Text>
          {more && (
            <Text variant="caption" color={tone}>
              {more}
            </Text>
          )}
        </View>
        <Icon name="chevron-right" color={tone} size="medium" />
      </Tappable>
      {open && <DisruptionSheet disruptions={[named, ...others]} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.sm,
    paddingLeft: space.md,
    borderRadius: radius.field,
  },
  compact: { gap: 0, marginVertical: space.xs, paddingLeft: space.sm, paddingRight: space.xs },
  words: { flex: 1 },
});
