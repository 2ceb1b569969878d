import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

/** Choices that replay from a seed. */
export function seededRandom(seed) {
  const generator = xoroshiro128plus(seed);
  // Near seeds start alike until the generator has moved on.
  generator.jump();
  const int = (min, max) => uniformInt(generator, min, max);
  return {
    int,
    chance: (percent) => int(1, 100) <= percent,
    pick: (items) => items[int(0, items.length - 1)],
  };
}
