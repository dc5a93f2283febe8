import type { Point } from '@perron/domain/geo';

export interface Pin {
  id: string;
  at: Point;
  kind: 'station' | 'cluster' | 'door' | 'you';
  /** For screen readers. */
  label: string;
  /** Of a cluster. */
  count?: number;
  onPress?(): void;
}
