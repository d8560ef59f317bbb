import { codeKey } from '../../model/fields';
import type { ImportRow } from '../../wire/import';
import { taskTypeOf } from '../cells/words';

interface Movement {
  take: ImportRow[];
  place: ImportRow[];
}

/** A put away needs both bins. The side that is split over more bins gives the lines and their quantities. */
function putAwayLines({ take, place }: Movement): ImportRow[] {
  return (take.length >= place.length ? take : place).map((line, at) => ({
    ...(take[at] ?? take.at(-1) ?? { ...line, location: '' }),
    destination: (place[at] ?? place.at(-1))?.location ?? line.destination,
    qty: line.qty,
    row: line.row,
  }));
}

function linesOf({ take, place }: Movement): ImportRow[] {
  const type = taskTypeOf((take[0] ?? place[0])?.type ?? '');
  if (type === 'putaway') return putAwayLines({ take, place });
  const [wanted, other] = type === 'receiving' ? [place, take] : [take, place];
  return wanted.length > 0 ? wanted : other;
}

/** Business Central writes each movement twice, as a Take row and a Place row. This keeps it once. */
export function mergeTakeAndPlace(rows: readonly ImportRow[], actions: readonly string[]): ImportRow[] {
  const movements = new Map<string, Movement>();
  const others: ImportRow[] = [];
  let reference = '';
  rows.forEach((row, at) => {
    // The row that names the order may be one of those that go.
    reference = row.reference || reference;
    const action = actions[at];
    if (action !== 'take' && action !== 'place') {
      others.push({ ...row, reference });
      return;
    }
    const key = codeKey([row.type, reference, row.client, row.sku, row.lot].join('\0'));
    const movement = movements.get(key) ?? { take: [], place: [] };
    movement[action].push({ ...row, reference });
    movements.set(key, movement);
  });
  return [...others, ...[...movements.values()].flatMap(linesOf)].sort((a, b) => (a.row ?? 0) - (b.row ?? 0));
}
