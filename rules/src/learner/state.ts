import type { Entitlement } from '../access/tier';
import { DAILY_MINUTES, type Form } from '../content/form';
import type { SkillId } from '../content/skill';
import type { Plan } from '../plan/model';
import type { Report } from '../report/report';
import type { Card } from '../review/card';
import type { AchievementCode } from '../rewards/achievements';
import type { XpAward } from '../rewards/xp';
import type { RestChoice } from '../streak/rest-day';
import { NO_STREAK, type StreakLog } from '../streak/streak';
import { laterDate, type LocalDate } from '../time/date';

/** Raise it when the shape or the fold changes: the server then folds each log again. */
export const SNAPSHOT_VERSION = 1;

export interface RecentAnswer {
  itemId: string;
  date: LocalDate;
  score: number;
  /** The option or line that was picked; null for a written answer. */
  choice: number | null;
}

/** Exists from a skill's first counted attempt. */
export interface SkillRecord {
  recall: number;
  attempts: number;
  /** Recall before the first point of `history`. */
  recallBefore: number;
  history: { date: LocalDate; recall: number }[];
  /** The latest last. */
  answers: RecentAnswer[];
}

export interface LessonRecord {
  /** Fixed on first opening, so that new daily minutes change only lessons still ahead. */
  form: Form;
  /** By item: the score of its first answer. */
  scores: Record<number, number>;
  finishedOn: LocalDate | null;
  /** Open on every tier for good: finished within the allowance, or claimed in an earlier plan. */
  owned: boolean;
  actionDone: boolean;
  actionRewarded: boolean;
}

export interface BoosterRecord {
  scores: Record<number, number>;
  finishedOn: LocalDate | null;
}

/** Allowances and practice of one date. Only the latest few dates are kept. */
export interface DayRecord {
  /** Boosters opened within the allowance. */
  boosters: string[];
  firstRoundId: string | null;
  practised: string[];
  roundFinished: boolean;
}

/** The fold of one learner's events. Its size is bounded by the catalog, not by the history. */
export interface Learner {
  version: typeof SNAPSHOT_VERSION;
  /** The latest date seen, which travel never moves back. */
  latestDate: LocalDate | null;
  /** The phone's UTC offset at its last event. */
  offset: number | null;
  dailyMinutes: number;
  restChoices: RestChoice[];
  entitlement: Entitlement;
  /** A report from which no plan has been built yet. */
  draftReport: Report | null;
  report: Report | null;
  plan: Plan | null;
  skills: Partial<Record<SkillId, SkillRecord>>;
  lessons: Record<string, LessonRecord>;
  /** The lesson opened last, and whether a trial or Pro opened it. */
  lastOpened: { lessonId: string; paid: boolean } | null;
  /** The lesson finished last: its "Do this today" is the one on offer. */
  lastFinished: { lessonId: string; date: LocalDate } | null;
  boosters: Record<string, BoosterRecord>;
  /** By lesson id, or by question id for a starter. */
  cards: Record<string, Card>;
  days: Record<LocalDate, DayRecord>;
  streak: StreakLog;
  xp: { total: number; recent: XpAward[] };
  totals: { practiceRounds: number; perfectBosses: number; bossesPassed: number };
  /** By code: the instant of unlocking. */
  achievements: Partial<Record<AchievementCode, number>>;
  /** By local hour: how many things were finished in it. */
  activityHours: number[];
  /** One-time notices that have been shown, the latest few. */
  seenNotices: string[];
}

export type PlannedLearner = Learner & { plan: Plan; report: Report };

export function newLearner(): Learner {
  return {
    version: SNAPSHOT_VERSION,
    latestDate: null,
    offset: null,
    dailyMinutes: DAILY_MINUTES.default,
    restChoices: [],
    entitlement: { trialEndsAt: null, subscription: null },
    draftReport: null,
    report: null,
    plan: null,
    skills: {},
    lessons: {},
    lastOpened: null,
    lastFinished: null,
    boosters: {},
    cards: {},
    days: {},
    streak: { settled: { ...NO_STREAK }, settledThrough: null, dates: {} },
    xp: { total: 0, recent: [] },
    totals: { practiceRounds: 0, perfectBosses: 0, bossesPassed: 0 },
    achievements: {},
    activityHours: Array<number>(24).fill(0),
    seenNotices: [],
  };
}

export function hasPlan(learner: Learner): learner is PlannedLearner {
  return learner.plan !== null && learner.report !== null;
}

/** The date that the plan has reached: what has opened stays open when travel moves the date back. */
export function planToday(learner: Learner, date: LocalDate): LocalDate {
  return laterDate(date, learner.latestDate);
}

export function isLessonFinished(learner: Learner, lessonId: string): boolean {
  return Boolean(learner.lessons[lessonId]?.finishedOn);
}

export function finishedLessonIds(learner: Learner): string[] {
  return Object.keys(learner.lessons).filter((id) => isLessonFinished(learner, id));
}

/** Appends to a list that keeps only its latest `limit` entries. */
export function pushBounded<Entry>(list: Entry[], entry: Entry, limit: number): void {
  list.push(entry);
  if (list.length > limit) list.shift();
}
