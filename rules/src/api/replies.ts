import type { Refusal } from '../access/access';
import type { Tier } from '../access/tier';
import type { Feedback } from '../coach/feedback';
import type { Question } from '../content/item';
import type { LessonSummary, PlayableBooster, PlayableLesson } from '../content/playable';
import type { RoleSummary } from '../content/role';
import type { SkillInfo } from '../content/skill';
import type { Learner } from '../learner/state';
import type { PlanWeek } from '../plan/model';
import type { AssessedSkill, CoachKind, Report } from '../report/report';
import type { LocalDate } from '../time/date';
import type { ResumeInput } from './requests';

/** A 402 also carries the access function's reason. */
export interface ErrorReply {
  error: { code: string; message: string } & Partial<Pick<Refusal, 'reason' | 'opensOn'>>;
}

export interface SessionReply {
  token: string;
  userId: string;
  /** Only when the account is new. */
  accountKey?: string;
}

export interface RejectedEvent {
  /** Its place in the batch, since a malformed event may have no id. */
  index: number;
  id: string | null;
  code: string;
  message: string;
}

export interface ServerInfo {
  coach: CoachKind;
  testPurchases: boolean;
  /** Changes with any content file, and tells the phone to refresh what it has cached. */
  contentVersion: string;
}

export interface SyncReply {
  /** The server's clock, in ms. */
  now: number;
  userId: string;
  snapshot: Learner;
  rejected: RejectedEvent[];
  server: ServerInfo;
}

export interface SkillsReply {
  skills: Pick<AssessedSkill, 'skillId' | 'level' | 'evidence'>[];
  coach: CoachKind;
}

export interface ReportReply {
  report: Report;
}

export interface ReportsReply {
  /** Those that a plan was built or revised from, the latest first. */
  reports: Report[];
}

export interface ResumeReply {
  /** The one behind the active plan, or else the latest. */
  resume: (ResumeInput & { uploadedAt: string }) | null;
}

export interface PlanReply {
  plan: { id: string; startDate: LocalDate; weeks: PlanWeek[] };
}

/** Of `/plan/weeks/:week` and `/library`. `questions` is by id, and has the starters too. */
export interface LessonsReply {
  lessons: PlayableLesson[];
  questions: Record<string, Question>;
}

export interface RolesReply {
  roles: RoleSummary[];
}

export interface SyllabusReply {
  skills: SkillInfo[];
  lessons: Record<string, LessonSummary>;
}

export interface BoostersReply {
  /** Published or edited since `since`. */
  boosters: PlayableBooster[];
  /** Every published booster, so that a phone can drop one that was withdrawn. */
  publishedIds: string[];
  /** The `since` for the next call. */
  cursor: string;
}

export interface RewriteReply {
  feedback: Feedback;
  coach: CoachKind;
}

export interface RoleplayReply {
  reply: string;
  /** Set when the conversation is over. */
  feedback: Feedback | null;
  coach: CoachKind;
}

export interface TierReply {
  tier: Tier;
  trialEndsAt: string | null;
}
