/** A `capturedText` entry, which is stored as `field:value`. */
export interface Captured {
  field: string;
  value: string;
}

export function formatCaptured({ field, value }: Captured): string {
  return `${field}:${value}`;
}

export function parseCaptured(entry: string): Captured {
  const colon = entry.indexOf(':');
  return { field: entry.slice(0, Math.max(0, colon)), value: entry.slice(colon + 1) };
}
