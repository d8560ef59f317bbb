import { keyOf } from '../characters';
import { checkDigitOf } from '../formats';
import { textOf, type Claim } from './claims';
import { groupsOf } from './groups';
import type { Box, Level } from './level';
import { HEADER_ROW } from './phrases';
import { likenessKey } from './shapes';
import type { LabelRequest } from './types';
import { WEIGHT } from './vocabulary';

type Placed = Claim & { box: Box };

const valueKey = (claim: Claim): string => likenessKey(textOf(claim));
const captionKey = ({ field, caption }: Claim): string =>
  `${field} ${caption?.identifier} ${likenessKey(caption?.text ?? '')}`;

/** The item codes that each start a block of their own: one label among several in view, or one item of a mixed carton. */
function anchorsOf(claims: Placed[], request: LabelRequest): Placed[] {
  const codes = claims.filter(({ field }) => field === 'sku');
  const repeated = groupsOf(
    claims.filter(({ field, caption, listed }) => field !== 'sku' && caption && !listed),
    captionKey,
  ).filter((group) => groupsOf(group, valueKey).length > 1);
  // A label may give one item several numbers, so a repeated caption means several items only if its values repeat too.
  const [byCaption] = groupsOf(
    codes.filter(({ weight }) => weight >= WEIGHT.sure),
    captionKey,
  )
    .filter((group) => repeated.some(({ length }) => length === group.length))
    .sort((a, b) => b.filter(({ known }) => known).length - a.filter(({ known }) => known).length);
  if (byCaption) return byCaption;

  const itemOf = (claim: Placed): string =>
    likenessKey((claim.known && request.skuOf?.(claim.known)) ?? textOf(claim));
  const named = codes.filter((claim) =>
    claim.known
      ? request.skuOf || !checkDigitOf(keyOf(claim.known), 'sku')
      : claim.kin && repeated.length > 0,
  );
  return groupsOf(named, itemOf).map(([first]) => first!);
}

/** Cuts the page between its anchors: at a gap that is clearly the widest, and else just before the later anchor. */
function blocksOf(claims: Placed[], anchors: Placed[]): Placed[][] {
  if (anchors.length < 2) return [claims];
  const isStacked = anchors.some(({ box }, at) =>
    anchors.slice(0, at).some((other) => other.box.left < box.right && box.left < other.box.right),
  );
  const start = ({ box }: Placed): number => (isStacked ? box.y - box.height / 2 : box.left);
  const end = ({ box }: Placed): number => (isStacked ? box.y + box.height / 2 : box.right);
  const middle = (claim: Placed): number => (start(claim) + end(claim)) / 2;
  const [first, ...later] = [...anchors].sort((a, b) => start(a) - start(b)) as [Placed, ...Placed[]];
  const second = later.find((anchor) => start(anchor) > middle(first));
  if (!second) return [claims.map((claim) => ({ ...claim, stray: true }))];

  const [widest, next] = claims
    .filter((claim) => start(claim) > middle(first) && start(claim) <= start(second))
    .map((claim) => ({
      at: start(claim),
      width: start(claim) - Math.max(...claims.filter((other) => start(other) < start(claim)).map(end)),
    }))
    .sort((a, b) => b.width - a.width || b.at - a.at)
    .filter((gap, at, gaps) => at === 0 || Math.abs(gap.at - gaps[0]!.at) > first.box.height / 2);
  const leads = claims.some((claim) => claim.field !== 'sku' && middle(claim) < start(first));
  const isClear = widest!.width > (next?.width ?? 0) + first.box.height / 2;
  const cut = leads && isClear ? widest!.at : start(second);
  // Where values come before their item's code and no gap parts the blocks, they could be either item's.
  const marked = (claim: Placed): Placed =>
    leads && !isClear && claim.field !== 'sku' ? { ...claim, stray: true } : claim;
  const isBefore = (claim: Placed): boolean => claim === first || (claim !== second && middle(claim) < cut);
  return [true, false].flatMap((side) =>
    blocksOf(
      claims.filter((claim) => isBefore(claim) === side).map(marked),
      anchors.filter((anchor) => isBefore(anchor) === side),
    ),
  );
}

/** A row with a lot and no code of its own goes on with the item above it, or with the one that the page names. */
function tableItems(rows: Claim[][], outside: Claim[]): Claim[][] {
  const codesIn = (claims: Claim[]): Claim[] => claims.filter(({ field }) => field === 'sku');
  if (rows.every((row) => codesIn(row).length === 0)) {
    const isOneItem = rows.every((row) => row.some(({ field }) => field === 'lot' || field === 'serial'));
    const shared = isOneItem ? outside.filter(({ field }) => field === 'sku' || field === 'expiry') : [];
    return rows.map((row) => [...shared, ...row]);
  }
  const families: Claim[][][] = [];
  for (const row of rows) {
    const goesOn = codesIn(row).length === 0 && row.some(({ field }) => field === 'lot');
    if (goesOn && families.length > 0) families.at(-1)!.push(row);
    else families.push([row]);
  }
  const countIn = (row: Claim[]): number =>
    parseInt(row.find(({ field }) => field === 'quantity')?.value.text ?? '');
  return families.flatMap(([head = [], ...lots]) => {
    const isTotal =
      !head.some(({ field }) => field === 'lot') &&
      lots.length > 0 &&
      lots.reduce((left, row) => left - countIn(row), countIn(head)) === 0;
    // Unless the lots add up to the item's quantity, a row's own code may just have been missed.
    const own = lots.map((row) => [...codesIn(head), ...row.map((claim) => ({ ...claim, stray: !isTotal }))]);
    return isTotal ? own : [head, ...own];
  });
}

/** Gathers the claims by the item that they are about. */
export function itemsOf(claims: readonly Claim[], level: Level, request: LabelRequest): Claim[][] {
  const outside = claims.filter(({ row }) => row === undefined);
  const rows = groupsOf(
    claims.filter(({ row = HEADER_ROW }) => row !== HEADER_ROW).sort((a, b) => a.row! - b.row!),
    ({ row }) => row,
  );
  if (rows.length > 1) return tableItems(rows, outside);
  const placed = claims.map((claim) => ({ ...claim, box: level(claim.quad) }));
  return blocksOf(placed, anchorsOf(placed, request)).filter(({ length }) => length > 0);
}
