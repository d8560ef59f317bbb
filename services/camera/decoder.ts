/** Phones decode barcodes with the system's own libraries, which need no loading. */
export function loadDecoder(): Promise<unknown> {
  return Promise.resolve();
}
