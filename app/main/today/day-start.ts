import dayjs from 'dayjs';

/** Today is the supervisor's own day, wherever the server stands. */
export function dayStart(): string {
  return dayjs().startOf('day').toISOString();
}
