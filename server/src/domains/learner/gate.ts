import { access, type RefusalReason, type Target } from '@career/rules/access/access';
import { ApiError } from '../../core/api-error';
import type { LearnerView } from './log';

const MESSAGES: Record<RefusalReason, string> = {
  not_in_plan: 'That is not part of your plan.',
  boss_not_yet: 'That Boss has not opened yet.',
  week_not_begun: 'That week has not begun. Pro opens every week now.',
  weekly_lesson_used: "That week's free lesson is used. Pro opens every lesson.",
  new_plan_wait: "This week's free lesson was used in your last plan. Pro opens every lesson.",
  daily_booster_used: "Today's free booster is used. Pro opens them all.",
  not_opened: 'Open it in the app first, and then try again.',
};

export function requireAccess({ learner, now }: LearnerView, target: Target): void {
  const verdict = access(learner, target, now);
  if (verdict.allowed) return;
  const { reason, opensOn } = verdict;
  throw new ApiError(402, 'locked', MESSAGES[reason], { reason, opensOn });
}
