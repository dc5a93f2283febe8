import type { Bounds } from '@perron/domain/geo';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStationsQuery } from '../../lib/stations/use-stations';
import { space } from '../../lib/theme';
import { useNetwork } from '../../lib/use-network';
import { Bone, Loaded, Skeleton } from '../ui';

/** The frame of a full map, which can open only once the country's bounds and stations are known. */
export function WithCountry({ children }: { children(country: Bounds): ReactNode }) {
  const stations = useStationsQuery();
  const skeleton = (
    <Skeleton rows={1}>
      <Bone height={360} />
    </Skeleton>
  );
  return (
    <View style={styles.frame}>
      <Loaded query={useNetwork()} skeleton={skeleton}>
        {({ bounds }) => (
          <Loaded query={stations} skeleton={skeleton}>
            {() => children(bounds)}
          </Loaded>
        )}
      </Loaded>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, gap: space.md, paddingHorizontal: space.md, paddingBottom: space.md },
});
