import type { Stock } from '@warehouse/core/loop/list-changes';
import type { ReactNode } from 'react';
import { Row } from '@/components/ui/row';
import { PagedRows } from '../sheets/paged-rows';

export function StockList({ title, stock }: { title: string; stock: readonly Stock[] }): ReactNode {
  return (
    <PagedRows title={title} entries={stock}>
      {({ quantity, sku, locationCode }) => <Row code label={`${quantity} × ${sku}`} detail={locationCode} />}
    </PagedRows>
  );
}
