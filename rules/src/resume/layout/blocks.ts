import { isFunctionWord, isPast, openingVerb, speaksAsSelf } from '../words/grammar';
import { is, type Token } from '../words/tokens';
import { isLetterSpaced, sectionNamed } from './headings';
import type { Line } from './lines';

/** A bullet, paragraph, heading or title line, with its wrapped lines joined again. */
export type Block = Line;

type Page = { text: string; width: number; usesCase: boolean; usesBlanks: boolean };

export function namesJobTitle(tokens: readonly Token[]): boolean {
  return tokens.slice(0, 10).some((token) => is(token, '@role') && token.form === 'base');
}

/** Whether the words read as a sentence, and not as a name, a title or a short list. */
export function readsAsSentence(tokens: readonly Token[]): boolean {
  if (speaksAsSelf(tokens)) return true;
  // A title line is in capitals throughout, whatever small words it holds.
  if (
    tokens.length < 12 &&
    tokens.some((token) => token.casing === 'title') &&
    tokens.every((token) => token.casing !== 'lower' || token.word.length < 4) &&
    namesJobTitle(tokens) &&
    !tokens.some(isPast)
  )
    return false;
  const verb = openingVerb(tokens);
  if (verb && isPast(verb)) return tokens.length > 3 || tokens[1]?.casing !== 'title';
  const glue = tokens.filter((token) => isFunctionWord(token) && !/^(of|and|at)$/.test(token.word));
  if (verb && !namesJobTitle(tokens.slice(0, 4))) return glue.length > 0 || tokens.length > 6;
  return glue.length > 1;
}

function isJobLine(line: Line | undefined): boolean {
  if (!line || line.hasBullet) return false;
  return line.dates.some((date) => date.isRange) && !readsAsSentence(line.tokens);
}

function endsMidPhrase(line: Line, next: Line, { text }: Page): boolean {
  const last = line.tokens[line.tokens.length - 1];
  const between = text.slice(line.end, next.start);
  if (/^[.!?]/.test(between)) return false;
  return (
    /^[-,;(/‐]/.test(between) ||
    (last?.end === line.end && (isFunctionWord(last) || /^(i|we|he|she)$/.test(last.word)))
  );
}

function continues(block: Block, lines: readonly Line[], at: number, page: Page): boolean {
  const [last, line] = [lines[at - 1], lines[at]];
  const first = line?.tokens[0];
  if (!last || !line?.afterNewline || line.hasBullet) return false;
  if (sectionNamed(block.tokens) || isLetterSpaced(line.tokens)) return false;
  const isDangling = endsMidPhrase(last, line, page);
  const opening = block.tokens.slice(0, 30);
  if (!block.hasBullet && block.dates.length > 0 && !readsAsSentence(opening)) {
    // "From 2015 to 2019 at Acme," goes on; a job's title line does not.
    return isFunctionWord(opening[0]) && block.tokens[0]?.start === block.start;
  }
  if (
    isJobLine(line) &&
    namesJobTitle(line.tokens) &&
    page.text[line.end] !== '.' &&
    (line.afterBlank || block.hasBullet || !speaksAsSelf(opening) || first?.casing === 'title')
  )
    return false;
  if (isDangling) return true;
  if (!first) return false;

  const startsSentences = page.usesCase && opening[0]?.casing !== 'lower';
  const startsLower = first.casing === 'lower' && !/^\d/.test(first.word);
  if (startsSentences && startsLower && first.start === line.start) return true;
  const hasLabel = first.casing === 'title' && page.text[first.end] === ':';
  if (line.afterBlank || hasLabel || isJobLine(line)) return false;
  if (block.hasBullet && block.indent > 0 && line.indent >= block.indent) return true;

  const isFull = last.end - last.start + last.indent + first.word.length + 1 > page.width * 0.8;
  const isClosed = /^[.!?]/.test(page.text.slice(last.end, line.start));
  if (sectionNamed(line.tokens)) return isFull && !isClosed && !page.usesCase && page.usesBlanks;
  if (!isFull) return false;
  // In a paragraph of sentences, only a full stop ends one.
  if (
    !isClosed &&
    /[a-z]{2}\. /i.test(page.text.slice(last.start, last.end)) &&
    speaksAsSelf(opening)
  )
    return true;
  const verb = openingVerb(line.tokens);
  if (verb && page.usesCase && first.casing === 'title') return false;
  if (verb && !block.hasBullet && (isPast(verb) || is(line.tokens[1], '@determiner'))) return false;
  if (readsAsSentence(line.tokens) || page.text[line.end] === '.') return true;
  const leadsJob = isJobLine(lines[at + 1]) || isJobLine(lines[at + 2]);
  return (
    !isClosed &&
    !(leadsJob && !page.usesBlanks && (namesJobTitle(line.tokens) || first.casing === 'title'))
  );
}

export function joinWrappedLines(text: string, lines: readonly Line[], hasCase: boolean): Block[] {
  const widths = lines.map((line) => line.end - line.start + line.indent).sort((a, b) => a - b);
  const page: Page = {
    text,
    width: Math.max(30, widths[Math.floor(widths.length * 0.85)] ?? 0),
    usesCase: hasCase,
    usesBlanks: lines.some((line) => line.afterBlank),
  };
  const blocks: Block[] = [];
  let block: Block | undefined;
  lines.forEach((line, at) => {
    if (block && continues(block, lines, at, page)) {
      for (const token of line.tokens) block.tokens.push(token);
      for (const date of line.dates) block.dates.push(date);
      block.end = line.end;
    } else {
      block = { ...line, tokens: [...line.tokens], dates: [...line.dates] };
      blocks.push(block);
    }
  });
  return blocks;
}
