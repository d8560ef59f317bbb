import type { Field } from './types';

/** What a caption announces. `other` is a value that no field takes, such as a date or a weight. */
export type Topic = Field | 'other';

export interface Caption {
  topic: Topic;
  start: number;
  end: number;
  /** The GS1 application identifier, if the caption is one. */
  ai?: string;
}

/** Words that are a caption alone, then words that are one only before "No.", "#" and the like. */
const WORDS: readonly (readonly [Topic, string, string?])[] = [
  [
    'serial',
    'SERIALS?|SERIEN|S[ i1]?[/.][ i1]?NO?|SNR?|IMEI(?: ?[12](?=[: ]))?|SERVICE ?TAG|N[O°º]?\\.? ?DE ?S[EÉ]RIE',
    'SER',
  ],
  ['lot', '(?:LOT|BATCH) ?/ ?(?:LOT|BATCH)|LOTE?|BATCH|CHARGE|[BL]/N', 'BATC'],
  [
    'tracking',
    '(?:(?:UPS|USPS|FEDEX|DHL) ?)?TRACKING|TRK|SSCC|(?:AIR ?)?WAYBILL|AWB|CONSIGNMENT',
    'TRACK|PARCEL|SHIPMENT',
  ],
  [
    'sku',
    'SKU|P ?[/.] ?N|M?PN|ITEM|PART|ARTICLE|GTIN|EAN|UPC',
    'PRODUCT|PROD|ARTIKEL|ART|MATERIAL|CATALOG|CAT|STOCK',
  ],
  ['quantity', "QUANTITY|Q'?TY|Q'Y|QNTY|QTE|COUNT|MENGE|CANTIDAD|^(?:PCS|PIECES|UNITS)"],
  ['location', 'LOCATION|LOC|BIN'],
  [
    'other',
    'EXP(?:IRY|IRES)?|(?:BEST ?BEFORE|USE ?BY)|MF[GD]|DATE|P[./]?O|ORDER|INVOICE|REF|REV|MODEL|MAC|(?:NET|GROSS)(?: ?WT)?|WEIGHT|[NG]\\.W|CARTON|TEL|PHONE|ISBN|DESCRIPTION',
  ],
];

/** Small print is misread too: L0T, SER1AL, OTY. */
const TWINS: Record<string, string> = {
  O: '[O0Q]',
  I: '[I1l|]',
  S: '[S5]',
  B: '[B8]',
  Q: '[QO0]',
  L: '[LI1]',
};
/** A long word with one letter wrong or lost, or with a space beside a narrow letter. */
function withOneSlip(word: string): string {
  const slips = [...word.slice(1)].map((_, at) => `${word.slice(0, at + 1)}[^ ]?${word.slice(at + 2)}`);
  return `(?:${[word.replaceAll('I', ' ?I ?'), ...slips].join('|')})`;
}
const loosely = (pattern: string): string =>
  pattern
    .replace(/SERIAL|TRACKING|QUANTITY|NUMBER|WAYBILL/g, withOneSlip)
    .replace(/[OISBQL]/g, (letter) => TWINS[letter]!);

const NUMBER = `[ .-]*(?:(?:${loosely('NUMBERS?|NUMMER|CODE')})|(?:${loosely('NUM|NOS?|NR|ID')})(?![A-Z\\d-])|N[°º]|#)`;
/** Data identifiers stand before a caption, as in "(1P) Part No.". */
const IDENTIFIER = '(?:\\(\\d{0,2}[A-Z]\\) ?)?';

const PATTERNS = WORDS.map(([topic, alone, numbered = alone]) => {
  // A hyphen or a digit goes on with a code, as in SKU-1 or SN4471. No quantity or tracking number starts so.
  const ending = topic === 'quantity' || topic === 'tracking' ? '(?![A-Z-])' : '(?=[ :;.=]|$)';
  const words = `(?:${loosely(`${alone}|${numbered}`)})${NUMBER}|(?:${loosely(alone)})${ending}|(?=./)(?:${alone})`;
  return { topic, pattern: new RegExp(`(^|[ ,;])${IDENTIFIER}(?:${words})[ :;.#=]*(?:- )?`, 'gi') };
});

const AI_TOPICS: Record<string, Topic> = {
  '00': 'tracking',
  '01': 'sku',
  '02': 'sku',
  '10': 'lot',
  '21': 'serial',
  '30': 'quantity',
  '37': 'quantity',
};

function gs1Captions(text: string): Caption[] {
  return [...text.matchAll(/(?:[({[<]|^C?) ?([\dOIl] ?[\dOIl]{1,3}) ?[)}\]>] *|^\((10|21)(?=[A-Z])/g)].map(
    ({ 0: whole, 1: closed, 2: open, index }) => {
      const digits = closed ?? open!;
      const ai = digits.replace(/O/g, '0').replace(/[Il]/g, '1').replace(' ', '');
      return { topic: AI_TOPICS[ai] ?? 'other', start: index, end: index + whole.length, ai };
    },
  );
}

/** The captions in a line of text, from left to right. */
export function findCaptions(text: string): Caption[] {
  const worded: Caption[] = [];
  // Unlike `matchAll`, `exec` does not compile these long patterns anew.
  for (const { topic, pattern } of PATTERNS)
    for (let match = pattern.exec(text); match; match = pattern.exec(text))
      worded.push({ topic, start: match.index + match[1]!.length, end: pattern.lastIndex });
  const captions: Caption[] = [];
  for (const caption of [...gs1Captions(text), ...worded].sort((a, b) => a.start - b.start || b.end - a.end))
    if (caption.start >= (captions.at(-1)?.end ?? 0)) captions.push(caption);
  return captions;
}
