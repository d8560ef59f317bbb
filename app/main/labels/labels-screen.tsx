import { zodResolver } from '@hookform/resolvers/zod';
import { LABEL_SHEETS } from '@warehouse/core/labels/label-sheets';
import { MAX_LABELS, toteLabels } from '@warehouse/core/labels/labels';
import { counted } from '@warehouse/core/text/words';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { ScrollView, StyleSheet, View } from 'react-native';
import { FieldRow } from '@/components/form/field-row';
import { Screen } from '@/components/screen';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Section } from '@/components/ui/section';
import { Segmented, type Segment } from '@/components/ui/segmented';
import { Text } from '@/components/ui/text';
import { FormField } from '@/components/ui/text-field';
import { GUTTER } from '@/constants/layout';
import { RECORD_KINDS, type RecordKind } from '../catalogue/use-records';
import { labelsOf, type Chosen } from './chosen-records';
import { toteFormSchema } from './label-forms';
import { PrintSheet } from './print-sheet';
import { RecordChooser } from './record-chooser';

const KINDS: Segment<RecordKind | 'tote'>[] = [...RECORD_KINDS, { value: 'tote', label: 'Totes' }];

export function LabelsScreen(): ReactNode {
  const [kind, setKind] = useState<RecordKind | 'tote'>('location');
  const [chosen, setChosen] = useState<Record<RecordKind, Chosen>>({ location: new Map(), item: new Map() });
  const [sheet, setSheet] = useState(LABEL_SHEETS[0]);
  const [printing, setPrinting] = useState(false);
  const { control } = useForm({
    resolver: zodResolver(toteFormSchema),
    mode: 'onChange',
    defaultValues: { prefix: 'TOTE-', first: '1', count: '9' },
  });
  const { data: range } = toteFormSchema.safeParse(useWatch({ control }));
  const totes = range ? toteLabels(range) : [];
  const labels = kind === 'tote' ? totes : labelsOf(chosen[kind]);
  const tooMany = labels.length > MAX_LABELS;

  const footer = (
    <>
      <Notice>{tooMany && `At most ${counted(MAX_LABELS, 'label')} can be printed at once.`}</Notice>
      <Button
        label={labels.length > 0 ? `Print ${counted(labels.length, 'label')}` : 'Print labels'}
        icon="print"
        disabled={labels.length === 0 || tooMany}
        onPress={() => setPrinting(true)}
      />
    </>
  );
  return (
    <Screen scroll={false} title="Print labels" footer={footer}>
      <View style={styles.kinds}>
        <Segmented label="Labels for" options={KINDS} value={kind} onChange={setKind} />
      </View>
      {kind === 'tote' ? (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.totes}>
          <Section padded>
            <FormField code control={control} name="prefix" label="Prefix" />
            <FieldRow>
              <FormField control={control} name="first" label="First number" inputMode="numeric" />
              <FormField control={control} name="count" label="How many" inputMode="numeric" />
            </FieldRow>
            <Text variant="code" ink="accent">
              {[...new Set([totes[0]?.code, totes.at(-1)?.code])].join(' to ')}
            </Text>
            <Text variant="small" ink="quiet">
              Give each tote its own number. Pickers scan it to tie it to an order, and packers to find that
              order.
            </Text>
          </Section>
        </ScrollView>
      ) : (
        <RecordChooser
          key={kind}
          kind={kind}
          chosen={chosen[kind]}
          onChange={(change) => setChosen((all) => ({ ...all, [kind]: change(all[kind]) }))}
        />
      )}
      {printing && (
        <PrintSheet
          labels={labels}
          sheet={sheet}
          onChooseSheet={setSheet}
          onClose={() => setPrinting(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  kinds: { paddingHorizontal: GUTTER, paddingTop: 6, paddingBottom: 10 },
  totes: { paddingHorizontal: GUTTER },
});
