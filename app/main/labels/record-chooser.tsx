import { MAX_LABELS } from '@warehouse/core/labels/labels';
import { counted } from '@warehouse/core/text/words';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SearchBox } from '@/components/search-box';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { CheckRow } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { GUTTER } from '@/constants/layout';
import { useSignedIn } from '@/context/session-context';
import { useAction } from '@/hooks/use-action';
import { useDebounced } from '@/hooks/use-debounced';
import { RecordList } from '../catalogue/record-list';
import { readPage, SEARCHED_BY, type CatalogueRecord, type RecordKind } from '../catalogue/use-records';
import { labelOf, type Chosen } from './chosen-records';

interface Props {
  kind: RecordKind;
  chosen: Chosen;
  onChange(change: (chosen: Chosen) => Chosen): void;
}

/** Ticks locations or items. Ticks stay when the search changes. */
export function RecordChooser({ kind, chosen, onChange }: Props): ReactNode {
  const { api } = useSignedIn();
  const [text, setText] = useState('');
  const query = useDebounced(text.trim());
  const selecting = useAction();

  const tick = (records: CatalogueRecord[]): void =>
    onChange((before) => new Map([...before, ...records.map((record) => [record.id, record] as const)]));
  const untick = ({ id }: CatalogueRecord): void =>
    onChange((before) => new Map([...before].filter(([other]) => other !== id)));
  const tickAll = async (): Promise<void> => {
    const records: CatalogueRecord[] = [];
    for (let after: string | null = ''; after !== null;) {
      const page = await readPage(api, kind, { q: text, after });
      records.push(...page.records);
      if (records.length > MAX_LABELS)
        throw new Error(`More than ${counted(MAX_LABELS, kind)} match. Search for a part of them first.`);
      after = page.next;
    }
    tick(records);
  };

  const renderRecord = (record: CatalogueRecord): ReactElement => {
    const { title, note } = labelOf(record);
    return (
      <Section>
        <CheckRow
          code
          label={title}
          detail={note}
          value={chosen.has(record.id)}
          onChange={(ticked) => (ticked ? tick([record]) : untick(record))}
        />
      </Section>
    );
  };
  return (
    <>
      <View style={styles.controls}>
        <SearchBox
          label={`Search ${kind}s`}
          placeholder={SEARCHED_BY[kind]}
          value={text}
          onChange={setText}
        />
        <View style={styles.buttons}>
          <Button
            label={query ? 'Select all that match' : 'Select all'}
            kind="plain"
            busy={selecting.busy}
            onPress={() => selecting.run(tickAll)}
          />
          {chosen.size > 0 && (
            <Button
              label="Clear"
              aria-label="Clear selection"
              kind="plain"
              onPress={() => onChange(() => new Map())}
            />
          )}
        </View>
        <Notice>{selecting.error}</Notice>
      </View>
      <RecordList kind={kind} query={query} renderRecord={renderRecord} />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: GUTTER },
  buttons: { flexDirection: 'row', justifyContent: 'space-between', marginHorizontal: -12 },
});
