import { TASK_STATUSES, TASK_TYPES } from '@warehouse/core/model/task';
import { NOBODY, type TaskFilter } from '@warehouse/core/task/listing';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { ClientMenu, FilterMenu, type Chosen } from '@/components/filter-menu';
import { Chip } from '@/components/ui/chip';
import { TASK_STATUS, TASK_TYPE } from '@/constants/labels';
import { GUTTER } from '@/constants/layout';
import { useSignedIn } from '@/context/session-context';
import { useTeam } from '@/hooks/use-team';

const TYPES = TASK_TYPES.map((value) => ({ ...TASK_TYPE[value], value }));
const STATUSES = TASK_STATUSES.map((value) => ({ ...TASK_STATUS[value], value }));

function AssigneeMenu(chosen: Chosen<string>): ReactNode {
  const members = useTeam().data?.members ?? [];
  const choices = members.map(({ uid, displayName }) => ({
    value: uid,
    label: displayName,
    icon: 'person' as const,
  }));
  return (
    <FilterMenu
      title="Assignee"
      choices={[{ value: NOBODY, label: 'Unassigned', icon: 'people' }, ...choices]}
      {...chosen}
    />
  );
}

interface Props {
  filter: TaskFilter;
  onChange(filter: TaskFilter): void;
}

export function TaskFilters({ filter, onChange }: Props): ReactNode {
  const supervises = useSignedIn().member.role === 'supervisor';
  const change = (part: TaskFilter): void => onChange({ ...filter, ...part });
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      <Chip
        label="Mine"
        icon="person"
        selected={filter.mine === true}
        onPress={() => change({ mine: !filter.mine })}
      />
      <FilterMenu title="Type" choices={TYPES} value={filter.type} onChoose={(type) => change({ type })} />
      <FilterMenu
        title="Status"
        choices={STATUSES.filter(({ value }) => value !== 'draft' || supervises)}
        value={filter.status}
        onChoose={(status) => change({ status })}
      />
      <Chip
        label="Has exceptions"
        icon="warning"
        selected={filter.exceptions === true}
        onPress={() => change({ exceptions: !filter.exceptions })}
      />
      {supervises && <AssigneeMenu value={filter.assignee} onChoose={(assignee) => change({ assignee })} />}
      <ClientMenu value={filter.client} onChoose={(client) => change({ client })} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: 6, paddingHorizontal: GUTTER, paddingVertical: 6 },
});
