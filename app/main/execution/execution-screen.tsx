import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';
import type { ScreenProps } from '@/constants/routes';
import { LoopGate } from './loop-gate';
import { Workbench } from './workbench';

export function ExecutionScreen({ route: { params }, navigation }: ScreenProps<'Execution'>): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const openSummary = (): void =>
    navigation.replace('Summary', 'walk' in params ? { walk: true } : { taskId: params.taskId });
  return (
    <LoopGate params={params}>
      <Workbench onSummary={openSummary} />
    </LoopGate>
  );
}
