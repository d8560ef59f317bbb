import { parseArgs } from 'node:util';
import { simulate } from './simulate';

/** Each round has a new database, and prints a line of progress. */
const ROUND = 250;

const { values } = parseArgs({
  options: { seeds: { type: 'string', default: '100' }, first: { type: 'string', default: '1' } },
});

async function main(first: number, seeds: number): Promise<number> {
  if (![first, seeds].every((value) => Number.isInteger(value) && value > 0)) {
    console.error('Usage: npm run simulate -- [--seeds COUNT] [--first SEED], with whole numbers from 1');
    return 2;
  }
  const totals: Record<string, number> = {};
  let failed = 0;
  for (let done = 0; done < seeds;) {
    const size = Math.min(ROUND, seeds - done);
    const { counts, failures } = await simulate(first + done, size);
    for (const [event, count] of Object.entries(counts)) totals[event] = (totals[event] ?? 0) + count;
    for (const { seed, error } of failures)
      console.error(`Seed ${seed}:`, seeds === 1 ? error : String(error).split('\n')[0]);
    done += size;
    failed += failures.length;
    console.log(`${done} of ${seeds} seeds, ${failed} failed, ${Math.round(process.uptime())} s`);
  }
  console.table(totals);
  return failed > 0 ? 1 : 0;
}

void main(Number(values.first), Number(values.seeds)).then((code) => (process.exitCode = code));
