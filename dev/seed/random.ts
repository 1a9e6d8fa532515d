import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import { uniformInt } from 'pure-rand/distribution/uniformInt';

/** A seeded generator, so that demo data and benchmarks are repeatable. */
export function createRandom(seed: number) {
  const generator = xoroshiro128plus(seed);
  generator.jump();
  const getInteger = (minimum: number, maximum: number) => uniformInt(generator, minimum, maximum);
  const getElement = <T>(elements: readonly T[]) =>
    elements[getInteger(0, elements.length - 1)] as T;
  return { getInteger, getElement };
}

export type Random = ReturnType<typeof createRandom>;
