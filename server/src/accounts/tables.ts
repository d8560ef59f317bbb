import type { Member } from '@warehouse/core/model/member';

export interface MemberRow extends Omit<Member, 'active'> {
  active: number;
  passwordHash: string;
  createdAt: string;
  removedAt: string | null;
}

export interface AccountTables {
  members: MemberRow;
  tokens: { hash: string; uid: string; createdAt: string };
}
