import { counted } from '@warehouse/core/text/words';
import type { ExportTask } from '@warehouse/core/wire/export';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CheckRow } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { TASK_TYPE } from '@/constants/labels';

interface Props {
  task: ExportTask;
  chosen: boolean;
  onChange(chosen: boolean): void;
}

const TIME = 'D MMM, HH:mm';

export function TaskChoice({ task, chosen, onChange }: Props): ReactNode {
  const badge = TASK_TYPE[task.type];
  const facts = [badge.label, counted(task.lineCount, 'line'), dayjs(task.completedAt).format(TIME)].join(
    ' · ',
  );
  const exported = task.exportedAt ? `\nExported ${dayjs(task.exportedAt).format(TIME)}` : '';
  return (
    <View style={styles.choice}>
      <Section>
        <CheckRow
          {...badge}
          label={task.reference}
          detail={facts + exported}
          value={chosen}
          onChange={onChange}
        />
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({ choice: { paddingBottom: 8 } });
