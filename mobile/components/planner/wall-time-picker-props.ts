import type { WallTime } from '../../lib/planner/search';

export interface WallTimePickerProps {
  value: WallTime;
  zone: string;
  firstDay: string;
  lastDay: string;
  onChange(value: WallTime): void;
}
