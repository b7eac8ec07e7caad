import { createHash } from 'node:crypto';

export type Some<Item> = readonly [Item, ...Item[]];

/** Choices that look random and depend only on the seed, so every world comes out the same. */
export class Chance {
  private readonly seed: string;
  private draws = 0;

  constructor(...seed: (string | number)[]) {
    this.seed = seed.join('/');
  }

  /** A whole number, with both ends included. */
  between(min: number, max: number): number {
    this.draws += 1;
    const digest = createHash('sha256').update(`${this.seed}/${this.draws}`).digest();
    return min + (digest.readUInt32BE() % (max - min + 1));
  }

  oneIn(times: number): boolean {
    return this.between(1, times) === 1;
  }

  pick<Item>(items: Some<Item>): Item {
    return items[this.between(0, items.length - 1)] ?? items[0];
  }
}
