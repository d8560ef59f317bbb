import { zodResolver } from '@hookform/resolvers/zod';
import { readInviteLink } from '@warehouse/core/accounts/invite-link';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { ScanButton } from '@/components/camera/scan-button';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Section } from '@/components/ui/section';
import { Segmented } from '@/components/ui/segmented';
import { FormField } from '@/components/ui/text-field';
import { useSession } from '@/context/session-context';
import { useSubmit } from '@/hooks/use-submit';
import { ASKS_FOR_SERVER, authFormSchema } from './auth-form';
import { useOpenedLink } from './use-opened-link';

const WAYS = [
  { value: 'signIn', label: 'Sign in', action: 'Sign in' },
  { value: 'create', label: 'Create workspace', action: 'Create workspace' },
  { value: 'join', label: 'Join', action: 'Join workspace' },
] as const;

const BLANK = { email: '', password: '', displayName: '', workspaceName: '', inviteCode: '' };

export function AuthFields(): ReactNode {
  const session = useSession();
  const form = useForm({
    resolver: zodResolver(authFormSchema),
    defaultValues: { ...BLANK, way: 'signIn' as const, serverUrl: session.serverUrl },
  });
  const { control } = form;
  const way = useWatch({ control, name: 'way' });
  const { submit, busy, error } = useSubmit(form, ({ way: chosen, serverUrl, ...body }) =>
    chosen === 'signIn' ? session.signIn(serverUrl, body) : session.signUp(serverUrl, body),
  );
  const [passwordShown, setPasswordShown] = useState(false);

  /** False for any text but an invite. */
  const takeInvite = (text: string): boolean => {
    const invite = readInviteLink(text);
    if (!invite) return false;
    form.clearErrors();
    form.setValue('way', 'join');
    form.setValue('inviteCode', invite.inviteCode);
    if (ASKS_FOR_SERVER) form.setValue('serverUrl', invite.serverUrl);
    return true;
  };
  const takeScan = (text: string): void => {
    if (!takeInvite(text))
      form.setError('root', { message: 'This is not an invite. Scan the code under Team.' });
  };
  useOpenedLink(takeInvite);

  const isNew = way !== 'signIn';
  const field = { control, onSubmitEditing: submit };
  const verbatim = { ...field, autoCapitalize: 'none', autoCorrect: false } as const;
  return (
    <>
      <Segmented
        label="Sign in or sign up"
        options={WAYS}
        value={way}
        onChange={(chosen) => {
          form.setValue('way', chosen);
          form.clearErrors();
        }}
      />
      <Notice tone="caution">{session.notice}</Notice>
      <Section padded>
        {ASKS_FOR_SERVER && (
          <FormField
            {...verbatim}
            name="serverUrl"
            label="Server address"
            inputMode="url"
            hint="Phones need an HTTPS address."
            onScan={takeScan}
          />
        )}
        {way === 'create' && <FormField {...field} name="workspaceName" label="Workspace name" />}
        {way === 'join' && (
          <FormField
            {...field}
            code
            name="inviteCode"
            label="Invite code"
            autoCapitalize="characters"
            hint="Your supervisor has it, under Team."
          />
        )}
        {isNew && (
          <FormField {...field} name="displayName" label="Your name (optional)" autoComplete="name" />
        )}
        <FormField {...verbatim} name="email" label="Email" inputMode="email" autoComplete="email" />
        <FormField
          {...verbatim}
          name="password"
          label="Password"
          secureTextEntry={!passwordShown}
          trailing={
            <Button
              label={passwordShown ? 'Hide' : 'Show'}
              kind="tinted"
              onPress={() => setPasswordShown(!passwordShown)}
            />
          }
          autoComplete={isNew ? 'new-password' : 'current-password'}
          hint={isNew ? 'At least 8 characters.' : undefined}
        />
      </Section>
      <Notice>{error}</Notice>
      <Button label={WAYS.find(({ value }) => value === way)?.action ?? ''} busy={busy} onPress={submit} />
      {way !== 'create' && <ScanButton label="Scan an invite" onCode={takeScan} />}
    </>
  );
}
