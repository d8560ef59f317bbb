import type { AttentionKind } from '@warehouse/core/wire/attention';
import type { Badge } from '@/constants/labels';

interface Kind {
  badge: Badge;
  /** The words on the buttons. An entry with no `apply` only has to be seen. */
  apply?: string;
  discard: string;
}

export const KINDS: Record<AttentionKind, Kind> = {
  refused: {
    badge: { label: 'Refused work', icon: 'hand-left', tone: 'bad' },
    apply: 'Apply',
    discard: 'Discard',
  },
  link: {
    badge: { label: 'Linked barcode', icon: 'link', tone: 'accent' },
    apply: 'Approve',
    discard: 'Reject',
  },
  cancelled: { badge: { label: 'Cancelled task', icon: 'arrow-undo', tone: 'caution' }, discard: 'Done' },
  surplus: { badge: { label: 'Changed list', icon: 'arrow-undo', tone: 'caution' }, discard: 'Done' },
  conflict: { badge: { label: 'Conflict', icon: 'git-compare', tone: 'caution' }, discard: 'Done' },
  expired: { badge: { label: 'Expired stock', icon: 'hourglass', tone: 'caution' }, discard: 'Done' },
  serial: { badge: { label: 'Repeated serial', icon: 'copy', tone: 'caution' }, discard: 'Done' },
  file: { badge: { label: 'File set aside', icon: 'document-text', tone: 'caution' }, discard: 'Done' },
};
