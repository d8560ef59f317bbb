import { lookupKeys } from '../../scan/lookup-keys';
import { editDistance } from '../align';
import { textOf, type Claim } from './claims';
import { findDates } from './dates';
import { groupsOf } from './groups';
import { isGs1 } from './identifiers';
import { likenessKey } from './shapes';
import { WEIGHT } from './vocabulary';

/** A value that the page gives for a field, with every place where it gives it, the strongest first. */
export interface Choice {
  claims: [Claim, ...Claim[]];
  sure: boolean;
}

/** The same for claims that give one value, however each spells it. */
function valueKey(claim: Claim): string {
  const text = textOf(claim);
  switch (claim.field) {
    case 'expiry': {
      const { dmy, mdy, ymd } = findDates(text, true)[0]?.meanings ?? {};
      // Print often leaves out the day that the barcode has.
      return ((isGs1(claim.caption?.identifier) ? ymd : (dmy ?? mdy ?? ymd)) ?? text).slice(0, 7);
    }
    case 'quantity':
      return likenessKey(text.replace(/[.,]0{1,2}$/, '')).replace(/^0+/, '');
    case 'tracking':
      return likenessKey(text).replace(/^00(?=\d{18}$)/, '');
    default:
      return claim.known ? lookupKeys(claim.known)[0]! : likenessKey(text);
  }
}

function weightOf({ weight, vague, decoded, unprinted }: Claim): number {
  return decoded ? weight + (unprinted ? 0 : 1) : vague ? Math.min(weight, WEIGHT.likely + 0.5) : weight;
}

/** A code of the catalogue beats any caption, since the other numbers on its label are the maker's or the seller's. */
function scoreOf(claims: Claim[]): number {
  const { known, kin } = claims[0]!;
  const isDistinct = known && (claims[0]!.caption?.topic === 'sku' || !/^\d{1,4}$/.test(known));
  return weightOf(claims[0]!) + (claims.length > 1 ? 0.5 : 0) + (isDistinct ? 20 : kin ? 10 : 0);
}

const isStated = (claims: Claim[]): boolean =>
  claims.some(
    ({ unprinted, weight, caption }) =>
      !unprinted && weight >= WEIGHT.caption && caption?.identifier !== '15',
  );

const isMisreadOf = (a: Claim, b: Claim): boolean =>
  3 * editDistance(valueKey(a), valueKey(b)) <= valueKey(a).length;

/** Every serial, and the best value for each other field. A close rival makes it unsure. */
export function choose(claims: readonly Claim[]): Choice[] {
  const namesKnownItem = claims.some(({ known }) => known);
  return groupsOf(claims, ({ field }) => field).flatMap((rivals) => {
    const { field } = rivals[0]!;
    const firstListed = (claim: Claim): boolean =>
      rivals.find((other) => other.listed && valueKey(other) === valueKey(claim)) === claim;
    const values = groupsOf(rivals, (claim) =>
      field === 'serial' && claim.listed && !firstListed(claim) ? claim : valueKey(claim),
    ).map((group) => group.sort((a, b) => weightOf(b) - weightOf(a)) as Choice['claims']);
    const isSure = (group: Claim[]): boolean =>
      scoreOf(group) >= WEIGHT.sure &&
      !group[0]!.stray &&
      // A barcode that no print backs may be on the next carton, unless the label is known to be this item's.
      (field === 'tracking' ||
        group.some(({ unprinted }) => !unprinted) ||
        (namesKnownItem && (group[0]!.weight === WEIGHT.barcode || field === 'sku')));
    // A label often prints its serial twice, and one of the two may be read short.
    const isFragment = ([first]: Choice['claims']): boolean =>
      !first.listed &&
      !first.decoded &&
      rivals.some(
        (other) => valueKey(other) !== valueKey(first) && valueKey(other).includes(valueKey(first)),
      );
    if (field === 'serial')
      return values.map((group) => ({ claims: group, sure: isSure(group) && !isFragment(group) }));

    const [best, second] = values.sort((a, b) => scoreOf(b) - scoreOf(a)) as [Choice['claims'], ...Claim[][]];
    // "Ref" on a parcel is the sender's reference, and a short number passes a check digit by chance.
    if (
      field === 'sku' &&
      scoreOf(best) < WEIGHT.likely &&
      !claims.some((claim) => claim.field !== 'sku') &&
      best[0].caption
    )
      return [];
    // A barcode settles what the print says, but not which of two printed values is meant, as of a lot and a batch.
    // Nor does one overrule the print when it names an item that nobody knows.
    const isRival = (group: Claim[]): boolean =>
      scoreOf(best) - scoreOf(group) < 1 ||
      ((isStated(best) || !!best[0].vague) && isStated(group) && !isMisreadOf(best[0], group[0]!));
    const isContested = field !== 'tracking' && field !== 'sku' && second && isRival(second);
    return { claims: best, sure: isSure(best) && !isContested };
  });
}
