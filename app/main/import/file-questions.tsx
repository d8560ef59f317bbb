import { MAX_CODE_LENGTH } from '@warehouse/core/model/fields';
import { TASK_TYPES, type TaskType } from '@warehouse/core/model/task';
import { type FileKind, isChosen } from '@warehouse/core/wire/import-preview';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { CheckRow } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { type Segment, Segmented } from '@/components/ui/segmented';
import { TextField } from '@/components/ui/text-field';
import { TASK_TYPE } from '@/constants/labels';
import type { Previewing } from './use-preview';

const TYPE_OPTIONS = TASK_TYPES.map((value) => ({ value, ...TASK_TYPE[value] }));
const KIND_OPTIONS: Segment<FileKind>[] = [
  { value: 'tasks', label: 'Tasks' },
  { value: 'items', label: 'Items' },
  { value: 'locations', label: 'Locations' },
];

/** What the file does not say for itself. */
export function FileQuestions({
  preview,
  choices,
  choose,
}: Pick<Previewing, 'preview' | 'choices' | 'choose'>): ReactNode {
  const [showsEarlier, setShowsEarlier] = useState(false);
  const { kind, columns, headers, questions, earlierQuestions } = preview;
  const isRead = headers.length > 0;
  const hasTasks = isRead && kind === 'tasks';
  return (
    <>
      <Notice tone="neutral">{preview.remembered && 'Set up like the last file with these headers'}</Notice>
      {earlierQuestions.length > 0 && !showsEarlier && (
        <Button kind="plain" label="Change the earlier answers" onPress={() => setShowsEarlier(true)} />
      )}
      {isRead && columns.qty === undefined && columns.reference === undefined && (
        <Section title="The file holds" padded>
          <Segmented
            label="The file holds"
            options={KIND_OPTIONS}
            value={choices.kind ?? kind}
            onChange={(next) => choose({ kind: next })}
          />
        </Section>
      )}
      {hasTasks && columns.type === undefined && (
        <Section title="Type of task" padded>
          <Segmented<TaskType | ''>
            label="Type of task"
            options={TYPE_OPTIONS}
            value={choices.type ?? ''}
            onChange={(type) => type && choose({ type })}
          />
        </Section>
      )}
      {hasTasks && columns.reference === undefined && (
        <Section padded>
          <TextField
            code
            label="Reference for the whole file"
            hint="If the file holds several orders, choose their column below."
            error={preview.reference ? undefined : 'Enter a reference'}
            maxLength={MAX_CODE_LENGTH}
            value={choices.reference ?? preview.reference}
            onChangeText={(reference) => choose({ reference })}
          />
        </Section>
      )}
      {[...(showsEarlier ? earlierQuestions : []), ...questions].map(({ title, options }) => (
        <Section key={title} title={title}>
          {options.map(({ label, detail, choices: answer }, index) => (
            <CheckRow
              key={index}
              role="radio"
              label={label}
              detail={detail}
              value={isChosen(answer, choices)}
              onChange={() => choose(answer)}
            />
          ))}
        </Section>
      ))}
    </>
  );
}
