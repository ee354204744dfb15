import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

export class SeededRandom {
  private readonly generator: ReturnType<typeof mersenne>;

  constructor(seed: number) {
    this.generator = mersenne(seed);
  }

  /** Returns a number in [0, 1). */
  getNumber(): number {
    return uniformFloat64(this.generator);
  }

  /** Both bounds are inclusive. */
  getInteger(min: number, max: number): number {
    return uniformInt(this.generator, min, max);
  }
}
