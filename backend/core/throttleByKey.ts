/** Sends an item at once after a quiet spell for its key, and otherwise with the next batch. */
export function throttleByKey<Item>(gapMs: number, send: (key: string, items: Item[]) => void) {
  const held = new Map<string, Item[]>();

  function release(key: string, items = held.get(key)) {
    if (!items?.length) return void held.delete(key);
    held.set(key, []);
    setTimeout(release, gapMs, key).unref();
    send(key, items);
  }

  return (key: string, item: Item) => void (held.get(key)?.push(item) ?? release(key, [item]));
}
