import { PARAGRAPH_PITCH, toLine, toRows, type Box, type Row } from './box';

export interface Page {
  phrases: Box[];
  height: number;
}

const PAGE_NUMBER = /^[-–— ]*(?:page )?\d\d?(?: ?(?:of|\/) ?\d\d?)?[-–— ]*$/i;
const PAGE_MENTION = /\bpage \d\d?(?: ?(?:of|\/) ?\d\d?)?\b|\b\d\d? ?(?:of|\/) ?\d\d?$|\s\d\d?$/i;
/** The share of a page's height, at its top and at its bottom, where running text can sit. */
const MARGIN = 0.12;
const MAX_MARGIN_ROWS = 3;

/**
 * Sets the pages end to end without their running headers and footers, so that a column or a
 * sentence carries on over a page break. What was taken out, page numbers aside, is in `margins`.
 */
export function stackPages(pages: readonly Page[]): { phrases: Box[]; margins: string[] } {
  const sheets = pages.map(({ phrases, height }) => {
    const rows = toRows(phrases);
    const header = marginRows(rows, (y) => y < MARGIN * height);
    const footer = marginRows([...rows].reverse(), (y) => y > (1 - MARGIN) * height);
    return { rows, header, edges: [...header, ...footer] };
  });
  const name = sheets[0]?.rows[0]?.[0].text.toLowerCase() ?? '';
  const isRunning = (row: Row, page: number): boolean => {
    const { text, y } = toLine(row);
    if (PAGE_NUMBER.test(text) || /\bpage \d/i.test(text)) return true;
    if (page > 0 && name.includes(' ') && text.toLowerCase().includes(name)) return true;
    const same = (other: Row): boolean =>
      Math.abs(other[0].y - y) < 3 && wording(other) === wording(row);
    return sheets.some((sheet, index) => index !== page && sheet.edges.some(same));
  };

  const phrases: Box[] = [];
  const margins = new Set<string>();
  const kept = new Set<string>();
  let bottom = 0;
  sheets.forEach(({ rows, header, edges }, page) => {
    const body = rows.filter((row) => {
      if (!edges.includes(row) || !isRunning(row, page)) return true;
      if (PAGE_NUMBER.test(toLine(row).text)) return false;
      // The first page's header often holds the name and the job title, and is read in place.
      const inPlace = page === 0 && header.includes(row);
      (inPlace ? kept : margins).add(wording(row));
      return inPlace;
    });
    const first = body[0]?.[0];
    if (!first) return;
    const shift = bottom + 1.3 * first.size - first.y;
    for (const box of body.flat()) phrases.push({ ...box, y: box.y + shift });
    bottom = (body.at(-1)?.[0].y ?? 0) + shift;
  });
  return { phrases, margins: [...margins].filter((text) => text !== '' && !kept.has(text)) };
}

/** The outermost rows, as far as they lie in the margin and stand apart from the body. */
function marginRows(rows: readonly Row[], inMargin: (y: number) => boolean): Row[] {
  let count = 0;
  for (const [index, [box]] of rows.slice(0, MAX_MARGIN_ROWS).entries()) {
    if (!inMargin(box.y)) break;
    const gap = Math.abs((rows[index + 1]?.[0].y ?? Infinity) - box.y);
    if (gap > PARAGRAPH_PITCH * box.size || PAGE_NUMBER.test(box.text)) count = index + 1;
  }
  return rows.slice(0, count);
}

function wording(row: Row): string {
  return toLine(row)
    .text.replace(PAGE_MENTION, '')
    .replace(/^[\s|·•–—-]+|[\s|·•–—-]+$/g, '');
}
