import { HEAD_WORDS, IGNORED_WORDS, PHRASES, SYNONYMS } from './vocabulary';

/** A job title reduced to what it says about the job. */
export interface Title {
  terms: readonly string[];
  /** The rank implies "manager", as in "Head of Design" or "Design Lead". */
  headsFunction: boolean;
}

const GRADE = /^(l|e|p|m|ic)?\d+$/;
const QUALIFIER_BREAK = /[,;:|()@–—]|\s-\s|\s(?:at|for)\s/i;
/** Shorter words are too often one letter away from another real word. */
const MIN_TYPO_LENGTH = 5;

/** Lower-case words without accents or punctuation; "P.M." is one word. */
export function wordsOf(text: string): string[] {
  return (
    text
      .normalize('NFKD')
      .replace(/[\u0300-\u036f]/g, '')
      .toLowerCase()
      .replace(/\b([a-z])\.(?=[a-z]\b)/g, '$1')
      .match(/[a-z]+[+#]+|[a-z]{3,}|[a-z0-9]+/g) ?? []
  );
}

/** "Product Manager, Payments (Remote)" has three parts. */
export function partsOf(text: string): string[] {
  return text.split(QUALIFIER_BREAK);
}

export function readTitle(words: readonly string[]): Title {
  const plain = PHRASES.reduce(
    (text, [phrase, meaning]) => text.replace(phrase, meaning),
    words.join(' '),
  )
    .split(' ')
    .filter((word) => word !== '' && !GRADE.test(word));
  const terms = plain
    .filter((word) => !IGNORED_WORDS.has(word) && !HEAD_WORDS.has(word))
    .flatMap((word) => SYNONYMS.get(word) ?? [word]);
  return {
    terms: [...new Set(terms)],
    headsFunction: plain.some((word) => HEAD_WORDS.has(word)) || plain[plain.length - 1] === 'lead',
  };
}

/** The known word that `word` is a slip of the finger away from, or else `word` itself. */
export function correctTypo(word: string, known: ReadonlySet<string>): string {
  if (word.length < MIN_TYPO_LENGTH || known.has(word)) return word;
  return [...known].find((other) => other.length >= MIN_TYPO_LENGTH && isTypo(word, other)) ?? word;
}

/** One letter added, dropped, changed or swapped. The first must agree: "resign" is no "design". */
function isTypo(typed: string, meant: string): boolean {
  let at = 0;
  while (at < typed.length && typed[at] === meant[at]) at += 1;
  if (at === 0) return false;
  const [a, b] = [typed.slice(at), meant.slice(at)];
  const swapped = a.charAt(1) + a.charAt(0) + a.slice(2);
  return a.slice(1) === b || a === b.slice(1) || a.slice(1) === b.slice(1) || swapped === b;
}
