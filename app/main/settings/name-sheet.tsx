import { zodResolver } from '@hookform/resolvers/zod';
import { profileSchema } from '@warehouse/core/wire/accounts';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { FormSheet } from '@/components/form/form-sheet';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { FormField } from '@/components/ui/text-field';
import { useSignedIn } from '@/context/session-context';
import { useSubmit } from '@/hooks/use-submit';

export function NameSheet({ onClose }: { onClose(): void }): ReactNode {
  const { api, member, updateAccount } = useSignedIn();
  const form = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: { displayName: member.displayName },
  });
  const { submit, busy, error } = useSubmit(form, async (profile) => {
    updateAccount(await api.updateProfile(profile));
    onClose();
  });
  return (
    <FormSheet title="Change name" control={form.control} onClose={onClose}>
      <FormField
        autoFocus
        control={form.control}
        name="displayName"
        label="Your name"
        hint="It shows on your tasks and in exported results."
        autoComplete="name"
        onSubmitEditing={submit}
      />
      <Notice>{error}</Notice>
      <Button label="Save" busy={busy} onPress={submit} />
    </FormSheet>
  );
}
