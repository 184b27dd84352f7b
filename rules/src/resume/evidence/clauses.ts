import { isActionWord, isPast, startsAction, wordSet } from '../words/grammar';
import { is, type Token } from '../words/tokens';

/** The tokens from `from` up to, but not including, `to`. */
export type Span = { from: number; to: number };

const TURNS = wordSet('but however although though whereas');

export function isClauseStart(tokens: readonly Token[], at: number): boolean {
  const token = tokens[at];
  return !token || at === 0 || token.pause === 'stop' || TURNS.has(token.word);
}

export function clauseStart(tokens: readonly Token[], at: number): number {
  let start = at;
  while (!isClauseStart(tokens, start)) start--;
  return start;
}

/** Where a cue's reach ends: at the next clause, or where the writer starts another action. */
export function reachEnd(
  tokens: readonly Token[],
  from: number,
  stopsAt: 'comma' | 'action' | 'clause' | 'past',
): number {
  for (let at = from; at < tokens.length; at++) {
    const token = tokens[at];
    if (at === from && token?.gap.includes(':')) continue;
    if (isClauseStart(tokens, at)) return at;
    if (stopsAt === 'past') {
      // A wish runs on through "where I can", and ends only at something that happened.
      if (token && isPast(token) && startsAction(tokens, at)) return at;
      continue;
    }
    if (at > from && token?.word === 'i') return at;
    if (stopsAt === 'comma' && at > from && token?.pause === 'comma') return at;
    if (stopsAt !== 'clause' && at > from && startsAction(tokens, at)) return at;
  }
  return tokens.length;
}

export function actsBefore(tokens: readonly Token[], at: number): boolean {
  return tokens
    .slice(clauseStart(tokens, at), at)
    .some(
      (token, place) =>
        isPast(token) ||
        token.word === 'i' ||
        (place === 0 && isActionWord(token) && !is(token, '@role')),
    );
}
