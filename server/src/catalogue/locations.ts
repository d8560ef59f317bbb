import { codesOfLocation } from '@warehouse/core/catalogue/codes';
import { mergeLocation } from '@warehouse/core/catalogue/merge-entry';
import { locationsNamed } from '@warehouse/core/catalogue/named';
import { positionFromCode } from '@warehouse/core/import/position';
import {
  locationInputSchema,
  locationSchema,
  naturalKey,
  type LocationInput,
} from '@warehouse/core/model/catalogue';
import { CodeIndex } from '@warehouse/core/scan/code-index';
import { locationText } from '@warehouse/core/search/search-text';
import { locationPageSchema } from '@warehouse/core/wire/lookups';
import type { Kind } from './kind';
import type { LocationRow } from './tables';

export const LOCATIONS: Kind<LocationInput> = {
  name: 'location',
  table: 'locations',
  codeField: 'code',
  keptBy: ['draft', 'open', 'in_progress'],
  schemas: {
    input: locationInputSchema,
    replacement: locationInputSchema,
    record: locationSchema,
    page: locationPageSchema,
  },
  codeOf: ({ code }) => code,
  clientOf: () => '',
  keyOf: ({ code }) => naturalKey(code),
  codesOf: codesOfLocation,
  textOf: locationText,
  fromCode: (code) => ({ code, barcode: '', ...positionFromCode(code) }),
  merge: mergeLocation,
  finderOf(locations) {
    const index = new CodeIndex({ locations });
    return (reading) => locationsNamed(index, reading);
  },
  toRow: (location, changeSeq) => ({
    key: naturalKey(location.code),
    changeSeq,
    ...location,
  }),
  fromRow: ({ id, workspaceId, code, zoneOrder, aisle, bay, level, barcode }: LocationRow) => ({
    id,
    workspaceId,
    code,
    zoneOrder,
    aisle,
    bay,
    level,
    barcode,
  }),
};
