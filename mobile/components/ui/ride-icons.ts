import type { RideKind } from '@perron/domain/trip';
import type { IconName } from './design-system/Icon';

export const RIDE_ICONS: Record<RideKind, IconName> = {
  train: 'train',
  bus: 'bus',
  tram: 'tram',
  metro: 'subway-variant',
};
