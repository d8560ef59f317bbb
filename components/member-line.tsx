import type { Member } from '@warehouse/core/model/member';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import type { Badge } from '@/constants/labels';
import { GUTTER, RADIUS, TARGET } from '@/constants/layout';
import { themedStyles } from '@/context/theme-context';
import { Pill, PillRow } from './ui/pill';
import { Text } from './ui/text';

const ROLE: Record<Member['role'], Badge> = {
  supervisor: { label: 'Supervisor', icon: 'briefcase', tone: 'accent' },
  operator: { label: 'Operator', icon: 'barcode', tone: 'neutral' },
};

function initials(name: string): string {
  const words = name.split(/[\s._-]+/).filter(Boolean);
  return words
    .slice(0, 2)
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

interface Props extends PropsWithChildren {
  member: Member;
  /** A pill after the role's. */
  note?: string;
}

/** A row of a section: a member's initials, name, email and role. Its children stand at the end. */
export function MemberLine({ member, note, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View testID="member" style={styles.row}>
      <View aria-hidden style={styles.disc}>
        <Text variant="strong" ink="white" maxFontSizeMultiplier={1.3}>
          {initials(member.displayName)}
        </Text>
      </View>
      <View style={styles.words}>
        <Text variant="strong">{member.displayName}</Text>
        <Text variant="small" ink="quiet">
          {member.email}
        </Text>
        <PillRow>
          <Pill {...ROLE[member.role]} />
          {note !== undefined && <Pill label={note} />}
        </PillRow>
      </View>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: GUTTER },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: TARGET.normal,
    height: TARGET.normal,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent.fill,
  },
  words: { flex: 1, gap: 4 },
}));
