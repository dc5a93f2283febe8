import { StyleSheet, View } from 'react-native';
import { size, space } from '../../lib/theme';
import { Bone, Card, Skeleton } from '../ui';

/** Rows of time, name and platform. */
export function BoardSkeleton({ rows }: { rows: number }) {
  return (
    <Card>
      <Skeleton rows={rows}>
        <View style={styles.row}>
          <Bone width={size.control} height={space.lg} />
          <View style={styles.words}>
            <Bone width="80%" />
            <Bone width="40%" />
          </View>
          <Bone width={space.xl} height={space.xl} />
        </View>
      </Skeleton>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md, paddingVertical: space.sm },
  words: { flex: 1, gap: space.sm, paddingBottom: space.xs },
});
