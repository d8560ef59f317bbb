import { MAX_CODE_LENGTH, MAX_TEXT_LENGTH } from '../model/fields';
import type { PlannedTask } from './plan-import';
import { columnName, type Table } from './table/read-table';

/** Never cuts a character in half, since half of one cannot be stored. */
function shortened(text: string, length: number): string {
  return text.length > length ? `${text.slice(0, length - 1).replace(/[\ud800-\udbff]$/, '')}…` : text;
}

/** Gives each task the different values that its rows have in the shown columns. */
export function withDetails(
  tasks: readonly PlannedTask[],
  table: Table,
  shown: readonly number[],
): PlannedTask[] {
  const rows = new Map(table.rows.map(({ number, cells }) => [number, cells]));
  return tasks.map((task) => {
    const details = shown.flatMap((column) => {
      const value = [...new Set(task.lines.map(({ row }) => rows.get(row)?.[column]))]
        .filter(Boolean)
        .join(', ');
      const name = shortened(columnName(table, column), MAX_CODE_LENGTH);
      return value ? { name, value: shortened(value, MAX_TEXT_LENGTH) } : [];
    });
    return { ...task, details };
  });
}
