import type { Member } from '@warehouse/core/model/member';
import { counted } from '@warehouse/core/text/words';
import { useState, type ReactNode } from 'react';
import { MemberLine } from '@/components/member-line';
import { QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { IconButton } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Section } from '@/components/ui/section';
import { useSignedIn } from '@/context/session-context';
import { useTeam } from '@/hooks/use-team';
import { InviteCard } from './invite-card';
import { MemberSheet } from './member-sheet';

/** A supervisor holds this screen up while people join, and watches them appear. */
const REFRESH_MS = 4_000;

export function TeamScreen(): ReactNode {
  const { member: me } = useSignedIn();
  const team = useTeam({ refreshMs: REFRESH_MS });
  const [chosen, setChosen] = useState<Member | null>(null);
  const [done, setDone] = useState<string | null>(null);

  const line = (member: Member): ReactNode => (
    <MemberLine key={member.uid} member={member} note={member.uid === me.uid ? 'You' : undefined}>
      <IconButton
        label={`Manage ${member.displayName}`}
        icon="ellipsis-horizontal"
        onPress={() => {
          setDone(null);
          setChosen(member);
        }}
      />
    </MemberLine>
  );
  return (
    <Screen title="Team" footer={done && <Notice tone="good">{done}</Notice>}>
      {team.data ? (
        <>
          <Notice tone="caution">{team.error && `This may be out of date. ${team.error.message}`}</Notice>
          <InviteCard team={team.data} />
          <Section title={counted(team.data.members.length, 'member')}>{team.data.members.map(line)}</Section>
          <Notice tone="neutral">
            {team.data.members.length === 1 && 'No operators yet. Give them the invite code.'}
          </Notice>
        </>
      ) : (
        <QueryState query={team} />
      )}
      {chosen && <MemberSheet member={chosen} onDone={setDone} onClose={() => setChosen(null)} />}
    </Screen>
  );
}
