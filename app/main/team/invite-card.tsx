import { useQueryClient } from '@tanstack/react-query';
import { inviteLink } from '@warehouse/core/accounts/invite-link';
import type { Team } from '@warehouse/core/wire/accounts';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Notice } from '@/components/ui/notice';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useSession, useSignedIn } from '@/context/session-context';
import { TEAM_KEY } from '@/hooks/use-team';
import { NewPhoneSheet } from './new-phone-sheet';
import { QrCode } from './qr-code';

const THIS_COMPUTER_ONLY = /\/\/(localhost|127\.[\d.]+|\[::1\])(:|$)/;

export function InviteCard({ team: { inviteCode, localNetwork } }: { team: Team }): ReactNode {
  const session = useSession();
  const serverUrl = localNetwork?.appUrl ?? session.serverUrl;
  const { api } = useSignedIn();
  const client = useQueryClient();
  const [sheet, setSheet] = useState<'renew' | 'newPhone' | null>(null);
  const close = (): void => setSheet(null);
  return (
    <Section padded title="Invite code">
      <QrCode label="Invite QR code" text={inviteLink({ serverUrl, inviteCode })} />
      <Text
        selectable
        centered
        testID="invite-code"
        variant="code"
        ink="accent"
        maxFontSizeMultiplier={1.3}
        style={styles.code}
      >
        {inviteCode}
      </Text>
      <Text selectable centered variant="small" ink="quiet">
        {`Operators scan this with their phone’s camera, or enter the code under Join at ${serverUrl}`}
      </Text>
      <Notice tone="caution">
        {!localNetwork &&
          THIS_COMPUTER_ONLY.test(serverUrl) &&
          'Phones cannot reach this address. Start the server with --lan.'}
      </Notice>
      {localNetwork && (
        <Button label="Set up a new phone first" icon="phone-portrait" onPress={() => setSheet('newPhone')} />
      )}
      <Button label="Renew code" icon="refresh" kind="tinted" onPress={() => setSheet('renew')} />
      {sheet === 'newPhone' && localNetwork && <NewPhoneSheet {...localNetwork} onClose={close} />}
      {sheet === 'renew' && (
        <ConfirmSheet
          title="Renew the code?"
          message="The present code stops working. Members who have joined stay."
          action="Renew"
          tone="accent"
          onConfirm={async () => client.setQueryData(TEAM_KEY, await api.renewInviteCode())}
          onClose={close}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ code: { fontSize: 34, letterSpacing: 4 } });
