// The index keeps one flat array per field, addressed by a row's slot. An
// object per album would take several times the memory, and be slow to scan.

/** Gives each key a slot: 0, 1, 2 and so on, in order of arrival. */
export class Slots<Key> {
  private readonly keys: Key[] = [];
  private readonly slots = new Map<Key, number>();

  get count(): number {
    return this.keys.length;
  }

  find(key: Key): number | undefined {
    return this.slots.get(key);
  }

  claim(key: Key): number {
    let slot = this.slots.get(key);
    if (slot === undefined) {
      slot = this.keys.push(key) - 1;
      this.slots.set(key, slot);
    }
    return slot;
  }

  keyAt(slot: number): Key {
    return this.keys[slot]!;
  }
}

const GROWTH = 1.25;

/** One integer per slot; 0 until it is set. */
export class Column {
  private values = new Int32Array(0);

  get(slot: number): number {
    return this.values[slot] ?? 0;
  }

  set(slot: number, value: number): void {
    if (slot >= this.values.length) {
      const grown = new Int32Array(Math.ceil((slot + 1) * GROWTH));
      grown.set(this.values);
      this.values = grown;
    }
    this.values[slot] = value;
  }

  max(): number {
    return this.values.reduce((most, value) => Math.max(most, value), 0);
  }
}

/** One short list of integers per slot, all laid end to end. */
export class ListColumn {
  private readonly items = new Column();
  private readonly starts = new Column();
  private readonly lengths = new Column();
  private end = 0;

  getLength(slot: number): number {
    return this.lengths.get(slot);
  }

  get(slot: number): number[] {
    const start = this.starts.get(slot);
    const list = new Array<number>(this.lengths.get(slot));
    for (let i = 0; i < list.length; i++) {
      list[i] = this.items.get(start + i);
    }
    return list;
  }

  /** Visits the items of the lists at `slots`, without copying each list to an array. */
  forEachItem(
    slots: number[],
    visitItem: (slot: number, item: number) => void,
  ): void {
    for (const slot of slots) {
      const start = this.starts.get(slot);
      const end = start + this.lengths.get(slot);
      for (let index = start; index < end; index++) {
        visitItem(slot, this.items.get(index));
      }
    }
  }

  set(slot: number, list: number[]): void {
    if (list.length > this.lengths.get(slot)) {
      this.starts.set(slot, this.end);
      this.end += list.length;
    }
    const start = this.starts.get(slot);
    this.lengths.set(slot, list.length);
    list.forEach((item, i) => this.items.set(start + i, item));
  }
}
