import type { Category } from '@turnabout/shared';
import { sql } from 'drizzle-orm';
import { containing } from '../db/containing';
import { given } from '../db/given';
import { apps, searchKeysOf } from '../db/schema';

// These follow `search_keys` in the first migration, which makes the keys that are asked for here.
const KEY_LENGTH = 6;
const FORGIVEN_NAME_LENGTH = { min: 4, max: 30 };
const ANY_LETTER = '.';

/** A shorter word starts so many keys that it is quicker to check on what the others find. */
const TELLING_LENGTH = 3;

const FORGIVABLE = /^(?=.*\p{L})[\p{L}\p{M}\p{N}]+$/u;

const patterns = given('patterns', 'text[]');

/** A typo leaves one half of its word whole. Asking that first spares most apps the slow patterns. */
const mayBeClose = sql`(${apps.searchNames} like any (${given('halves', 'text[]')})
  or ${apps.searchText} like all (${patterns}))`;

/** How an app can answer a search: it holds every word, or a name is one typo from those it lacks. */
export const MATCHES = {
  exact: sql`${apps.searchText} like all (${patterns})`,
  close: sql`${mayBeClose} and not exists (
    select from unnest(${patterns}, ${given('spellings', 'text[]')}) as word (pattern, spelling)
    where (${apps.searchText} like pattern or ${apps.searchNames} ~ spelling) is not true
  )`,
};
export type Match = keyof typeof MATCHES;

/** True of every match and of little else. Unlike `MATCHES`, it is answered from an index. */
export const hasSearchKeys = sql`${searchKeysOf(apps)} @@ ${given('keys', 'tsquery')}`;

/**
 * A separate index condition from `hasSearchKeys`. Given both in one `tsquery`, the GIN scan
 * evaluates it for every app in the category.
 */
export const hasCategoryKey = sql`${searchKeysOf(apps)} @@ ${given('categoryKey', 'tsquery')}`;

/** Fills the placeholders above. */
export function searchValues(words: string[], match: Match, category?: Category) {
  const spellingsOf = (word: string) => (match === 'close' ? oneTypoAway(word) : []);
  const longest = Math.max(...words.map(lengthOf));
  const telling = words.filter((word) => lengthOf(word) >= Math.min(TELLING_LENGTH, longest));
  const wordKeys = telling
    .map((word) => [keysWithin(word), ...spellingsOf(word).map((name) => quote(` ${name}`))])
    .map((choices) => `(${choices.join(' | ')})`);
  return {
    patterns: words.map(containing),
    halves: words.flatMap(halvesOf).map(containing),
    spellings: words
      .map(spellingsOf)
      .map((spellings) =>
        spellings.length > 0 ? `(?:^| )(?:${spellings.join('|')})(?: |$)` : null,
      ),
    keys: wordKeys.join(' & '),
    categoryKey: category && quote(`  ${category}`),
  };
}

const lengthOf = (word: string) => Array.from(word).length;

/** The middle letter is in neither, since swapping it would spoil both. */
function halvesOf(word: string): string[] {
  const letters = Array.from(word);
  const middle = Math.floor(letters.length / 2);
  return [letters.slice(0, middle).join(''), letters.slice(middle + 1).join('')];
}

const quote = (key: string) => `'${key.replace(/[\\']/g, '$&$&')}'`;

/** The keys of any text that holds this word. */
function keysWithin(word: string): string {
  const letters = Array.from(word);
  if (letters.length < KEY_LENGTH) return `${quote(word)}:*`;
  return letters
    .slice(KEY_LENGTH - 1)
    .map((_, at) => quote(letters.slice(at, at + KEY_LENGTH).join('')))
    .join(' & ');
}

/** What was meant if one letter is wrong, missing, extra or swapped with the next. */
function oneTypoAway(word: string): string[] {
  if (!FORGIVABLE.test(word)) return [];
  const letters = Array.from(word);
  const spellings = letters.flatMap((letter, at) => {
    const spell = (dropped: number, ...added: string[]) =>
      [...letters.slice(0, at), ...added, ...letters.slice(at + dropped)].join('');
    return [
      spell(1, ANY_LETTER),
      spell(0, ANY_LETTER),
      spell(1),
      spell(2, letters[at + 1] ?? '', letter),
    ];
  });
  const { min, max } = FORGIVEN_NAME_LENGTH;
  return [...new Set(spellings)].filter((name) => lengthOf(name) >= min && lengthOf(name) <= max);
}
