import { wordSet } from '../words/grammar';
import type { Token } from '../words/tokens';
import type { Block } from './blocks';
import type { DateSpan } from './dates';

export type Sentence = { tokens: Token[]; dates: DateSpan[]; start: number; end: number };

const ABBREVIATIONS = wordSet(
  'vs inc ltd co corp dr mr ms mrs prof st sr jr approx incl dept eg ie avg etc',
);
/** Text with no punctuation is cut here, which keeps the work on one sentence bounded. */
const MOST_WORDS = 120;

/** Widens a span to the signs that belong to its first and last words: "$2M", "by 9%." */
export function withSigns(text: string, { tokens, dates, start, end }: Sentence): Sentence {
  const opening = /[$£€(["“'‘]*$/.exec(text.slice(Math.max(0, start - 3), start))?.[0] ?? '';
  const closing = /^[%+#)\]"”'’.!?…]*/.exec(text.slice(end, end + 6))?.[0] ?? '';
  return { tokens, dates, start: start - opening.length, end: end + closing.length };
}

function endsSentence(text: string, token: Token): boolean {
  if (!/^[%+)"”'’]*[.!?]["”')]*\s/.test(text.slice(token.end, token.end + 6))) return false;
  const isInitial = token.word.length === 1 && token.gap === '.';
  return !isInitial && !ABBREVIATIONS.has(token.word);
}

/** Where the block's words begin, past a date that a side column has put before them. */
function startOf({ tokens: [first], dates: [date], start }: Block): number {
  return first?.casing === 'title' && date?.isRange && date.start === start ? first.start : start;
}

export function splitSentences(text: string, block: Block): Sentence[] {
  const sentences: Sentence[] = [];
  let current: Sentence = { tokens: [], dates: [], start: startOf(block), end: block.end };
  let dateAt = 0;
  const close = (end: number, nextStart: number): void => {
    current.end = end;
    sentences.push(withSigns(text, current));
    current = { tokens: [], dates: [], start: nextStart, end: block.end };
  };
  const takeDatesBefore = (offset: number): void => {
    for (
      let date = block.dates[dateAt];
      date && date.start < offset;
      date = block.dates[++dateAt]
    ) {
      current.dates.push(date);
      const next = Math.min(offset, block.dates[dateAt + 1]?.start ?? offset);
      if (next < block.end && /^\)?\.\s/.test(text.slice(date.end, date.end + 3)))
        close(date.end, next);
    }
  };
  block.tokens.forEach((token, at) => {
    takeDatesBefore(token.start);
    current.tokens.push(token);
    const next = Math.min(
      block.tokens[at + 1]?.start ?? Infinity,
      block.dates[dateAt]?.start ?? Infinity,
    );
    const isLast = text[token.end] !== ' ' && endsSentence(text, token);
    if (next < Infinity && (isLast || current.tokens.length >= MOST_WORDS)) close(token.end, next);
  });
  takeDatesBefore(block.end);
  close(block.end, block.end);
  return sentences;
}
