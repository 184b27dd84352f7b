import type { Passage } from '../layout/passages';
import { isFunctionWord, isPast, openingVerb, speaksAsSelf, startsAction } from '../words/grammar';
import type { Match } from '../words/phrase-index';
import { NUMBER } from '../words/phrase-syntax';
import { is, type Token } from '../words/tokens';
import type { Cue } from './cues';

/** Whether a passage tells of work done, claims or lists abilities, or names a job. */
export type Voice = 'deed' | 'claim' | 'job';

/** So many words give the particulars of a piece of work, even with no figure. */
const DETAILED = 14;

function hasFigure(tokens: readonly Token[]): boolean {
  return tokens.some((token, at) => {
    if (!is(token, NUMBER)) return false;
    const isName = /^(iso|soc|series|level|tier|wcag|office|python|version|type)$/.test(
      tokens[at - 1]?.word ?? '',
    );
    const isOneToOne = /^1s?$/.test(token.word) && !/[$£€]/.test(token.gap);
    return !isName && !isOneToOne;
  });
}

function isList(tokens: readonly Token[]): boolean {
  const items = 1 + tokens.filter((token, at) => at > 0 && token.pause !== 'none').length;
  const glue = tokens.filter(isFunctionWord).length;
  return items > 1 && tokens.length / items <= 3.2 && glue <= items / 2;
}

export function voiceOf(
  { tokens, section, isJobLine, period }: Passage,
  cues: readonly Match<Cue>[],
): Voice {
  if (isJobLine) return 'job';
  const verb = openingVerb(tokens);
  const tellsPast =
    (verb !== undefined && isPast(verb)) ||
    tokens.some(
      (token, at) =>
        isPast(token) &&
        startsAction(tokens, at) &&
        (is(tokens[at + 1], '@determiner') || is(tokens[at + 1], NUMBER) || token.pause === 'stop'),
    );
  if (tellsPast)
    return section === 'skills' && isList(tokens) && !hasFigure(tokens) ? 'claim' : 'deed';
  if (cues.some(({ label, from }) => label === 'claim' && (from < 8 || period.source === 'none')))
    return 'claim';
  if (speaksAsSelf(tokens)) return section === 'personal' ? 'claim' : 'deed';
  if (verb && period.source === 'job' && section !== 'study' && !isList(tokens)) return 'deed';
  if (section === 'study' || section === 'personal') return 'claim';
  if (isList(tokens) && !(period.source === 'job' && hasFigure(tokens))) return 'claim';
  if (section === 'skills' || section === 'summary')
    return verb && hasFigure(tokens) ? 'deed' : 'claim';
  return verb || period.source !== 'none' || section === 'work' || hasFigure(tokens)
    ? 'deed'
    : 'claim';
}

/** How much result and scope a passage shows; 0 is a bare mention. */
export function substanceOf(tokens: readonly Token[], cues: readonly Match<Cue>[]): number {
  const hasResult = cues.some(({ label, from }) => label === 'result' && from > 0);
  const hasScope = cues.some(({ label }) => label === 'scope');
  const isTold = tokens.length >= 8;
  return (
    (hasFigure(tokens) ? 2 : 0) +
    Number(hasResult && isTold) +
    Number(hasScope && isTold) +
    Number(tokens.length >= DETAILED)
  );
}
