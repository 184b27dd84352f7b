import { WORD_CLASSES } from './word-classes';

export const NUMBER = '#';
export const MONEY = '$';
export const GAP = '*';
/** How many words a `*` may skip. */
export const LONGEST_GAP = 3;

const MOST_SLOTS = 8;
const MOST_GAPS = 2;
const WORD = /^[a-z0-9&]+$/;

/** Why a phrase is not allowed, or null. The limits bound the work that one phrase can cause. */
export function phraseProblem(phrase: string): string | null {
  if (phrase.length > 400) return 'A phrase has at most 400 characters';
  const slots = phrase.split(' ');
  if (slots.length > MOST_SLOTS) return `"${phrase}" has more than ${MOST_SLOTS} words`;
  if (slots[0] === GAP || slots[slots.length - 1] === GAP || phrase.includes('* *')) {
    return `A * in "${phrase}" does not stand between two words`;
  }
  const words = slots.filter((slot) => slot !== GAP);
  if (slots.length - words.length > MOST_GAPS) return `"${phrase}" has more than ${MOST_GAPS} *`;
  const unknown = words
    .flatMap((slot) => slot.split('|'))
    .find((word) => !(WORD.test(word) || word === NUMBER || word === MONEY || isClass(word)));
  return unknown === undefined
    ? null
    : `"${unknown}" in "${phrase}" is not a lower-case word, #, $ or a word class`;
}

function isClass(word: string): boolean {
  return word.startsWith('@') && word in WORD_CLASSES;
}
