import { useState, type ReactNode } from 'react';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { useSession, useSignedIn } from '@/context/session-context';
import { useTeam } from '@/hooks/use-team';

/** The way out for someone who created a workspace and meant to join one. It shows only while that is empty. */
export function LeaveWorkspace(): ReactNode {
  const { signOut } = useSession();
  const { api, member } = useSignedIn();
  const [asking, setAsking] = useState(false);
  if (!useTeam().data?.empty) return null;
  return (
    <>
      <Section>
        <Row
          icon="exit"
          tone="caution"
          label="Leave this workspace"
          detail="If you meant to join your team’s"
          onPress={() => setAsking(true)}
        />
      </Section>
      {asking && (
        <ConfirmSheet
          title="Leave this workspace?"
          message={`It is empty, so nothing is lost. You can then join another as ${member.email}.`}
          action="Leave"
          onConfirm={() => api.leaveWorkspace().then(signOut)}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
