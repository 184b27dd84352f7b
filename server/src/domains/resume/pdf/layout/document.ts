import { runsOn } from '@career/rules/files/cues';
import { isBullet, isHeading, PARAGRAPH_PITCH, type Box } from './box';
import { hyphenJoiner } from './hyphens';
import { readingOrder } from './order';
import { stackPages } from './pages';
import { toPhrases } from './phrases';
import { toRuns, type PageText } from './runs';

/** Positioned text as plain text: a line for each printed line, and a blank one between blocks. */
export function layOut(pages: readonly PageText[]): string {
  const runs = pages.map(toRuns);
  const { phrases, margins } = stackPages(
    runs.map(({ upright, height }) => ({ phrases: toPhrases(upright), height })),
  );
  const asides = new Set([...margins, ...runs.map(({ askew }) => askew.join(' '))]);
  return [toText(readingOrder(phrases)), ...asides].filter((text) => text !== '').join('\n\n');
}

function toText(lines: readonly Box[]): string {
  const joinHyphen = hyphenJoiner(lines.map(({ text }) => text).join('\n'));
  const blockPitch = Math.max(PARAGRAPH_PITCH, 1.2 * usualPitch(lines));
  const output: string[] = [];
  lines.forEach((line, index) => {
    const above = lines[index - 1];
    const joined = above && !isHeading(line) && joinHyphen(output.at(-1) ?? '', line.text);
    if (joined) output[output.length - 1] = joined;
    else if (above && opensBlock(above, line, blockPitch)) output.push('', line.text);
    else output.push(line.text);
  });
  return output.join('\n');
}

function opensBlock(above: Box, line: Box, blockPitch: number): boolean {
  if (isHeading(line)) return true;
  const pitch = (line.y - above.y) / Math.min(line.size, above.size);
  if (pitch < -1 || line.page !== above.page) return pitch < -1 && !runsOn(above.text, line.text);
  return pitch > blockPitch && !isBullet(line);
}

/** The lower quartile of line spacing in ems, so that double spacing does not read as blocks. */
function usualPitch(lines: readonly Box[]): number {
  const pitches = lines
    .map((line, index) => (line.y - (lines[index - 1]?.y ?? line.y)) / line.size)
    .filter((pitch) => pitch > 0.5)
    .sort((a, b) => a - b);
  return pitches.length < 8 ? 0 : (pitches[Math.floor(pitches.length / 4)] ?? 0);
}
