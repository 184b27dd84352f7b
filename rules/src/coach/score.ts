import type { Criterion } from '../content/rubric';
import type { Feedback, Problem } from './feedback';
import { breachOf, isAvoidance, sentencesMaking } from './moves';
import { situationTopics, type Task } from './problem';
import type { Sentence } from './text';
import { isHostile } from './tone';
import { mentions, topicsOf } from './vocabulary';

/** One message from the learner. A rewrite is a single turn. */
export type Turn = Sentence[];

interface Verdict {
  met: boolean;
  quote: string | null;
}

const MISSED: Verdict = { met: false, quote: null };
const MIN_SHARED_TOPICS = 2;
const MIN_SHARED_TOPIC_SHARE = 0.25;
const PLAINLY_ON_TOPIC = 5;
/** Avoiding a fault counts in full only once the answer meets this many other criteria. */
const CRITERIA_FOR_FULL_AVOIDANCE = 2;

/** A criterion's move and its fact must come in the same turn, best in the same sentence. */
export function judge({ move, facts }: Criterion, turns: Turn[]): Verdict {
  const sentences = turns.flat();
  const hasFact = ({ plain }: Sentence): boolean =>
    !facts || (!isHostile(plain) && facts.some((fact) => mentions(plain, fact)));
  if (isAvoidance(move)) {
    const breach = breachOf(move, sentences);
    return { met: !breach && sentences.some(hasFact), quote: breach?.quote ?? null };
  }
  const making = move ? sentencesMaking(move, sentences) : sentences;
  const best =
    making.find(hasFact) ??
    (move &&
      making.find((made) => turns.some((turn) => turn.includes(made) && turn.some(hasFact))));
  return best ? { met: true, quote: best.quote } : MISSED;
}

function isOnTopic(task: Task, turns: Turn[]): boolean {
  const known = situationTopics(task);
  const topics = [...topicsOf(turns.flatMap((turn) => turn.map(({ quote }) => quote)).join(' '))];
  const shared = topics.filter((topic) => known.has(topic)).length;
  if (shared >= PLAINLY_ON_TOPIC) return true;
  return shared >= MIN_SHARED_TOPICS && shared / topics.length >= MIN_SHARED_TOPIC_SHARE;
}

export function scoreTurns(task: Task, turns: Turn[], problem: Problem | null): Feedback {
  const counts = problem === null && isOnTopic(task, turns);
  const judged = task.rubric.map((criterion) => {
    const verdict = problem === null ? judge(criterion, turns) : MISSED;
    return { criterion, verdict, avoids: isAvoidance(criterion.move) };
  });
  const met = counts ? judged.filter(({ verdict }) => verdict.met) : [];
  const made = met.filter(({ avoids }) => !avoids).length;
  const avoided = (met.length - made) * Math.min(1, made / CRITERIA_FOR_FULL_AVOIDANCE);
  return {
    score: (made + avoided) / task.rubric.length,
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
