import { formatMoment } from '@warehouse/core/text/times';
import { counted } from '@warehouse/core/text/words';
import type { ExportTask } from '@warehouse/core/wire/export';
import type { ReactNode } from 'react';
import { CheckRow } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { TASK_TYPE } from '@/constants/labels';

interface Props {
  task: ExportTask;
  chosen: boolean;
  onChange(chosen: boolean): void;
}

export function TaskChoice({ task, chosen, onChange }: Props): ReactNode {
  const badge = TASK_TYPE[task.type];
  const facts = [badge.label, task.client, counted(task.lineCount, 'line'), formatMoment(task.completedAt)];
  const detail = [
    facts.filter(Boolean).join(' · '),
    task.exportedAt && `Exported ${formatMoment(task.exportedAt)}`,
    task.correctsExportAt && `Corrects the file of ${formatMoment(task.correctsExportAt)}`,
  ];
  return (
    <Section>
      <CheckRow
        {...badge}
        label={task.reference}
        detail={detail.filter(Boolean).join('\n')}
        value={chosen}
        onChange={onChange}
      />
    </Section>
  );
}
