import { codeKey } from '../../model/fields';
import type { InputOf } from '../inputs';
import { isExact, type LineView } from '../line-view';
import { logged, record, refuse, say, verified, withCount, withDraft, type Result } from '../outcome';
import { split } from '../tally';
import { lineById } from '../walk';
import { withQuantity } from './by-hand';
import { afterLeaving, leaveFor } from './confirming';
import type { LocationScan } from './locations';
import { wrongCode } from './mismatches';

/** Once the part that fitted is in its bin, the operator is holding the rest, so that line comes next. */
function onToTheRest(view: LineView, otherwise: string): Result {
  const { walk, state, line } = view;
  const rest = Object.keys(state.drafts)
    .flatMap((id) => (state.drafts[id]?.binFull && lineById(walk, id)) || [])
    .find(({ splitFromId }) => splitFromId === (line.splitFromId ?? line.id));
  if (!rest || !isExact(view)) return say(view, 'right', otherwise);
  const left = leaveFor(view, rest);
  return afterLeaving(left, say(left.view, 'right', `Scan another bin for the other ${rest.expectedQty}`));
}

export function verifyDestination(view: LineView, scan: LocationScan): Result {
  const { draft, codes } = view;
  const { code } = scan.location;
  if (draft.verified.destination) return say(view, 'note', 'Destination verified');
  if (draft.binFull && codeKey(code) === codeKey(codes.destination[0] ?? '')) {
    return say(
      withDraft(view, { binFull: false }),
      'wrong',
      `${code} was full. If it has room, scan it again`,
    );
  }
  const placed = draft.binFull
    ? withDraft(withCount(view, { destinationCode: code }), { binFull: false })
    : view;
  const message = draft.binFull ? `Destination changed to ${code}` : 'Destination verified';
  return onToTheRest(logged(verified(placed, 'destination'), scan, 'match'), message);
}

export function offerBinFull(view: LineView, scan: LocationScan): Result {
  return wrongCode(view, scan, ['bin full']);
}

const AWAITS_ANOTHER_BIN = { binFull: true, verified: { location: true, item: true, destination: false } };

/** What fitted stays on the line. The rest, which is the units counted last, becomes an added line. */
export function reportFullBin(view: LineView, { fits }: Pick<InputOf<'binFull'>, 'fits'>): Result {
  const { walk, task, line, draft, codes, unverified } = view;
  if (codes.destination.length === 0) return refuse(view, 'This line has no destination');
  if (unverified && unverified !== 'destination') return refuse(view, `Scan the ${unverified} first`);
  if (fits === 0)
    return say(withDraft(view, AWAITS_ANOTHER_BIN), 'note', 'Scan the bin that you use instead');
  const whole = Math.max(draft.quantity, line.expectedQty ?? 0);
  if (fits >= whole) return refuse(view, `All ${whole} fit, so nothing is left for another bin`);

  const lineId = walk.device.newId();
  const { sku, locationCode } = line;
  const divided = record(withDraft(withQuantity(view, fits), { binFull: false }), {
    kind: 'addLine',
    taskId: task.id,
    lineId,
    sku,
    locationCode,
    split: { fromId: line.id, quantity: whole - fits },
  });
  const rest = lineById(divided.walk, lineId)!;
  const [, tally] = split(draft.tally, fits);
  const holding = withDraft(withCount(divided, { tally }, rest), AWAITS_ANOTHER_BIN, rest);
  return onToTheRest(holding, `Scan ${codes.destination[0]} for the ${fits} that fit`);
}
