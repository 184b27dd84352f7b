import { isActionWord, isFunctionWord, isPast, startsAction, wordSet } from '../words/grammar';
import { NUMBER } from '../words/phrase-syntax';
import { is, type Token } from '../words/tokens';
import { actsBefore, clauseStart, isClauseStart, reachEnd, type Span } from './clauses';

const SUBORDINATORS = wordSet(
  'while where when as whereas and but though although because after that',
);
const OTHERS = wordSet(
  'company firm employer colleague coworker teammate others someone agency vendor consultancy partner wife husband daughter son brother sister friend predecessor hr legal finance they',
);
const PURPOSES = wordSet('ask understand hear');
const INTRODUCES_OTHERS = wordSet('to with for by alongside under beside from joined supported');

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
  // A biography calls its writer he or she; a text that says "I" does not.
  if (subject?.word === 'he' || subject?.word === 'she')
    return (
      /^(while|as)$/.test(tokens[at - 2]?.word ?? '') || tokens.some(({ word }) => word === 'i')
    );
  if (!verb || verb.pause !== 'none' || verb.form === 'ing' || verb.gap.includes('-')) return false;
  if (!isPast(verb) && !(verb.form === 'plural' && isActionWord(verb))) return false;
  if (!isPerson(subject)) return false;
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

/** Whether a clause about others starts here: "reported to a manager who", not "a manager who". */
function opensClauseOfOthers(tokens: readonly Token[], at: number): boolean {
  const [word, before] = [tokens[at]?.word, tokens[at - 1]];
  const isRelative =
    word === 'who' ||
    word === 'whose' ||
    ((word === 'that' || word === 'which') && isPerson(before));
  if (!isRelative || !before) return false;
  const lead = tokens.slice(clauseStart(tokens, at), at);
  const isSelf =
    !is(lead[0], '@verb') &&
    !lead.some((token) => INTRODUCES_OTHERS.has(token.word) || isPast(token));
  const isOwnTeam = word !== 'who' && lead.slice(0, 2).some(leadsOrMakes);
  return (
    !isSelf &&
    !isOwnTeam &&
    (isPerson(before) || isPerson(tokens[at - 2]) || actsBefore(tokens, at))
  );
}

function leadsOrMakes(token: Token | undefined): boolean {
  return is(token, '@run') || is(token, '@make');
}

/** The clauses that tell what other people did. */
export function othersDeeds(tokens: readonly Token[]): Span[] {
  const spans: Span[] = [];
  tokens.forEach((token, at) => {
    if (opensClauseOfOthers(tokens, at)) {
      // In "rang people who left to ask why", the asking is the writer's again.
      const resumes = tokens.findIndex(
        (word, place) => place > at && PURPOSES.has(word.word) && tokens[place - 1]?.word === 'to',
      );
      const end = reachEnd(tokens, at + 2, 'clause');
      spans.push({ from: at, to: resumes < 0 ? end : Math.min(end, resumes - 1) });
    } else if (hasOtherSubject(tokens, at)) {
      spans.push({ from: at, to: reachEnd(tokens, at + 1, 'clause') });
    } else if (token.possessive && is(token, '@team') && at > 0) {
      // "The research team's study" is theirs; "the team's study" may be the writer's.
      if (isFunctionWord(tokens[at - 1]) || leadsOrMakes(tokens[0])) return;
      let to = at + 1;
      while (to < tokens.length && !isFunctionWord(tokens[to])) to++;
      spans.push({ from: at + 1, to });
    }
  });
  return spans;
}

/** The work that "built by" gives to someone else, or null for "resolved by listening". */
export function creditedToAgent(tokens: readonly Token[], { from, to }: Span): Span | null {
  const agent = tokens[to];
  const isAgent = (token: Token | undefined): boolean => isPerson(token) || is(token, '@party');
  if (!agent || is(agent, NUMBER) || /^(me|myself|hand)$/.test(agent.word)) return null;
  if (agent.form === 'ing' && !isPerson(tokens[to + 1]) && !is(agent, '@party')) return null;
  if (from > 1 && !tokens.slice(to, to + 6).some(isAgent)) return null;
  let start = from;
  while (
    !isClauseStart(tokens, start) &&
    !is(tokens[start - 1], '@preposition') &&
    !startsAction(tokens, start - 1)
  )
    start--;
  return { from: start, to: reachEnd(tokens, to, 'comma') };
}
