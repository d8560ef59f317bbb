import { useQueryClient } from '@tanstack/react-query';
import type { Member } from '@warehouse/core/model/member';
import { counted } from '@warehouse/core/text/words';
import { useState, type ReactNode } from 'react';
import { MemberLine } from '@/components/member-line';
import { QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { IconButton } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Notice } from '@/components/ui/notice';
import { Section } from '@/components/ui/section';
import { useSignedIn } from '@/context/session-context';
import { TEAM_KEY, useTeam } from '@/hooks/use-team';
import { InviteCard } from './invite-card';

export function TeamScreen(): ReactNode {
  const { api, work, member: me } = useSignedIn();
  const client = useQueryClient();
  const team = useTeam();
  const [leaving, setLeaving] = useState<Member | null>(null);

  const remove = async ({ uid }: Member): Promise<void> => {
    await api.removeMember(uid);
    // The invite code on screen no longer works, and the member's tasks are free.
    void client.resetQueries({ queryKey: TEAM_KEY });
    void work.refresh();
  };
  const line = (member: Member): ReactNode =>
    member.uid === me.uid ? (
      <MemberLine key={member.uid} member={member} note="You" />
    ) : (
      <MemberLine key={member.uid} member={member}>
        <IconButton
          label={`Remove ${member.displayName}`}
          icon="person-remove-outline"
          tone="bad"
          onPress={() => setLeaving(member)}
        />
      </MemberLine>
    );
  return (
    <Screen title="Team">
      {team.data ? (
        <>
          <Notice tone="caution">{team.error && `This may be out of date. ${team.error.message}`}</Notice>
          <InviteCard inviteCode={team.data.inviteCode} />
          <Section title={counted(team.data.members.length, 'member')}>{team.data.members.map(line)}</Section>
          <Notice tone="neutral">
            {team.data.members.length === 1 && 'No operators yet. Give them the invite code.'}
          </Notice>
        </>
      ) : (
        <QueryState query={team} />
      )}
      {leaving && (
        <ConfirmSheet
          title="Remove this member?"
          message={`${leaving.displayName} is signed out, their tasks are freed and the invite code is renewed. Work that their device has not sent yet will not arrive.`}
          action="Remove"
          onConfirm={() => remove(leaving)}
          onClose={() => setLeaving(null)}
        />
      )}
    </Screen>
  );
}
