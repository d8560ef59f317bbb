import type { Flag } from '@warehouse/core/capture/label-review';
import type { LabelRow } from '@warehouse/core/capture/label-rows';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { DARK } from '@/constants/colors';
import { RADIUS, TARGET } from '@/constants/layout';
import { toneOf } from '../fields';
import { ValueEditor } from '../review/value-editor';

interface Props {
  rows: readonly LabelRow[];
  flags: Map<number, Flag>;
  /** The serial that is open for editing. */
  openId: number | undefined;
  onOpen(id: number | undefined): void;
  onChange(rows: LabelRow[]): void;
}

/** The serials that wait for Accept, newest first. A tap opens one, to correct or remove it. */
export function SerialList({ rows, flags, openId, onOpen, onChange }: Props): ReactNode {
  const open = rows.find(({ id }) => id === openId);
  const close = (keep: boolean): void => {
    onChange(rows.filter((row) => row !== open || (keep && row.text.trim() !== '')));
    onOpen(undefined);
  };
  return (
    <>
      <ScrollView testID="serial-list" contentContainerStyle={styles.list}>
        {[...rows].reverse().map(({ id, text }) => {
          const flag = flags.get(id);
          return (
            <Touchable
              key={id}
              aria-label={`Edit ${text}${flag ? `. ${flag.message}` : ''}`}
              style={[styles.serial, flag && { backgroundColor: DARK[toneOf(flag)].fill }]}
              onPress={() => onOpen(id)}
            >
              <Text variant="code" style={styles.code}>
                {text}
              </Text>
              <Icon name={flag ? 'alert-circle' : 'pencil'} size={16} />
            </Touchable>
          );
        })}
      </ScrollView>
      {open && (
        <Sheet title="Serial" onClose={() => close(true)}>
          <ValueEditor
            reading={open.reading}
            text={open.text}
            onChange={(text) => onChange(rows.map((row) => (row === open ? { ...row, text } : row)))}
            onSubmit={() => close(true)}
          />
          <Notice tone={toneOf(flags.get(open.id))}>{flags.get(open.id)?.message}</Notice>
          <Button large label="Done" onPress={() => close(true)} />
          <Button label="Remove" kind="tinted" tone="bad" onPress={() => close(false)} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  serial: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minWidth: '45%',
    maxWidth: '100%',
    minHeight: TARGET.normal,
    paddingHorizontal: 10,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: DARK.outline,
    backgroundColor: DARK.card,
  },
  code: { flexGrow: 1, flexShrink: 1 },
});
