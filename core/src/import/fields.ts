import type { ImportField } from '../wire/import';
import type { FileKind } from '../wire/import-preview';

export const FIELD_LABELS: Record<ImportField, string> = {
  type: 'Type',
  reference: 'Reference',
  sku: 'SKU',
  location: 'Location',
  qty: 'Quantity',
  destination: 'Destination',
  lot: 'Lot',
  status: 'Status',
  due: 'Due',
  client: 'Client',
  description: 'Description',
  barcode: 'Barcode',
  caseBarcode: 'Case barcode',
  caseQty: 'Case quantity',
  serialTracked: 'Serial tracked',
  zoneOrder: 'Zone order',
  aisle: 'Aisle',
  bay: 'Bay',
  level: 'Level',
  sequence: 'Sequence',
};

export const IMPORT_FIELDS = Object.keys(FIELD_LABELS) as ImportField[];

export const FIELDS_OF: Record<FileKind, ImportField[]> = {
  // In a file of orders, a column called Sequence numbers the lines and not the bins.
  tasks: IMPORT_FIELDS.filter((field) => field !== 'sequence'),
  items: ['sku', 'client', 'description', 'barcode', 'caseBarcode', 'caseQty', 'serialTracked'],
  locations: ['location', 'barcode', 'zoneOrder', 'aisle', 'bay', 'level', 'sequence'],
};
