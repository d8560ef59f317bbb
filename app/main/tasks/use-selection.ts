import { useState } from 'react';

export interface Selection {
  /** Null while the list is not selecting. */
  ids: ReadonlySet<string> | null;
  set(ids: readonly string[] | null): void;
  toggle(id: string): void;
}

export function useSelection(): Selection {
  const [ids, setIds] = useState<ReadonlySet<string> | null>(null);
  return {
    ids,
    set: (given) => setIds(given && new Set(given)),
    toggle: (id) =>
      setIds((before) => {
        const after = new Set(before);
        return after.delete(id) ? after : after.add(id);
      }),
  };
}
