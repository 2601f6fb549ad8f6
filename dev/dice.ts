import {createHash} from 'node:crypto';

export const md5 = (text: string): string =>
  createHash('md5').update(text).digest('hex');

export interface Dice {
  /** A whole number from `min` to `max`, both included. */
  between(min: number, max: number): number;
  chance(share: number): boolean;
  pick<T>(items: readonly T[]): T;
  shuffle<T>(items: readonly T[]): T[];
}

const MODULUS = 2 ** 31 - 1;

/** The same seed always gives the same throws (Park and Miller's generator). */
export function diceOf(seed: string): Dice {
  let state = (parseInt(md5(seed).slice(0, 8), 16) % (MODULUS - 1)) + 1;
  const next = () => (state = (state * 48_271) % MODULUS) / MODULUS;
  const between = (min: number, max: number) =>
    min + Math.floor(next() * (max - min + 1));
  return {
    between,
    chance: share => next() < share,
    pick: items => items[between(0, items.length - 1)]!,
    shuffle: items =>
      items
        .map(item => ({item, order: next()}))
        .sort((a, b) => a.order - b.order)
        .map(({item}) => item),
  };
}
