import {
  BULLET,
  CELL_BREAK,
  looksLikeDate,
  looksLikeHeading,
  runsOn,
} from '@career/rules/files/cues';

/** Text on one baseline, in points, with y growing down the page. */
export interface Box {
  text: string;
  left: number;
  right: number;
  y: number;
  size: number;
  page: number;
}

/** Boxes that share a baseline, from left to right. */
export type Row<T extends Box = Box> = [T, ...T[]];

/** In ems: baselines closer than this are one line, which takes in superscripts. */
const SAME_BASELINE = 0.45;
/** In ems: baselines further apart than this are not lines of one paragraph. */
export const PARAGRAPH_PITCH = 1.75;
const TYPED_MARK = /^(?:[-–—*·]|\d\d?[.)]) \p{Lu}/u;

export function toRows<T extends Box>(boxes: readonly T[]): Row<T>[] {
  const rows: Row<T>[] = [];
  for (const box of [...boxes].sort((a, b) => a.y - b.y)) {
    const row = rows.at(-1);
    if (row && box.y - row[0].y <= SAME_BASELINE * Math.min(box.size, row[0].size * 1.5)) {
      row.push(box);
    } else rows.push([box]);
  }
  return rows.map((row) => row.sort((a, b) => a.left - b.left));
}

/** One line from a row, with a cell break wherever the gap is more than a wide space. */
export function toLine(row: Row): Box {
  return row.reduce((line, box) => {
    const spaced = isWordGap(line, box) || box.text.startsWith('|') || runsOn(line.text, box.text);
    return { ...line, text: line.text + (spaced ? ' ' : CELL_BREAK) + box.text, right: box.right };
  });
}

/** Justified prose can stretch a space to several ems. */
function isWordGap(line: Box, next: Box): boolean {
  const gap = (next.left - line.right) / next.size;
  if (gap < 1) return true;
  const inProse =
    /(?:^| )(?:[a-z-]+|\S+\w[.,])$/.test(line.text.slice(-30)) || /^[\d$£€]/.test(next.text);
  return gap < 3 && inProse && !looksLikeDate(next.text);
}

export function leftEdge(boxes: readonly Box[]): number {
  return boxes.reduce((edge, box) => Math.min(edge, box.left), Infinity);
}

export function rightEdge(boxes: readonly Box[]): number {
  return boxes.reduce((edge, box) => Math.max(edge, box.right), -Infinity);
}

export function widthOf(boxes: readonly Box[]): number {
  return rightEdge(boxes) - leftEdge(boxes);
}

export function largestSize(boxes: readonly Box[]): number {
  return boxes.reduce((size, box) => Math.max(size, box.size), 0);
}

export function share<T>(items: readonly T[], test: (item: T) => boolean): number {
  return items.length === 0 ? 0 : items.filter(test).length / items.length;
}

export function isBullet(box: Box): boolean {
  return (
    box.text.startsWith(BULLET) || (TYPED_MARK.test(box.text) && !looksLikeDate(box.text.slice(2)))
  );
}

export function isHeading(box: Box): boolean {
  return looksLikeHeading(box.text);
}

export function wordCount(box: Box): number {
  return box.text.split(' ').length;
}

export function follows(above: Box, line: Box): boolean {
  const pitch = line.y - above.y;
  return pitch > 0 && (pitch < PARAGRAPH_PITCH * line.size || line.page === above.page + 1);
}

/** True when `line` is the rest of the sentence above it, in a column that ends at `edge`. */
export function wraps(above: Box | undefined, line: Box | undefined, edge: number): boolean {
  if (!above || !line || isBullet(line) || !follows(above, line)) return false;
  if (Math.abs(above.size - line.size) > 0.4) return false;
  if (runsOn(above.text, line.text)) return true;
  if (/[.:!?]$/.test(above.text) || wordCount(above) < 5) return false;
  const firstWord = line.text.indexOf(' ') + 1 || line.text.length;
  return above.right + ((line.right - line.left) * firstWord) / line.text.length > edge;
}

/** The index of the line that `note` stands level with, or -1. */
export function levelIndex(lines: readonly Box[], note: Box): number {
  return lines.findIndex(({ y, size }) => Math.abs(y - note.y) <= 0.6 * Math.max(size, note.size));
}
