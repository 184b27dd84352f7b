import type { Link } from '../skill-file';
import {
  isActionWord,
  isFunctionWord,
  isPast,
  standsAsVerb,
  startsAction,
  wordSet,
} from '../words/grammar';
import { NUMBER } from '../words/phrase-syntax';
import { is, type Token } from '../words/tokens';
import type { Span } from './clauses';

const REACH: Record<Link, number> = { head: 8, object: 8, later: 14, near: 24 };
const ADVERBS = wordSet(
  'up out down off together directly weekly monthly daily remotely responsible',
);

/** Whether the noun ends its phrase: "led the team", but not "led the team meeting". */
function isHead(tokens: readonly Token[], { to }: Span): boolean {
  const next = tokens[to];
  if (tokens[to - 1]?.possessive) return false;
  if (!next || next.pause !== 'none' || isFunctionWord(next) || is(next, NUMBER)) return true;
  if (next.form === 'ing')
    return (
      to + 1 < tokens.length &&
      !/^(meeting|training|building|onboarding|planning|briefing)$/.test(next.word)
    );
  return (
    next.form === 'past' ||
    ADVERBS.has(next.word) ||
    next.word === 'i' ||
    tokens[to - 1]?.form === 'plural'
  );
}

/** Whether the second span is what the verb in the first acts on. */
function governs(tokens: readonly Token[], verb: Span, object: Span, link: Link): boolean {
  // "Hired, trained and led five analysts": verbs in a row share their object.
  let isInVerbRun = true;
  for (let at = verb.to; at <= object.from; at++) {
    const token = tokens[at];
    if (!token) return false;
    if (token.pause === 'stop' && !(at === verb.to && token.gap.includes(':'))) return false;
    if (at === object.from) break;
    const isJoined = token.pause === 'comma' || tokens[at - 1]?.word === 'and';
    if (
      isInVerbRun &&
      (token.word === 'and' || (isJoined && (isPast(token) || isActionWord(token))))
    )
      continue;
    const isParticle =
      isInVerbRun &&
      /^(for|over|about|around)$/.test(token.word) &&
      (token.word !== 'for' || /^(responsible|accountable)$/.test(tokens[at - 1]?.word ?? ''));
    isInVerbRun = false;
    if (link === 'later') {
      if (
        startsAction(tokens, at) &&
        isPast(token) &&
        at + 1 < object.from &&
        token.pause !== 'none'
      )
        return false;
    } else {
      const isInCompound =
        token.gap === '-' || tokens[at + 1]?.gap === '-' || tokens[at - 1]?.word === 'up';
      const leavesObject =
        is(token, '@preposition') || (is(token, '@joiner') && token.word !== 'and');
      if ((leavesObject && !isParticle && !isInCompound) || startsAction(tokens, at)) return false;
    }
  }
  return true;
}

export function areLinked(
  tokens: readonly Token[],
  first: Span,
  second: Span,
  link: Link,
): boolean {
  const distance = second.from - first.to;
  if (link === 'near') {
    const apart = Math.max(distance, first.from - second.to);
    return apart >= 0 && apart <= REACH.near;
  }
  if (distance < 0 || distance > REACH[link] || !standsAsVerb(tokens, first.from)) return false;
  return governs(tokens, first, second, link) && (link !== 'head' || isHead(tokens, second));
}
