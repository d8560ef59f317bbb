import dayjs from 'dayjs';

/** "9 Jan 14:05", in the device's own zone. */
export function formatMoment(time: string): string {
  return dayjs(time).format('D MMM HH:mm');
}

/** "31 Mar 2028". */
export function formatDay(day: string): string {
  return dayjs(day).format('D MMM YYYY');
}
