import { looksLikeDate } from '@career/rules/files/cues';
import { isHeading, leftEdge, rightEdge, type Box, type Row } from './box';
import { GUTTER_GAP } from './phrases';

/** A clear vertical strip through rows `start` to `end` (exclusive), with text on both sides. */
export interface Gutter {
  x: number;
  start: number;
  end: number;
  left: Box[];
  right: Box[];
  /** Both sides have section headings, so each is a column of its own. */
  dividesSections: boolean;
}

/** In ems: below this width a strip may be a chance alignment of spaces. */
const SURE_GAP = 1.3;
/** A date centred on its job can sit this many rows from the title that marks the strip's edge. */
const NEARBY_ROWS = 8;

/** The gutter to cut along first: the tallest, with those between sections far ahead. */
export function findGutter(rows: readonly Row[]): Gutter | undefined {
  const headings = new Set(rows.flat().filter(isHeading));
  const searchedTo = new Map<number, number>();
  let best: Gutter | undefined;
  rows.forEach((row, index) => {
    const nearby = rows.slice(Math.max(0, index - NEARBY_ROWS), index + NEARBY_ROWS + 1);
    for (const box of row) {
      const key = Math.round(box.left);
      if ((searchedTo.get(key) ?? 0) > index) continue;
      const from = box.left - GUTTER_GAP * Math.min(box.size, 10) + 0.5;
      const x = box.left - 0.5;
      if (!nearby.some(([first]) => first.right <= from)) continue;

      const isClear = (near?: Row): boolean =>
        near?.every(({ left, right }) => right <= from || left >= x) ?? false;
      if (!isClear(row)) continue;
      let [start, end] = [index, index + 1];
      while (isClear(rows[start - 1])) start--;
      while (isClear(rows[end])) end++;
      searchedTo.set(key, end);

      const gutter = gutterAt(rows, x, start, end, headings);
      if (isReal(gutter, box.size) && (!best || score(gutter) > score(best))) best = gutter;
    }
  });
  return best;
}

function gutterAt(
  rows: readonly Row[],
  x: number,
  start: number,
  end: number,
  headings: ReadonlySet<Box>,
): Gutter {
  const boxes = rows.slice(start, end).flat();
  const left = boxes.filter((box) => box.left < x);
  const right = boxes.filter((box) => box.left >= x);
  // A heading far from the strip belongs to a further column, past a rail of dates.
  const dividesSections =
    left.some((box) => headings.has(box)) &&
    right.some((box) => headings.has(box) && box.left - x < 3 * box.size);
  return { x, start, end, left, right, dividesSections };
}

function isReal({ x, start, end, left, right }: Gutter, size: number): boolean {
  if (end - start < 2 || left.length === 0) return false;
  const aligned = right.filter((box) => box.left - x < 1.5).length;
  if (aligned >= 3) return true;
  // The end of a stretched line, above a short last line.
  if (right.every(({ text }) => /^[a-z]/.test(text) && !/[@./]\w/.test(text))) return false;
  if (leftEdge(right) - rightEdge(left) >= SURE_GAP * size) return true;
  return [left, right].some((side) => side.some(({ text }) => looksLikeDate(text)));
}

function score({ x, start, end, left, right, dividesSections }: Gutter): number {
  // Larger type against the strip is likely a heading that the vocabulary lacks.
  const bodySize = right.reduce((sum, { size }) => sum + size, 0) / right.length;
  const opensLarge = right.some((box) => box.left - x < 1.5 && box.size > 1.1 * bodySize);
  const balance = Math.min(left.length, right.length);
  return (end - start + balance) * (dividesSections ? 4 : 1) * (opensLarge ? 1.5 : 1);
}
