const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** The Park-Miller generator: the same `seed` (1 or more) gives the same sequence. */
export class SeededRandom {
  constructor(private state: number) {}

  /** Returns a number between 0 and 1, both exclusive. */
  private getFraction(): number {
    this.state = (this.state * MULTIPLIER) % MODULUS;
    return this.state / MODULUS;
  }

  /** Returns an integer from `minimum` to `maximum`, both inclusive. */
  getInteger(minimum: number, maximum: number): number {
    return minimum + Math.floor(this.getFraction() * (maximum - minimum + 1));
  }

  getBoolean(probability: number): boolean {
    return this.getFraction() < probability;
  }

  pickElement<T>(elements: readonly T[]): T {
    const element = elements[this.getInteger(0, elements.length - 1)];
    if (element === undefined) throw new Error('elements must not be empty');
    return element;
  }
}
