import type { ImportPlan } from '@warehouse/core/import/plan-import';
import { TASK_TYPES } from '@warehouse/core/model/task';
import { counted } from '@warehouse/core/text/words';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pill, PillRow } from '@/components/ui/pill';
import { TASK_TYPE } from '@/constants/labels';
import { GUTTER } from '@/constants/layout';

/** The figures to hold against the WMS's own before importing. */
export function PlanSummary({ plan: { tasks, errors } }: { plan: ImportPlan }): ReactNode {
  const lines = tasks.flatMap((task) => task.lines);
  const units = lines.reduce((sum, line) => sum + (line.expectedQty ?? 0), 0);
  const unlocated = lines.filter((line) => !line.locationCode).length;
  return (
    <View style={styles.summary}>
      <PillRow>
        {TASK_TYPES.map((type) => {
          const badge = TASK_TYPE[type];
          const count = tasks.filter((task) => task.type === type).length;
          return (
            count > 0 && (
              <Pill key={type} {...badge} label={counted(count, `${badge.label.toLowerCase()} task`)} />
            )
          );
        })}
        <Pill icon="list" label={counted(lines.length, 'line')} />
        <Pill icon="cube" label={counted(units, 'unit')} />
        {unlocated > 0 && (
          <Pill icon="location" tone="caution" label={`${counted(unlocated, 'line')} with no location`} />
        )}
        {errors.length > 0 && <Pill icon="alert-circle" tone="bad" label={counted(errors.length, 'error')} />}
      </PillRow>
    </View>
  );
}

const styles = StyleSheet.create({ summary: { paddingHorizontal: GUTTER, paddingVertical: 12 } });
