/** Cuts a list wherever two neighbours do not belong together. */
export function splitWhere<T>(items: readonly T[], apart: (a: T, b: T) => boolean) {
  const runs: { first: T; last: T; items: T[] }[] = [];
  for (const item of items) {
    const run = runs.at(-1);
    if (run && !apart(run.last, item)) {
      run.items.push(item);
      run.last = item;
    } else runs.push({ first: item, last: item, items: [item] });
  }
  return runs;
}
