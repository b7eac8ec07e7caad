import { foldForSearch } from '@turnabout/shared';

const LETTER = /\P{M}[\p{M}\uff9e\uff9f]*/gu;
const LETTERS_BEFORE = 20;
const LETTERS_SHOWN = 200;

type Part = { text: string; isMatch: boolean };

/** A text from shortly before its first match, in parts that are or are not one of `words`. */
export const excerptOf = (text: string, words: readonly string[]): Part[] => {
  const letters = text.replace(/\s+/g, ' ').match(LETTER) ?? [];
  // Folding changes lengths, so each folded character remembers the letter that it came from.
  const folds = letters.map(foldForSearch);
  const sources = folds.flatMap((fold, index) => Array<number>(fold.length).fill(index));
  const folded = folds.join('');

  const matched = new Set<number>();
  for (const word of words) {
    for (let at = folded.indexOf(word); at >= 0; at = folded.indexOf(word, at + word.length)) {
      for (const index of sources.slice(at, at + word.length)) matched.add(index);
    }
  }

  const first = letters.findIndex((_, index) => matched.has(index));
  const earliest = Math.max(first - LETTERS_BEFORE, 0);
  const start = earliest && earliest + letters.slice(earliest, first).indexOf(' ') + 1;

  const parts: Part[] = start > 0 ? [{ text: '…', isMatch: false }] : [];
  letters.slice(start, start + LETTERS_SHOWN).forEach((letter, index) => {
    const isMatch = matched.has(start + index);
    const last = parts.at(-1);
    if (last?.isMatch === isMatch) last.text += letter;
    else parts.push({ text: letter, isMatch });
  });
  return parts;
};
