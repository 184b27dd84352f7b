import type { RewriteReply, RoleplayReply } from '@career/rules/api/replies';
import type { Form } from '@career/rules/content/form';
import type { Rewrite, Roleplay } from '@career/rules/content/item';
import type { CoachKind, Report } from '@career/rules/report/report';
import type { SkillFinding } from '@career/rules/resume/analyze';
import type { LocalDate } from '@career/rules/time/date';
import type { Catalog } from '../content/catalog';

/** A level for every skill of the catalog, and who gave them. */
export interface Reading extends Pick<Report, 'coach' | 'modelFailed'> {
  levels: SkillFinding[];
}

export interface Conversation {
  turns: string[];
  /** The counterpart's replies to all turns but the last. */
  replies: string[];
}

/** Reads, plays and grades. Formulas and the order of weeks are not a coach's to decide. */
export interface Coach {
  kind: CoachKind;
  readResume(text: string, today: LocalDate, catalog: Catalog): Promise<Reading>;
  gradeRewrite(item: Rewrite, form: Form, text: string): Promise<RewriteReply>;
  playRoleplay(item: Roleplay, form: Form, conversation: Conversation): Promise<RoleplayReply>;
}
