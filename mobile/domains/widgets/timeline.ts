import { hasPlan, type Learner } from '@career/rules/learner/state';
import { agendaFor } from '@career/rules/plan/agenda';
import { readStreak } from '@career/rules/streak/streak';
import { addDays, momentAt, type Moment } from '@career/rules/time/date';
import { t } from '@/core/i18n';
import type { WidgetDay } from '@/widgets/model';

const APP_URL = 'careerskills://';
/** Long enough for any streak's shields to run out, so that the last entry stays true. */
const DAYS_AHEAD = 14;

/** Each coming date as it will stand if the learner does nothing more. */
export function widgetTimeline(
  learner: Learner | null,
  now: Moment,
  titleOf: (lessonId: string) => string,
): WidgetDay[] {
  if (!learner || !hasPlan(learner)) {
    return [{ from: 0, streak: '', caption: '', title: t('common.appName'), url: APP_URL }];
  }
  return Array.from({ length: DAYS_AHEAD }, (_, index) => {
    const date = addDays(now.date, index);
    const from = new Date(`${date}T00:00:00`).getTime();
    const { current } = readStreak(learner, date);
    const { lesson, catchUp, ahead } = agendaFor(learner, {
      ...momentAt(Math.max(from, now.at), now.offset),
      date,
    });
    const lessonId = (lesson ?? catchUp ?? ahead)?.lessonId;
    return {
      from,
      streak: current > 0 ? t('today.streak', { count: current }) : t('today.noStreak'),
      caption: t(lessonId ? 'today.widgetCaption' : 'today.title'),
      title: lessonId ? titleOf(lessonId) : t('player.practiceTitle'),
      url: `${APP_URL}${lessonId ? `lesson/${lessonId}` : 'practice'}`,
    };
  });
}
