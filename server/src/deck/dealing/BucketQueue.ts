const END_OF_LIST = -1;

/** A priority queue of integers, with a linked list for each level from 0 to `maxLevel`. */
export class BucketQueue {
  private readonly heads: Int32Array;
  private readonly items: number[] = [];
  private readonly next: number[] = [];
  /** Every level above this is empty. */
  private topLevel = 0;

  constructor(maxLevel: number) {
    this.heads = new Int32Array(maxLevel + 1).fill(END_OF_LIST);
  }

  addItem(item: number, level: number): void {
    this.next.push(this.heads[level]!);
    this.heads[level] = this.items.push(item) - 1;
    this.topLevel = Math.max(this.topLevel, level);
  }

  /** Removes and yields the items of each level above `level`, highest first. */
  *drainAbove(level: number): Generator<number[]> {
    while (this.topLevel > level) {
      yield this.removeTopBucket();
    }
  }

  private removeTopBucket(): number[] {
    const {heads, items, next} = this;
    const bucket = [];
    for (
      let index = heads[this.topLevel]!;
      index !== END_OF_LIST;
      index = next[index]!
    ) {
      bucket.push(items[index]!);
    }
    heads[this.topLevel] = END_OF_LIST;
    while (heads[this.topLevel] === END_OF_LIST && this.topLevel > 0) {
      this.topLevel--;
    }
    return bucket;
  }
}
