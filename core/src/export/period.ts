import dayjs from 'dayjs';
import type { ExportTasksQuery } from '../wire/export';

/** Days on the supervisor's own calendar, as `YYYY-MM-DD`. An empty one leaves that end open. */
export interface Days {
  from: string;
  to: string;
}

export function dayOf(moment: Date): string {
  return dayjs(moment).format('YYYY-MM-DD');
}

/** Today and the days before it. */
export function lastDays(count: number): Days {
  return {
    from: dayOf(
      dayjs()
        .subtract(count - 1, 'day')
        .toDate(),
    ),
    to: dayOf(new Date()),
  };
}

export function instantsOf({ from, to }: Days): ExportTasksQuery {
  return {
    from: from ? dayjs(from).startOf('day').toISOString() : undefined,
    to: to ? dayjs(to).endOf('day').toISOString() : undefined,
  };
}
