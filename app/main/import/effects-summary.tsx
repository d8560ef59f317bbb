import { TASK_TYPES } from '@warehouse/core/model/task';
import type { FileKind, ImportEffects, RecordChanges } from '@warehouse/core/wire/import-preview';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PillRow } from '@/components/ui/pill';
import { TASK_TYPE } from '@/constants/labels';
import { GUTTER } from '@/constants/layout';
import { CountPill } from './count-pill';

function TaskPills({ effects: { tasks, totals } }: { effects: ImportEffects }): ReactNode {
  const withChange = (change: string): typeof tasks => tasks.filter((task) => task.change === change);
  const fresh = withChange('new');
  const adjective = fresh.length < tasks.length ? 'new ' : '';
  return (
    <>
      {TASK_TYPES.map((type) => {
        const { label, ...look } = TASK_TYPE[type];
        const count = fresh.filter((task) => task.type === type).length;
        return (
          <CountPill key={type} {...look} count={count} noun={`${adjective}${label.toLowerCase()} task`} />
        );
      })}
      <CountPill icon="create" tone="caution" count={withChange('changed').length} noun="changed task" />
      <CountPill
        icon="close-circle"
        tone="bad"
        count={withChange('cancelled').length}
        noun="cancelled task"
      />
      <CountPill icon="copy" count={withChange('unchanged').length} noun="unchanged task" />
      <CountPill icon="list" count={totals.lines} noun="line" />
      <CountPill icon="cube" count={totals.units} noun="unit" />
      <CountPill
        icon="location"
        tone="caution"
        count={totals.unlocatedLines}
        noun="line"
        ending="with no location"
      />
    </>
  );
}

function RecordPills({ noun, records }: { noun: string; records: RecordChanges }): ReactNode {
  return (
    <>
      <CountPill icon="add-circle" tone="good" count={records.added} noun={`new ${noun}`} />
      <CountPill icon="create" tone="caution" count={records.changed} noun={`changed ${noun}`} />
      <CountPill icon="copy" count={records.unchanged} noun={`unchanged ${noun}`} />
    </>
  );
}

/** The figures to hold against the WMS's own before importing. */
export function EffectsSummary({ kind, effects }: { kind: FileKind; effects: ImportEffects }): ReactNode {
  return (
    <View style={styles.summary}>
      <PillRow>
        {kind === 'tasks' && <TaskPills effects={effects} />}
        {kind === 'items' && <RecordPills noun="item" records={effects.items} />}
        {kind === 'locations' && <RecordPills noun="location" records={effects.locations} />}
        <CountPill icon="alert-circle" tone="bad" count={effects.errorCount} noun="error" />
      </PillRow>
    </View>
  );
}

const styles = StyleSheet.create({ summary: { paddingHorizontal: GUTTER, paddingVertical: 12 } });
