import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { counted } from '@warehouse/core/text/words';
import { MAX_CLASHES } from '@warehouse/core/wire/catalogue';
import { useState, type ReactNode } from 'react';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useSignedIn } from '@/context/session-context';
import { useKeepFresh } from '@/hooks/use-keep-fresh';
import { codeOf, type CatalogueRecord } from './use-records';

/** Lists the barcodes that several items or locations share. It shows nothing when there are none. */
export function Clashes(): ReactNode {
  const { api } = useSignedIn();
  const { navigate } = useNavigation();
  const [open, setOpen] = useState(false);
  const { data: clashes = [], refetch } = useQuery({
    queryKey: ['clashes'],
    queryFn: () => api.listClashes(),
  });
  useKeepFresh(refetch);
  if (clashes.length === 0) return null;

  const title = `${counted(clashes.length, 'shared barcode')}${clashes.length < MAX_CLASHES ? '' : ' or more'}`;
  const edit = (record: CatalogueRecord): void => {
    setOpen(false);
    if ('sku' in record) navigate('ItemEditor', { item: record });
    else navigate('LocationEditor', { location: record });
  };
  return (
    <>
      <Section>
        <Row
          icon="warning"
          tone="caution"
          label={title}
          detail="A shared barcode verifies nothing"
          onPress={() => setOpen(true)}
        />
      </Section>
      {open && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          <Text>Open the one that has the barcode by mistake, and remove it there.</Text>
          {clashes.map(({ code, items, locations }, index) => (
            <Section key={index} title={code}>
              {[...items, ...locations].map((record) => (
                <Row
                  key={record.id}
                  code
                  icon={'sku' in record ? 'cube' : 'location'}
                  label={codeOf(record)}
                  detail={'sku' in record ? record.description : undefined}
                  onPress={() => edit(record)}
                />
              ))}
            </Section>
          ))}
        </Sheet>
      )}
    </>
  );
}
