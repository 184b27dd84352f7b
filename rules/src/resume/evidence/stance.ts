import { isActionWord, isFunctionWord, isPast, startsAction, wordSet } from '../words/grammar';
import type { Match } from '../words/phrase-index';
import { NUMBER } from '../words/phrase-syntax';
import { is, type Token } from '../words/tokens';
import type { Cue } from './cues';

/** How far a word is the writer's own doing. A lower stance overrides a higher one. */
export const NOT_THEIRS = 0;
export const SLIGHT = 1;
export const OWN = 2;

const TURNS = wordSet('but however although though whereas');
const SUBORDINATORS = wordSet('while where when as whereas and but though although because after');
const LEADS_IN = wordSet(
  'i we and also then have has was am as a an actively occasionally regularly sometimes once only',
);
const OTHERS = wordSet(
  'colleague coworker teammate others someone agency vendor consultancy partner wife husband predecessor hr legal finance he she they',
);

function isClauseStart(tokens: readonly Token[], at: number): boolean {
  const token = tokens[at];
  return !token || at === 0 || token.pause === 'stop' || TURNS.has(token.word);
}

function clauseStart(tokens: readonly Token[], at: number): number {
  let start = at;
  while (!isClauseStart(tokens, start)) start--;
  return start;
}

/** Where a cue's reach ends: at the next clause, or where the writer starts another action. */
function reachEnd(
  tokens: readonly Token[],
  from: number,
  stopsAt: 'action' | 'comma' | 'clause',
): number {
  for (let at = from; at < tokens.length; at++) {
    const token = tokens[at];
    if (at === from && token?.gap.includes(':')) continue;
    if (isClauseStart(tokens, at) || (at > from && token?.word === 'i')) return at;
    if (stopsAt === 'comma' && at > from && token?.pause === 'comma') return at;
    if (stopsAt !== 'clause' && at > from && startsAction(tokens, at)) return at;
  }
  return tokens.length;
}

function actsBefore(tokens: readonly Token[], at: number): boolean {
  return tokens
    .slice(clauseStart(tokens, at), at)
    .some(
      (token, place) =>
        isPast(token) ||
        token.word === 'i' ||
        (place === 0 && isActionWord(token) && !is(token, '@role')),
    );
}

function isPerson(token: Token | undefined): boolean {
  return (
    is(token, '@role') ||
    is(token, '@staff') ||
    is(token, '@team') ||
    is(token, '@leader') ||
    OTHERS.has(token?.word ?? '')
  );
}

/** Whether someone else is the subject of a verb at `at`: "my manager hired", "while HR ran". */
function hasOtherSubject(tokens: readonly Token[], at: number): boolean {
  const [verb, subject] = [tokens[at], tokens[at - 1]];
  if (!verb || verb.pause !== 'none' || !isPerson(subject) || verb.gap.includes('-')) return false;
  if (!isPast(verb) && !(verb.form === 'plural' && isActionWord(verb))) return false;
  for (let start = at - 1; start >= Math.max(0, at - 6); start--) {
    const token = tokens[start];
    if (!token || token.word === 'i' || is(token, '@preposition') || isPast(token)) return false;
    const before = tokens[start - 1];
    const opensClause = !before || token.pause !== 'none' || SUBORDINATORS.has(before.word);
    if (!opensClause) continue;
    const isOwnTeam = /^(my|our)$/.test(token.word) && start === at - 2 && is(subject, '@team');
    return (
      !isOwnTeam &&
      before?.word !== 'as' &&
      (is(token, '@determiner') || OTHERS.has(token.word) || before?.word === 'while')
    );
  }
  return false;
}

