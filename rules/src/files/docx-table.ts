import { BULLET, CELL_BREAK, joinCellLines, looksLikeDate, looksLikeHeading } from './cues';

/** The lines of one table cell. */
export type Cell = string[];

const MAX_DATE_CELL_LINES = 4;
const MAX_LABEL_LENGTH = 80;

/** A table's lines in reading order: by row, unless its columns hold separate sections. */
export function tableLines(rows: Cell[][]): string[] {
  const filled = rows.map((row) => row.map((cell) => cell.filter((line) => line !== '')));
  const start = filled.findIndex((row) => row.filter(opensSection).length > 1);
  const first = filled[start];
  if (!first) return filled.flatMap(rowLines);

  // A row with merged cells runs across the page and ends the columns.
  const across = filled.findIndex((row, index) => index > start && row.length !== first.length);
  const end = across < 0 ? filled.length : across;
  const body = filled.slice(start, end);
  return [
    ...filled.slice(0, start).flatMap(rowLines),
    ...first.flatMap((_, column) => body.flatMap((row) => row[column] ?? [])),
    ...filled.slice(end).flatMap(rowLines),
  ];
}

function opensSection(cell: Cell): boolean {
  return looksLikeHeading(cell[0] ?? '');
}

function isLabel(line: string): boolean {
  return line.length <= MAX_LABEL_LENGTH && !line.startsWith(BULLET);
}

function isDateCell(cell: Cell): boolean {
  return (
    cell.length <= MAX_DATE_CELL_LINES &&
    !opensSection(cell) &&
    cell.some(looksLikeDate) &&
    cell.every(isLabel)
  );
}

function rowLines(row: Cell[]): string[] {
  const cells = row.filter((cell) => cell.length > 0);
  if (cells.length < 2 || cells.some(opensSection)) return cells.flat();
  if (cells.every((cell) => cell.length === 1 && cell.every(isLabel))) {
    return [cells.flat().join(CELL_BREAK)];
  }

  // Dates join the job's first line, so that they never trail its bullets.
  const dates = cells.find(isDateCell);
  if (!dates) return cells.flat();
  const [job = '', ...rest] = cells.filter((cell) => cell !== dates).flat();
  const period = joinCellLines(dates);
  if (!isLabel(job)) return [period, job, ...rest];
  return [(cells[0] === dates ? [period, job] : [job, period]).join(CELL_BREAK), ...rest];
}
