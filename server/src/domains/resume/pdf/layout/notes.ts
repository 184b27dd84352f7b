import { CELL_BREAK, joinCellLines, looksLikeDate, runsOn } from '@career/rules/files/cues';
import {
  isBullet,
  isHeading,
  leftEdge,
  levelIndex,
  PARAGRAPH_PITCH,
  wordCount,
  wraps,
  type Box,
} from './box';
import { wrappingEdge, type Side } from './rails';

/** A line with more words than this is a sentence rather than a job title. */
const PROSE_WORDS = 7;

/** A line of the main text, with what the rail adds to it. */
interface Entry {
  line: Box;
  /** It is the rest of the sentence above. */
  continues: boolean;
  /** It is a list item or the rest of a sentence, so it does not open a job. */
  isDetail: boolean;
  notes: Box[];
  /** Rail lines that stand on their own above it, such as headings. */
  before: Box[];
}

/** Puts each rail note with the job that it annotates, never inside a sentence. */
export function attachRail(main: readonly Box[], rail: readonly Box[], side: Side): Box[] {
  const entries = toEntries(main, rail);
  const after: Box[] = [];
  let group: Box[] = [];
  for (const note of rail) {
    const level = levelIndex(main, note);
    const near = level >= 0 ? level : main.findIndex(({ y }) => y > note.y);
    if (extendsGroup(group, note, entries[level], entries[level + 1])) group.push(note);
    else if (isHeading(note) || (level < 0 && !entries[near]?.isDetail)) {
      (entries[sentenceStart(entries, near)]?.before ?? after).push(note);
      group = [];
    } else {
      group = jobStart(entries, near)?.notes ?? after;
      group.push(note);
    }
  }
  return [...toLines(entries, side), ...after];
}

function toEntries(main: readonly Box[], rail: readonly Box[]): Entry[] {
  const margin = leftEdge(main.filter((line) => !isHeading(line)));
  const edge = wrappingEdge(main, rail);
  return main.map((line, index) => {
    const continues = wraps(main[index - 1], line, edge);
    // Browsers draw list bullets as shapes, which leaves only the indent.
    const isIndented = (box: Box, from: number): boolean => box.left - from > 0.8 * box.size;
    const next = main[index + 1];
    const opensList = next !== undefined && (isBullet(next) || isIndented(next, line.left));
    const isDetail = continues || isBullet(line) || (isIndented(line, margin) && !opensList);
    return { line, continues, isDetail, notes: [], before: [] };
  });
}

function hasDate(notes: readonly Box[]): boolean {
  return notes.some(({ text }) => looksLikeDate(text));
}

/** True when a note belongs with those just above it rather than with the line beside it. */
function extendsGroup(group: readonly Box[], note: Box, beside?: Entry, next?: Entry): boolean {
  const last = group.at(-1);
  if (!last || isHeading(note) || note.y - last.y > PARAGRAPH_PITCH * note.size) return false;
  if (!beside || isBullet(beside.line) || runsOn(last.text, note.text)) return true;
  if (hasDate(group) && hasDate([note])) return false;
  const isProse = wordCount(beside.line) > PROSE_WORDS || next?.continues === true;
  return beside.isDetail || (isProse && hasDate([...group, note]));
}

function sentenceStart(entries: readonly Entry[], index: number): number {
  let at = index;
  while (entries[at]?.continues) at--;
  return at;
}

/** The line that opens the job around `index`; a note centred on its job is level with a bullet. */
function jobStart(entries: readonly Entry[], index: number): Entry | undefined {
  for (let at = index; at >= 0; at--) {
    const entry = entries[at];
    if (!entry || entry.notes.length > 0 || isHeading(entry.line)) break;
    if (!entry.isDetail) return entry;
  }
  // The job above has its notes, so this line opens another, however full the line above it is.
  const [above, entry] = [entries[index - 1], entries[index]];
  if (entry && !runsOn(above?.line.text ?? '', entry.line.text)) entry.continues = false;
  return entries[sentenceStart(entries, index)];
}

function toLines(entries: readonly Entry[], side: Side): Box[] {
  const lines: Box[] = [];
  // A note on the right waits for the end of a title that wraps.
  let waiting = '';
  entries.forEach(({ line, notes, before }, index) => {
    lines.push(...before);
    const note = joinCellLines(notes.map(({ text }) => text));
    const standsAbove = isBullet(line) || (notes.length > 2 && wordCount(line) > PROSE_WORDS);
    if (note !== '' && isHeading(line)) lines.push(line, { ...line, text: note });
    else if (note !== '' && standsAbove) lines.push({ ...line, text: note }, line);
    else if (note !== '' && side === 'left') {
      lines.push({ ...line, text: note + CELL_BREAK + line.text, left: leftEdge(notes) });
    } else {
      if (note !== '') waiting += CELL_BREAK + note;
      const ends = !entries[index + 1]?.continues;
      lines.push(ends ? { ...line, text: line.text + waiting } : line);
      if (ends) waiting = '';
    }
  });
  return lines;
}
