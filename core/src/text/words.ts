const grouped = new Intl.NumberFormat('en');

/** "1 line", "3,584 tasks". */
export function counted(count: number, noun: string): string {
  return `${grouped.format(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** "SO-1, SO-2, SO-3 and 4 more". */
export function firstFew(names: readonly string[]): string {
  const more = names.length - 3;
  return names.slice(0, 3).join(', ') + (more > 0 ? ` and ${grouped.format(more)} more` : '');
}

export function messageOf(failure: unknown): string {
  return failure instanceof Error ? failure.message : String(failure);
}
