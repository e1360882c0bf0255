/** Counts code points, as SQLite's `length` does, so that an emoji counts once, not twice. */
export function countCharacters(text: string): number {
  return [...text].length;
}

/** Trims `text` and replaces pasted line breaks and other control characters with a space. */
export function normalizeLine(text: string): string {
  return text.replace(/[\u0000-\u001f\u007f]+/g, ' ').trim();
}

/** Returns "name copy" or "name copy 2", shortened to `maxLength` and not in `existingNames`. */
export function getCopyName(name: string, existingNames: string[], maxLength: number): string {
  const baseCharacters = [...name.replace(/ copy( \d+)?$/, '')];
  for (let copyNumber = 1; ; copyNumber++) {
    const suffix = copyNumber === 1 ? ' copy' : ` copy ${copyNumber}`;
    const base = baseCharacters
      .slice(0, maxLength - suffix.length)
      .join('')
      .trimEnd();
    if (!existingNames.includes(base + suffix)) return base + suffix;
  }
}

/** Orders by code unit, which matches SQLite's default collation for ids and timestamps. */
export function compareText(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

const MAX_LISTED_ITEM_COUNT = 3;

/** Joins `items` with commas. A long list ends with the count of the rest. */
export function formatList(items: string[]): string {
  const hiddenCount = items.length - MAX_LISTED_ITEM_COUNT;
  const listedItems = items.slice(0, MAX_LISTED_ITEM_COUNT).join(', ');
  return hiddenCount > 0 ? `${listedItems} and ${hiddenCount} more` : listedItems;
}
