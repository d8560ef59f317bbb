import { plannedWalkSchema, type PlannedWalk, type WalkRequest } from '@warehouse/core/wire/walks';
import { json, type Call } from '../http-transport';

export interface WalkCalls {
  startWalk(request: WalkRequest): Promise<PlannedWalk>;
}

export function walkCalls(call: Call): WalkCalls {
  return { startWalk: (body) => call('POST', '/walks', json(plannedWalkSchema), { body }) };
}
