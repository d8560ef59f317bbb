import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Pill, PillRow } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';
import { TASK_TYPE } from '@/constants/labels';
import type { ChangeGroup } from './change-groups';
import { ChangeRow } from './change-row';

const FIRST_ROWS = 10;
const MORE_ROWS = 100;

export function ChangeGroupCard({ group, onDismiss }: { group: ChangeGroup; onDismiss(): void }): ReactNode {
  const { task, refused, changes } = group;
  const [shown, setShown] = useState(FIRST_ROWS);
  const [reason, ...otherReasons] = new Set(changes.map(({ refusal }) => refusal));
  const oneReason = otherReasons.length === 0;
  return (
    <Card>
      <PillRow>
        <Pill {...TASK_TYPE[task.type]} upper />
      </PillRow>
      <Text variant="heading">{task.reference}</Text>
      {oneReason && <Notice>{reason}</Notice>}
      {changes.slice(0, shown).map((change) => (
        <ChangeRow key={change.operation.operationId} change={change} withReason={!oneReason} />
      ))}
      {changes.length > shown && (
        <Button
          label={`Show more (${changes.length - shown})`}
          kind="plain"
          onPress={() => setShown(shown + MORE_ROWS)}
        />
      )}
      {refused && <Button label="Dismiss" kind="tinted" tone="neutral" onPress={onDismiss} />}
    </Card>
  );
}
