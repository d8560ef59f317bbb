/** Like `Map.groupBy`, which Hermes and Node 20 lack. The groups come in the order of their first members. */
export function groupsOf<T>(all: readonly T[], keyOfOne: (one: T) => unknown): T[][] {
  const groups = new Map<unknown, T[]>();
  for (const one of all) groups.set(keyOfOne(one), [...(groups.get(keyOfOne(one)) ?? []), one]);
  return [...groups.values()];
}
