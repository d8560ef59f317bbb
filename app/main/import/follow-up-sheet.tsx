import { offeredQty } from '@warehouse/core/import/reconcile/follow-up';
import { counted } from '@warehouse/core/text/words';
import type { OfferedLine, TaskPreview } from '@warehouse/core/wire/import-preview';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { CheckRow } from '@/components/ui/row';
import { Segmented } from '@/components/ui/segmented';
import { Sheet } from '@/components/ui/sheet';
import { GUTTER } from '@/constants/layout';
import { LongSection } from './long-section';
import type { AcceptedLines } from './ticks';

interface Props {
  task: TaskPreview;
  accepted: AcceptedLines;
  onChange(accepted: AcceptedLines): void;
  onClose(): void;
}

/** Which of the file's lines a follow-up takes, and how many of a line that is partly done. */
export function FollowUpSheet({ task, accepted, onChange, onClose }: Props): ReactNode {
  function renderLine(line: OfferedLine): ReactNode {
    const { row, name, qty, done } = line;
    const take = (units: number | null): void => onChange(new Map(accepted).set(row, units));
    const leave = (): void => onChange(new Map([...accepted].filter(([other]) => other !== row)));
    return (
      <View key={row}>
        <CheckRow
          code
          label={name}
          detail={[qty === null ? 'Blind' : `${qty} in the file`, done > 0 && `${done} done earlier`]
            .filter(Boolean)
            .join(', ')}
          value={accepted.has(row)}
          onChange={(ticked) => (ticked ? take(offeredQty(line)) : leave())}
        />
        {accepted.has(row) && qty !== null && done > 0 && done < qty && (
          <View style={styles.amount}>
            <Segmented
              label={`Quantity of ${name}`}
              options={[
                { value: String(qty - done), label: `The other ${qty - done}` },
                { value: String(qty), label: `All ${qty}` },
              ]}
              value={String(accepted.get(row))}
              onChange={(units) => take(Number(units))}
            />
          </View>
        )}
      </View>
    );
  }

  return (
    <Sheet title={`Follow up ${task.reference}`} onClose={onClose}>
      <LongSection
        title={`${counted(accepted.size, 'line')} chosen`}
        entries={task.lines}
        renderEntry={renderLine}
      />
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ amount: { paddingHorizontal: GUTTER, paddingBottom: 12 } });
