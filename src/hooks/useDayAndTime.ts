import moment from 'moment';
import { useFormatters } from './useFormatters';
import { useServerClock } from './useServerClock';

/** Formats `time` relative to today, and re-renders at midnight, when "tomorrow" becomes "today". */
export function useDayAndTime(time: string): string {
  useServerClock(nowMs => moment(nowMs).date());
  return useFormatters().formatDayAndTime(time);
}
