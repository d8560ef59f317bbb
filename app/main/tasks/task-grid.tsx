import type { FlashListProps } from '@shopify/flash-list';
import type { Task } from '@warehouse/core/model/task';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { TaskCard } from '@/components/task-card';
import { CardList } from '@/components/ui/card-list';
import type { Selection } from './use-selection';

const COLUMN_WIDTH = 420;

export function useColumns(): number {
  return Math.max(1, Math.floor(useWindowDimensions().width / COLUMN_WIDTH));
}

interface Props extends Omit<FlashListProps<Task>, 'renderItem'> {
  selection: Selection;
}

/** Task cards: one under another on a phone, and small ones side by side on a desk. */
export function TaskGrid({ selection: { ids, toggle }, ...list }: Props): ReactNode {
  const columns = useColumns();
  return (
    <CardList
      key={columns}
      numColumns={columns}
      keyExtractor={(task) => task.id}
      renderItem={({ item: task }) => (
        <TaskCard
          task={task}
          compact={columns > 1}
          choice={ids ? { chosen: ids.has(task.id), onToggle: () => toggle(task.id) } : undefined}
        />
      )}
      onEndReachedThreshold={2}
      {...list}
    />
  );
}
