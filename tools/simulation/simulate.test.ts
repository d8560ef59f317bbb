import { expect, test } from 'vitest';
import { simulate } from './simulate';

test('every confirmed unit is on record exactly once, and all devices agree', async () => {
  const { counts, failures } = await simulate(1, 25);

  expect(failures).toEqual([]);
  const hardships = [
    'added lines',
    'answers lost',
    'confirmations refused',
    'entries sent again after a restore',
    'half counts handed over',
    'members removed',
    'tasks cancelled',
    'tasks reassigned',
    'walks',
    'conflict notes',
    'requests harmed',
    'restarts between writes',
    'tokens revoked',
  ];
  for (const event of hardships) expect(counts[event], event).toBeGreaterThan(3);
  expect(counts['confirmations applied']).toBeGreaterThan(200);
}, 180_000);
