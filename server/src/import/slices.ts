import { byId } from '@warehouse/core/model/by-id';
import type { ImportPlan, PlannedTask } from '@warehouse/core/import/plan-import';
import { MAX_ROWS } from '@warehouse/core/model/fields';
import type { Approvals, ImportResult } from '@warehouse/core/wire/import';
import { slicesOf } from '../slices';
import { layoutOf } from './file-rows';
import type { FileReading } from './file/read-file';
import type { Review } from './review';
import type { SavedChoices } from './saved-choices';
import type { ListPart } from './store-lists';
import type { FileLayoutRow } from './tables';

/** A slice stores about this many lines, codes and tasks. */
const SLICE_WEIGHT = 1_200;

/** A part of an import that is stored in one short transaction. */
export interface Slice extends Omit<ImportPlan, 'errors'> {
  overwrite: boolean;
  approvals: Approvals;
  /** More of a long list, whose task an earlier slice created or updated. */
  parts?: ListPart[];
  /** On the first slice: what belongs to the import as a whole. */
  opening?: { result: Partial<ImportResult>; layouts: FileLayoutRow[]; choices: SavedChoices[] };
}

interface Piece {
  weight: number;
  addTo(slice: Slice): unknown;
}

/** Locations and items come first, since the tasks' lines name them. */
function* piecesOf({ locations, items, tasks }: Review): Generator<Piece> {
  for (const location of locations) {
    yield { weight: location.entry.barcode ? 2 : 1, addTo: (slice) => slice.locations.push(location) };
  }
  for (const item of items) {
    const { barcodes = [], packs = [] } = item.entry;
    yield { weight: 1 + barcodes.length + packs.length, addTo: (slice) => slice.items.push(item) };
  }
  for (const { planned, storedLines, outcome } of tasks) {
    if (outcome) continue;
    const weight = 1 + storedLines + planned.lines.length;
    yield { weight, addTo: (slice) => slice.tasks.push(planned) };
  }
}

/** Leaves out the rows of other slices, of which there can be thousands. */
function approvalsFor(tasks: PlannedTask[], { update, followUp, restore }: Approvals): Approvals {
  const rows = new Set(tasks.flatMap((task) => [task, ...task.lines]).map(({ row }) => row));
  return {
    update: Array.isArray(update) ? update.filter((row) => rows.has(row)) : update,
    followUp: Array.isArray(followUp) ? followUp.filter(({ row }) => rows.has(row)) : followUp,
    restore: Array.isArray(restore) ? restore.filter((row) => rows.has(row)) : restore,
  };
}

/** Cuts an import into slices. There is always at least one. */
export function* slicesFor(
  workspaceId: string,
  review: Review,
  approvals: Approvals,
  file?: FileReading,
): Generator<Slice> {
  const { tasks, errors, overwrite } = review;
  const opening: Slice['opening'] = {
    result: {
      existing: tasks.flatMap(({ outcome }) => outcome ?? []),
      errors: errors.slice(0, MAX_ROWS),
      errorCount: errors.length,
    },
    layouts: file && tasks.length > 0 ? [layoutOf(workspaceId, file)] : [],
    choices: [...byId(file?.toSave ?? []).values()],
  };
  function* allPieces(): Generator<Piece> {
    yield { weight: 0, addTo: (slice) => (slice.opening = opening) };
    yield* piecesOf(review);
  }
  for (const pieces of slicesOf(allPieces(), ({ weight }) => weight, SLICE_WEIGHT)) {
    const slice: Slice = {
      locations: [],
      items: [],
      tasks: [],
      overwrite,
      approvals,
    };
    for (const piece of pieces) piece.addTo(slice);
    yield { ...slice, approvals: approvalsFor(slice.tasks, approvals) };
  }
}
