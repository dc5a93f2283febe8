import type { Bounds } from '@perron/domain/geo';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { zoomedBy, type Viewport } from '../../lib/map/bounds';
import { useTiles } from '../../lib/map/use-tiles';
import { radius, space, themedStyles } from '../../lib/theme';
import { IconButton, RowsCard } from '../ui';
import type { CanvasProps } from './canvas-props';
import { MapCanvas } from './MapCanvas';
import { MapCredit } from './MapCredit';

interface Props
  extends PropsWithChildren, Pick<CanvasProps, 'label' | 'focus' | 'pins' | 'path' | 'onPress'> {
  /** Makes it a map that can be moved. Without it, it is a small picture. */
  onFocus?(bounds: Bounds): void;
  onMove?(viewport: Viewport): void;
  /** A button under those for zooming. */
  control?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Map({ onFocus, onMove, control, style, children, ...canvas }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const tiles = useTiles();
  const [viewport, setViewport] = useState<Viewport>();
  const [backdrop, setBackdrop] = useState<Parameters<CanvasProps['onBackdrop']>[0]>('standard');
  const zoom = (levels: number) => viewport && onFocus?.(zoomedBy(viewport, levels));
  const picture = { accessible: true, role: 'img', 'aria-label': canvas.label } as const;

  return (
    <View {...(!onFocus && picture)} style={[styles.frame, onFocus ? styles.full : styles.small, style]}>
      <MapCanvas
        {...canvas}
        still={!onFocus}
        tiles={tiles}
        onBackdrop={setBackdrop}
        onMove={(moved) => {
          setViewport(moved);
          onMove?.(moved);
        }}
      />
      {children}
      {onFocus && (
        <RowsCard style={styles.controls}>
          <IconButton icon="plus" label={t('map.zoomIn')} onPress={() => zoom(1)} />
          <IconButton icon="minus" label={t('map.zoomOut')} onPress={() => zoom(-1)} />
          {control}
        </RowsCard>
      )}
      {backdrop !== 'standard' && (
        <MapCredit tiles={backdrop === 'tiles' ? tiles : undefined} viewport={viewport} />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.neutral.fill,
  },
  full: { flex: 1, minHeight: 200 },
  small: { height: 160, pointerEvents: 'none' },
  controls: { position: 'absolute', top: space.sm, right: space.sm, borderRadius: radius.field },
}));
