import { newLine } from '../src/task/add-line';

const CREATED = '2027-01-04T08:00:00.000Z';

export const operator = { uid: 'operator-1', displayName: 'Operator 1', role: 'operator' } as const;
export const otherOperator = { uid: 'operator-2', displayName: 'Operator 2', role: 'operator' } as const;
export const supervisor = { uid: 'supervisor', displayName: 'Supervisor', role: 'supervisor' } as const;

export function makeLocation(code, fields = {}) {
  const position = { zoneOrder: null, aisle: null, bay: null, level: null };
  return { id: `location-${code}`, workspaceId: 'workspace', code, barcode: '', ...position, ...fields };
}

export function makeItem(sku, fields = {}) {
  return {
    id: `item-${sku}`,
    workspaceId: 'workspace',
    sku,
    description: '',
    client: '',
    barcodes: [],
    packs: [],
    serialTracked: false,
    ...fields,
  };
}

/** An open picking task. Line n is `line-n`: 2 of `SKU-n` at `A1-Bn`, unless `lines` says otherwise. */
export function makeTask(lines, fields = {}) {
  const id = fields.id ?? 'task';
  const full = lines.map((line, index) => ({
    ...newLine(
      { id: `line-${index + 1}`, taskId: id, lineNo: index + 1, updatedAt: CREATED },
      { sku: `SKU-${index + 1}`, locationCode: `A1-B${index + 1}`, destinationCode: null, expectedQty: 2 },
    ),
    ...line,
  }));
  const distinct = (key) => [...new Set(full.map((line) => line[key]))].filter(Boolean);
  return {
    id,
    workspaceId: 'workspace',
    type: 'picking',
    reference: 'SO-1001',
    status: 'open',
    assigneeUid: null,
    assigneeName: null,
    createdBy: supervisor.uid,
    createdAt: CREATED,
    startedAt: null,
    completedAt: null,
    exportedAt: null,
    source: 'import',
    number: 1,
    revision: 1,
    lineCount: full.length,
    finishedCount: 0,
    lostRows: [],
    client: '',
    dueAt: null,
    publishedAt: CREATED,
    workedAt: null,
    onHold: false,
    hidesExpected: false,
    exceptionCount: 0,
    followsId: null,
    tote: null,
    details: [],
    links: [],
    takenFrom: [],
    replannedAt: null,
    lines: full,
    items: distinct('sku').map((sku) => makeItem(sku)),
    locations: distinct('locationCode').map((code) => makeLocation(code)),
    ...fields,
  };
}
