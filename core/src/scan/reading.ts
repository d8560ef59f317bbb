/** What a label says about its goods, besides which item they are. */
export interface LabelValues {
  /** Single units, whatever pack the code names: (30), `Q`, or a printed quantity. */
  units?: number;
  /** How many there are of what the code names, which may itself be a pack: (37). */
  packCount?: number;
  lot?: string;
  /** Such as `2028-03-31`. */
  expiry?: string;
  serial?: string;
  /** The number of the pallet or carton (SSCC). */
  container?: string;
}

export const LABEL_VALUES = ['units', 'packCount', 'lot', 'expiry', 'serial', 'container'] as const;

/** One scan, typed code or read label, parsed. `CodeIndex.find` says what it names. */
export interface ScanReading extends LabelValues {
  /** The code as scanned, without a scanner's prefix. */
  text: string;
  /** The codes that may name an item or a location, in the order to try them. */
  codes: string[];
  /**
   * The scanner may have dropped a separator, so the operator must choose one of these whole readings.
   * This reading then holds only the values that they share, and 0 units if they differ in quantity.
   */
  choices?: ScanReading[];
  /** Read as GS1 data by its shape alone, with no prefix or separator to say so. */
  unmarked?: boolean;
  /** What a bare code such as `10L7` would say if it were GS1 data. Only the operator can tell. */
  ifGs1?: ScanReading;
}

export function hasLabelValues(reading: LabelValues): boolean {
  return LABEL_VALUES.some((name) => reading[name] !== undefined);
}

/** The values that are present, so that spreading them blanks nothing. */
export function labelValues(source: LabelValues): LabelValues {
  return Object.fromEntries(
    LABEL_VALUES.filter((name) => source[name] !== undefined).map((name) => [name, source[name]]),
  );
}

/** The units that a reading counts, when its code names a pack of `packUnits`. */
export function unitsOf({ units, packCount = 1 }: LabelValues, packUnits: number): number {
  return units ?? packCount * packUnits;
}

/**
 * Adds another barcode of the same label to the one that names the item.
 * Null when they disagree on a value, and so are from different labels.
 */
export function joinReadings(main: ScanReading, part: ScanReading): ScanReading | null {
  const differ = LABEL_VALUES.some((name) => (main[name] ?? part[name]) !== (part[name] ?? main[name]));
  return differ ? null : { ...main, ...labelValues(part) };
}
