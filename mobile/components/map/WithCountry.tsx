import type { Bounds } from '@perron/domain/geo';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../lib/theme';
import { useNetwork } from '../../lib/use-network';
import { Bone, Loaded, Skeleton } from '../ui';

/** The frame of a full map, which can open only once the country's bounds are known. */
export function WithCountry({ children }: { children(country: Bounds): ReactNode }) {
  const skeleton = (
    <Skeleton rows={1}>
      <Bone height={360} />
    </Skeleton>
  );
  return (
    <View style={styles.frame}>
      <Loaded query={useNetwork()} skeleton={skeleton}>
        {({ bounds }) => children(bounds)}
      </Loaded>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, gap: space.md, paddingHorizontal: space.md, paddingBottom: space.md },
});
