import {
  attentionCountSchema,
  attentionPageSchema,
  type AttentionPage,
  type Settlement,
} from '@warehouse/core/wire/attention';
import { json, type Call } from '../http-transport';

const count = json(attentionCountSchema);

export interface AttentionCalls {
  getAttention(after?: string): Promise<AttentionPage>;
  countAttention(): Promise<{ count: number }>;
  /** Gives how many entries are left. */
  settleAttention(settlement: Settlement): Promise<{ count: number }>;
}

export function attentionCalls(call: Call): AttentionCalls {
  return {
    getAttention: (after) => call('GET', '/attention', json(attentionPageSchema), { query: { after } }),
    countAttention: () => call('GET', '/attention/count', count),
    settleAttention: (body) => call('POST', '/attention/settle', count, { body }),
  };
}
