import { v4 } from 'uuid';

/** The Park-Miller generator: the same seed gives the same values on every platform. */
export class Random {
  constructor(private state: number) {}

  /** Returns a number in [0, 1). */
  nextFraction(): number {
    this.state = (this.state * 48_271) % 2_147_483_647;
    return this.state / 2_147_483_647;
  }

  /** Both bounds are inclusive. */
  nextInteger(min: number, max: number): number {
    return min + Math.floor(this.nextFraction() * (max - min + 1));
  }

  nextBoolean(probability: number): boolean {
    return this.nextFraction() < probability;
  }

  nextId(): string {
    return v4({ random: new Uint8Array(16).map(() => this.nextInteger(0, 255)) });
  }

  pickUniform<Item>(items: readonly Item[]): Item {
    return items[this.nextInteger(0, items.length - 1)]!;
  }

  /** An item's probability is about inversely proportional to its rank, as with words in text. */
  pickZipf<Item>(items: readonly Item[]): Item {
    return items[Math.floor((items.length + 1) ** this.nextFraction()) - 1]!;
  }
}
