import { wordSet } from '../words/grammar';
import type { Match } from '../words/phrase-index';
import { is, type Token } from '../words/tokens';
import { actsBefore, clauseStart, reachEnd, type Span } from './clauses';
import type { Cue } from './cues';
import { creditedToAgent, othersDeeds } from './other-people';

/** How far a word is the writer's own doing. A lower stance overrides a higher one. */
export const NOT_THEIRS = 0;
export const SLIGHT = 1;
export const OWN = 2;

const LEADS_IN = wordSet(
  'i we he she and also then have has was am as a an actively occasionally regularly sometimes once only',
);
const ASIDES = wordSet('no without rather instead');
const GROWTH = wordSet('reach grow earn overcome');

function denied(tokens: readonly Token[], { from, to }: Span): Span {
  // "Hiring: none" denies what stands before it; "shipped with no outage" only the next words.
  const isAnswer = tokens[from]?.pause !== 'none' && from > 0 && from < 5 && tokens.length - to < 3;
  const isAside = ASIDES.has(tokens[from]?.word ?? '') && actsBefore(tokens, from);
  return { from: isAnswer ? 0 : to, to: reachEnd(tokens, to, isAside ? 'comma' : 'action') };
}

function isHelpingRole(tokens: readonly Token[], { from, to }: Span): boolean {
  const word = tokens[from]?.word ?? '';
  const after = tokens.slice(to, to + 6);
  // Watching users is research, and helping people grow is mentoring.
  const watchesUsers =
    /^(watch|observ|shadow)/.test(word) &&
    after.slice(0, 4).some((token) => is(token, '@user') || token.word === 'them');
  const helpsGrow =
    word.startsWith('help') && after.slice(1).some((token) => GROWTH.has(token.word));
  const opens =
    from === 0 || tokens[from]?.pause !== 'none' || LEADS_IN.has(tokens[from - 1]?.word ?? '');
  return opens && !watchesUsers && !helpsGrow;
}

/** The words that a cue takes away from the writer. */
function disowned(tokens: readonly Token[], cue: Match<Cue>): Span | null {
  const { label, from, to } = cue;
  switch (label) {
    case 'denial':
      return denied(tokens, cue);
    case 'wish':
      return { from: to, to: reachEnd(tokens, to, actsBefore(tokens, from) ? 'action' : 'past') };
    case 'clauseDenial':
      return { from: clauseStart(tokens, from), to };
    case 'handedOn':
      return cue;
    case 'bystander': {
      const opens = !actsBefore(tokens, from) || tokens[from - 1]?.word === 'i';
      return opens ? { from: from + 1, to: reachEnd(tokens, to, 'comma') } : null;
    }
    case 'agent':
      return creditedToAgent(tokens, cue);
    default:
      return null;
  }
}

/** The words that a cue makes a minor part of the writer's work. */
function lessened(tokens: readonly Token[], cue: Match<Cue>): Span | null {
  const { label, from, to } = cue;
  if (label === 'helping' && isHelpingRole(tokens, cue)) {
    return { from: from + 1, to: reachEnd(tokens, to, 'action') };
  }
  if (label !== 'slight') return null;
  const start = tokens[from]?.word === 'under' ? clauseStart(tokens, from) : from;
  return { from: start, to: reachEnd(tokens, to, 'action') };
}

/** For each word, whether it is denied, wished for, another's work, a helping role or their own. */
export function stancesOf(tokens: readonly Token[], cues: readonly Match<Cue>[]): Uint8Array {
  const stances = new Uint8Array(tokens.length).fill(OWN);
  const mark = (span: Span | null, stance: number): void => {
    if (span) stances.fill(stance, span.from, span.to);
  };
  const harmless = cues.filter(({ label }) => label === 'harmless');
  for (const cue of cues) mark(lessened(tokens, cue), SLIGHT);
  for (const cue of cues) {
    const isHarmless = harmless.some(({ from, to }) => from <= cue.from && cue.from < to);
    if (!isHarmless) mark(disowned(tokens, cue), NOT_THEIRS);
  }
  for (const span of othersDeeds(tokens)) mark(span, NOT_THEIRS);
  return stances;
}
