import { MAX_RESULTS } from '../wire/lookups';
import { GRADES, type Grade } from './query';

/** Past this many matching items or locations, only the exact ones are still picked out. */
export const MANY_RECORDS = 500;

export interface Hit {
  id: string;
  grade: Grade;
}

/** A task is found by its own text, by a line's serials and lots, or by an item or location that it uses. */
export type Source = 'task' | 'line' | 'record';

export interface TaskHit extends Hit {
  source: Source;
}

/** Every exact match comes before any partial one, so that no number of partial ones can crowd it out. */
const TASK_RANKS: Record<Source, Record<Grade, number>> = {
  task: { name: 0, value: 1, phrase: 3, part: 5 },
  line: { name: 2, value: 2, phrase: 6, part: 6 },
  record: { name: 4, value: 4, phrase: 7, part: 7 },
};

function best<T extends Hit>(hits: T[], rankOf: (hit: T) => number): string[] {
  const ranked = [...hits].sort((a, b) => rankOf(a) - rankOf(b));
  return [...new Set(ranked.map(({ id }) => id))].slice(0, MAX_RESULTS);
}

/** The ids to show, the best first. Hits of one rank keep their order. */
export function bestTasks(hits: TaskHit[]): string[] {
  return best(hits, ({ source, grade }) => TASK_RANKS[source][grade]);
}

export function bestRecords(hits: Hit[]): string[] {
  return best(hits, ({ grade }) => GRADES.indexOf(grade));
}
