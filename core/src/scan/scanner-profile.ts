/** ASCII 29, which ends a field of variable length. */
export const GROUP_SEPARATOR = '\x1d';
export const RECORD_SEPARATOR = '\x1e';
export const END_OF_TRANSMISSION = '\x04';

/** What is known about the device that a scan comes from. */
export interface ScannerProfile {
  /** What it sends between fields: the group separator, or a stand-in such as `~`. Null until one was seen. */
  separator: string | null;
}

export const UNKNOWN_SCANNER: ScannerProfile = { separator: null };
/** A camera's decoder drops no separators. */
export const CAMERA: ScannerProfile = { separator: GROUP_SEPARATOR };
