import { itemInputSchema, itemSchema, type ItemInput } from '@warehouse/core/model/catalogue';
import { codeKey } from '@warehouse/core/model/fields';
import { TASK_STATUSES } from '@warehouse/core/model/task';
import { itemCodes } from '@warehouse/core/scan/matching';
import { itemPageSchema } from '@warehouse/core/wire/lookups';
import type { Kind } from './kind';
import type { ItemRow } from './tables';
import { searchText } from '../search/text';

export const ITEMS: Kind<ItemInput> = {
  name: 'item',
  table: 'items',
  codeField: 'sku',
  links: ['itemId'],
  // A completed task can be reopened, and then needs its items' barcodes and serial tracking.
  keptBy: TASK_STATUSES.filter((status) => status !== 'cancelled'),
  schemas: { input: itemInputSchema, record: itemSchema, page: itemPageSchema },
  codeOf: ({ sku }) => sku,
  fromCode: (sku) => ({ sku, description: '', client: '', barcodes: [], packs: [], serialTracked: false }),
  toRow: (item) => ({
    key: codeKey(item.sku),
    searchText: searchText([item.description], itemCodes(item)),
    ...item,
    barcodes: JSON.stringify(item.barcodes),
    packs: JSON.stringify(item.packs),
    serialTracked: Number(item.serialTracked),
  }),
  fromRow: ({ id, workspaceId, sku, client, description, barcodes, packs, serialTracked }: ItemRow) => ({
    id,
    workspaceId,
    sku,
    description,
    client,
    barcodes: JSON.parse(barcodes),
    packs: JSON.parse(packs),
    serialTracked: serialTracked === 1,
  }),
};
