import { deriveId } from "../../src/models/ids";

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** A Lehmer generator: the same seed gives the same notebook on every platform. */
export class Random {
  private idCount = 0;
  private state: number;

  constructor(private readonly seed: number) {
    this.state = (Math.abs(Math.trunc(seed)) % (MODULUS - 1)) + 1;
  }

  /** Returns an integer from `minimum` to `maximum`, both included. */
  drawInteger(minimum: number, maximum: number): number {
    this.state = (this.state * MULTIPLIER) % MODULUS;
    return minimum + (this.state % (maximum - minimum + 1));
  }

  drawBoolean(probability: number): boolean {
    return this.drawInteger(0, 999) < probability * 1000;
  }

  drawItem<Item>(items: readonly Item[]): Item {
    return getItem(items, this.drawInteger(0, items.length - 1));
  }

  /** Returns `count` different items of `items`, which must be distinct, or all if there are fewer. */
  drawItems<Item>(items: readonly Item[], count: number): Item[] {
    const drawnItems = new Set<Item>();
    while (drawnItems.size < Math.min(count, items.length)) drawnItems.add(this.drawItem(items));
    return [...drawnItems];
  }

  /** Returns a grade from 4.5 to 10 in half points, most often around 8. */
  drawGrade(): number {
    return (
      (9 + this.drawInteger(0, 6) + Math.max(this.drawInteger(0, 5), this.drawInteger(0, 5))) / 2
    );
  }

  createId(): string {
    return deriveId("sample", String(this.seed), String(this.idCount++));
  }
}

/** Returns the item at `index`, starting again from the first after the last. */
export function getItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new RangeError(`No item at index ${index} of ${items.length}.`);
  return item;
}
