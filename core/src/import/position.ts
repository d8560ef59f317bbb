import type { Position } from '../model/catalogue';

export const POSITION_FIELDS = ['zoneOrder', 'aisle', 'bay', 'level', 'sequence'] as const;

const NO_POSITION: Position = { zoneOrder: null, aisle: null, bay: null, level: null };

const ZONE_WORDS = 'Z|ZN|ZONE|RM|ROOM|AREA|HALL|FLOOR|WH';
const LEVEL_WORDS = 'L|LV|LVL|LEVEL|SH|SHELF|TIER';
const WORDS = `${ZONE_WORDS}|${LEVEL_WORDS}|AISLE|ALLEY|ROW|LANE|RACK|BAY|SECTION|SEC|COL|UNIT|BIN|POS|SLOT`;
const ZONE = new RegExp(`^(${ZONE_WORDS})$`);
const LEVEL = new RegExp(`^(${LEVEL_WORDS})$`);
const WORD_APART = new RegExp(`\\b(?=[A-Z]{3})(${WORDS})[^A-Z\\d]+(?=\\d)`, 'g');
const PART = new RegExp(`^(?:(${WORDS}|[A-Z]{0,2})(\\d{1,6})|([A-Z]{1,2}))$`);

interface Part {
  /** The letters before a number: `RACK` in `RACK2`. */
  label: string;
  value: number;
  lettered: boolean;
}

/** A is 1, Z is 26 and AA is 27. */
function letterValue(letters: string): number {
  return [...letters].reduce((value, letter) => value * 26 + letter.charCodeAt(0) - 64, 0);
}

/** A zone, aisle, bay or level as a file's column gives it: `7`, `7.0`, `A11` (11) or `C` (3). */
export function positionPart(cell = ''): number | null {
  const [, digits, letters] =
    /^(?:(?:[A-Z]+[ _.-]*)?(\d{1,6})(?:[.,]0{1,2})?|([A-Z]{1,2}))$/.exec(cell.trim().toUpperCase()) ?? [];
  if (digits) return Number(digits);
  return letters ? letterValue(letters) : null;
}

/** No parts at all when one of them is a name, such as `DOCK`: numbers under it are not the racks' numbers. */
function splitCode(code: string): Part[] {
  const pieces = code
    .toUpperCase()
    .replace(WORD_APART, '$1')
    .replace(/(\d)(?=[A-Z])/g, '$1-')
    .split(/[\s._/:-]+/);
  const parts: Part[] = [];
  for (const piece of pieces) {
    const match = PART.exec(piece);
    if (!match) return [];
    const [, label = '', digits, letters] = match;
    parts.push({ label, value: letters ? letterValue(letters) : Number(digits), lettered: Boolean(letters) });
  }
  return parts;
}

/** The position that a code spells out. All four parts are null when it spells none. */
export function positionFromCode(code: string): Position {
  const parts = splitCode(code.trim());
  const [first, second, third] = parts;
  if (!first || !second || parts.every((part) => part.lettered)) return NO_POSITION;

  // 01-03-A-02 is aisle, bay, level and slot. Any other code of four parts starts with its zone.
  const endsInSlot = !first.lettered && third?.lettered;
  const startsWithZone = ZONE.test(first.label) || (parts.length > 3 && !first.label && !endsInSlot);
  // The letter in B01-02 parts it from A01-02. In A1-B3 it only says "aisle".
  const zoneLetter = first.label.length <= 2 && !(first.label === 'A' && second.label) ? first.label : '';

  const rest = startsWithZone ? parts.slice(1) : parts;
  const namedLevel = rest.slice(1).find((part) => LEVEL.test(part.label));
  const [aisle, bay, level] = namedLevel ? rest.slice(0, rest.indexOf(namedLevel)) : rest;
  return {
    zoneOrder: startsWithZone ? first.value : letterValue(zoneLetter) || null,
    aisle: aisle?.value ?? null,
    bay: bay?.value ?? null,
    level: (namedLevel ?? level)?.value ?? null,
  };
}

/** The file's columns come first. The code fills what they leave out, unless it contradicts them. */
export function positionOf(
  code: string,
  cells: Partial<Record<(typeof POSITION_FIELDS)[number], string>>,
): Position {
  // A site's own sequence is one path through the warehouse, which is how the bays of an odd aisle are walked.
  const sequence = positionPart(cells.sequence);
  if (sequence !== null) return { ...NO_POSITION, aisle: 1, bay: sequence };
  const aisle = positionPart(cells.aisle);
  const bay = positionPart(cells.bay);
  const spelled = positionFromCode(code);
  const agrees = (aisle ?? spelled.aisle) === spelled.aisle && (bay ?? spelled.bay) === spelled.bay;
  const rest = agrees ? spelled : NO_POSITION;
  return {
    zoneOrder: positionPart(cells.zoneOrder) ?? rest.zoneOrder,
    aisle: aisle ?? rest.aisle,
    bay: bay ?? rest.bay,
    level: positionPart(cells.level) ?? rest.level,
  };
}