/** For each word, whether it is denied, wished for, another's work, a helping role or their own. */
export function stancesOf(tokens: readonly Token[], cues: readonly Match<Cue>[]): Uint8Array {
  const stances = new Uint8Array(tokens.length).fill(OWN);
  const lower = (from: number, to: number, stance: number): void => {
    for (let at = from; at < to; at++) stances[at] = Math.min(stances[at] ?? OWN, stance);
  };
  const harmless = cues.filter(({ label }) => label === 'harmless');

  for (const { label, from, to } of cues) {
    if (label === 'denial' || label === 'wish') {
      if (harmless.some((cue) => cue.from <= from && from < cue.to)) continue;
      const isAside =
        actsBefore(tokens, from) && /^(no|without|rather|instead)$/.test(tokens[from]?.word ?? '');
      lower(to, reachEnd(tokens, to, isAside ? 'comma' : 'action'), NOT_THEIRS);
      const isAnswer =
        tokens[from]?.pause !== 'none' && label === 'denial' && from < 5 && tokens.length - to < 3;
      if (isAnswer) lower(0, from, NOT_THEIRS);
    } else if (label === 'clauseDenial') {
      lower(clauseStart(tokens, from), to, NOT_THEIRS);
    } else if (label === 'helping') {
      const opens =
        from === 0 || tokens[from]?.pause !== 'none' || LEADS_IN.has(tokens[from - 1]?.word ?? '');
      if (opens) lower(from + 1, reachEnd(tokens, to, 'action'), SLIGHT);
    } else if (label === 'slight') {
      lower(from, reachEnd(tokens, to, 'action'), SLIGHT);
      if (tokens[from]?.word === 'under') lower(clauseStart(tokens, from), from, SLIGHT);
    } else if (label === 'bystander') {
      if (!actsBefore(tokens, from) || tokens[from - 1]?.word === 'i')
        lower(from + 1, reachEnd(tokens, to, 'comma'), NOT_THEIRS);
    } else if (label === 'agent') {
      const agent = tokens[to];
      if (!agent || is(agent, NUMBER) || /^(me|myself|hand)$/.test(agent.word)) continue;
      if (agent.form === 'ing' && !isPerson(tokens[to + 1]) && !is(agent, '@party')) continue;
      if (
        !tokens.slice(to, to + 6).some((token) => isPerson(token) || is(token, '@party')) &&
        from > 1
      )
        continue;
      let start = from;
      while (
        !isClauseStart(tokens, start) &&
        !is(tokens[start - 1], '@preposition') &&
        !startsAction(tokens, start - 1)
      )
        start--;
      lower(start, reachEnd(tokens, to, 'comma'), NOT_THEIRS);
    }
  }

  tokens.forEach((token, at) => {
    const before = tokens[at - 1];
    const isRelative =
      /^(who|whose)$/.test(token.word) || (/^(that|which)$/.test(token.word) && isPerson(before));
    if (isRelative && before) {
      const lead = tokens.slice(clauseStart(tokens, at), at);
      const isSelf = !lead.some(
        (word) =>
          /^(to|with|for|by|alongside|under|beside|from|joined|supported)$/.test(word.word) ||
          isPast(word),
      );
      const isLed =
        token.word !== 'who' &&
        lead.some((word, place) => place < 2 && (is(word, '@run') || is(word, '@make')));
      if (
        !isSelf &&
        !isLed &&
        (isPerson(before) || isPerson(tokens[at - 2]) || actsBefore(tokens, at))
      ) {
        lower(at, reachEnd(tokens, at + 2, 'clause'), NOT_THEIRS);
      }
    } else if (hasOtherSubject(tokens, at)) {
      lower(at, reachEnd(tokens, at + 1, 'clause'), NOT_THEIRS);
    } else if (
      token.possessive &&
      is(token, '@team') &&
      before &&
      !isFunctionWord(before) &&
      !is(tokens[0], '@run') &&
      !is(tokens[0], '@make')
    ) {
      let end = at + 1;
      while (end < tokens.length && !isFunctionWord(tokens[end])) end++;
      lower(at + 1, end, NOT_THEIRS);
    }
  });
  return stances;
}
