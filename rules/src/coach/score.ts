import type { Criterion } from '../content/rubric';
import type { Feedback, Problem } from './feedback';
import { breachOf, isAvoidance, sentencesMaking } from './moves';
import { situationTopics, type Task } from './problem';
import { sentencesOf, type Sentence } from './text';
import { hedges, isHostile } from './tone';
import { mentions, topicsOf } from './vocabulary';

/** One message from the learner. A rewrite is a single turn. */
export type Turn = Sentence[];

interface Verdict {
  met: boolean;
  quote: string | null;
}

const MISSED: Verdict = { met: false, quote: null };
const MIN_SHARED_TOPICS = 2;
/** An answer with no more topics than this needs to share only one. */
const MAX_TOPICS_WHEN_TERSE = 4;
/**
 * How much of what an answer talks about must belong to the item's situation, when it meets no
 * criterion with facts and when it meets one. Meeting more shows that it is on topic.
 */
const MIN_TOPIC_SHARE = [0.3, 0.15];
const MIN_RESTATED_SHARE = 0.4;
const MAX_SCORE_WITH_BLAME = 0.4;
/** Avoiding a fault counts in full only once the answer meets this many other criteria. */
const CRITERIA_FOR_FULL_AVOIDANCE = 2;

function topicsIn(sentences: Sentence[]): Set<string> {
  return topicsOf(sentences.map(({ quote }) => quote).join(' '));
}

function countShared(topics: Set<string>, others: Set<string>): number {
  return [...topics].filter((topic) => others.has(topic)).length;
}

/**
 * "Six patients got bills" names an impact with no word that marks it as one. It is known by
 * saying what the model answer gives as the impact.
 */
function restatedImpacts(sentences: Sentence[], modelAnswer: string): Sentence[] {
  const model = modelAnswer.split('\n').flatMap(sentencesOf);
  const targets = sentencesMaking('names-impact', model).map((made) => topicsIn([made]));
  return sentences.filter((sentence) => {
    if (isHostile(sentence.plain) || hedges(sentence.plain)) return false;
    const topics = topicsIn([sentence]);
    return targets.some(
      (target) => countShared(topics, target) >= Math.max(2, target.size * MIN_RESTATED_SHARE),
    );
  });
}

/** A criterion's move and its fact must come in the same turn, best in the same sentence. */
export function judge({ move, facts }: Criterion, turns: Turn[], modelAnswer: string): Verdict {
  const sentences = turns.flat();
  const hasFact = ({ plain }: Sentence): boolean =>
    !facts || (!isHostile(plain) && facts.some((fact) => mentions(plain, fact)));
  if (isAvoidance(move)) {
    const breach = breachOf(move, sentences);
    return { met: !breach && sentences.some(hasFact), quote: breach?.quote ?? null };
  }
  const making = move ? sentencesMaking(move, sentences) : [...sentences];
  if (move === 'names-impact') making.push(...restatedImpacts(sentences, modelAnswer));
  const sharesTurnWithFact = (made: Sentence): boolean =>
    turns.some((turn) => turn.includes(made) && turn.some(hasFact));
  const best = making.find(hasFact) ?? making.find(sharesTurnWithFact);
  return best ? { met: true, quote: best.quote } : MISSED;
}

function isOnTopic(task: Task, turns: Turn[], factsMet: number): boolean {
  const topics = topicsIn(turns.flat());
  const shared = countShared(topics, situationTopics(task));
  if (topics.size <= MAX_TOPICS_WHEN_TERSE) return shared > 0;
  return shared >= Math.max(MIN_SHARED_TOPICS, topics.size * (MIN_TOPIC_SHARE[factsMet] ?? 0));
}

export function scoreTurns(task: Task, turns: Turn[], problem: Problem | null): Feedback {
  const judged = task.rubric.map((criterion) => {
    const verdict = problem === null ? judge(criterion, turns, task.modelAnswer) : MISSED;
    return { criterion, verdict, avoids: isAvoidance(criterion.move) };
  });
  const found = judged.filter(({ verdict }) => verdict.met);
  const factsMet = found.filter(({ criterion }) => criterion.facts).length;
  const met = isOnTopic(task, turns, factsMet) ? found : [];
  const blamed = judged.some(
    ({ criterion, verdict }) => criterion.move === 'avoids-blame' && verdict.quote,
  );
  const made = met.filter(({ avoids }) => !avoids).length;
  const avoided = (met.length - made) * Math.min(1, made / CRITERIA_FOR_FULL_AVOIDANCE);
  return {
    score: Math.min((made + avoided) / task.rubric.length, blamed ? MAX_SCORE_WITH_BLAME : 1),
    criteria: judged.map(({ criterion: { id, label, tip }, verdict }) => ({
      id,
      label,
      ...(verdict.met && made === 0 ? MISSED : verdict),
      tip,
    })),
    problem,
    modelAnswer: task.modelAnswer,
  };
}
