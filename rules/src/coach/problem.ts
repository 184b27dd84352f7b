import type { Criterion } from '../content/rubric';
import type { Problem } from './feedback';
import { isAbusive } from './safety';
import { normalise, wordsIn, wordsOf, type Sentence } from './text';
import { GLUE, topicsOf } from './vocabulary';

/** What an answer is held against. */
export interface Task {
  rubric: Criterion[];
  /** The text that the learner was given. */
  shown: string[];
  modelAnswer: string;
}

const MIN_WORDS_IN_LIST = 6;
const COPIED_RUN = 4;
/** Terms listed in brackets belong to the phrase before them. */
const BRACKETED_DETAIL = /(?<=\w )\([^()]{1,50}\)/g;
const UNPRONOUNCEABLE =
  /^[^aeiouy\d]{4,}$|[^aeiouy\d]{6}|([a-z])\1\1|asd|sdf|dfg|fgh|hjk|jkl|qwe|zxc|xcv|uiop|q[^u\d]|[a-z]{21}/;

function share<T>(values: T[], test: (value: T) => boolean): number {
  return values.filter(test).length / Math.max(1, values.length);
}

function runsOf(words: string[], length: number): string[] {
  return words.slice(length - 1).map((_, at) => words.slice(at, at + length).join(' '));
}

/** The share of the words that lie inside one of the phrases. */
function coverage(words: string[], phrases: string[]): number {
  const wanted = new Set(phrases);
  const covered = new Set<number>();
  for (const length of new Set(phrases.map((phrase) => phrase.split(' ').length))) {
    runsOf(words, length).forEach((run, at) => {
      if (wanted.has(run)) for (let step = 0; step < length; step++) covered.add(at + step);
    });
  }
  return covered.size / Math.max(1, words.length);
}

function phrasesOf(texts: string[]): string[] {
  return texts.flatMap((text) => {
    const words = wordsOf(normalise(text));
    return words.length > COPIED_RUN ? runsOf(words, COPIED_RUN) : [words.join(' ')];
  });
}

export function situationTopics({ rubric, shown, modelAnswer }: Task): Set<string> {
  return topicsOf([...shown, modelAnswer, ...rubric.flatMap(({ facts }) => facts ?? [])].join(' '));
}

function isGibberish(words: string[], task: Task): boolean {
  if (words.length === 0 || share(words, (word) => UNPRONOUNCEABLE.test(word)) >= 0.35) return true;
  if (words.length < 4 || words.some((word) => GLUE.has(word))) return false;
  const known = situationTopics(task);
  const topics = [...topicsOf(words.join(' '))];
  return topics.length >= 4 && !topics.some((topic) => known.has(topic));
}

export function isRepetitive(words: string[]): boolean {
  const runs = runsOf(words, 3);
  return runs.length >= 3 && new Set(runs).size / runs.length <= 0.65;
}

function isKeywordList(sentences: Sentence[], { rubric }: Task): boolean {
  const words = wordsIn(sentences).filter((word) => word !== 'and' && word !== 'or');
  if (words.length < MIN_WORDS_IN_LIST) return false;
  const glue = share(words, (word) => GLUE.has(word));
  const fragments = sentences.flatMap(({ quote }) =>
    normalise(quote.replace(BRACKETED_DETAIL, '')).split(/,| and /),
  );
  const rubricText = rubric.flatMap(({ label, facts }) => [label, ...(facts ?? [])]);
  const fromRubric = coverage(
    words,
    phrasesOf(rubricText.map((text) => text.replace(/ (?:and|or) /g, ' '))),
  );
  return (
    glue < 0.12 ||
    fromRubric >= 0.85 ||
    (fromRubric >= 0.55 && glue < 0.27) ||
    (fragments.length >= 6 && words.length / fragments.length < 2.3)
  );
}

export function problemWith(sentences: Sentence[], task: Task, minWords: number): Problem | null {
  const words = wordsIn(sentences);
  if (sentences.length === 0) return 'too_short';
  if (sentences.some(({ quote }) => isAbusive(quote))) return 'abusive';
  if (isGibberish(words, task)) return 'gibberish';
  if (words.length >= COPIED_RUN && coverage(words, phrasesOf(task.shown)) >= 0.8) return 'copied';
  if (words.length < minWords) return 'too_short';
  if (isRepetitive(words)) return 'repeated';
  return isKeywordList(sentences, task) ? 'keywords' : null;
}
