import { isActionWord, isFunctionWord, isPast } from '../words/grammar';
import { is, type Token } from '../words/tokens';
import type { DateSpan } from './dates';
import { isHeadingWord, sectionNamed } from './headings';

export type Line = {
  /** Its words, without the dates and the bullet. */
  tokens: Token[];
  dates: DateSpan[];
  start: number;
  end: number;
  hasBullet: boolean;
  afterBlank: boolean;
  /** False where the line was cut out of a longer one, so that no wrap precedes it. */
  afterNewline: boolean;
  indent: number;
};

const NEWLINES = /\r\n|[\n\r\f\v\u2028\u2029\u0085]/g;
const GLYPH = /[•‣⁃∙■-◿★☆♦❖✓✔✅✦➔-➿⇒\ue000-\uf8ff]/;
const LEADING_GLYPH = /[-–—*+>·»→~]\s|[-*·]$|[\ud83c-\ud83e]/;
/** Numbered bullets, and the letters that symbol fonts leave behind. */
const WRITTEN_BULLET = /^(?:\d\d?[.)]|[a-h]\)|[ofln§øü])\s/i;
/** A line this long is a paste that lost its line breaks. */
const FLAT_LINE = 500;

function flatRanges(text: string): [number, number][] {
  const ranges: [number, number][] = [];
  let start = 0;
  for (const line of text.split(/[\n\r]/)) {
    if (line.length > FLAT_LINE) ranges.push([start, start + line.length]);
    start += line.length + 1;
  }
  return ranges;
}

/** Where lines must have begun in a flattened paste, judged by dashes, capitals and dates. */
function lostBreaks(tokens: readonly Token[], dates: readonly DateSpan[]): Set<Token | undefined> {
  const breaks = new Set<Token | undefined>();
  const rangeStarts = new Set(dates.filter((date) => date.isRange).map((date) => date.start));
  const rangeEnds = new Set(dates.filter((date) => date.isRange).map((date) => date.end));
  tokens.forEach((token, at) => {
    const before = tokens[at - 1];
    if (!before || (isFunctionWord(before) && token.pause === 'none')) return;
    const isDashed = /\s[-–*·]\s/.test(token.gap);
    if (isDashed && (isActionWord(token) || token.casing !== 'lower')) breaks.add(token);
    if (token.casing === 'title' && isPast(token)) breaks.add(token);
    if (rangeEnds.has(before.end) && token.pause === 'none') breaks.add(token);
    if (rangeStarts.has(token.start)) {
      let from = at;
      while (at - from < 12 && isNamePart(tokens[from - 1]) && !breaks.has(tokens[from])) {
        if (/\.\s/.test(tokens[from]?.gap ?? '')) break;
        from--;
      }
      breaks.add(tokens[from]);
    }
    if (token.casing !== 'lower' && isHeadingWord(token.word) && !breaks.has(before)) {
      const next = tokens.slice(at, at + 5);
      const length = next.findIndex(
        (word) => word.casing !== token.casing || !isHeadingWord(word.word),
      );
      const after = next[length];
      const standsOut =
        token.casing === 'upper'
          ? after?.casing !== 'upper' || before.casing !== 'upper'
          : before.casing !== 'title' && after?.casing !== 'lower';
      if (after && standsOut && sectionNamed(next.slice(0, length))) breaks.add(token).add(after);
    }
  });
  return breaks;
}

function isNamePart(token: Token | undefined): boolean {
  if (!token) return false;
  return token.casing !== 'lower' || is(token, '@role') || /^(of|and|at)$/.test(token.word);
}

/** Cuts the text at line breaks and bullets, and lifts the dates out of each line. */
export function splitLines(
  text: string,
  tokens: readonly Token[],
  dates: readonly DateSpan[],
): Line[] {
  const flat = flatRanges(text);
  const breaks = flat.length > 0 ? lostBreaks(tokens, dates) : null;
  const lines: Line[] = [];
  let line: Line | undefined;
  let dateAt = 0;
  let flatAt = 0;
  for (const token of tokens) {
    while ((dates[dateAt]?.end ?? Infinity) <= token.start) dateAt++;
    while ((flat[flatAt]?.[1] ?? Infinity) <= token.start) flatAt++;
    const nextDate = dates[dateAt];
    const date = nextDate && nextDate.start < token.end ? nextDate : null;
    const continuesDate = date !== null && line?.dates[line.dates.length - 1] === date;
    const isLost = (flat[flatAt]?.[0] ?? Infinity) <= token.start && breaks?.has(token) === true;
    if (!line || (!continuesDate && (token.gap !== ' ' || isLost))) {
      const rows = token.gap.split(NEWLINES);
      const lead = rows[rows.length - 1] ?? '';
      const afterNewline = rows.length > 1;
      const hasGlyph = GLYPH.test(token.gap);
      if (!line || afterNewline || hasGlyph || isLost) {
        const isWritten =
          afterNewline && WRITTEN_BULLET.test(text.slice(token.start, token.start + 4));
        const isLetterSpaced =
          isWritten && /^.\s+.\s/.test(text.slice(token.start, token.start + 6));
        const skipsToken = isWritten && !isLetterSpaced;
        line = {
          tokens: [],
          dates: [],
          start: token.start,
          end: token.end,
          hasBullet: hasGlyph || skipsToken || LEADING_GLYPH.test(lead),
          afterBlank: rows.length > 2,
          afterNewline,
          indent: afterNewline ? lead.length : 0,
        };
        lines.push(line);
        if (skipsToken) continue;
      }
    }
    if (line.tokens.length + line.dates.length === 0) line.start = token.start;
    line.end = token.end;
    if (!date) line.tokens.push(token);
    else if (!continuesDate) line.dates.push(date);
  }
  return withoutDoubleSpacing(lines);
}

/** Where nearly every line follows a blank one, blank lines mean nothing. */
function withoutDoubleSpacing(lines: Line[]): Line[] {
  const wrapped = lines.filter((line) => line.afterNewline);
  const spaced = wrapped.filter((line) => line.afterBlank);
  if (spaced.length > 6 && spaced.length > wrapped.length * 0.8) {
    for (const line of spaced) line.afterBlank = false;
  }
  return lines;
}
