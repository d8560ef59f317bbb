import { zodResolver } from '@hookform/resolvers/zod';
import { typedQuantitySchema } from '@warehouse/core/model/fields';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { FormField } from '@/components/ui/text-field';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, TARGET, TYPE } from '@/constants/layout';
import { themedStyles } from '@/context/theme-context';
import { useSubmit } from '@/hooks/use-submit';

interface Props {
  label: string;
  placeholder?: number;
  /** An empty field stands for the placeholder. */
  optional?: boolean;
  hint?: string;
  /** The number that stands typed, or undefined while there is none. */
  onType?(quantity: number | undefined): void;
  /** Resolves with the reason when the number is refused. */
  onSet(quantity: number): Promise<string | void>;
}

/** A keypad of our own, since a phone's is too small for gloves. A hardware keyboard works too. */
export function NumberPad({ label, placeholder, optional, hint, onType, onSet }: Props): ReactNode {
  const styles = useStyles();
  const filled = z.string().transform((text) => text || (optional ? String(placeholder) : ''));
  const resolver = zodResolver(z.object({ quantity: filled.pipe(typedQuantitySchema) }));
  const form = useForm({ resolver, defaultValues: { quantity: '' } });
  const { submit } = useSubmit(form, async ({ quantity }) => {
    const message = await onSet(quantity);
    if (message) form.setError('quantity', { message });
  });

  // A scan's digits pass through the field, and are taken out just before the loop gets the scan.
  // Waiting for a redraw would report them as typed.
  const report = useEffectEvent((text: string) => onType?.(typedQuantitySchema.safeParse(text).data));
  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: ({ values }) => report(values.quantity) }),
    [form],
  );

  const retype = (change: (text: string) => string): void => {
    form.clearErrors();
    form.setValue('quantity', change(form.getValues('quantity')));
  };
  const digit = (key: string): ReactNode => (
    <Touchable key={key} repeats style={styles.key} onPress={() => retype((text) => text + key)}>
      <Text variant="title">{key}</Text>
    </Touchable>
  );
  return (
    <>
      <FormField
        control={form.control}
        name="quantity"
        label={label}
        hint={hint}
        autoFocus
        inputMode="none"
        showSoftInputOnFocus={false}
        placeholder={placeholder?.toString()}
        style={styles.number}
        onSubmitEditing={submit}
      />
      <View style={styles.keys}>
        {[...'123456789'].map(digit)}
        <Touchable
          repeats
          aria-label="Delete digit"
          style={styles.key}
          onPress={() => retype((text) => text.slice(0, -1))}
        >
          <Icon name="backspace-outline" size={28} />
        </Touchable>
        {digit('0')}
        <Touchable style={[styles.key, styles.set]} onPress={submit}>
          <Text variant="heading" ink="white">
            Set
          </Text>
        </Touchable>
      </View>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  number: { ...TYPE.title, minHeight: TARGET.loop, textAlign: 'center' },
  keys: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  key: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: TARGET.loop,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  set: { backgroundColor: colors.accent.fill, borderColor: colors.accent.fill },
}));
