import type { Move } from '../content/rubric';
import * as phrases from './phrases';
import { anyOf, type Sentence } from './text';
import { affirms, givesIn, hedges, isHostile } from './tone';

type Detector = (plain: string) => boolean;
type Avoidance = Extract<Move, `avoids-${string}`>;

const WAIVED = anyOf(
  '(?:no (?:need|point|reason|rush)|not (?:need|have) to|not (?:going to|able to)|(?:can|will) not (?:promise|give|commit|say|set|offer)|not (?:asking|saying|worry))(?: _){0,6}$',
  '(?:no|not|never|without)(?: an?| any| the| really| real| much)?$',
);
const PAST = anyOf('(?:last|since)$');

function says(pattern: RegExp): Detector {
  return (plain) => pattern.test(plain);
}

/** "No need to decide by Friday" gives no date. */
function means(pattern: RegExp): Detector {
  return (plain) => affirms(plain, pattern, WAIVED);
}

/** A hedged commitment is not one. */
function commits(detect: Detector): Detector {
  return (plain) => detect(plain) && !hedges(plain) && !givesIn(plain);
}

const ALL_FILLER = new RegExp(phrases.FILLER, 'g');
const WAIVED_OR_PAST = new RegExp(`${WAIVED.source}|${PAST.source}`);

const DETECTORS: Record<Exclude<Move, Avoidance>, Detector> = {
  'asks-question': says(phrases.QUESTION),
  'asks-before-telling': says(phrases.OPEN_QUESTION),
  acknowledges: means(phrases.ACKNOWLEDGEMENT),
  'states-observation': commits(says(phrases.OBSERVATION)),
  'names-impact': means(phrases.IMPACT),
  'gives-number': says(phrases.NUMBER),
  'gives-date': commits((plain) => affirms(plain, phrases.DATE, WAIVED_OR_PAST)),
  'makes-request': commits(means(phrases.REQUEST)),
  'offers-alternative': (plain) => means(phrases.ALTERNATIVE)(plain) && !givesIn(plain),
  recommends: commits(means(phrases.RECOMMENDATION)),
  'gives-reason': means(phrases.REASON),
  'names-tradeoff': means(phrases.TRADEOFF),
  'names-uncertainty': means(phrases.UNCERTAINTY),
  'sets-condition': commits(says(phrases.CONDITION)),
  'names-owner': commits(means(phrases.OWNER)),
  'proposes-next-step': commits(means(phrases.NEXT_STEP)),
  'takes-ownership': means(phrases.OWNERSHIP),
  'holds-line': commits(says(phrases.FIRMNESS)),
  'checks-agreement': says(phrases.CHECK),
  'gives-credit': means(phrases.CREDIT),
};

const BREACHES: Record<Avoidance, Detector> = {
  'avoids-blame': isHostile,
  'avoids-hedging': hedges,
};

export function isAvoidance(move: Move | undefined): move is Avoidance {
  return move !== undefined && move in BREACHES;
}

export function breachOf(move: Avoidance, sentences: Sentence[]): Sentence | undefined {
  return sentences.find(({ plain }) => BREACHES[move](plain));
}

function beforeFirstVerdict(sentences: Sentence[]): Sentence[] {
  const verdictAt = (plain: string): number =>
    isHostile(plain) ? 0 : plain.search(phrases.DEMAND);
  const first = sentences.find(({ plain }) => verdictAt(plain) >= 0);
  if (!first) return sentences;
  // Unpunctuated typing can hold the question and the demand in one sentence.
  const asksFirst = phrases.OPEN_QUESTION.exec(first.plain)?.index ?? Infinity;
  return sentences.slice(
    0,
    sentences.indexOf(first) + (asksFirst < verdictAt(first.plain) ? 1 : 0),
  );
}

/** The sentences that make the move, out of everything that the learner said, in order. */
export function sentencesMaking(move: Exclude<Move, Avoidance>, sentences: Sentence[]): Sentence[] {
  let candidates = sentences;
  if (move === 'asks-before-telling') candidates = beforeFirstVerdict(sentences);
  if (move === 'holds-line') {
    const lastSurrender = sentences.map(({ plain }) => givesIn(plain)).lastIndexOf(true);
    candidates = sentences.slice(lastSurrender + 1);
  }
  return candidates.filter(
    ({ plain }) => !isHostile(plain) && DETECTORS[move](plain.replace(ALL_FILLER, '').trim()),
  );
}
