import { refusalOf } from '@warehouse/core/loop/outcome';
import { slotOf } from '@warehouse/core/loop/walk';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Section } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { SlotRow } from '../slot-row';
import type { OverlayProps } from '../use-loop';

export function CartSheet({ view: { walk }, feedback, send, onClose }: OverlayProps): ReactNode {
  return (
    <Sheet title="Cart and totes" onClose={onClose}>
      <Text ink="quiet">
        Scan the totes in slot order before the first stop, or each as it gets its first item.
      </Text>
      <Notice>{refusalOf({ feedback })}</Notice>
      <Section>
        {walk.tasks.map((task) => (
          <SlotRow key={task.id} slot={slotOf(walk, task.id)!} task={task}>
            {task.tote !== null && (
              <IconButton
                label={`Untie ${task.tote}`}
                icon="unlink"
                tone="bad"
                onPress={() => void send({ type: 'untie', taskId: task.id })}
              />
            )}
          </SlotRow>
        ))}
      </Section>
    </Sheet>
  );
}
