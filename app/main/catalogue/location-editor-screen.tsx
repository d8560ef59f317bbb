import { zodResolver } from '@hookform/resolvers/zod';
import { positionFromCode } from '@warehouse/core/import/position';
import { readScan } from '@warehouse/core/scan/read-scan';
import { hasPosition } from '@warehouse/core/task/working-order';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { ScanButton } from '@/components/camera/scan-button';
import { FieldRow } from '@/components/form/field-row';
import { Notice } from '@/components/ui/notice';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { FormField } from '@/components/ui/text-field';
import type { ScreenProps } from '@/constants/routes';
import { useSignedIn } from '@/context/session-context';
import { locationFormSchema, locationFormValues, POSITION_PARTS } from './location-form';
import { RecordEditor } from './record-editor';

export function LocationEditorScreen({ route }: ScreenProps<'LocationEditor'>): ReactNode {
  const location = route.params?.location;
  const { api } = useSignedIn();
  const form = useForm({
    resolver: zodResolver(locationFormSchema),
    defaultValues: locationFormValues(location),
  });
  const { control } = form;
  const typed = useWatch({ control });
  const spelled = positionFromCode(typed.code ?? '');
  // As in an import, a new location that is given no position takes the one in its code.
  const guessed =
    !location && hasPosition(spelled) && POSITION_PARTS.every(({ name }) => !typed[name]?.trim());
  // Without the prefix that one scanner adds, so that the camera and other scanners match it too.
  const takeScan = (scan: string): void =>
    form.setValue('barcode', readScan(scan).text, { shouldDirty: true });
  return (
    <RecordEditor
      kind="location"
      opened={location}
      form={form}
      create={(input) => api.createLocation(guessed ? { ...input, ...spelled } : input)}
      read={api.getLocation}
      update={api.updateLocation}
      remove={api.deleteLocation}
    >
      <Section padded>
        <FormField code control={control} name="code" label="Code" autoFocus={!location} />
        <FormField
          code
          control={control}
          name="barcode"
          label="Barcode (optional)"
          hint="For a label whose barcode is not the code."
          onScan={takeScan}
          trailing={<ScanButton onCode={takeScan} />}
        />
      </Section>
      <Section padded title="Position">
        <FieldRow>
          {POSITION_PARTS.map(({ name, label }) => (
            <FormField
              key={name}
              control={control}
              name={name}
              label={label}
              inputMode="numeric"
              placeholder={guessed ? String(spelled[name] ?? '') : undefined}
            />
          ))}
        </FieldRow>
        <Notice tone="neutral">{guessed && 'Left blank, the position is read from the code.'}</Notice>
        <Text variant="small" ink="quiet">
          Pickers walk zone by zone, up the odd aisles and down the even ones. Locations with no position come
          after the others.
        </Text>
      </Section>
    </RecordEditor>
  );
}
