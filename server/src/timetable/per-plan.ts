import { derived } from '../remembered';
import type { Timetable } from './timetable';

export const perPlan = <T>(derive: (plan: Timetable) => T) => derived(derive);
