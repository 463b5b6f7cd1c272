import { listNameEntries, type NameEntry } from './nameIndex';

export interface NameMatch {
  entry: NameEntry;
  /** Edits that turn the query into the whole key; Infinity past the limit. */
  wholeEditCount: number;
  /** Edits that turn the query into the closest prefix of the key. */
  prefixEditCount: number;
}

/** Initials that spell one sound in different languages: Kotonou, Wagadougou, Jibouti. */
const SIMILAR_INITIALS = ['ckq', 'cs', 'sz', 'ouw', 'dj', 'gj', 'ae', 'eiy'];

function listCandidateInitials(query: string): Set<string> {
  const initial = query.charAt(0);
  const similarInitials = SIMILAR_INITIALS.filter((group) => group.includes(initial)).join('');
  // The second letter is the real initial after a stray or transposed first one.
  return new Set(query.slice(0, 2) + similarInitials);
}

/** Returns the next row of the Damerau-Levenshtein matrix `rows`, which has one per key letter. */
function computeNextRow(rows: number[][], key: string, query: string): number[] {
  const rowIndex = rows.length;
  const previousRow = rows[rowIndex - 1] ?? [];
  const letter = key[rowIndex - 1];
  const row = [rowIndex];
  let editCount = rowIndex;
  for (let column = 1; column <= query.length; column++) {
    const substitution = (previousRow[column - 1] ?? 0) + (letter === query[column - 1] ? 0 : 1);
    const isTransposed = letter === query[column - 2] && key[rowIndex - 2] === query[column - 1];
    const transposition = isTransposed ? (rows[rowIndex - 2]?.[column - 2] ?? 0) + 1 : substitution;
    editCount = Math.min(
      substitution,
      transposition,
      editCount + 1,
      (previousRow[column] ?? 0) + 1,
    );
    row.push(editCount);
  }
  return row;
}

function matchEntries(entries: NameEntry[], query: string, maxEditCount: number): NameMatch[] {
  const matches: NameMatch[] = [];
  const rows = [Array.from({ length: query.length + 1 }, (_, column) => column)];
  // The keys are sorted, so each one reuses the rows of the prefix that it shares with the last.
  let computedPrefix = '';
  let isPastLimit = false;
  for (const entry of entries) {
    const { key } = entry;
    while (!key.startsWith(computedPrefix)) {
      computedPrefix = computedPrefix.slice(0, -1);
      rows.pop();
      isPastLimit = false;
    }
    while (!isPastLimit && computedPrefix !== key) {
      const row = computeNextRow(rows, key, query);
      computedPrefix = key.slice(0, rows.length);
      rows.push(row);
      isPastLimit = row.every((editCount) => editCount > maxEditCount);
    }
    if (computedPrefix.length < query.length - maxEditCount) continue;

    const editCounts = rows.map((row) => row[query.length] ?? Infinity);
    const prefixEditCount = Math.min(...editCounts);
    if (prefixEditCount <= maxEditCount) {
      matches.push({ entry, prefixEditCount, wholeEditCount: editCounts[key.length] ?? Infinity });
    }
  }
  return matches;
}

function matchPrefix(query: string): NameMatch[] {
  return listNameEntries(query.charAt(0))
    .filter(({ key }) => key.startsWith(query))
    .map((entry) => ({
      entry,
      prefixEditCount: 0,
      wholeEditCount: entry.key.length - query.length,
    }));
}

/** Finds the keys that start with `query`, a folded text without spaces, within `maxEditCount` edits. */
export function matchNames(query: string, maxEditCount: number): NameMatch[] {
  if (maxEditCount === 0) return matchPrefix(query);
  return [...listCandidateInitials(query)].flatMap((initial) =>
    matchEntries(listNameEntries(initial), query, maxEditCount),
  );
}
