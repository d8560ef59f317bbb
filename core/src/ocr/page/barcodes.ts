import { readScan } from '../../scan/read-scan';
import { CAMERA } from '../../scan/scanner-profile';
import { editDistance } from '../align';
import { knownCode } from '../catalogue';
import { keyOf } from '../characters';
import { checkDigitOf } from '../formats';
import { evidenceOf } from '../slots';
import type { PictureBarcode, Quad, ReadContext } from '../types';
import { leadingIdentifier, meaningOf } from './identifiers';
import { gapAcross, gapDown, type Level } from './level';
import { HEADER_ROW, type Entry, type ValueEntry } from './phrases';
import { likenessKey } from './shapes';
import { isLabelField } from './types';
import { valueSpans } from './value-spans';
import { WEIGHT, type Meaning } from './vocabulary';

/** A barcode belongs to print that is no further away than this, in heights of that print. */
const REACH = 2;

function unprinted(text: string, quad: Quad, meaning?: Partial<Meaning>): Entry {
  const value = { ...evidenceOf({ text }), text, quad };
  return {
    quad,
    value,
    decoded: text,
    unprinted: true,
    topic: meaning?.topic,
    caption: meaning && { text: '', ...meaning },
  };
}

/** The values of a barcode that names its own fields, each with the GS1 identifier of its field. */
function namedValues(barcode: string): [identifier: string, value: string][] {
  const { text, codes, units, packCount, lot, expiry, serial, container } = readScan(barcode, CAMERA);
  // Japanese makers of components follow EIAJ C-3, whose first barcode holds the part and its quantity.
  const [, part, count] = /^3N1 ?(\S+) +(\d+)$/.exec(text) ?? [];
  const named = {
    '00': container,
    '10': lot,
    '17': expiry,
    '21': serial,
    '30': units ?? count,
    '37': packCount,
    '240': part,
  };
  return [
    ...codes.filter((code) => !code.endsWith(text)).map((code): [string, string] => ['01', code]),
    ...Object.entries(named).flatMap(([identifier, value]): [string, string][] =>
      value === undefined ? [] : [[identifier, String(value)]],
    ),
  ];
}

/** USPS and FedEx put routing digits before the number that they print and track by. */
function withoutRouting(text: string): string {
  const digits = text.replace(/\p{Cc}/gu, '');
  const carrier = checkDigitOf(digits, 'tracking')?.name;
  if (carrier === 'FedEx' && digits.length === 34) return digits.slice(-12);
  return (carrier === 'USPS' && /^420(?:\d{9}|\d{5})(9[1-5]\d{20}(?:\d{4})?)$/.exec(digits)?.[1]) || text;
}

