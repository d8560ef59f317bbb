import { countOf, keyOf, shapeOf } from '../characters';
import { checkDigitOf } from '../formats';
import { partOfCell } from '../trim';
import { claim, textOf, type Claim } from './claims';
import { findDates } from './dates';
import { groupsOf } from './groups';
import { rowsOf, type Level } from './level';
import { isBare, type Entry, type ValueEntry } from './phrases';
import { looksLikeCode, wordsOf } from './shapes';
import type { LabelField, LabelRequest } from './types';
import { WEIGHT } from './vocabulary';

/** So many codes of one length, with no caption, are a sheet of serials. */
const SHEET = 4;
const DOCUMENT_NUMBER = /^(P[O0]|S[O0]|DN|INV|ASN|RMA|ORD)[-#]?\d/;
/** The barcodes by which carriers sort parcels hold a postcode, and are the same on many parcels. */
const ROUTING = /^(42[01]|403|2L)/;

const keyIn = (entry: ValueEntry): string => keyOf(textOf(entry));
const isImei = (entry: ValueEntry): boolean =>
  entry.topic === 'imei' || (!entry.topic && !!checkDigitOf(keyIn(entry), 'serial'));

/** A phone has one serial and up to two IMEIs. They stand in for the serial only where none is printed. */
function imeiClaims(imeis: ValueEntry[]): Claim[] {
  const mayBeOnePhone = new Set(imeis.map(keyIn)).size === 2;
  return imeis
    .slice(0, mayBeOnePhone ? 1 : undefined)
    .map((entry) => claim(entry, 'serial', entry.topic || entry.listed ? WEIGHT.sure : WEIGHT.hint));
}

function serialClaims(codes: ValueEntry[], captioned: Claim[], request: LabelRequest): Claim[] {
  const numbered = codes.filter(({ listed }) => listed);
  const serials = [...(request.otherSerials ?? []).map(keyOf), ...[...captioned, ...numbered].map(keyIn)];
  return codes.flatMap((entry) => {
    const key = keyIn(entry);
    const sameStart = (other: string): boolean => /^\d/.test(key) || other.slice(0, 2) === key.slice(0, 2);
    const peers = codes.map(keyIn).filter(({ length }) => length === key.length);
    const found = (weight: number): Claim => ({
      ...claim(entry, 'serial', weight),
      listed: entry.listed || new Set(peers).size > 1,
    });
    if (entry.listed || serials.some((serial) => shapeOf(serial) === shapeOf(key) && sameStart(serial)))
      return found(WEIGHT.sure);
    // What stands outside a list, or beside a serial that has a caption, is a heading or some other number.
    if (numbered.length > 0 || captioned.length > 0) return [];
    const starts = new Set(peers.map((peer) => peer.slice(0, 2)));
    const isOddOne = peers.filter(sameStart).length === 1;
    if (isOddOne && DOCUMENT_NUMBER.test(key)) return [];
    if (new Set(peers).size >= SHEET && (request.serialTracked || starts.size <= 2))
      return found(request.serialTracked && !(isOddOne && starts.size === 2) ? WEIGHT.sure : WEIGHT.likely);
    return request.serialTracked || /^SN-?\d/.test(key) ? found(WEIGHT.hint) : [];
  });
}

/** A lot whose caption has run into it, or that has only the L with which food and drugs mark one. */
function lotClaims(bare: ValueEntry[], hasExpiry: boolean): Claim[] {
  return bare.flatMap((entry) => {
    const { text } = entry.value;
    const [found] = [
      ...wordsOf(text, /(?<=\bL[O0]T)[A-Z]{0,3}\d[\w-]+/g),
      ...(hasExpiry ? wordsOf(text, /\bL\d[A-Z\d]{3,}/g) : []),
    ];
    return found ? claim(entry, 'lot', WEIGHT.hint, partOfCell(entry.value, found.start, found.end)) : [];
  });
}

/** Medical labels mark the expiry with an hourglass, which is no text. It is the latest of their dates. */
function expiryClaims(bare: ValueEntry[], hasLot: boolean): Claim[] {
  const dates = bare.flatMap((entry) =>
    findDates(entry.value.text)
      .filter(({ start, end }) => end - start >= entry.value.text.length - 3)
      .map(({ start, end, meanings }) => ({
        date: meanings.dmy ?? meanings.mdy ?? '',
        found: claim(entry, 'expiry', WEIGHT.hint, partOfCell(entry.value, start, end)),
      })),
  );
  const [latest] = dates.sort((a, b) => b.date.localeCompare(a.date));
  return latest && (hasLot || new Date(latest.date) > new Date()) ? [latest.found] : [];
}

/** On a carrier's label, the long code that is both printed and in a barcode is what the parcel is tracked by. */
function trackingClaims(codes: ValueEntry[], isAddressed: boolean): Claim[] {
  const merit = (entry: ValueEntry): number =>
    (entry.decoded ? 100 : 0) + (entry.unprinted ? 0 : 50) + keyIn(entry).length;
  return codes
    .filter(
      (entry) =>
        /^[A-Z\d]{10,30}$/.test(keyIn(entry)) &&
        countOf(keyIn(entry), /\d/g) >= 7 &&
        !ROUTING.test(keyIn(entry)),
    )
    .filter((entry) => isAddressed || entry.decoded)
    .sort((a, b) => merit(b) - merit(a))
    .slice(0, 1)
    .map((entry) => claim(entry, 'tracking', WEIGHT.hint));
}

/** Where a table's header is out of the picture, the one plain number after an item's code may be its quantity. */
function rowQuantityClaims(bare: ValueEntry[], items: Claim[], level: Level): Claim[] {
  const numbers = bare.filter(({ value }) => /^\d{1,4}([.,]00)?$/.test(value.text));
  return rowsOf([...items, ...numbers].map((entry) => ({ entry, box: level(entry.value.quad) }))).flatMap(
    (row) => {
      const at = row.findIndex(({ entry }) => 'field' in entry);
      const [number, another] = at < 0 ? [] : row.slice(at + 1).filter(({ entry }) => !('field' in entry));
      return number && !another ? claim(number.entry, 'quantity', WEIGHT.likely) : [];
    },
  );
}

/** What the values that have no caption may be, given all else that the page holds. */
export function guessesFor(
  entries: readonly Entry[],
  claims: readonly Claim[],
  level: Level,
  request: LabelRequest,
): Claim[] {
  const clear = (field: LabelField): Claim[] =>
    claims.filter((each) => each.field === field && (each.known || each.weight >= WEIGHT.sure));
  const has = (field: LabelField): boolean => clear(field).length > 0;
  const open = entries.filter(
    (entry): entry is ValueEntry =>
      !!entry.value &&
      !claims.some(
        ({ source, weight }) => source === entry && weight >= (entry.listed ? WEIGHT.sure : WEIGHT.likely),
      ),
  );
  const bare = open.filter(isBare);
  const isCode = (entry: ValueEntry): boolean =>
    looksLikeCode(textOf(entry)) && /^(?=.*\d).{5,40}$/.test(keyIn(entry));
  const codes = bare.filter((entry) => isCode(entry) && !isImei(entry));

  const serials = serialClaims(codes, clear('serial'), request);
  const hasSerial = has('serial') || serials.some(({ weight }) => weight >= WEIGHT.sure);
  const isGoods = has('sku') || has('lot') || has('serial') || serials.length > 0;
  const usesDataIdentifiers = entries.some(({ caption }) => /[A-Z]/.test(caption?.identifier ?? ''));
  const items = groupsOf(
    claims.filter(({ known }) => known),
    ({ known }) => known,
  ).map(([first]) => first!);
  const isAddressed = entries.some(({ topic }) => topic === 'address');
  return [
    ...serials,
    ...(items.length > 1 && !has('quantity') ? rowQuantityClaims(bare, items, level) : []),
    ...(hasSerial ? [] : imeiClaims(open.filter(isImei))),
    ...(has('lot') ? [] : lotClaims(bare, has('expiry'))),
    ...(has('expiry') ? [] : expiryClaims(bare, has('lot') && !usesDataIdentifiers)),
    ...(has('tracking') || isGoods
      ? []
      : trackingClaims(
          open.filter((entry) => !entry.topic && isCode(entry)),
          isAddressed,
        )),
  ];
}
