import { looksLikeDate, runsOn } from '@career/rules/files/cues';
import {
  isBullet,
  isHeading,
  largestSize,
  leftEdge,
  levelIndex,
  rightEdge,
  share,
  toLine,
  toRows,
  widthOf,
  wordCount,
  wraps,
  type Box,
} from './box';
import type { Gutter } from './gutters';

// A rail is a side that annotates the lines beside it with dates, places or labels. A column is
// a side that reads on its own.

export type Side = 'left' | 'right';

/** Which side of the gutter is a rail, if either is. */
export function railSide({ left, right, dividesSections }: Gutter): Side | undefined {
  const [leftLines, rightLines] = [toRows(left).map(toLine), toRows(right).map(toLine)];
  if (isRail(rightLines, leftLines, 'right', dividesSections)) return 'right';
  return isRail(leftLines, rightLines, 'left', dividesSections) ? 'left' : undefined;
}

/** Where the main text wraps. With a label for every line, even the longest has not wrapped. */
export function wrappingEdge(main: readonly Box[], rail: readonly Box[]): number {
  const isTable = rail.length === main.length && !rail.some(({ text }) => looksLikeDate(text));
  return isTable ? Infinity : rightEdge(main);
}

function isRail(lines: Box[], main: Box[], side: Side, dividesSections: boolean): boolean {
  const [top, bottom] = [main[0]?.y ?? 0, main.at(-1)?.y ?? 0];
  const beside = lines.filter(({ y, size }) => y > top - size && y < bottom + size);
  const notes = beside.filter((line) => !isHeading(line));
  if (notes.length === 0) return true;
  const isProse = (line: Box): boolean =>
    wordCount(line) > 3 && /^[a-z]/.test(line.text) && !looksLikeDate(line.text);
  if (share(notes, (line) => isBullet(line) || wordCount(line) > 8) > 0.2) return false;
  if (share(notes, isProse) > 0.08) return false;

  // A name in large type has contact details beside it, not notes.
  const sizes = [largestSize(main), largestSize(notes)];
  if (main.length <= 6 && Math.max(...sizes) > 1.9 * Math.min(...sizes)) return false;

  const edge = wrappingEdge(main, beside);
  const isSparse = notes.length <= main.length / 2;
  const opensLine = (note: Box): boolean => {
    const index = levelIndex(main, note);
    const [above, line] = [main[index - 1], main[index]];
    if (!line) return false;
    return isBullet(line) ? isSparse : !wraps(above, line, edge);
  };
  const dated = share(notes, ({ text }) => looksLikeDate(text));
  if (dated > 0.5) return true;
  if (dividesSections) return dated >= 0.25 && share(beside, opensLine) >= 0.9;
  if (dated >= 0.2) return true;

  const firsts = notes.filter((note, index) => !runsOn(notes[index - 1]?.text ?? '', note.text));
  if (share(firsts, opensLine) < 0.8) return false;
  if (side === 'left') return widthOf(notes) < 0.6 * widthOf(main);
  const isRagged = share(notes, (note) => note.left - leftEdge(notes) < 1.5) < 1;
  const isFlushRight = share(notes, (note) => rightEdge(notes) - note.right < 1.5) === 1;
  return isSparse || (isRagged && isFlushRight);
}
