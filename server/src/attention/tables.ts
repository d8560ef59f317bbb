import type { Settlement } from '@warehouse/core/wire/attention';

/** An entry stays after it is settled, so that discarded work is still on record. */
export interface AttentionRow {
  id: string;
  workspaceId: string;
  /** Names what the entry is about, so that a correction can withdraw it. */
  key: string;
  /** The next four are set for refused work alone. */
  taskId: string | null;
  lineId: string | null;
  uid: string | null;
  /** The operation that stood on the line when the work was refused. */
  standingId: string | null;
  /** The AttentionEntry, as JSON. */
  entry: string;
  settlement: Settlement['action'] | null;
  settledBy: string | null;
  settledAt: string | null;
}

export interface AttentionTables {
  attention: AttentionRow;
}
