import { sumBy } from "es-toolkit/math/sumBy";

/** Returns a number in [0, 1). */
export type RandomSource = () => number;

export function shuffle<Item>(items: readonly Item[], getRandom: RandomSource): Item[] {
  const keyedItems = items.map((item) => ({ item, key: getRandom() }));
  return keyedItems.sort((first, second) => first.key - second.key).map(({ item }) => item);
}

/** Undefined when `items` is empty. */
export function pickWeighted<Item>(
  items: readonly Item[],
  getWeight: (item: Item) => number,
  getRandom: RandomSource,
): Item | undefined {
  let remainingWeight = getRandom() * sumBy(items, getWeight);
  return items.find((item) => {
    remainingWeight -= getWeight(item);
    return remainingWeight < 0;
  });
}
