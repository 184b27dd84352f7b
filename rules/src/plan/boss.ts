import { tierAt } from '../access/tier';
import { lessonQuestionIds, QUESTIONS_PER_LESSON, starterIds } from '../content/ids';
import { isLessonFinished, type Learner } from '../learner/state';
import { lessonsOfWeek } from './calendar';
import type { PlanWeek } from './model';

export const BOSS_QUESTIONS = 10;
export const BOSS_PASS_MARK = 7;

/** One question of every lesson before a second of any; a retry starts from the other one. */
function questionsOf(lessonIds: string[], round: number): string[] {
  return Array.from({ length: QUESTIONS_PER_LESSON }, (_, pass) =>
    lessonIds.flatMap((id) => lessonQuestionIds(id)[(pass + round) % QUESTIONS_PER_LESSON] ?? []),
  ).flat();
}

export function bossQuestionIds(learner: Learner, week: PlanWeek, at: number): string[] {
  const round = learner.plan?.bosses[week.week]?.rounds ?? 0;
  const lessons = lessonsOfWeek(week);
  const isFinished = (id: string): boolean => isLessonFinished(learner, id);
  const studied = questionsOf(lessons.filter(isFinished), round);
  const unseen = questionsOf(
    lessons.filter((id) => !isFinished(id)),
    round,
  );
  const starters = starterIds(week.skillId);
  const fill = tierAt(learner, at) === 'free' ? [...starters, ...unseen] : [...unseen, ...starters];
  return [...studied, ...fill].slice(0, BOSS_QUESTIONS);
}
