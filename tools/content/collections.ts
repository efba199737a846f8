/** Groups items under each of their keys. Unlike an object, a Map accepts the key "constructor". */
export function groupByKeys<Item, Key>(
  items: Iterable<Item>,
  getKeys: (item: Item) => Iterable<Key>,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    for (const key of getKeys(item)) {
      const group = groups.get(key);
      if (group) group.push(item);
      else groups.set(key, [item]);
    }
  }
  return groups;
}

export function getRequired<Key, Value>(map: Map<Key, Value>, key: Key): Value {
  const value = map.get(key);
  if (value === undefined) throw new RangeError(`no value for key "${String(key)}"`);
  return value;
}

export function getRequiredAt<Item>(items: Item[], index: number): Item {
  const item = items[index];
  if (item === undefined) throw new RangeError(`index ${index} exceeds length ${items.length}`);
  return item;
}
