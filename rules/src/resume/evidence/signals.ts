import type { Link, SkillFile } from '../skill-file';
import { isFunctionWord } from '../words/grammar';
import { indexPhrases, type Match, type PhraseIndex } from '../words/phrase-index';
import { is, type Token } from '../words/tokens';
import { type FieldWord, nearestSkill } from './field-words';
import { areLinked } from './links';
import { NOT_THEIRS, OWN } from './stance';
import type { Voice } from './voice';

type Pair = { link: Link; implies: boolean };
type Label = { skill: number } & (
  { kind: (typeof LISTS)[number] } | { kind: 'first' | 'second'; pair: Pair }
);
export type SkillIndex = PhraseIndex<Label>;

/** A sign of one skill in one passage. `isDoing` is false where it is only named or implied. */
export type Signal = { skill: number; isDoing: boolean; from: number; to: number };

const LISTS = [
  'terms',
  'topics',
  'hints',
  'titles',
  'keyWords',
  'nearWords',
  'otherSenses',
] as const;
const COMPANY =
  /^(ltd|inc|llc|llp|plc|gmbh|corp|corporation|limited|mutual|holdings|labs|associates|solutions)$/;

export function indexSkills(skills: readonly SkillFile[]): SkillIndex {
  const groups: [Label, readonly string[]][] = [];
  skills.forEach(({ evidence }, skill) => {
    for (const kind of LISTS) groups.push([{ skill, kind }, evidence[kind]]);
    for (const { first, second, link, implies = false } of evidence.pairs) {
      const pair = { link, implies };
      groups.push(
        [{ skill, kind: 'first', pair }, first],
        [{ skill, kind: 'second', pair }, second],
      );
    }
  });
  return indexPhrases(groups);
}

/** "The user research team" and "at Strategy Partners Ltd" name people, firms and things, not work. */
function isPartOfName(tokens: readonly Token[], { from, to }: Match<Label>): boolean {
  const next = tokens[to];
  const continues = next?.pause === 'none' && !isFunctionWord(next);
  if (
    continues &&
    (/^(team|teams|department|group|firm|company|startup|vendor|agency|consultancy|module|page|widget|button|offsite)$/.test(
      next.word,
    ) ||
      (is(next, '@role') && next.form !== 'past' && next.form !== 'ing'))
  )
    return !is(tokens[from], '@run');
  if (continues && (COMPANY.test(next.word) || COMPANY.test(tokens[to + 1]?.word ?? '')))
    return true;
  const before = tokens[from - 1]?.word;
  if (before === 'of' && /^(head|director|vp)$/.test(tokens[from - 2]?.word ?? '')) return true;
  return (
    (before === 'at' || before === 'joined') &&
    !/^(good|adept|skilled|great|strong|excellent|excel|excels)$/.test(tokens[from - 2]?.word ?? '')
  );
}

/** Whether the words are in a job title, and one that the writer holds: not "Finance Partners". */
function isOwnTitle(tokens: readonly Token[], { from, to }: Match<Label>, voice: Voice): boolean {
  const isRole = (token: Token | undefined): boolean =>
    is(token, '@role') && token?.form === 'base';
  const [next, afterNext] = [tokens[to], tokens[to + 1]];
  const isTitle =
    tokens.slice(from, to).some(isRole) ||
    (next?.pause === 'none' &&
      (isRole(next) || (afterNext?.pause === 'none' && isRole(afterNext)))) ||
    (tokens[from - 1]?.word === 'of' && isRole(tokens[from - 2]));
  const isIntroduced = tokens
    .slice(Math.max(0, from - 3), from)
    .some(({ word }) => /^(as|am|been)$/.test(word));
  return isTitle && (voice === 'job' || (voice === 'claim' && from < 5) || isIntroduced);
}

export function findSignals(
  index: SkillIndex,
  tokens: readonly Token[],
  stances: Uint8Array,
  voice: Voice,
): Signal[] {
  const matches = index.find(tokens);
  const otherSenses = matches.filter(({ label }) => label.kind === 'otherSenses');
  const stanceOf = ({ label, from, to }: Match<Label>): number => {
    const isOtherSense = otherSenses.some(
      (other) => other.label.skill === label.skill && other.from < to && from < other.to,
    );
    return isOtherSense ? NOT_THEIRS : (stances[from] ?? OWN);
  };
  const signals: Signal[] = [];
  const fieldWords: FieldWord[] = [];
  const firsts: Match<Label>[] = [];
  const seconds = new Map<Pair, Match<Label>[]>();

  for (const match of matches) {
    const { label, from, to } = match;
    if (label.kind === 'first') firsts.push(match);
    else if (label.kind === 'second') {
      const others = seconds.get(label.pair);
      if (others) others.push(match);
      else seconds.set(label.pair, [match]);
    } else if (label.kind === 'keyWords' || label.kind === 'nearWords') {
      if (voice === 'deed' && stanceOf(match) === OWN)
        fieldWords.push({ skill: label.skill, isKey: label.kind === 'keyWords', from, to });
    } else if (label.kind !== 'otherSenses' && stanceOf(match) !== NOT_THEIRS) {
      const isLoose = label.kind === 'topics' && voice !== 'claim' && stanceOf(match) === OWN;
      const counts =
        label.kind === 'titles'
          ? isOwnTitle(tokens, match, voice)
          : voice !== 'job' && !isLoose && !isPartOfName(tokens, match);
      const isDoing = label.kind === 'terms' && voice === 'deed' && stanceOf(match) === OWN;
      if (counts) signals.push({ skill: label.skill, isDoing, from, to });
    }
  }
  if (voice === 'job') return signals;

  for (const first of firsts) {
    if (first.label.kind !== 'first') continue;
    const { pair, skill } = first.label;
    for (const second of seconds.get(pair) ?? []) {
      if (!areLinked(tokens, first, second, pair.link)) continue;
      const [ofFirst, ofSecond] = [stanceOf(first), stanceOf(second)];
      if (ofFirst === NOT_THEIRS || ofSecond === NOT_THEIRS) continue;
      const stance = first.from < second.from ? ofFirst : ofSecond;
      const isDoing = !pair.implies && voice === 'deed' && stance === OWN;
      signals.push({
        skill,
        isDoing,
        from: Math.min(first.from, second.from),
        to: Math.max(first.to, second.to),
      });
    }
  }
  const isExplained = signals.some((signal) => signal.isDoing);
  const nearest = nearestSkill(fieldWords, isExplained, tokens.length);
  if (nearest) signals.push({ ...nearest, isDoing: true });
  return signals;
}
