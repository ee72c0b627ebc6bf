import { withPlainDigits } from './text';

// Letters that Unicode does not split into a base and an accent.
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ς: 'σ',
};

/** Text without case, accents, spaces or punctuation. */
export const searchKey = (text: string) =>
  withPlainDigits(text)
    .toLowerCase()
    .normalize('NFD')
    .replace(/[^\p{L}\p{N}]/gu, '')
    .replace(/[^a-z0-9]/g, (letter) => PLAIN_LETTERS[letter] ?? letter);

export const searchWords = (query: string) =>
  query
    .split(/[\s,]+/)
    .map(searchKey)
    .filter(Boolean);

/** The items whose text holds every word of the query, in any order. */
export function matching<T>(items: T[], query: string, textOf: (item: T) => string): T[] {
  const words = searchWords(query);
  return items.filter((item) => {
    const key = searchKey(textOf(item));
    return words.every((word) => key.includes(word));
  });
}

/** House numbers and the like, which a good match holds whole: the 1 of "LS10" is no number 1. */
export const numbersIn = (text: string) => searchWords(text).filter((word) => /\d/.test(word));
