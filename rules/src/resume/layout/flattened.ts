import { isActionWord, isFunctionWord, isPast, usesCase } from '../words/grammar';
import { is, type Token } from '../words/tokens';
import type { DateSpan } from './dates';
import { isHeadingWord, sectionNamed } from './headings';

/** A line this long is a paste that lost its line breaks. */
const FLAT_LINE = 400;
const IN_PROSE = /\b(since|from|between|until) (early |late |mid-)?$/i;

export function flatRanges(text: string): [number, number][] {
  const ranges: [number, number][] = [];
  let start = 0;
  for (const line of text.split('\n')) {
    if (line.length > Math.max(FLAT_LINE, text.length * 0.6))
      ranges.push([start, start + line.length]);
    start += line.length + 1;
  }
  return ranges;
}

/** Where lines must have begun in a flattened paste, judged by dashes, capitals and dates. */
export function lostBreaks(
  text: string,
  tokens: readonly Token[],
  dates: readonly DateSpan[],
): Set<Token | undefined> {
  const breaks = new Set<Token | undefined>();
  const ranges = dates.filter(
    ({ isRange, start }) => isRange && !IN_PROSE.test(text.slice(Math.max(0, start - 20), start)),
  );
  const hasCase = usesCase(tokens);
  const rangeStarts = new Set(ranges.map((date) => date.start));
  const rangeEnds = new Set(ranges.map((date) => date.end));
  tokens.forEach((token, at) => {
    const before = tokens[at - 1];
    if (!before || (isFunctionWord(before) && token.pause === 'none')) return;
    const isLetter = (place: number): boolean =>
      tokens[place]?.word.length === 1 && tokens[place]?.casing === 'upper';
    if (!isLetter(at - 1) && isLetter(at) && isLetter(at + 1) && isLetter(at + 2))
      breaks.add(token);
    if (!isLetter(at) && isLetter(at - 1) && isLetter(at - 2) && isLetter(at - 3))
      breaks.add(token);
    const isDashed = /\s(?:[-–*·+~>#→]|=>)\s/.test(token.gap);
    if (isDashed && (isActionWord(token) || token.casing !== 'lower')) breaks.add(token);
    const opensDeed = isPast(token) || (isActionWord(token) && tokens[at + 1]?.casing === 'lower');
    if (token.casing === 'title' && opensDeed) breaks.add(token);
    if (token.word === 'i' && token.pause === 'none' && before.casing === 'title')
      breaks.add(token);
    if (rangeEnds.has(before.end) && token.pause === 'none') breaks.add(token);
    if (rangeStarts.has(token.start)) {
      let from = at;
      while (at - from < 12 && isNamePart(tokens[from - 1]) && !breaks.has(tokens[from])) {
        if (/\.\s/.test(tokens[from]?.gap ?? '')) break;
        from--;
      }
      breaks.add(tokens[from]);
    }
    const headingLength = !hasCase || breaks.has(before) ? 0 : headingLengthAt(tokens, at);
    if (headingLength > 0) breaks.add(token).add(tokens[at + headingLength]);
  });
  return breaks;
}

function isNamePart(token: Token | undefined): boolean {
  if (!token) return false;
  return token.casing !== 'lower' || is(token, '@role') || /^(of|and|at)$/.test(token.word);
}

/** They are headings even after a name, where "User Experience" is not. */
const PLAIN_HEADING =
  /^(education|skills|courses|objective|summary|profile|interests|certifications)$/;

/** How many words of a heading start here, or 0. */
function headingLengthAt(tokens: readonly Token[], at: number): number {
  const [before, token] = [tokens[at - 1], tokens[at]];
  if (!token || token.casing === 'lower') return 0;
  if (token.casing === 'title' && !isHeadingWord(token.word)) return 0;
  const next = tokens.slice(at, at + 6);
  if (token.casing === 'upper') {
    const length = next.findIndex((word) => word.casing !== 'upper');
    const run = next.slice(0, Math.max(length, 0));
    const isShouted =
      run.length > 1 &&
      run.filter(({ word }) => word.length > 3).length > 0 &&
      run.every((word, place) => place === 0 || word.gap === ' ');
    if (isShouted && before?.casing !== 'upper' && !sectionNamed(run.slice(0, 1))) return length;
  }
  if (token.casing === 'title' && before?.casing === 'title' && !PLAIN_HEADING.test(token.word))
    return 0;
  for (let length = 3; length > 0; length--) {
    const [words, after] = [next.slice(0, length), next[length]];
    const isOneRun = words.every(
      (word) => (word.casing === 'upper') === (token.casing === 'upper'),
    );
    const isSetOff =
      after &&
      (after.casing !== 'lower' ||
        token.casing === 'upper' ||
        after.gap !== ' ' ||
        /^\d/.test(after.word));
    if (isOneRun && isSetOff && sectionNamed(words)) return length;
  }
  return 0;
}
