/** A sorted copy. Strings compare by code unit, which suits instants and ids in any locale. */
export function sortedBy<T>(items: Iterable<T>, keyOf: (item: T) => string | number): T[] {
  return [...items].sort((a, b) => {
    const [keyA, keyB] = [keyOf(a), keyOf(b)];
    return keyA < keyB ? -1 : keyA > keyB ? 1 : 0;
  });
}

export function where<T>(table: ReadonlyMap<string, T>, test: (record: T) => boolean): T[] {
  return [...table.values()].filter(test);
}
