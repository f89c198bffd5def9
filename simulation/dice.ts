import { xoroshiro128plus, type RandomGenerator } from 'pure-rand';

const STEPS = 2 ** 24;

/** The one source of chance in a run. */
export class Dice {
  private readonly generator: RandomGenerator;

  constructor(seed: number) {
    this.generator = xoroshiro128plus(seed);
    // Neighbouring seeds start out alike.
    this.generator.unsafeJump?.();
  }

  between(least: number, most: number): number {
    return least + Math.floor((this.bits() / STEPS) * (most - least + 1));
  }

  chance(probability: number): boolean {
    return this.bits() < probability * STEPS;
  }

  pick<Item>(items: readonly [Item, ...Item[]]): Item;
  pick<Item>(items: readonly Item[]): Item | undefined;
  pick<Item>(items: readonly Item[]): Item | undefined {
    return items[this.between(0, items.length - 1)];
  }

  readonly uuid = (): string => {
    const hex = (digits: number): string =>
      this.bits().toString(16).padStart(6, '0').slice(0, digits);
    return `${hex(4)}${hex(4)}-${hex(4)}-4${hex(3)}-8${hex(3)}-${hex(6)}${hex(6)}`;
  };

  private bits(): number {
    return this.generator.unsafeNext() >>> 8;
  }
}
