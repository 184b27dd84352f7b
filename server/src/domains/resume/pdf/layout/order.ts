import { follows, isHeading, toLine, toRows, widthOf, type Box, type Row } from './box';
import { findGutter, type Gutter } from './gutters';
import { attachRail } from './notes';
import { railSide } from './rails';

/** Lines in reading order, found by cutting along gutters until each part is a single column. */
export function readingOrder(boxes: readonly Box[]): Box[] {
  return orderRows(toRows(boxes));
}

function orderRows(rows: readonly Row[]): Box[] {
  const gutter = findGutter(rows);
  if (!gutter) return rows.map(toLine);
  const above = orderRows(rows.slice(0, gutter.start));

  const side = railSide(gutter);
  if (side) {
    const main = readingOrder(side === 'left' ? gutter.right : gutter.left);
    const entries = attachRail(main, toRows(gutter[side]).map(toLine), side);
    return [...above, ...entries, ...orderRows(rows.slice(gutter.end))];
  }

  const end = columnsEnd(rows, gutter);
  const boxes = rows.slice(gutter.start, end).flat();
  const below = orderRows(rows.slice(end));
  const columns = orderColumns(
    boxes.filter((box) => box.left < gutter.x),
    boxes.filter((box) => box.left >= gutter.x),
    below[0],
  );
  return [...above, ...columns, ...below];
}

/** Short lines under the columns miss the gutter too, but open the full-width text that follows. */
function columnsEnd(rows: readonly Row[], { x, start, end }: Gutter): number {
  if (end === rows.length) return end;
  let cut = end;
  for (let index = end - 1; index > start; index--) {
    const [row, above] = [rows[index], rows[index - 1]];
    if (!row || !above || row.some((box) => box.left >= x) || end - index > 4) break;
    if (isHeading(row[0])) return index;
    if (cut === end && (row[0].page !== above[0].page || !follows(above[0], row[0]))) cut = index;
  }
  return cut;
}

function orderColumns(left: Box[], right: Box[], next: Box | undefined): Box[] {
  const [first, second] = [readingOrder(left), readingOrder(right)];
  const ratio = widthOf(left) / widthOf(right);
  const [leftTop, rightTop] = [first[0], second[0]];
  if (!leftTop || !rightTop) return [...first, ...second];

  // Even columns hold one flow, which fills each page before it goes on to the next.
  if (isEven(ratio) && !isHeading(rightTop)) {
    return [...first, ...second].sort((a, b) => a.page - b.page);
  }
  // The main column goes last when it carries on at full width, under the sidebar.
  const carriesOn =
    next !== undefined && !isHeading(next) && next.size < 1.15 * (first.at(-1)?.size ?? 0);
  if (carriesOn)
    return ratio > 1.5 && second.length > 4 ? [...second, ...first] : [...first, ...second];
  // Otherwise the column that opens with the name leads.
  const opensWithName = left.every(({ size }) => rightTop.size > 1.3 * size);
  return opensWithName ? [...second, ...first] : [...first, ...second];
}

/** Two columns of one width, or one against two, as the first cut through three leaves them. */
function isEven(ratio: number): boolean {
  return [1, 2.1, 1 / 2.1].some((even) => Math.abs(ratio / even - 1) < 0.12);
}
