import { matchSorter, rankings } from 'match-sorter';

interface Searchable {
  name: string;
  aliases?: readonly string[];
}

const WORD_SEPARATOR = /[\s\-'’,.]+/;

/**
 * The items whose name or aliases contain every word of `query`, ignoring case, accents and word
 * order. Matches of the whole phrase come first, and equal matches keep their order in `items`.
 */
export function searchByName<T extends Searchable>(items: readonly T[], query: string): T[] {
  const words = query.split(WORD_SEPARATOR).filter((word) => word !== '');
  const wordMatches = words.reduceRight((matches, word) => matchText(matches, word), [...items]);
  if (words.length < 2) return wordMatches;

  const phraseMatches = matchText(wordMatches, words.join(' '));
  return [...new Set([...phraseMatches, ...wordMatches])];
}

function matchText<T extends Searchable>(items: readonly T[], text: string): T[] {
  return matchSorter(items, text, {
    // `maxRanking` excludes CASE_SENSITIVE_EQUAL, so the order is independent of `text`'s case.
    keys: [
      { key: 'name', maxRanking: rankings.EQUAL },
      { key: 'aliases', maxRanking: rankings.EQUAL },
    ],
    threshold: rankings.CONTAINS,
    baseSort: (a, b) => a.index - b.index,
  });
}
