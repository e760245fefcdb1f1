export {
  DAY_MS,
  dayOf,
  daysBetween,
  dayStart,
  formatClock,
  formatDay,
  formatMoment,
  HOUR_MS,
  isDay,
  MINUTE_MS,
  shiftDay,
} from './days';
export type { Day } from './days';
export { parseDay } from './parseDay';
