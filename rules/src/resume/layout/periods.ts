import { speaksAsSelf } from '../words/grammar';
import { type DateSpan, type Month, ONGOING } from './dates';
import type { Sentence } from './sentences';

/** When a passage's work was done. Passages share it, since a job's dates may follow its bullets. */
export type Period = { began: Month | null; ended: Month; source: 'none' | 'job' | 'prose' };

export function undated(): Period {
  return { began: null, ended: ONGOING, source: 'none' };
}

/** The period that these dates cover: a promotion or a return extends a job. */
export function periodOf(dates: readonly DateSpan[], source: Period['source']): Period {
  const ranges = dates.filter((date) => date.isRange);
  const closed = source === 'prose' ? ranges.filter((date) => date.ended !== ONGOING) : [];
  const chosen = closed.length > 0 ? closed : ranges.length > 0 ? ranges : dates;
  const ended = chosen.reduce((latest, date) => Math.max(latest, date.ended), 0);
  return { began: chosen[0]?.began ?? null, ended, source };
}

const NOW =
  /\b(currently|today|now|these days|at present|presently|nowadays|current (role|job|employer|company)|since then|(this|last) year|recently)\b/;
const EARLIER =
  /^((before|prior to) (that|this|then|joining|moving)|previously|earlier|formerly)\b/;
const YEARS_AGO = /\b(\w+) years ago\b/;
const NUMBER_WORDS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');

/** The period that a sentence of prose moves the story to, or null if it stays where it was. */
export function periodInProse(
  text: string,
  sentence: Sentence,
  current: Period,
  today: Month,
): Period | null {
  const dates = sentence.dates.filter(
    (date) =>
      date.isRange ||
      date.start === sentence.start ||
      /(\b(in|during|of|early|late|mid|around)[\s-]+|\()$/i.test(
        text.slice(Math.max(0, date.start - 12), date.start),
      ),
  );
  if (dates.length > 0) {
    const isJoining = /\b(joined|started|became|moved to)\b/i.test(
      text.slice(sentence.start, sentence.end),
    );
    const period = periodOf(dates, 'prose');
    return isJoining && dates.length === 1 && !dates[0]?.isRange
      ? { ...period, ended: ONGOING }
      : period;
  }
  const words = sentence.tokens.map((token) => token.word).join(' ');
  const count = YEARS_AGO.exec(words)?.[1];
  if (count && !/\b(since|joined|started)\b/.test(words)) {
    const years = Number(count) || NUMBER_WORDS.indexOf(count) + 1 || 10;
    return { began: null, ended: today - years * 12, source: 'prose' };
  }
  if (EARLIER.test(words) && current.began !== null) {
    return { began: null, ended: current.began, source: 'prose' };
  }
  const isAboutNow = NOW.test(words.slice(0, 40)) && speaksAsSelf(sentence.tokens);
  return isAboutNow ? { ...undated(), source: 'prose' } : null;
}
