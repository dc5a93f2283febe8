import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';
import { radius, space, themedStyles } from '../../../lib/theme';

/** Repeats one row of bones, and tells screen readers that something is loading. */
export function Skeleton({ rows = 1, children }: PropsWithChildren<{ rows?: number }>) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={useStyles().rows}>
      {Array.from({ length: rows }, (_, row) => (
        <View key={row}>{children}</View>
      ))}
    </View>
  );
}

export function Bone({ width = '100%', height = space.md }: { width?: DimensionValue; height?: number }) {
  return <View style={[useStyles().bone, { width, height }]} />;
}

const useStyles = themedStyles((colors) => ({
  rows: { gap: space.sm },
  bone: { borderRadius: radius.tag, backgroundColor: colors.hairline },
}));
