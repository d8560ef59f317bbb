import { positionFromCode } from '@warehouse/core/import/position';
import { locationInputSchema, locationSchema, type LocationInput } from '@warehouse/core/model/catalogue';
import { codeKey } from '@warehouse/core/model/fields';
import { locationCodes } from '@warehouse/core/scan/matching';
import { locationPageSchema } from '@warehouse/core/wire/lookups';
import type { Kind } from './kind';
import type { LocationRow } from './tables';
import { searchText } from '../search/text';
import { UNFINISHED } from '../tasks/store';

export const LOCATIONS: Kind<LocationInput> = {
  name: 'location',
  table: 'locations',
  codeField: 'code',
  links: ['locationId', 'destinationId'],
  keptBy: UNFINISHED,
  schemas: { input: locationInputSchema, record: locationSchema, page: locationPageSchema },
  codeOf: ({ code }) => code,
  fromCode: (code) => ({ code, barcode: '', ...positionFromCode(code) }),
  toRow: (location) => ({
    key: codeKey(location.code),
    searchText: searchText(locationCodes(location)),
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
