import type { Token } from '../words/tokens';
import type { DateSpan } from './dates';
import { flatRanges, lostBreaks } from './flattened';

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

const GLYPH = /[•‣⁃∙■-◿★☆♦❖✓✔✅✦➔-➿⇒\ue000-\uf8ff]/;
const LEADING_GLYPH = /[-–—*+>·»→~#]\s|[-*·]$|[\ud83c-\ud83e]/;
/** Numbered bullets, and the letters that symbol fonts leave behind. */
const WRITTEN_BULLET = /^(?:\d\d?[.)]|[a-h]\)|[ofln§øü])\s/i;

/** Cuts the text at line breaks and bullets, and lifts the dates out of each line. */
export function splitLines(
  text: string,
  tokens: readonly Token[],
  dates: readonly DateSpan[],
): Line[] {
  const flat = flatRanges(text);
  const breaks = flat.length > 0 ? lostBreaks(text, tokens, dates) : null;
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
      const rows = token.gap.split('\n');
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
