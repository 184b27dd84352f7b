import { access, type Target } from '../access/access';
import { ITEMS_PER_LESSON, skillOfLesson } from '../content/ids';
import type { SkillId } from '../content/skill';
import type { PlannedLearner } from '../learner/state';
import { lessonsOfWeek } from '../plan/calendar';
import { roundTo, totalWeight } from '../report/report';
import { practiceCounts, practiceRound, skillOfQuestion } from '../review/round';
import type { Moment } from '../time/date';
import { RECALL_STEP, recallOf } from './recall';

export interface NextStep {
  skillId: SkillId;
  /** Counted attempts in this skill that the target holds. */
  attempts: number;
  /** What they add to the overall score if all are right. */
  points: number;
  target: Exclude<Target, { kind: 'weekContent' }>;
}

interface BoosterOutline {
  id: string;
  skillId: SkillId;
  items: readonly unknown[];
}

type Opening = Omit<NextStep, 'points'>;

/** Everything that would move recall now, in the order that the plan prefers. */
function openings(
  learner: PlannedLearner,
  now: Moment,
  boosters: readonly BoosterOutline[],
): Opening[] {
  const { plan } = learner;
  const answered = (record?: { scores: object }): number =>
    Object.keys(record?.scores ?? {}).length;
  const practised = practiceRound(learner, now.date)
    .filter((id) => practiceCounts(learner, id, now.date))
    .map(skillOfQuestion);
  return [
    ...plan.weeks.flatMap(lessonsOfWeek).map((lessonId): Opening => ({
      skillId: skillOfLesson(lessonId),
      attempts: ITEMS_PER_LESSON - answered(learner.lessons[lessonId]),
      target: { kind: 'lesson', lessonId },
    })),
    ...practised.map((skillId): Opening => ({
      skillId,
      attempts: practised.filter((other) => other === skillId).length,
      target: { kind: 'practice' },
    })),
    ...plan.weeks.map(({ week, skillId }): Opening => ({
      skillId,
      attempts: plan.bosses[week]?.countedOn.includes(now.date) ? 0 : 1,
      target: { kind: 'boss', week },
    })),
    ...boosters.map(({ id, skillId, items }): Opening => ({
      skillId,
      attempts: items.length - answered(learner.boosters[id]),
      target: { kind: 'booster', boosterId: id },
    })),
  ].filter((opening) => opening.attempts > 0);
}

export function pointsForRightAnswers(
  learner: PlannedLearner,
  skillId: SkillId,
  attempts: number,
): number {
  const { skills } = learner.report;
  const weight = skills.find((skill) => skill.skillId === skillId)?.weight ?? 0;
  const gain = (1 - recallOf(learner, skillId)) * (1 - (1 - RECALL_STEP) ** attempts);
  return (100 * weight * gain) / totalWeight(skills);
}

/** Of the skills that this tier can work on now, the one where a right answer adds most. */
export function bestNextStep(
  learner: PlannedLearner,
  now: Moment,
  boosters: readonly BoosterOutline[],
): NextStep | null {
  const gainOf = ({ skillId }: { skillId: SkillId }): number =>
    pointsForRightAnswers(learner, skillId, 1);
  const all = openings(learner, now, boosters);
  for (const { skillId } of [...learner.report.skills].sort((a, b) => gainOf(b) - gainOf(a))) {
    const best = all.find(
      (opening) => opening.skillId === skillId && access(learner, opening.target, now).allowed,
    );
    const points = best ? roundTo(pointsForRightAnswers(learner, skillId, best.attempts), 1) : 0;
    if (best && points > 0) return { ...best, points };
  }
  return null;
}
