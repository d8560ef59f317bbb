import { TASK_STATUSES, TASK_TYPES } from '@warehouse/core/model/task';
import type { TaskFilter } from '@warehouse/core/task/listing';
import { useState, type ReactNode } from 'react';
import { Chip } from '@/components/ui/chip';
import { ChoiceSheet } from '@/components/ui/choice-sheet';
import { PillRow } from '@/components/ui/pill';
import { TASK_STATUS, TASK_TYPE, type Badge } from '@/constants/labels';
import { useSignedIn } from '@/context/session-context';

interface MenuProps<Value extends string> {
  title: string;
  values: readonly Value[];
  badges: Record<Value, Badge>;
  value: Value | undefined;
  onChoose(value: Value | undefined): void;
}

function FilterMenu<Value extends string>({
  title,
  values,
  badges,
  value,
  onChoose,
}: MenuProps<Value>): ReactNode {
  const [open, setOpen] = useState(false);
  const any = {
    value: undefined,
    label: `Any ${title.toLowerCase()}`,
    icon: 'apps',
    tone: 'neutral',
  } as const;
  const choices = [any, ...values.map((choice) => ({ ...badges[choice], value: choice }))];
  return (
    <>
      <Chip
        menu
        label={value ? badges[value].label : title}
        selected={value !== undefined}
        onPress={() => setOpen(true)}
      />
      {open && (
        <ChoiceSheet<Value | undefined>
          title={title}
          choices={choices}
          value={value}
          onChoose={onChoose}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

export function TaskFilters({
  filter,
  onChange,
}: {
  filter: TaskFilter;
  onChange(filter: TaskFilter): void;
}): ReactNode {
  const { role } = useSignedIn().member;
  const statuses = TASK_STATUSES.filter((status) => status !== 'draft' || role === 'supervisor');
  return (
    <PillRow>
      <Chip
        label="Mine"
        icon="person"
        selected={filter.mine === true}
        onPress={() => onChange({ ...filter, mine: !filter.mine })}
      />
      <FilterMenu
        title="Type"
        values={TASK_TYPES}
        badges={TASK_TYPE}
        value={filter.type}
        onChoose={(type) => onChange({ ...filter, type })}
      />
      <FilterMenu
        title="Status"
        values={statuses}
        badges={TASK_STATUS}
        value={filter.status}
        onChoose={(status) => onChange({ ...filter, status })}
      />
    </PillRow>
  );
}
