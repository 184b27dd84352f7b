import { BULLET, spellOut } from '@career/rules/files/cues';
import { toRows, type Box, type Row } from './box';
import type { Run } from './runs';

// Gaps, in ems.
const WORD_GAP = 0.12;
/** PDF.js keeps text in one item across gaps of up to 0.6 em, so no gutter is narrower. */
export const GUTTER_GAP = 0.6;
const SPACED_WORD_GAP = 1.8;
const MAX_JUSTIFIED_GAP = 4;
const MAX_BULLET_GAP = 3.5;
/** This many phrases with one left edge are a column, whatever the gaps before them. */
const COLUMN_LINES = 4;

const BULLET_GLYPH = /^[•●○◦▪▫■□‣⁃∙▸►▶➢➤➔→✓✔❖◆◇★\uE000-\uF8FF](?![\uE000-\uF8FF])\s*/;
/** These open a list item only when nothing stands close before them. */
const LIST_MARK = /^(?:[-–—*·]|\d\d?[.)])$/;
const LETTER_SPACED = /^(?:[\p{L}&]{1,2} ){2,}[\p{L}:]{1,2}$/u;

/** Joins a page's runs into phrases: stretches of one line that no gutter can cross. */
export function toPhrases(runs: readonly Run[]): Box[] {
  const bullets = symbolBullets(runs);
  const rows = toRows(runs).map((row) => joinTouching(withoutOverprints(row), bullets));
  const edges = tally(rows.flat(), edgeOf);
  const opensColumn = (box: Box): boolean => (edges.get(edgeOf(box)) ?? 0) >= COLUMN_LINES;
  return rows.flatMap((row) => joinMarkers(joinJustified(row, opensColumn)));
}

function edgeOf(box: Box): string {
  return box.left.toFixed(1);
}

function tally<T>(items: readonly T[], key: (item: T) => string): Map<string, number> {
  const counts = new Map<string, number>();
  for (const item of items) counts.set(key(item), (counts.get(key(item)) ?? 0) + 1);
  return counts;
}

/** Symbol fonts map their bullet to any letter: it shows as a repeated glyph of a wordless font. */
function symbolBullets(runs: readonly Run[]): Set<Run> {
  const wordFonts = new Set(runs.filter(({ text }) => text.length > 1).map(({ font }) => font));
  const glyphs = runs.filter(
    ({ font, text }) => !wordFonts.has(font) && !/[\d|&+,.:/–—-]/.test(text),
  );
  const place = (run: Run): string => `${run.font} ${run.text} ${Math.round(run.left)}`;
  const counts = tally(glyphs, place);
  return new Set(glyphs.filter((run) => (counts.get(place(run)) ?? 0) > 1));
}

/** Fake bold and shadows print the same text twice, slightly shifted. */
function withoutOverprints(row: Row<Run>): Run[] {
  return row.filter((run, index) => {
    const before = row[index - 1];
    const shift = Math.min(0.2 * run.size, (run.right - run.left) / 2);
    return before?.text !== run.text || run.left - before.left > shift;
  });
}

function joinTouching(runs: readonly Run[], bullets: ReadonlySet<Run>): Box[] {
  const phrases: Box[] = [];
  runs.forEach((run, index) => {
    const last = phrases.at(-1);
    const gap = last ? (run.left - last.right) / Math.min(run.size, last.size) : Infinity;
    const isSpaced = isLetterSpaced(runs[index - 1]?.text ?? '');
    const joinsHeading =
      isSpaced && gap < SPACED_WORD_GAP && run.text.split(' ').every((part) => part.length < 3);
    const text = joinsHeading ? spellOut(run.text) : closeLetterSpacing(run.text);
    if (last && (gap < GUTTER_GAP || joinsHeading)) {
      last.text += (gap > WORD_GAP ? ' ' : '') + text;
      last.right = Math.max(last.right, run.right);
      if (text.length > last.text.length / 2) Object.assign(last, { y: run.y, size: run.size });
      return;
    }
    const standsApart = (runs[index + 1]?.left ?? 0) - run.right > WORD_GAP * run.size;
    const marked = bullets.has(run) && standsApart ? BULLET : text.replace(BULLET_GLYPH, BULLET);
    phrases.push({ ...run, text: marked });
  });
  return phrases;
}

/** Justified text stretches every space of a line alike, which tells them from a gutter. */
function joinJustified(phrases: readonly Box[], opensColumn: (box: Box) => boolean): Box[] {
  const gaps = phrases.map((box, index) => box.left - (phrases[index - 1]?.right ?? -Infinity));
  const joined: Box[] = [];
  phrases.forEach((box, index) => {
    const gap = gaps[index] ?? Infinity;
    const matches = (other: number, between: Box | undefined): boolean =>
      Math.abs((gaps[other] ?? 0) - gap) < 0.06 * box.size &&
      /^[^\sA-Z]+$/.test(between?.text ?? '');
    const stretched = matches(index - 1, phrases[index - 1]) || matches(index + 1, box);
    const last = joined.at(-1);
    if (last && stretched && !opensColumn(box) && gap < MAX_JUSTIFIED_GAP * box.size) {
      last.text += ` ${box.text}`;
      last.right = box.right;
    } else joined.push({ ...box });
  });
  return joined;
}

function joinMarkers(phrases: readonly Box[]): Box[] {
  const joined: Box[] = [];
  for (const phrase of phrases) {
    const box = { ...phrase, text: closeLetterSpacing(phrase.text.replace(/ {2,}/g, ' ').trim()) };
    const last = joined.at(-1);
    const isMarker = last && (last.text === BULLET.trim() || LIST_MARK.test(last.text));
    if (isMarker && box.left - last.right < MAX_BULLET_GAP * box.size) {
      joined[joined.length - 1] = { ...box, text: `${last.text} ${box.text}`, left: last.left };
    } else joined.push(box);
  }
  return joined.filter(({ text }) => text !== BULLET.trim());
}

/** As in "E X P E R I E N C E". Kerning can leave a few letters in pairs. */
function isLetterSpaced(text: string): boolean {
  return LETTER_SPACED.test(text) && text.length < 2.4 * text.split(' ').length;
}

function closeLetterSpacing(text: string): string {
  return isLetterSpaced(text) ? spellOut(text) : text;
}
