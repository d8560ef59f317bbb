import type { LocalNetwork } from '@warehouse/core/wire/accounts';
import type { ReactNode } from 'react';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { QrCode } from './qr-code';

/** Leads a phone to the page where it learns to trust the server's own certificate. */
export function NewPhoneSheet({
  setupUrl,
  fingerprint,
  onClose,
}: LocalNetwork & { onClose(): void }): ReactNode {
  return (
    <Sheet title="Set up a new phone" onClose={onClose}>
      <Text>Scan this with the phone’s camera, and follow the steps. Then scan the invite.</Text>
      <QrCode label="Set-up QR code" text={setupUrl} />
      <Text selectable centered variant="code">
        {setupUrl}
      </Text>
      <Text selectable centered variant="small" ink="quiet">
        {`The certificate’s SHA-256 fingerprint is\n${fingerprint.replaceAll(':', ' ')}`}
      </Text>
    </Sheet>
  );
}
