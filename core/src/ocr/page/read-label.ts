import { isSameCode } from '../../scan/lookup-keys';
import { substanceOf } from '../characters';
import { quadAround } from '../geometry';
import { judge } from '../judge';
import { firstLook, type Cell } from '../look';
import { readsOf } from '../settle';
import type { OcrPicture } from '../types';
import { withBarcodes } from './barcodes';
import { choose, type Choice } from './choose';
import { claimsOf, textOf, type Claim } from './claims';
import { entriesOf } from './entries';
import { guessesFor } from './guesses';
import { itemsOf } from './items';
import { levelOf } from './level';
import type { Entry, ValueEntry } from './phrases';
import type { Label, LabelRequest, LabelValue } from './types';
import { valueOf, type PageContext } from './values';
import { WEIGHT } from './vocabulary';

async function valuesOf(choices: Choice[], page: PageContext): Promise<LabelValue[]> {
  const serials = choices.map(({ claims }) => claims[0]).filter(({ field }) => field === 'serial');
  const values: LabelValue[] = [];
  for (const choice of choices) {
    // The serials of a list settle each other's look-alikes.
    const siblings =
      serials.length > 2 ? serials.filter((serial) => serial !== choice.claims[0]).map(textOf) : [];
    // A value that will not be ticked gets the operator's own look, so it is not worth a further one.
    const readsOf = choice.sure ? page.readsOf : async (value: Cell) => [value];
    values.push(
      await valueOf(choice, { ...page, readsOf, otherSerials: [...(page.otherSerials ?? []), ...siblings] }),
    );
  }
  return values;
}

/** An entry's value as it is listed: a code with its likeliest characters, and a number as its check digit mends it. */
function listedText(entry: ValueEntry, claims: readonly Claim[]): string {
  const { value, decoded } = entry;
  const number = claims.find(
    (claim) => claim.value === value && (claim.field === 'sku' || claim.field === 'tracking'),
  );
  const isCode = !entry.topic && /^(?=.*\d)[A-Z\d-]{5,}$/.test(value.text);
  return decoded ?? (number || isCode ? judge([value], number?.field ?? 'serial', {}).text : value.text);
}

function lineOf(entry: Entry, claims: readonly Claim[], entries: readonly Entry[]): string {
  const { caption, value } = entry;
  const text = value && listedText({ ...entry, value }, claims);
  const ownsCaption = entries.find((other) => other.caption === caption) === entry && entry.row === undefined;
  return [(ownsCaption || !value) && caption?.text, text].filter(Boolean).join(' ');
}

/** Reads a label or a paper, with its barcodes. Null means that nothing was readable. */
export async function readLabel(picture: OcrPicture, request: LabelRequest = {}): Promise<Label | null> {
  const { cells, view } = await firstLook(picture, 'label', request.crop);
  const barcodes = (await picture.readBarcodes?.()) ?? [];
  if (barcodes.length === 0 && !cells.some(({ text }) => substanceOf(text) >= 4)) return null;

  const level = levelOf(cells);
  const whole = quadAround({ x: picture.width / 2, y: picture.height / 2 }, { x: 1, y: 0 }, picture);
  const entries = withBarcodes(entriesOf(cells, request, level), barcodes, whole, level, request);
  const valued = entries.filter((entry): entry is ValueEntry => !!entry.value);
  const stated = valued.flatMap((entry) => claimsOf(entry, request));
  const claims = [...stated, ...guessesFor(entries, stated, level, request)].sort(
    (a, b) => entries.indexOf(a.source) - entries.indexOf(b.source),
  );

  // Goods bear many numbers, and one of them will pass some carrier's check digit by chance.
  const isGoods = claims.some(
    ({ field, weight }) => field !== 'tracking' && field !== 'quantity' && weight >= WEIGHT.sure,
  );
  const parcel = choose(
    claims.filter(({ field, weight }) => field === 'tracking' && (weight > WEIGHT.hint || !isGoods)),
  );
  const blocks = itemsOf(
    claims.filter(({ field }) => field !== 'tracking'),
    level,
    request,
  );
  // Among several items, a barcode with no place could be any one's.
  const goods = blocks.map((block) =>
    choose(block.filter(({ quad }) => blocks.length === 1 || quad !== whole)),
  );
  const page: PageContext = {
    ...request,
    lines: cells.map(({ text }) => text),
    readsOf: (value, field, context) => readsOf(picture, view, value, field, context),
  };
  const [tracking] = await valuesOf(parcel, page);
  const items: LabelValue[][] = [];
  for (const choices of goods) if (choices.length > 0) items.push(await valuesOf(choices, page));

  const used = new Set(
    [parcel, ...goods].flat().flatMap((choice) => choice.claims.map(({ source }) => source)),
  );
  return {
    items,
    tracking,
    rest: valued
      .filter((entry) => !used.has(entry))
      .map((entry) => ({ text: listedText(entry, claims), quad: entry.value.quad })),
    lines: entries.map((entry) => lineOf(entry, claims, entries)),
  };
}

/** The items of a label whose SKU is one of `codes`. A table may list one item in several rows. */
export function itemsNamed({ items }: Label, codes: readonly string[]): LabelValue[][] {
  return items.filter((values) =>
    values.some(({ field, text }) => field === 'sku' && codes.some((code) => isSameCode(code, text))),
  );
}
