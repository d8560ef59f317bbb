import { counted } from '@warehouse/core/text/words';
import type { TaskPreview } from '@warehouse/core/wire/import-preview';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { CheckRow, Row } from '@/components/ui/row';
import { TASK_STATUS, TASK_TYPE } from '@/constants/labels';
import { FollowUpSheet } from './follow-up-sheet';
import { LongSection } from './long-section';
import { type AcceptedLines, firstAccepted, type Ticks, withTicks } from './ticks';

interface Props {
  tasks: readonly TaskPreview[];
  ticks: Ticks;
  onChange(ticks: Ticks): void;
}

const GROUPS = {
  update: { title: 'Changed: tick to update', all: 'Update all' },
  followUp: { title: 'Completed: tick to follow up', all: 'Follow up all' },
  changed: { title: 'Changed by their status', all: null },
  cancelled: { title: 'Cancelled in the file', all: null },
  unchanged: { title: 'Unchanged', all: null },
  new: { title: 'New', all: null },
};
const NAMED_LINES = 5;

function groupOf({ change, offer }: TaskPreview): string {
  return change === 'changed' ? (offer ?? change) : change;
}

function hasSuggestion({ offer, lines }: TaskPreview): boolean {
  return offer === 'update' || lines.some(({ suggested }) => suggested !== 'none');
}

function offerInWords(task: TaskPreview, accepted: AcceptedLines | undefined): string[] {
  if (task.offer === 'restore') return ['Tick to bring it back as a new task'];
  if (task.offer !== 'followUp') return task.differences;
  if (!accepted && !hasSuggestion(task)) return ['No line is new. Tick to work them again'];
  const quantities = accepted ?? firstAccepted(task);
  const lines = task.lines.filter(({ row }) => quantities.has(row));
  const named = lines
    .slice(0, NAMED_LINES)
    .map(
      ({ row, name, done }) =>
        `${name}: ${quantities.get(row) ?? 'blind'}${done > 0 ? ` more, after ${done}` : ''}`,
    );
  return lines.length > NAMED_LINES
    ? [...named, `and ${counted(lines.length - NAMED_LINES, 'more line')}`]
    : named;
}

/** The file's tasks beside those that are here. A file of only new tasks needs none of this. */
export function TaskChanges({ tasks, ticks, onChange }: Props): ReactNode {
  const [choosing, setChoosing] = useState<TaskPreview | null>(null);
  if (tasks.every(({ change, notes }) => change === 'new' && notes.length === 0)) return null;

  function renderTask(task: TaskPreview): ReactNode {
    const { row, reference, client, type, status, notes, offer } = task;
    const about = [client, TASK_TYPE[type].label, status && TASK_STATUS[status].label]
      .filter(Boolean)
      .join(' · ');
    const detail = [about, ...notes, ...offerInWords(task, ticks.get(row))].join('\n');
    if (!offer) return <Row key={row} label={reference} detail={detail} />;
    return (
      <View key={row}>
        <CheckRow
          label={reference}
          detail={detail}
          value={ticks.has(row)}
          onChange={(ticked) => onChange(withTicks(ticks, [task], ticked))}
        />
        {offer === 'followUp' && ticks.has(row) && (
          <Button kind="plain" label="Choose lines" onPress={() => setChoosing(task)} />
        )}
      </View>
    );
  }

  return (
    <>
      {Object.entries(GROUPS).map(([group, { title, all }]) => {
        const members = tasks.filter((task) => groupOf(task) === group);
        const suggested = members.filter(hasSuggestion);
        // Those with something to read or to tick come first, since a group can have thousands.
        const weightOf = ({ offer, notes }: TaskPreview): number =>
          notes.length + (offer === 'restore' ? 2 : Number(offer !== null));
        return (
          <LongSection
            key={group}
            title={title}
            entries={members.sort((a, b) => weightOf(b) - weightOf(a))}
            renderEntry={renderTask}
          >
            {all && suggested.length > 1 && (
              <CheckRow
                label={`${all} ${counted(suggested.length, 'task')}`}
                value={suggested.every(({ row }) => ticks.has(row))}
                onChange={(ticked) => onChange(withTicks(ticks, suggested, ticked))}
              />
            )}
          </LongSection>
        );
      })}
      {choosing && (
        <FollowUpSheet
          task={choosing}
          accepted={ticks.get(choosing.row) ?? new Map()}
          onChange={(lines) =>
            onChange(
              lines.size > 0 ? new Map(ticks).set(choosing.row, lines) : withTicks(ticks, [choosing], false),
            )
          }
          onClose={() => setChoosing(null)}
        />
      )}
    </>
  );
}
