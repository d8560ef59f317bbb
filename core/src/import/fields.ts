import type { ImportField } from '../wire/import';

export const FIELD_LABELS: Record<ImportField, string> = {
  type: 'Type',
  reference: 'Reference',
  sku: 'SKU',
  location: 'Location',
  qty: 'Quantity',
  destination: 'Destination',
  description: 'Description',
  barcode: 'Barcode',
  serialTracked: 'Serial tracked',
  zoneOrder: 'Zone order',
  aisle: 'Aisle',
  bay: 'Bay',
  level: 'Level',
};

export const IMPORT_FIELDS = Object.keys(FIELD_LABELS) as ImportField[];
