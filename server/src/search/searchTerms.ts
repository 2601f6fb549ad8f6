import {foldName} from '../catalogue/foldName';

const MAX_TERM_LENGTH = 64;
const KATAKANA_OFFSET = 'ア'.charCodeAt(0) - 'あ'.charCodeAt(0);
// Japanese has no spaces, so a change of script starts a word too.
const WORD = /\p{sc=Han}+|\p{scx=Hiragana}+|[^ \p{sc=Han}\p{scx=Hiragana}]+/gu;

export interface Term {
  text: string;
  isWholeName: boolean;
}

// A Japanese keyboard shows hiragana until the word is converted.
const toHiragana = (text: string) =>
  text.replace(/[ァ-ヶ]/g, kana =>
    String.fromCharCode(kana.charCodeAt(0) - KATAKANA_OFFSET),
  );

const wordsOf = (text: string): string[] =>
  toHiragana(foldName(text)).match(WORD) ?? [];

// With no spaces left, "AC/DC", "ac dc" and "acdc" are the same.
const runTogether = (words: string[]) =>
  [...words.join('')].slice(0, MAX_TERM_LENGTH).join('');

/** A query finds the artists who have a term that starts with this. */
export const prefixOf = (query: string): string => runTogether(wordsOf(query));

/** The name from each of its words onward, with and without its "and". */
export function termsOf(name: string): Term[] {
  const words = wordsOf(name);
  const terms = new Map<string, Term>();
  for (const spelling of [words, words.filter(word => word !== 'and')]) {
    const afterArticle = spelling[0] === 'the' ? 1 : 0;
    for (const start of spelling.keys()) {
      const text = runTogether(spelling.slice(start));
      if (!terms.has(text)) {
        terms.set(text, {text, isWholeName: start <= afterArticle});
      }
    }
  }
  return [...terms.values()];
}
