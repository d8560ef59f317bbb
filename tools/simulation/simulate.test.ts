import { expect, test } from 'vitest';
import { simulate } from './simulate';

test('every confirmation is applied once or set aside, and all devices agree', async () => {
  const { counts, failures } = await simulate(1, 25);

  expect(failures).toEqual([]);
  const hardships = [
    'confirmations set aside',
    'conflict notes',
    'requests harmed',
    'restarts between writes',
    'tokens revoked',
  ];
  for (const event of hardships) expect(counts[event], event).toBeGreaterThan(10);
  expect(counts['confirmations applied']).toBeGreaterThan(200);
}, 180_000);
