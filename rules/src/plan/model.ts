import type { Level, SkillId } from '../content/skill';
import type { AssessedSkill } from '../report/report';
import type { LocalDate } from '../time/date';

export const PLAN_WEEKS = 12;
export const DAYS_PER_WEEK = 7;
export const BOSS_DAY = 7;
export const PLAN_DAYS = PLAN_WEEKS * DAYS_PER_WEEK;

export interface PlanDay {
  day: number;
  kind: 'lesson' | 'boss' | 'rest';
  lessonId: string | null;
}

/** What a week teaches and why, before its lessons are put on days. */
export interface WeekOutline {
  week: number;
  skillId: SkillId;
  /** `review` is a Strong skill; `extra` lies outside the role, once the role's lessons run out. */
  kind: 'gap' | 'review' | 'extra';
  /** The skill as assessed when the week was planned. */
  basis: AssessedSkill;
  pointsAtStake: number;
  /** In teaching order. A Rest Day drops the last. */
  lessonIds: string[];
}

export interface PlanWeek extends WeekOutline {
  days: PlanDay[];
}

export interface BossRecord {
  rounds: number;
  bestCorrect: number;
  passedOn: LocalDate | null;
  /** The dates whose first round has counted, the latest few. */
  countedOn: LocalDate[];
}

/** What happened on a week's dates, for its recap. */
export interface WeekTally {
  lessons: number;
  answers: number;
  /** The sum of those answers' scores. */
  answerScore: number;
  /** Lessons whose "Do this today" was ticked. */
  actions: string[];
  recall: Partial<Record<SkillId, { from: number; to: number }>>;
}

export interface Revision {
  date: LocalDate;
  reportId: string;
  fit: { from: number; to: number };
  levels: { skillId: SkillId; from: Level; to: Level; source: AssessedSkill['source'] }[];
  weeks: { week: number; from: SkillId; to: SkillId }[];
}

export interface ScorePoint {
  date: LocalDate;
  score: number;
}

export interface Plan {
  id: string;
  startDate: LocalDate;
  weeks: PlanWeek[];
  /** Lessons opened while this plan was active. Their days never move. */
  opened: string[];
  /** By week: the first lesson opened, which is the free tier's lesson of that week. */
  claims: Record<number, string>;
  /** Set where the plan before had used this week's free lesson: the date that week 1's opens. */
  firstFreeLessonOn: LocalDate | null;
  bosses: Record<number, BossRecord>;
  tallies: Record<number, WeekTally>;
  startScore: number;
  /** The overall score at the end of each date on which it could have moved. */
  scores: ScorePoint[];
  revisions: Revision[];
}
