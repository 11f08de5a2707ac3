import { createHash } from 'node:crypto';

/** A repeatable source of choices. */
export class SeededRandom {
  private drawCount = 0;

  constructor(private readonly seed: number) {}

  drawFraction(): number {
    this.drawCount += 1;
    const digest = createHash('sha256').update(`${this.seed}:${this.drawCount}`).digest();
    return digest.readUInt32BE() / 2 ** 32;
  }

  drawBoolean(probability: number): boolean {
    return this.drawFraction() < probability;
  }

  shuffleEntries<Entry>(entries: readonly Entry[]): Entry[] {
    const rankedEntries = entries.map((entry) => ({ entry, rank: this.drawFraction() }));
    return rankedEntries
      .sort((first, second) => first.rank - second.rank)
      .map(({ entry }) => entry);
  }

  pickEntry<Entry>(entries: readonly Entry[]): Entry | undefined {
    return entries[Math.floor(this.drawFraction() * entries.length)];
  }
}
