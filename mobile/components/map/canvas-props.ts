import type { Bounds, Point } from '@perron/domain/geo';
import type { Viewport } from '../../lib/map/bounds';
import type { Pin } from '../../lib/map/pin';
import type { Tiles } from '../../lib/map/use-tiles';

/** What the phone's map and the browser's both take. */
export interface CanvasProps {
  label: string;
  /** The map moves there whenever this is another object. */
  focus: Bounds;
  pins: Pin[];
  /** A walk, drawn dotted. */
  path?: Point[];
  /** A picture that cannot be moved, so that the screen around it scrolls. */
  still?: boolean;
  tiles: Tiles | undefined;
  onMove(viewport: Viewport): void;
  onPress?(point: Point): void;
  /** Whether the provider's tiles show, the phone's standard map, or nothing. */
  onBackdrop(backdrop: 'tiles' | 'standard' | 'none'): void;
}
