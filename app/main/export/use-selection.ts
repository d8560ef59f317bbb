import type { ExportTask } from '@warehouse/core/wire/export';
import { useState } from 'react';

interface Selection {
  chosen: ExportTask[];
  isChosen(task: ExportTask): boolean;
  choose(tasks: readonly ExportTask[], value: boolean): void;
}

/** Tasks that are not yet exported start ticked. Only tasks that are listed count as chosen. */
export function useSelection(listed: readonly ExportTask[]): Selection {
  const [ticks, setTicks] = useState<ReadonlyMap<string, boolean>>(new Map());
  const isChosen = (task: ExportTask): boolean => ticks.get(task.id) ?? task.exportedAt === null;
  return {
    chosen: listed.filter(isChosen),
    isChosen,
    choose: (tasks, value) => setTicks(new Map([...ticks, ...tasks.map(({ id }) => [id, value] as const)])),
  };
}
