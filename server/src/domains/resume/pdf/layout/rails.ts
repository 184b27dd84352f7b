import { CELL_BREAK, joinCellLines, looksLikeDate, runsOn } from '@career/rules/files/cues';
import {
  follows,
  isBullet,
  isHeading,
  leftEdge,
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

function isRail(lines: Box[], main: Box[], side: Side, dividesSections: boolean): boolean {
  const [top, bottom] = [main[0]?.y ?? 0, main.at(-1)?.y ?? 0];
  const beside = lines.filter(({ y, size }) => y > top - size && y < bottom + size);
  const notes = beside.filter((line) => !isHeading(line));
  if (notes.length === 0) return true;
  if (share(notes, (line) => isBullet(line) || wordCount(line) > 8) > 0.2) return false;

  const edge = rightEdge(main);
  const opensLine = (note: Box): boolean => {
    const index = levelIndex(main, note);
    return index >= 0 && !wraps(main[index - 1], main[index], edge);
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
  return notes.length <= main.length / 2 || (isRagged && isFlushRight);
}

function levelIndex(lines: readonly Box[], note: Box): number {
  return lines.findIndex(({ y, size }) => Math.abs(y - note.y) <= 0.6 * Math.max(size, note.size));
}

/** Puts each rail note with the entry that it annotates, never inside a sentence. */
export function attachRail(main: readonly Box[], rail: readonly Box[], side: Side): Box[] {
  const [margin, edge] = [leftEdge(main), rightEdge(main)];
  const continues = main.map((line, index) => wraps(main[index - 1], line, edge));
  // Browsers draw list bullets as shapes, which leaves only the indent.
  const isDetail = main.map(
    (line, index) => continues[index] || isBullet(line) || line.left - margin > 0.8 * line.size,
  );
  const notes = main.map((): Box[] => []);
  const ownLines = [...main, undefined].map((): Box[] => []);

  /** The line that opens the entry around `index`, or failing that, the sentence. */
  const opening = (index: number): number => {
    let at = index;
    while (at > 0 && isDetail[at] && !notes[at]?.length) at--;
    if (!notes[at]?.length && !isDetail[at]) return at;
    for (at = index; continues[at];) at--;
    return at;
  };

  let previous: { note: Box; index: number } | undefined;
  for (const note of rail) {
    const level = levelIndex(main, note);
    const below = main.findIndex(({ y }) => y > note.y);
    const near = level >= 0 ? level : below;
    const line = main[level];
    if (previous && !isHeading(note) && follows(previous.note, note)) {
      const group = notes[previous.index] ?? [];
      const dates = [...group, note].filter(({ text }) => looksLikeDate(text)).length;
      const isProse = line && (wordCount(line) > 7 || continues[level + 1]);
      if (
        !line ||
        isDetail[level] ||
        runsOn(previous.note.text, note.text) ||
        (dates === 1 && isProse)
      ) {
        group.push(note);
        previous.note = note;
        continue;
      }
    }
    if (isHeading(note) || near < 0 || (level < 0 && !isDetail[near])) {
      let at = near < 0 ? main.length : near;
      while (continues[at]) at--;
      ownLines[at]?.push(note);
      previous = undefined;
    } else {
      previous = { note, index: opening(near) };
      notes[previous.index]?.push(note);
    }
  }

  let pending = '';
  const lines = main.flatMap((line, index) => {
    const before = ownLines[index] ?? [];
    const note = joinCellLines((notes[index] ?? []).map(({ text }) => text));
    if (note !== '' && (isBullet(line) || isHeading(line))) {
      const alone = { ...line, text: note };
      return isHeading(line) ? [...before, line, alone] : [...before, alone, line];
    }
    if (note !== '' && side === 'left') {
      return [...before, { ...line, text: note + CELL_BREAK + line.text }];
    }
    if (note !== '') pending += CELL_BREAK + note;
    if (pending === '' || continues[index + 1]) return [...before, line];
    const text = line.text + pending;
    pending = '';
    return [...before, { ...line, text }];
  });
  return lines.concat(ownLines.at(-1) ?? []);
}
