import { useQueryClient } from '@tanstack/react-query';
import type { Member } from '@warehouse/core/model/member';
import type { Team } from '@warehouse/core/wire/accounts';
import { useState, type ReactNode } from 'react';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import type { Badge } from '@/constants/labels';
import { useSignedIn } from '@/context/session-context';
import { TEAM_KEY } from '@/hooks/use-team';
import type { ApiClient } from '@/services/api/api-client';

interface MemberAction extends Badge {
  /** Says what will happen, before it does. */
  warning: string;
  done: string;
  run(api: ApiClient): Promise<Team>;
}

function actionsFor({ uid, displayName: name, role }: Member, isSelf: boolean): MemberAction[] {
  const signOut = {
    icon: 'log-out',
    tone: 'caution',
    run: (api: ApiClient) => api.signOutMember(uid),
  } as const;
  if (isSelf) {
    const warning = 'You stay signed in here. Your other devices will ask for your password.';
    return [
      { ...signOut, label: 'Sign out other devices', warning, done: 'Your other devices are signed out.' },
    ];
  }
  const changeRole: MemberAction =
    role === 'operator'
      ? {
          label: 'Make supervisor',
          icon: 'briefcase',
          tone: 'accent',
          warning: `${name} will be able to import, export, change any task and manage the team.`,
          done: `${name} is now a supervisor.`,
          run: (api) => api.setRole(uid, 'supervisor'),
        }
      : {
          label: 'Make operator',
          icon: 'barcode',
          tone: 'accent',
          warning: `${name} will only be able to search and to work on tasks.`,
          done: `${name} is now an operator.`,
          run: (api) => api.setRole(uid, 'operator'),
        };
  return [
    changeRole,
    {
      ...signOut,
      label: 'Sign out of every device',
      warning: `For a lost phone. ${name} keeps their tasks, and can sign in again. Unsent work waits on the device until they sign in there.`,
      done: `${name} is signed out of every device.`,
    },
    {
      label: 'Remove',
      icon: 'person-remove',
      tone: 'bad',
      warning: `${name} is signed out, their tasks are freed and the invite code is renewed. Work that their device sends within 7 days goes to Needs attention.`,
      done: `${name} was removed.`,
      run: (api) => api.removeMember(uid),
    },
  ];
}

interface Props {
  member: Member;
  onDone(message: string): void;
  onClose(): void;
}

/** What a supervisor can do about a member. Each asks first. */
export function MemberSheet({ member, onDone, onClose }: Props): ReactNode {
  const { api, work, member: me } = useSignedIn();
  const client = useQueryClient();
  const [chosen, setChosen] = useState<MemberAction | null>(null);
  if (chosen) {
    const { label, tone, warning, done, run } = chosen;
    const confirm = async (): Promise<void> => {
      client.setQueryData(TEAM_KEY, await run(api));
      onDone(done);
      void work.refresh();
    };
    return (
      <ConfirmSheet
        title={`${label}?`}
        message={warning}
        action={label}
        tone={tone}
        onConfirm={confirm}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={member.displayName} onClose={onClose}>
      <Section>
        {actionsFor(member, member.uid === me.uid).map((action) => (
          <Row
            key={action.label}
            label={action.label}
            icon={action.icon}
            tone={action.tone}
            onPress={() => setChosen(action)}
          />
        ))}
      </Section>
    </Sheet>
  );
}