/** What the print of a plain barcode may say: all of it, what follows its data identifier, or one of its parts. */
function printedForms(text: string, { caption, topic }: Entry): { text: string; meaning?: Meaning }[] {
  return [...new Set([text, ...text.split(/[\p{Cc}\s,;|:="{}$&]+/u)])].filter(Boolean).flatMap((part) => {
    const own = caption?.identifier;
    const found = own && part.startsWith(own) ? meaningOf(own) : leadingIdentifier(part);
    // The K of KX7742 is no identifier of a serial, though it is one of an order.
    const meaning =
      !isLabelField(topic) || found?.topic === topic || found?.identifier === own ? found : undefined;
    return [
      { text: part },
      ...(meaning ? [{ text: part.slice(meaning.identifier.length).trim(), meaning }] : []),
    ];
  });
}

const comparable = (text: string, { topic }: Entry): string =>
  topic === 'quantity' ? likenessKey(text.replace(/[.,]0{1,2}$/, '')).replace(/^0+/, '') : likenessKey(text);

/** The entry with the barcode's own characters, if the barcode says the same. */
function agreeing(entry: ValueEntry, text: string, neighbours: readonly string[]): Entry | undefined {
  const printed = comparable(entry.value.text, entry);
  if (printed.length < (isLabelField(entry.topic) ? 1 : 3)) return undefined;
  const form = printedForms(text, entry).find((each) => comparable(each.text, entry) === printed);
  if (form) {
    const meaning = entry.topic ? undefined : form.meaning;
    return {
      ...entry,
      decoded: form.text,
      ...(meaning && { topic: meaning.topic, caption: { ...meaning, text: '' } }),
    };
  }
  // Makers run several values together in one barcode. Where one of them ends shows only by the print of its neighbour.
  const key = likenessKey(text);
  const at = key.indexOf(printed);
  if (at < 0 || printed.length < 6 || key.length < printed.length + 4) return undefined;
  const [before, after] = [key.slice(0, at), key.slice(at + printed.length)];
  const isBounded =
    (!before || neighbours.some((other) => before.endsWith(other))) &&
    (!after || neighbours.some((other) => after.startsWith(other)));
  const decoded = text.replace(/[^A-Za-z\d]/g, '').slice(at, at + printed.length);
  return isBounded && keyOf(entry.value.text).length === decoded.length ? { decoded, ...entry } : entry;
}

/** A barcode that no print agrees with: it corrects print that is nearly the same, or answers the caption beside it. */
function tied(
  text: string,
  quad: Quad | null,
  entries: Entry[],
  level: Level,
  context: ReadContext,
): [Entry, Entry] | undefined {
  const hasPeers = (entry: Entry): boolean =>
    entries.some(
      (other) =>
        other !== entry &&
        other.topic === entry.topic &&
        other.value?.text.length === entry.value?.text.length,
    );
  const ties = entries.flatMap((entry): { entry: Entry; tied: Entry; cost: number }[] => {
    const { value, topic } = entry;
    if (entry.decoded || entry.row === HEADER_ROW) return [];
    const [box, bars] = [level(entry.quad), quad && level(quad)];
    const away = bars ? Math.max(0, gapDown(box, bars), gapAcross(box, bars) / 2) / box.height : Infinity;
    return printedForms(text, entry).flatMap((form) => {
      const [span] = isLabelField(topic) ? valueSpans(form.text, topic, context) : [];
      const answers =
        away < REACH &&
        span?.end === form.text.length &&
        span.start === 0 &&
        text.length - form.text.length <= 3;
      if (!value) {
        const isServed = entries.some((other) => other.value && other.caption === entry.caption);
        const found = {
          ...unprinted(form.text, quad ?? entry.quad),
          caption: entry.caption,
          topic,
          unprinted: false,
        };
        return answers && !isServed ? { entry, tied: found, cost: 1 + away - (form.meaning ? 0.1 : 0) } : [];
      }
      const [printed, coded] = [comparable(value.text, entry), comparable(form.text, entry)];
      if (Math.abs(printed.length - coded.length) > Math.max(2, coded.length / 3)) return [];
      const difference = editDistance(printed, coded) / Math.max(coded.length, 1);
      // The serials of a list are all nearly the same, so there only the barcode's own line will do.
      const isNearlySame = difference <= 0.3 && (away < REACH || !hasPeers(entry));
      if (!isNearlySame && !answers) return [];
      const cost = isNearlySame ? difference + Math.min(away, 5) / 10 : 2 + away + difference;
      return { entry, tied: { ...entry, decoded: form.text, disputed: !isNearlySame }, cost };
    });
  });
  const [best] = ties.sort((a, b) => a.cost - b.cost);
  return best && [best.entry, best.tied];
}

/** Adds what the picture's barcodes say to its print. `whole` stands for the place of a barcode that has none. */
export function withBarcodes(
  print: readonly Entry[],
  barcodes: readonly PictureBarcode[],
  whole: Quad,
  level: Level,
  context: ReadContext,
): Entry[] {
  let entries = [...print];
  const codesInPrint = print
    .map(({ value }) => likenessKey(value?.text ?? ''))
    .filter(({ length }) => length > 3);
  const added: Entry[] = [];
  const unmatched: PictureBarcode[] = [];
  for (const { value, quad } of new Map(barcodes.map((barcode) => [barcode.value, barcode])).values()) {
    const text = withoutRouting(readScan(value, CAMERA).text);
    const named = knownCode(text, context) ? [] : namedValues(value);
    const codes = named.filter(([identifier]) => meaningOf(identifier).topic === 'sku');
    const vague = codes.length > 0 && !codes.some(([, code]) => knownCode(code, context));
    for (const [identifier, content] of named)
      added.push({
        ...unprinted(content, quad ?? whole, { ...meaningOf(identifier), weight: WEIGHT.barcode }),
        vague,
      });
    const says = named.length > 0 ? named.map(([, content]) => content).join('\n') : text;
    const agreed = entries.map((entry) => entry.value && agreeing(entry as ValueEntry, says, codesInPrint));
    entries = entries.map((entry, at) => agreed[at] ?? entry);
    if (named.length === 0 && !agreed.some(Boolean)) unmatched.push({ value: text, quad });
  }

  for (const { value: text, quad } of unmatched) {
    const [entry, found] = tied(text, quad, entries, level, context) ?? [];
    const meaning =
      /^(1[PT]|30P).{3}|^Q\d+$/.test(text) && !knownCode(text, context) ? leadingIdentifier(text) : undefined;
    if (entry?.value) entries[entries.indexOf(entry)] = found!;
    else if (found) entries.push(found);
    else if (meaning)
      added.push(
        unprinted(text.slice(meaning.identifier.length), quad ?? whole, { ...meaning, weight: WEIGHT.sure }),
      );
    else added.push(unprinted(text.replace(/\p{Cc}+/gu, ' '), quad ?? whole));
  }
  return [...entries, ...added];
}
