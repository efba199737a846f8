import { uniformFloat64 } from "pure-rand/distribution/uniformFloat64";
import { mersenne } from "pure-rand/generator/mersenne";

export function createSeededRandom(seed) {
  const generator = mersenne(seed);
  return () => uniformFloat64(generator);
}
