// Letters whose marks Unicode does not separate from them.
const PLAIN_LETTERS = new Map(
  Object.entries({
    ß: 'ss',
    æ: 'ae',
    œ: 'oe',
    ø: 'o',
    đ: 'd',
    ð: 'd',
    þ: 'th',
    ł: 'l',
    ı: 'i',
    ħ: 'h',
    ς: 'σ',
  }),
);
const SHORT_WORDS = new Map(
  Object.entries({ saint: 'st', sankt: 'st', sainte: 'ste', mount: 'mt', fort: 'ft' }),
);

/** The words of a place name without case, accents or punctuation. */
export const foldedWords = (name: string): string[] =>
  name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replace(/[ßæœøđðþłıħς]/g, (letter) => PLAIN_LETTERS.get(letter) ?? letter)
    .match(/[\p{Ll}\p{Lo}\p{N}]+/gu)
    ?.map((word) => SHORT_WORDS.get(word) ?? word) ?? [];

/** Spaces go too, so that "St John's", "st johns" and "Saint-John’s" meet. */
export const fold = (name: string): string => foldedWords(name).join('');
