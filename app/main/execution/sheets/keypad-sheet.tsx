import { zodResolver } from '@hookform/resolvers/zod';
import { typedQuantitySchema } from '@warehouse/core/model/fields';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { Icon } from '@/components/ui/icon';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { FormField } from '@/components/ui/text-field';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, TARGET, TYPE } from '@/constants/layout';
import { themedStyles } from '@/context/theme-context';
import { useSubmit } from '@/hooks/use-submit';
import type { OverlayProps } from '../use-loop';

const resolver = zodResolver(z.object({ quantity: typedQuantitySchema }));

/** A keypad of our own, since a phone's is too small for gloves. A hardware keyboard works too. */
export function KeypadSheet({ view, send, onClose }: OverlayProps): ReactNode {
  const styles = useStyles();
  const form = useForm({ resolver, defaultValues: { quantity: '' } });
  const { submit } = useSubmit(form, ({ quantity }) => send({ type: 'setQuantity', quantity }).then(onClose));
  const retype = (change: (text: string) => string): void => {
    form.clearErrors();
    form.setValue('quantity', change(form.getValues('quantity')));
  };
  const digit = (key: string): ReactNode => (
    <Touchable key={key} style={styles.key} onPress={() => retype((text) => text + key)}>
      <Text variant="title">{key}</Text>
    </Touchable>
  );
  return (
    <Sheet title={view.line.sku} onClose={onClose}>
      <FormField
        control={form.control}
        name="quantity"
        label="Quantity"
        autoFocus
        inputMode="none"
        showSoftInputOnFocus={false}
        placeholder={String(view.draft.quantity)}
        style={styles.number}
        onSubmitEditing={submit}
      />
      <View style={styles.keys}>
        {[...'123456789'].map(digit)}
        <Touchable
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
    </Sheet>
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
