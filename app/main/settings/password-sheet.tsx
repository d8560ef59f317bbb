import { zodResolver } from '@hookform/resolvers/zod';
import { passwordChangeSchema } from '@warehouse/core/wire/accounts';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { FormSheet } from '@/components/form/form-sheet';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { FormField } from '@/components/ui/text-field';
import { useSignedIn } from '@/context/session-context';
import { useSubmit } from '@/hooks/use-submit';

// Only a command on the server resets a password, so a slip in the new one is costly.
const schema = passwordChangeSchema
  .extend({ repeated: z.string() })
  .refine(({ newPassword, repeated }) => repeated === newPassword, {
    path: ['repeated'],
    error: 'The two passwords differ',
  });

export function PasswordSheet({ onClose }: { onClose(): void }): ReactNode {
  const { api } = useSignedIn();
  const [changed, setChanged] = useState(false);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { currentPassword: '', newPassword: '', repeated: '' },
  });
  const { submit, busy, error } = useSubmit(form, async ({ currentPassword, newPassword }) => {
    await api.changePassword({ currentPassword, newPassword });
    setChanged(true);
  });

  if (changed) {
    return (
      <Sheet title="Password changed" onClose={onClose}>
        <Notice tone="good">Your other devices will ask for the new password.</Notice>
        <Button label="Done" onPress={onClose} />
      </Sheet>
    );
  }
  const { control } = form;
  const secret = { control, secureTextEntry: true, autoCapitalize: 'none', onSubmitEditing: submit } as const;
  return (
    <FormSheet title="Change password" control={control} onClose={onClose}>
      <FormField
        {...secret}
        autoFocus
        name="currentPassword"
        label="Current password"
        autoComplete="current-password"
      />
      <FormField
        {...secret}
        name="newPassword"
        label="New password"
        hint="At least 8 characters."
        autoComplete="new-password"
      />
      <FormField {...secret} name="repeated" label="New password again" autoComplete="new-password" />
      <Notice>{error}</Notice>
      <Button label="Save" busy={busy} onPress={submit} />
    </FormSheet>
  );
}
