/** What people type for the characters that Unicode does not decompose. */
const TYPED_AS: Record<string, string> = {
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ß: 'ss',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
  ʼ: "'",
  ʻ: "'",
  $: 's',
  '&': ' and ',
};

// In other scripts, such as kana or Thai, a mark makes a different letter.
const ACCENTS =
  /(?<=^|[^\p{L}\p{M}]|[\p{sc=Latin}\p{sc=Greek}\p{sc=Cyrillic}\p{sc=Hebrew}\p{sc=Arabic}])\p{M}+/gu;
// "Man's" and "we're" are one word; "L'Impératrice" is two.
const APOSTROPHE_IN_WORD = /['’‘`](?=\p{L}{1,2}(?!\p{L}))/gu;

/**
 * A name or title without its case, accents, width and punctuation.
 * One made only of symbols, such as "!!!", keeps them.
 */
export function foldName(name: string): string {
  const plain = name
    .replace(/[™®\p{Cf}]/gu, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .normalize('NFC');
  const words = plain
    .replace(/[^a-z ]/gu, character => TYPED_AS[character] ?? character)
    .replaceAll(' + ', ' and ')
    .replace(/(?<=[a-z])!(?=[a-z])/g, 'i')
    .replace(APOSTROPHE_IN_WORD, '')
    .match(/[\p{L}\p{M}\p{N}]+/gu);
  return (words ?? plain.match(/[\p{P}\p{S}]+/gu) ?? []).join(' ');
}
