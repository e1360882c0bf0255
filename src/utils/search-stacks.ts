import type { Part, StackSummary } from '../types/model';

export interface StackMatch {
  summary: StackSummary;
  /** A part that the query names, if the stack's own name does not match all of the query. */
  matchingPart?: Part;
}

/** Removes case, Latin accents, width differences and the keyboard's typographic quotes. */
function normalizeForSearch(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .toLowerCase();
}

/** Returns the stacks in which every word of `query` occurs in the stack's name or a part's. */
export function searchStacks(summaries: StackSummary[], query: string): StackMatch[] {
  const words = normalizeForSearch(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return summaries.map((summary) => ({ summary }));

  return summaries.flatMap((summary) => {
    const stackName = normalizeForSearch(summary.stack.name);
    const remainingWords = words.filter((word) => !stackName.includes(word));
    if (remainingWords.length === 0) return [{ summary }];

    const partNames = summary.parts.map(({ name }) => normalizeForSearch(name));
    const findPartIndex = (terms: string[]): number =>
      partNames.findIndex((name) => terms.every((term) => name.includes(term)));
    if (remainingWords.some((word) => findPartIndex([word]) === -1)) return [];
    const matchingPart =
      summary.parts[findPartIndex(remainingWords)] ??
      summary.parts[findPartIndex(remainingWords.slice(0, 1))];
    return [{ summary, matchingPart }];
  });
}
