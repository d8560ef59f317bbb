import type { TaskLine } from '../model/line';
import type { TaskType } from '../model/task';
import { counted } from '../text/words';

/** The units that stand on a task's lines, confirmed or half-counted. */
export interface Moved {
  lineCount: number;
  units: number;
}

const DONE: Record<TaskType, string> = {
  receiving: 'received',
  putaway: 'put away',
  count: 'counted',
  picking: 'picked',
};

export function movedOn(lines: readonly Pick<TaskLine, 'confirmedQty'>[]): Moved {
  const worked = lines.filter(({ confirmedQty }) => confirmedQty > 0);
  return { lineCount: worked.length, units: worked.reduce((sum, line) => sum + line.confirmedQty, 0) };
}

/** "12 units on 3 lines were picked". With no type, as for tasks of several types, they were "confirmed". */
export function describeMoved({ lineCount, units }: Moved, type?: TaskType): string {
  const verb = `${units === 1 ? 'was' : 'were'} ${type ? DONE[type] : 'confirmed'}`;
  return `${counted(units, 'unit')} on ${counted(lineCount, 'line')} ${verb}`;
}
