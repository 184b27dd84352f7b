import { MONEY, NUMBER } from './phrase-syntax';
import { americanSpelling, type Form, formOf, patternKey, stemOf, verbStemsOf } from './stem';
import { WORD_CLASSES, type WordClass } from './word-classes';

export type Token = {
  /** In lower case and American spelling. */
  word: string;
  form: Form;
  /** All that a pattern may call this word: itself, its stem and its classes. */
  keys: readonly string[];
  start: number;
  end: number;
  /** The text between the previous word and this one. */
  gap: string;
  /** The punctuation in the gap: none, a comma or bracket, or a mark that ends a clause. */
  pause: 'none' | 'comma' | 'stop';
  casing: 'lower' | 'title' | 'upper';
  possessive: boolean;
};
type Lexeme = Pick<Token, 'word' | 'form' | 'keys'>;

const LETTER = 'A-Za-zÀ-ÖØ-öø-ɏ\\u0370-\\u1fff\\u3040-\\ud7a3\\ufb00-\\ufb06';
const INVISIBLE = '\\u00ad\\u200b-\\u200d\\u2060\\ufeff';
const WORD = new RegExp(
  `[A-Za-z]{1,2}&[A-Za-z]{1,2}(?![A-Za-z])|&|(?:\\d+[.,](?=\\d))*[0-9${LETTER}]+` +
    `(?:(?:[\\u0300-\\u036f]|[${INVISIBLE}]+(?=[${LETTER}]))[${LETTER}]*)*(?:['’][A-Za-z]{1,2}(?![A-Za-z]))?`,
  'g',
);
const MARKS = new RegExp(`[\\u0300-\\u036f]|[${INVISIBLE}]`, 'g');
const LINE_END_HYPHEN = /^(?:[-‐] *\n|\u00ad\s)\s*$/;

const CLASSES_BY_KEY = new Map<string, string[]>();
for (const [name, words] of Object.entries(WORD_CLASSES)) {
  for (const key of words.split(/\s+/).map(patternKey)) {
    CLASSES_BY_KEY.set(key, [...(CLASSES_BY_KEY.get(key) ?? []), name]);
  }
}

function withClasses(keys: string[]): string[] {
  for (let at = keys.length - 1; at >= 0; at--) {
    const classes = CLASSES_BY_KEY.get(keys[at] ?? '');
    if (classes) keys.push(...classes);
  }
  return keys;
}

function lexemeOf(lower: string): Lexeme {
  let plain = lower;
  if (/[^a-z0-9]/.test(plain)) {
    plain = plain.normalize('NFKD').replace(MARKS, '');
    plain = /n['’]t$/.test(plain) ? 'not' : plain.replace(/['’].*/, '').replace(/^&$/, 'and');
  }
  const word = americanSpelling(plain);
  const form = formOf(word);
  const stem = stemOf(word, form);
  const keys = stem === word ? [word] : [word, stem];
  if (word.endsWith('ings')) keys.push(word.slice(0, -1));
  withClasses(keys);
  if (/^\d/.test(word) || keys.includes('@count')) keys.push(NUMBER);
  return { word, form, keys };
}

function pauseOf(gap: string): Token['pause'] {
  if (gap === ' ') return 'none';
  if (/[;:|—!?]|\.\s|\s[-–]+\s/.test(gap)) return 'stop';
  return /[,()[\]·]/.test(gap) ? 'comma' : 'none';
}

function casingOf(written: string): Token['casing'] {
  if (written.charCodeAt(0) > 90 || written.charCodeAt(0) < 65) return 'lower';
  return written.charCodeAt(1) >= 97 ? 'title' : 'upper';
}

export function is(token: Token | undefined, wordClass: WordClass | typeof NUMBER): boolean {
  return token !== undefined && token.keys.includes(wordClass);
}

/** Common words recur in every text. Only words of the patterns are kept, so this stays small. */
const knownLexemes = new Map<string, Lexeme>();

/** `isKnown` settles whether a hyphen at a line's end splits one word or joins two. */
export function tokenize(text: string, isKnown: (key: string) => boolean): Token[] {
  const known = ({ keys }: Lexeme): boolean => keys.some(isKnown);
  const lookUp = (written: string): Lexeme => {
    const lower = written.toLowerCase();
    const cached = knownLexemes.get(lower);
    if (cached) return cached;
    const lexeme = lexemeOf(lower);
    if (lexeme.word === lower && !/^\d/.test(lower) && known(lexeme))
      knownLexemes.set(lower, lexeme);
    return lexeme;
  };

  const tokens: Token[] = [];
  let previous: Token | undefined;
  WORD.lastIndex = 0;
  for (let match = WORD.exec(text); match; match = WORD.exec(text)) {
    const written = match[0];
    const start = match.index;
    const end = start + written.length;
    const gap = text.slice(previous?.end ?? 0, start);
    const lexeme = lookUp(written);
    if (previous && gap.length > 1 && previous.word.length < 30 && LINE_END_HYPHEN.test(gap)) {
      const whole = lookUp(previous.word + written);
      const hasNumber = is(previous, NUMBER) || /^\d/.test(written);
      if (!hasNumber && (known(whole) || !(known(previous) || known(lexeme)))) {
        Object.assign(previous, whole, { end });
        continue;
      }
    }
    if (previous && lexeme.word === 'of') {
      previous.keys = [...previous.keys, ...withClasses(verbStemsOf(previous.word))];
    }
    const isMoney =
      lexeme.keys.includes(NUMBER) &&
      (/[$£€¥₹]\s?$/.test(gap) || /^(usd|eur|gbp|cad|aud|chf|inr)$/.test(previous?.word ?? ''));
    previous = {
      word: lexeme.word,
      form: lexeme.form,
      keys: isMoney ? [...lexeme.keys, MONEY] : lexeme.keys,
      start,
      end,
      gap,
      pause: pauseOf(gap),
      casing: casingOf(written),
      possessive: written.length > lexeme.word.length && /['’]s$/i.test(written),
    };
    tokens.push(previous);
  }
  return tokens;
}
