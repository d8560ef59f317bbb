import { codesOfItem } from '@warehouse/core/catalogue/codes';
import { mergeItem } from '@warehouse/core/catalogue/merge-entry';
import { itemsNamed } from '@warehouse/core/catalogue/named';
import { itemInputSchema, itemKey, itemSchema, type ItemInput } from '@warehouse/core/model/catalogue';
import { CodeIndex } from '@warehouse/core/scan/code-index';
import { itemText } from '@warehouse/core/search/search-text';
import { itemPageSchema } from '@warehouse/core/wire/lookups';
import type { Kind } from './kind';
import type { ItemRow } from './tables';

const { shape } = itemInputSchema;

export const ITEMS: Kind<ItemInput> = {
  name: 'item',
  table: 'items',
  codeField: 'sku',
  // A completed task can be reopened, and then needs its items' barcodes and serial tracking.
  keptBy: ['draft', 'open', 'in_progress', 'completed'],
  schemas: {
    input: itemInputSchema,
    // A program that manages neither clients nor packs leaves them out, and must not erase them by that.
    replacement: itemInputSchema.extend({
      client: shape.client.unwrap().optional(),
      packs: shape.packs.unwrap().optional(),
    }),
    record: itemSchema,
    page: itemPageSchema,
  },
  codeOf: ({ sku }) => sku,
  clientOf: ({ client = '' }) => client,
  keyOf: itemKey,
  codesOf: codesOfItem,
  textOf: itemText,
  fromCode: (sku, client) => ({
    sku,
    client,
    description: '',
    barcodes: [],
    packs: [],
    serialTracked: false,
  }),
  merge: mergeItem,
  finderOf(items, client) {
    const index = new CodeIndex({ items });
    return (reading) => itemsNamed(index, reading, client);
  },
  toRow: (item, changeSeq) => ({
    key: itemKey(item),
    changeSeq,
    ...item,
    barcodes: JSON.stringify(item.barcodes),
    packs: JSON.stringify(item.packs),
    serialTracked: Number(item.serialTracked),
  }),
  fromRow: ({ id, workspaceId, sku, client, description, barcodes, packs, serialTracked }: ItemRow) => ({
    id,
    workspaceId,
    sku,
    client,
    description,
    barcodes: JSON.parse(barcodes),
    packs: JSON.parse(packs),
    serialTracked: serialTracked === 1,
  }),
};
