/** A seeded source of chance, so that every copy of the backend makes the same show. */
export class Random {
  constructor(private state: number) {}

  /** From 0 up to 1, by the Park-Miller generator. */
  next(): number {
    this.state = (this.state * 48_271) % 2_147_483_647;
    return this.state / 2_147_483_647;
  }

  between(low: number, high: number): number {
    return low + this.next() * (high - low);
  }

  below(limit: number): number {
    return Math.floor(this.next() * limit);
  }

  chance(share: number): boolean {
    return this.next() < share;
  }

  pick<T>(choices: readonly T[]): T {
    const choice = choices[this.below(choices.length)];
    if (choice === undefined) {
      throw new RangeError("There is nothing to pick from");
    }
    return choice;
  }

  /** Deals every card once before any comes again, which spreads choices more evenly than picks. */
  deck<T>(cards: readonly T[]): () => T {
    let left: T[] = [];
    return () => {
      left = left.length > 0 ? left : [...cards];
      const card = this.pick(left);
      left.splice(left.indexOf(card), 1);
      return card;
    };
  }
}
