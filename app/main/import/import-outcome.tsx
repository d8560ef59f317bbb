import { useNavigation } from '@react-navigation/native';
import { counted } from '@warehouse/core/text/words';
import type { ExistingTask, ImportResult } from '@warehouse/core/wire/import';
import type { FileKind } from '@warehouse/core/wire/import-preview';
import type { ReactNode } from 'react';
import { Screen } from '@/components/screen';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { Pill } from '@/components/ui/pill';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { type Badge, TASK_TYPE } from '@/constants/labels';
import type { ScreenProps } from '@/constants/routes';
import { CountPill } from './count-pill';
import { ErrorList } from './error-list';
import { LongSection } from './long-section';

interface Props {
  kind: FileKind;
  result: ImportResult;
  onAnother(): void;
}

type Change = ExistingTask['changes'][number];

const CHANGES: Record<Change, Badge> = {
  updated: { label: 'updated', icon: 'create', tone: 'good' },
  followedUp: { label: 'followed up', icon: 'return-down-forward', tone: 'good' },
  cancelled: { label: 'cancelled', icon: 'close-circle', tone: 'bad' },
  held: { label: 'put on hold', icon: 'pause-circle', tone: 'caution' },
  released: { label: 'released', icon: 'play-circle', tone: 'good' },
};

/** Null when the import changed nothing. */
function headlineOf(
  kind: FileKind,
  result: ImportResult,
  changed: number,
): { title: string; message: string } | null {
  const { taskIds, lineCount, newItems, newLocations, changedItems, changedLocations } = result;
  if (taskIds.length > 0) {
    const totals = [
      counted(lineCount, 'line'),
      counted(newItems, 'new item'),
      counted(newLocations, 'new location'),
    ];
    return { title: `${counted(taskIds.length, 'task')} created`, message: totals.join(', ') };
  }
  if (changed > 0)
    return { title: `${counted(changed, 'task')} changed`, message: 'All confirmed work is kept.' };
  const isLocations = kind === 'locations' || changedItems + newItems === 0;
  const [noun, added, edited] = isLocations
    ? ['location', newLocations, changedLocations]
    : ['item', newItems, changedItems];
  if (added + edited === 0) return null;
  return {
    title: `${counted(added + edited, noun)} imported`,
    message: `${counted(added, `new ${noun}`)}, ${counted(edited, `changed ${noun}`)}`,
  };
}

export function ImportOutcome({ kind, result, onAnother }: Props): ReactNode {
  const navigation = useNavigation<ScreenProps<'Import'>['navigation']>();
  const { existing, errors, errorCount, unpositionedLocations } = result;
  const changed = existing.filter(({ changes }) => changes.length > 0);
  const untouched = existing.filter(({ changes }) => changes.length === 0);
  const differing = existing.filter(({ differs }) => differs);
  const headline = headlineOf(kind, result, changed.length);
  const footer = (
    <>
      {kind === 'tasks' ? (
        <Button label="View tasks" onPress={() => navigation.popTo('Home', { screen: 'Tasks' })} />
      ) : (
        <Button label="View locations and items" onPress={() => navigation.navigate('Catalogue')} />
      )}
      <Button label="Import another file" kind="plain" onPress={onAnother} />
    </>
  );

  function renderTask({ id, type, reference, client, differs, changes }: ExistingTask): ReactNode {
    return (
      <Row
        key={id}
        {...TASK_TYPE[type]}
        label={reference}
        detail={[client, TASK_TYPE[type].label, ...changes.map((change) => CHANGES[change].label)]
          .filter(Boolean)
          .join(' · ')}
        trailing={differs ? <Pill icon="warning" tone="caution" label="Differs" /> : undefined}
        onPress={() => navigation.navigate('TaskDetail', { taskId: id })}
      />
    );
  }

  return (
    <Screen title="Import" footer={footer}>
      <EmptyState
        icon={headline ? 'checkmark' : 'copy'}
        tone={headline ? 'good' : 'neutral'}
        {...(headline ?? { title: `No new ${kind}`, message: 'What is here already is never added twice.' })}
      >
        {(Object.keys(CHANGES) as Change[]).map((change) => {
          const { label, ...look } = CHANGES[change];
          const count = changed.filter(({ changes }) => changes.includes(change)).length;
          return <CountPill key={change} {...look} count={count} noun="task" ending={label} />;
        })}
        <CountPill icon="copy" count={untouched.length} noun="task" ending="already here" />
        <CountPill icon="alert-circle" tone="bad" count={errorCount} noun="error" />
      </EmptyState>
      <ErrorList title="Skipped rows" errors={errors} />
      <Notice tone="caution">
        {differing.length > 0 &&
          `The file still differs from ${counted(differing.length, 'task')}. Choose it again to see how, and to tick the changes.`}
      </Notice>
      <LongSection title="Changed" entries={changed} renderEntry={renderTask} />
      <LongSection
        title="Left unchanged"
        entries={[...untouched].sort((a, b) => Number(b.differs) - Number(a.differs))}
        renderEntry={renderTask}
      />
      {unpositionedLocations > 0 && (
        <Section>
          <Row
            icon="location"
            tone="neutral"
            label={`${counted(unpositionedLocations, 'new location')} with no position`}
            detail="Picks go there last, in the order of the codes. You can set an aisle and a bay."
            onPress={() => navigation.navigate('Catalogue')}
          />
        </Section>
      )}
    </Screen>
  );
}
