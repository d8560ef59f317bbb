import type { ScannerCheck } from '@warehouse/core/scan/scanner-check';
import { GROUP_SEPARATOR } from '@warehouse/core/scan/scanner-profile';
import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/notice';

/** What the set-up barcode showed about the scanner's keyboard layout and separators. */
export function ScannerFindings({ layout, separator }: ScannerCheck): ReactNode {
  if (layout === 'wrong') {
    return (
      <Notice>
        Wrong keyboard layout: letters or signs are swapped. Give the scanner the same layout as this device,
        and scan again.
      </Notice>
    );
  }
  return (
    <>
      {layout === 'right' ? (
        <Notice tone="good">The keyboard layout is right.</Notice>
      ) : (
        <Notice tone="caution">
          Capitals are changed. Turn off Caps Lock, and the scanner’s case conversion.
        </Notice>
      )}
      {separator === null ? (
        <Notice tone="caution">
          Separators do not arrive, so the app asks when a label could be read in two ways. If the scanner
          can, set it to send GS as ~.
        </Notice>
      ) : (
        <Notice tone="good">{`Separators arrive${separator === GROUP_SEPARATOR ? '.' : ` as ${separator}`}`}</Notice>
      )}
    </>
  );
}
