import dayjs from 'dayjs';
import type { PastExport } from '../wire/export';

/** `results-2027-01-04-170512.csv`, in local time, with the client and any `mark` before the dot. */
export function fileNameOf({ createdAt, client, format }: PastExport, mark: string = ''): string {
  const clientName = [...client.replace(/[^\p{L}\p{N}]+/gu, '_')].slice(0, 40).join('');
  const parts = ['results', dayjs(createdAt).format('YYYY-MM-DD-HHmmss'), clientName, mark];
  return `${parts.filter(Boolean).join('-')}.${format}`;
}
