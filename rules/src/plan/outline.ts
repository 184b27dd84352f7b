import { LESSONS_PER_UNIT, skillOfLesson, unitLessonIds } from '../content/ids';
import type { SkillId, Unit } from '../content/skill';
import { allSkills, type Assessment } from '../report/assess';
import { gapsByPriority, pointsAtStake } from '../report/gaps';
import { type AssessedSkill, byWeight } from '../report/report';
import { PLAN_WEEKS, type WeekOutline } from './model';

/** A week to plan, with the number of its days that are still free. */
export interface OpenWeek {
  week: number;
  room: number;
}

export interface History {
  finished: ReadonlySet<string>;
  /** Lessons on days of this plan that stay. */
  placed: ReadonlySet<string>;
}

/** A skill's lessons that no week has taken yet, in teaching order. */
interface Queue {
  skill: AssessedSkill;
  lessonIds: string[];
}

const MAX_WEEKS_PER_SKILL = 2;

export const WHOLE_PLAN: OpenWeek[] = Array.from({ length: PLAN_WEEKS }, (_, index) => ({
  week: index + 1,
  room: LESSONS_PER_UNIT,
}));

function queueOf(skill: AssessedSkill, first: Unit, isTaken: (id: string) => boolean): Queue {
  const units: Unit[] = [first, first === 'advanced' ? 'foundation' : 'advanced'];
  const lessonIds = units.flatMap((unit) => {
    const ids = unitLessonIds(skill.skillId, unit);
    // A unit is whole without its sixth lesson, so one that a Rest Day dropped is not owed.
    return ids.slice(0, -1).every(isTaken) ? [] : ids.filter((id) => !isTaken(id));
  });
  return { skill, lessonIds };
}

function weeksOfLessons(queue: Queue): number {
  return Math.min(MAX_WEEKS_PER_SKILL, Math.ceil(queue.lessonIds.length / LESSONS_PER_UNIT));
}

/** Every gap with lessons left, by priority, and the weeks that it gets out of `weekCount`. */
function shareAmongGaps(
  gaps: AssessedSkill[],
  weekCount: number,
  isTaken: (id: string) => boolean,
): { queue: Queue; weeks: number }[] {
  const queues = gaps
    .map((skill) => queueOf(skill, 'foundation', isTaken))
    .filter((queue) => queue.lessonIds.length > 0);
  let spareWeeks = weekCount - queues.length;
  return queues.map((queue) => {
    if (spareWeeks > 0 && weeksOfLessons(queue) > 1) {
      spareWeeks -= 1;
      return { queue, weeks: MAX_WEEKS_PER_SKILL };
    }
    const skipsBasics = queue.skill.level === 'refresher';
    return { queue: skipsBasics ? queueOf(queue.skill, 'advanced', isTaken) : queue, weeks: 1 };
  });
}

function kindOf(skill: AssessedSkill): WeekOutline['kind'] {
  if (skill.weight === 0) return 'extra';
  return skill.level === 'strong' ? 'review' : 'gap';
}

/** Chooses each open week's skill and lessons: gaps by priority, then review. */
export function outlineWeeks(
  assessment: Assessment,
  openWeeks: readonly OpenWeek[],
  { finished, placed }: History = { finished: new Set(), placed: new Set() },
): WeekOutline[] {
  const isTaken = (id: string): boolean => finished.has(id) || placed.has(id);
  const shares = shareAmongGaps(gapsByPriority(assessment.skills), openWeeks.length, isTaken);
  const gaps = shares.map(({ queue }) => queue);
  const reviews = assessment.skills
    .filter((skill) => skill.level === 'strong')
    .sort(byWeight)
    .map((skill) => queueOf(skill, 'advanced', isTaken));
  // Only a learner several plans in gets this far: new skills come before repeats.
  const reserve = [
    ...assessment.otherSkills.map((skill) => queueOf(skill, 'foundation', isTaken)),
    ...allSkills(assessment).map((skill) => queueOf(skill, 'advanced', (id) => placed.has(id))),
  ];
  const turns = [
    ...shares.flatMap(({ queue, weeks }) => Array<Queue>(weeks).fill(queue)),
    ...reviews,
    ...reviews,
  ];

  const skills = new Map<SkillId, AssessedSkill>(
    allSkills(assessment).map((skill) => [skill.skillId, skill]),
  );
  const used = new Set<string>();
  const left = (queue: Queue): string[] => queue.lessonIds.filter((id) => !used.has(id));

  return openWeeks.map(({ week, room }) => {
    let turn = turns.shift();
    while (turn && left(turn).length === 0) turn = turns.shift();
    const nextGaps = turn && gaps.includes(turn) ? gaps.slice(gaps.indexOf(turn)) : [];
    const lessonIds: string[] = [];
    for (const queue of [...(turn ? [turn] : []), ...nextGaps, ...reviews, ...gaps, ...reserve]) {
      if (lessonIds.length === room) break;
      for (const id of left(queue).slice(0, room - lessonIds.length)) {
        lessonIds.push(id);
        used.add(id);
      }
    }
    const basis = skills.get(skillOfLesson(lessonIds[0] ?? ''));
    if (!basis) throw new Error('The assessment has too few skills to fill a plan');
    return {
      week,
      skillId: basis.skillId,
      kind: kindOf(basis),
      basis,
      pointsAtStake: pointsAtStake(basis, assessment.skills),
      lessonIds,
    };
  });
}

/** Gaps that no week teaches: the next plan starts from these. */
export function gapsLeftOver(
  assessment: Assessment,
  weeks: readonly WeekOutline[],
): AssessedSkill[] {
  return gapsByPriority(assessment.skills).filter(
    (gap) => !weeks.some((week) => week.skillId === gap.skillId),
  );
}
