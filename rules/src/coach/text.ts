import { MAX_ANSWER_LENGTH } from '../content/item';

export interface Sentence {
  /** Exactly as the learner typed it. */
  quote: string;
  /** The result of `normalise`. */
  plain: string;
}

const SPELLINGS: [RegExp, string][] = [
  [/\b(?:can'?t|cannot)\b/g, 'can not'],
  [/\bwon'?t\b/g, 'will not'],
  [/\b(do|does|did|is|are|was|were|has|have|had|would|could|should|must|need)n'?t\b/g, '$1 not'],
  [/\b(i|you|they|it|that)ll\b/g, '$1 will'],
  [
    /\b(we|she)ll(?= (?:be|have|need|get|do|go|send|miss|lose|ship|take|make|review|check)\b)/g,
    '$1 will',
  ],
  [/\bwed(?= (?:be|have|need|like|lose|miss|get|rather)\b)/g, 'we would'],
  [/\bwere(?= (?:not )?(?:going|losing)\b)(?<!(?:you|we|they) were)/g, 'we are'],
  [/'ll\b/g, ' will'],
  [/\bi'?m\b/g, 'i am'],
  [/'re\b|(?<=\byou|\bthey)re\b/g, ' are'],
  [/'ve\b|(?<=\bi|\bwe|\byou|\bthey)ve\b/g, ' have'],
  [/'d\b|(?<=\bi|\byou|\bthey)d\b/g, ' would'],
  [/\blet'?s\b(?! (?:us|me|you|them|the)\b)/g, 'let us'],
  [/\b(it|that|what|there|here|who|how|where|he|she)'?s\b/g, '$1 is'],
  [/'s\b|'/g, ''],
  [/\bu\b/g, 'you'],
  [/\bur\b/g, 'your'],
  [/\bpl[sz]\b/g, 'please'],
  [/\b(?:bc|cos|coz|cuz)\b/g, 'because'],
  [/\b(?:tmrw?|tmw)\b/g, 'tomorrow'],
  [/\bthx\b/g, 'thanks'],
  [/\bokay\b/g, 'ok'],
  [/\bgonna\b/g, 'going to'],
  [/\bwanna\b/g, 'want to'],
  [/\b(kind|sort)a\b/g, '$1 of'],
  [/%|\bper cent\b/g, ' percent '],
  [/&/g, ' and '],
  [/\b1[:-]1\b|\b(?:one|1)[ -](?:on|to)[ -](?:one|1)\b/g, 'catchup'],
  [/(\d),(?=\d{3})/g, '$1'],
  [/(\d):00\b/g, '$1'],
  [/(\d)(?!st\b|nd\b|rd\b|th\b)(?=[a-z])/g, '$1 '],
  [/[,;()—–]|:(?!\d)| - /g, ' , '],
  [/\?+/g, ' ? '],
  [/(?<!\d)\.|\.(?!\d)|[^a-z0-9,?.:]+/g, ' '],
];

const UNITS = `zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen
  fifteen sixteen seventeen eighteen nineteen`.split(/\s+/);
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const TENS_AND_UNITS = new RegExp(
  `\\b(${TENS.join('|')})(?: (${UNITS.slice(1, 10).join('|')}))?\\b`,
  'g',
);
const LONE_UNITS = new RegExp(`\\b(?:${UNITS.join('|')})\\b`, 'g');
const SCALES: Record<string, number> = {
  hundred: 100,
  thousand: 1e3,
  k: 1e3,
  million: 1e6,
  m: 1e6,
};

function withDigits(text: string): string {
  return text
    .replace(TENS_AND_UNITS, (_, tens: string, unit: string = 'zero') =>
      String((TENS.indexOf(tens) + 2) * 10 + UNITS.indexOf(unit)),
    )
    .replace(LONE_UNITS, (unit) => String(UNITS.indexOf(unit)))
    .replace(
      /\b(\d{1,9}(?:\.\d{1,3})?|a) (hundred|thousand|k|million|m)\b/g,
      (_, count: string, scale: string) =>
        String(Math.round((count === 'a' ? 1 : Number(count)) * (SCALES[scale] ?? 1))),
    );
}

/**
 * Lower case, contractions spelt out, numbers as digits and one space between words. Of the
 * punctuation only `?` and `,` (for any pause) remain, each as a word of its own.
 */
export function normalise(text: string): string {
  const lower = text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[‘’ʼ`]/g, "'");
  const spelt = SPELLINGS.reduce((result, [from, to]) => result.replace(from, to), lower);
  return withDigits(spelt.replace(/ +/g, ' ').trim());
}

export function wordsOf(plain: string): string[] {
  return plain.split(' ').filter((word) => /^[a-z0-9]/.test(word));
}

export function sentencesOf(answer: string): Sentence[] {
  return answer
    .slice(0, MAX_ANSWER_LENGTH)
    .split(/\n|(?<=[.!?]["”’']?)\s/)
    .map((part) => ({ quote: part.trim(), plain: normalise(part) }))
    .filter(({ quote }) => quote !== '');
}

export function wordsIn(sentences: Sentence[]): string[] {
  return sentences.flatMap(({ plain }) => wordsOf(plain));
}

/**
 * Matches any of the phrases as whole words of normalised text. A phrase is a regular expression
 * in which `*` ends a word freely, `#` is a number, `_` is one word, `~` is up to five words and
 * `^` is the start of a clause. Every gap is bounded, so matching stays linear.
 */
export function anyOf(...phrases: string[]): RegExp {
  const source = phrases
    .join('|')
    .replace(/\^/g, '(?:^|, |(?<= )(?:and|so|but|then) |^(?:and|so|but|then|ok) )')
    .replace(/\*/g, '[a-z]*')
    .replace(/#/g, '\\d[\\d.:]*')
    .replace(/_/g, '[a-z0-9]+')
    .replace(/ ~ /g, '(?: [^ ]+){0,5} ');
  return new RegExp(`(?:^| )(?:${source})(?= |$)`);
}
