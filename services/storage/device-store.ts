import { asyncStore } from './async-store';
import type { KeyValueStore } from './key-value-store';
import { splitLongValues } from './split-long-values';

/** Android stores a value of any size, but cannot read back one over 2 MB. A character takes up to 3 bytes. */
const MAX_VALUE_LENGTH = 500_000;

export const deviceStore: KeyValueStore = splitLongValues(asyncStore, MAX_VALUE_LENGTH);

/** For the catalogue and the log of sent work. A phone's one store has room for them. */
export const bulkStore: KeyValueStore = deviceStore;
