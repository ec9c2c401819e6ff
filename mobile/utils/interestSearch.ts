import { INTERESTS, type Interest } from '@second-take/contract';

const CATEGORIES = [...new Set(INTERESTS.map(({ category }) => category))];

/** Removes case, accents, spaces and punctuation, so that "Sci fi" matches "Sci-fi". */
const normalizeText = (text: string) =>
  text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|[\s'’.,&-]/g, '');

/** Matches `query` against labels, emoji and category names. Categories without a match are omitted. */
export function searchInterests(query: string): { category: string; interests: Interest[] }[] {
  const normalizedQuery = normalizeText(query);
  const matches = INTERESTS.filter(({ label, emoji, category }) =>
    [label, emoji, category].some((text) => normalizeText(text).includes(normalizedQuery)),
  );
  return CATEGORIES.map((category) => ({
    category,
    interests: matches.filter((interest) => interest.category === category),
  })).filter(({ interests }) => interests.length > 0);
}
