import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useSession, useSignedIn } from '@/context/session-context';
import { TEAM_KEY } from '@/hooks/use-team';

export function InviteCard({ inviteCode }: { inviteCode: string }): ReactNode {
  const { serverUrl } = useSession();
  const { api } = useSignedIn();
  const client = useQueryClient();
  const [asking, setAsking] = useState(false);
  return (
    <Section padded title="Invite code">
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
        {`Operators choose Join on the sign-in screen and enter this code. The server is ${serverUrl}`}
      </Text>
      <Button label="Renew code" icon="refresh" kind="tinted" onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmSheet
          title="Renew the code?"
          message="The present code stops working. Members who have joined stay."
          action="Renew"
          tone="accent"
          onConfirm={async () => client.setQueryData(TEAM_KEY, await api.renewInviteCode())}
          onClose={() => setAsking(false)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ code: { fontSize: 34, letterSpacing: 4 } });
