import { NUMBER } from './phrase-syntax';
import { is, type Token } from './tokens';

export function wordSet(words: string): ReadonlySet<string> {
  return new Set(words.split(/\s+/));
}

/** They look like past tenses, but describe a person or a thing. */
const ADJECTIVES = wordSet(`experienced seasoned skilled certified accomplished dedicated motivated
  qualified advanced oriented minded focused based versed talented detailed chartered licensed
  registered distributed applied united limited embedded interested committed related hundred`);
const BEFORE_A_VERB =
  wordSet(`i we he she and or then also to by for while who that which but co re now
  help helped helps have has had still often later first both regularly since after before through
  in of at with on am was were is are be been myself self not never did do could will included`);
const SUBJECTS = wordSet('i we he she');
const FILLERS = wordSet(
  'also now then later still often co re have has had am was single handedly',
);
/** Past tenses that are spelled like the present. */
const UNCHANGED_PAST = wordSet('cut set put split shut');

export function isFunctionWord(token: Token | undefined): boolean {
  return (
    is(token, '@determiner') ||
    is(token, '@preposition') ||
    is(token, '@joiner') ||
    token?.word === 'of'
  );
}

export function isPast(token: Token): boolean {
  return token.form === 'past' ? !ADJECTIVES.has(token.word) : UNCHANGED_PAST.has(token.word);
}

export function isActionWord(token: Token): boolean {
  if (token.form === 'past') return isPast(token);
  return token.keys.some(
    (key) =>
      key === '@verb' || key === '@make' || key === '@run' || key === '@cut' || key === '@raise',
  );
}

function isFiller(token: Token): boolean {
  return FILLERS.has(token.word) || (token.word.length > 5 && token.word.endsWith('ly'));
}

/** Whether the word stands where a verb can: "design the API", but not "the design team". */
export function standsAsVerb(tokens: readonly Token[], at: number): boolean {
  const token = tokens[at];
  const before = tokens[at - 1];
  if (!token || !before || token.pause !== 'none' || tokens[at + 1]?.word === 'of') return true;
  if (is(before, '@determiner') && before.word !== 'both') return false;
  if (token.form === 'past' || token.form === 'ing')
    return !is(before, NUMBER) && !before.possessive;
  if (is(before, '@preposition') || before.word === 'of') return before.word === 'to';
  return BEFORE_A_VERB.has(before.word) || isFiller(before) || isActionWord(before);
}

/** Whether a new action starts here, as in ", and trained the rest". */
export function startsAction(tokens: readonly Token[], at: number): boolean {
  const token = tokens[at];
  if (!token) return false;
  if (SUBJECTS.has(token.word)) return true;
  const before = tokens[at - 1];
  const isJoined =
    !before || token.pause !== 'none' || /^(and|then|but|later|also|now)$/.test(before.word);
  if (!isJoined) return false;
  const next = tokens[at + 1];
  return isPast(token) || (isActionWord(token) && (is(next, '@determiner') || is(next, NUMBER)));
}

/** The verb that a line opens with, after any "I" or adverb. */
export function openingVerb(tokens: readonly Token[]): Token | undefined {
  const token = tokens.find((word) => !SUBJECTS.has(word.word) && !isFiller(word));
  return token && isActionWord(token) ? token : undefined;
}

export function speaksAsSelf(tokens: readonly Token[]): boolean {
  // After a job title, "I" is a grade: Engineer I.
  return tokens.some(
    (token, at) =>
      SUBJECTS.has(token.word) &&
      tokens[at + 1]?.pause === 'none' &&
      !(at < 4 && tokens.length < 8 && is(tokens[at - 1], '@role')),
  );
}

/** False for a text typed all in capitals or all in lower case. */
export function usesCase(tokens: readonly Token[]): boolean {
  return tokens.filter((token) => token.casing === 'title').length > tokens.length / 100;
}
