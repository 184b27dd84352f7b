import type { Refusal } from '@career/rules/access/access';
import { isLessonFinished, type PlannedLearner, planToday } from '@career/rules/learner/state';
import { weekOfLesson, weekOn } from '@career/rules/plan/calendar';
import { DAYS_PER_WEEK } from '@career/rules/plan/model';
import { daysBetween, type LocalDate } from '@career/rules/time/date';
import { longDate, weekdayName } from '@/core/format';
import { t } from '@/core/i18n';
import type { Playable } from '@/core/navigation';

function whenFrom(today: LocalDate, date: LocalDate): string {
  const days = daysBetween(today, date);
  if (days === 1) return t('billing.tomorrow');
  return t('billing.onDay', { day: days < DAYS_PER_WEEK ? weekdayName(date) : longDate(date) });
}

/** Why it is locked and when the next one opens, in words. */
export function lockReason(
  learner: PlannedLearner,
  target: Playable,
  refusal: Refusal,
  today: LocalDate,
): string {
  const { plan } = learner;
  const when = refusal.opensOn ? whenFrom(today, refusal.opensOn) : '';
  const week = (target.kind === 'lesson' && weekOfLesson(plan, target.lessonId)?.week) || 0;
  switch (refusal.reason) {
    case 'weekly_lesson_used': {
      const isDone = isLessonFinished(learner, plan.claims[week] ?? '');
      const used =
        week === weekOn(plan, planToday(learner, today))
          ? t(isDone ? 'billing.locks.lessonDone' : 'billing.locks.lessonChosen')
          : t('billing.locks.otherWeekUsed', { week });
      return `${used} ${when ? t('billing.locks.nextOpens', { when }) : t('billing.locks.noneLeft')}`;
    }
    case 'week_not_begun':
      return t('billing.locks.weekNotBegun', { week, when });
    case 'new_plan_wait':
      return t('billing.locks.newPlanWait', { when });
    case 'daily_booster_used':
      return t('billing.locks.boosterUsed', { when });
    case 'boss_not_yet':
      return t('billing.locks.bossNotYet', { when });
    case 'not_in_plan':
    case 'not_opened':
      return t('common.notFoundText');
  }
}
