import type { Booster } from '../content/booster';
import type { Learner } from '../learner/state';
import { DAYS_PER_WEEK } from '../plan/model';
import { daysBetween, type LocalDate } from '../time/date';

type Listed = Pick<Booster, 'id' | 'publishedAt'>;

export function isNewThisWeek(booster: Listed, today: LocalDate): boolean {
  return daysBetween(booster.publishedAt, today) < DAYS_PER_WEEK;
}

/** The one opened today; else a different untaken one each date, and then any. */
export function boosterOfTheDay<Entry extends Listed>(
  learner: Learner,
  boosters: readonly Entry[],
  today: LocalDate,
): Entry | undefined {
  const [openedId] = learner.days[today]?.boosters ?? [];
  const untaken = boosters.filter(({ id }) => !learner.boosters[id]?.finishedOn);
  const pool = untaken.length > 0 ? untaken : boosters;
  return (
    boosters.find(({ id }) => id === openedId) ??
    pool[daysBetween('1970-01-01', today) % pool.length]
  );
}
