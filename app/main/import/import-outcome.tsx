import { useNavigation } from '@react-navigation/native';
import { counted } from '@warehouse/core/text/words';
import type { ImportResult } from '@warehouse/core/wire/import';
import type { ReactNode } from 'react';
import { Screen } from '@/components/screen';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { Pill } from '@/components/ui/pill';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { TASK_TYPE } from '@/constants/labels';
import type { ScreenProps } from '@/constants/routes';
import { ErrorList } from './error-list';
import { LongSection } from './long-section';

export function ImportOutcome({ result, onAnother }: { result: ImportResult; onAnother(): void }): ReactNode {
  const navigation = useNavigation<ScreenProps<'Import'>['navigation']>();
  const { taskIds, existing, errors, unpositionedLocations } = result;
  const created = taskIds.length > 0;
  const differing = existing.filter((task) => task.differs);
  const totals = [
    counted(result.lineCount, 'line'),
    counted(result.newItems, 'new item'),
    counted(result.newLocations, 'new location'),
  ];
  const footer = (
    <>
      <Button label="View tasks" onPress={() => navigation.popTo('Home', { screen: 'Tasks' })} />
      <Button label="Import another file" kind="plain" onPress={onAnother} />
    </>
  );

  return (
    <Screen title="Import" footer={footer}>
      <EmptyState
        icon={created ? 'checkmark' : 'copy'}
        tone={created ? 'good' : 'neutral'}
        title={created ? `${counted(taskIds.length, 'task')} created` : 'No new tasks'}
        message={created ? totals.join(', ') : 'A task that is here already is never added twice.'}
      >
        {existing.length > 0 && (
          <Pill icon="copy" label={`${counted(existing.length, 'task')} already here`} />
        )}
        {errors.length > 0 && <Pill icon="alert-circle" tone="bad" label={counted(errors.length, 'error')} />}
      </EmptyState>
      <ErrorList title="Skipped rows" errors={errors} />
      <Notice tone="caution">
        {differing.length > 0 &&
          `The file has other lines for ${counted(differing.length, 'task')}. To replace a task, cancel it and import the file again.`}
      </Notice>
      <LongSection
        title="Left unchanged"
        entries={[...differing, ...existing.filter((task) => !task.differs)]}
        renderEntry={({ id, type, reference, differs }) => (
          <Row
            key={id}
            {...TASK_TYPE[type]}
            label={reference}
            detail={TASK_TYPE[type].label}
            trailing={differs ? <Pill icon="warning" tone="caution" label="Lines differ" /> : undefined}
            onPress={() => navigation.navigate('TaskDetail', { taskId: id })}
          />
        )}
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
