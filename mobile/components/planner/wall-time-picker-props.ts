import type { WallTime } from '../../lib/planner/search';

export interface WallTimePickerProps {
  value: WallTime;
  zone: string;
  firstDay: string;
  lastDay: string;
  /** Leaves the time as it is. */
  dateOnly?: boolean;
  onChange(value: WallTime): void;
}
