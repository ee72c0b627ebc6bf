import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

/** Random numbers that are the same for the same seed. */
export function seededChance(seed: number) {
  const generator = mersenne(seed);
  const between = (least: number, most: number) =>
    least + (most - least) * uniformFloat64(generator);
  return {
    between,
    happens: (probability: number) => between(0, 1) < probability,
    normal: () => Math.sqrt(-2 * Math.log(1 - between(0, 1))) * Math.cos(between(0, 2 * Math.PI)),
  };
}
