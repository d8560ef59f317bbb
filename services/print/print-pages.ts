import type { Size } from '@warehouse/core/labels/label-sheets';
import { printAsync } from 'expo-print';

const POINTS_PER_MM = 72 / 25.4;

/** Opens the phone's print dialog on some HTML. */
export async function printPages(pages: string, paper: Size): Promise<void> {
  try {
    await printAsync({
      html: `<!doctype html><meta charset="utf-8"><body style="margin: 0">${pages}</body>`,
      width: Math.round(paper.width * POINTS_PER_MM),
      height: Math.round(paper.height * POINTS_PER_MM),
    });
  } catch (error) {
    // iOS reports a dialog that was closed without printing as a failure.
    if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}
