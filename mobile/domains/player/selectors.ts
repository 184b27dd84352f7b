import { access, type Verdict } from '@career/rules/access/access';
import { addressOf, boosterItemIds, lessonItemIds } from '@career/rules/content/ids';
import type { PlayableBooster, PlayableItem } from '@career/rules/content/playable';
import { bossQuestionIds } from '@career/rules/plan/boss';
import { practiceRound } from '@career/rules/review/round';
import type { Playable } from '@/core/navigation';
import { selectNow, selectPlannedLearner } from '../learner/selectors';
import type { AppState } from '../store/store';
import type { Session } from './model';

export function selectBooster(state: AppState, boosterId: string): PlayableBooster | undefined {
  return state.catalog.boosters.find(({ id }) => id === boosterId);
}

export function selectItem(state: AppState, itemId: string): PlayableItem | undefined {
  const address = addressOf(itemId);
  if (address?.source === 'lesson')
    return state.library.lessons[address.parentId]?.items[address.index];
  if (address?.source === 'booster')
    return selectBooster(state, address.parentId)?.items[address.index];
  return state.library.questions[itemId];
}

export function selectSessionKey(state: AppState, target: Playable): string {
  switch (target.kind) {
    case 'lesson':
      return `lesson:${target.lessonId}`;
    case 'booster':
      return `booster:${target.boosterId}`;
    case 'boss':
      return `boss:${selectPlannedLearner(state).plan.id}:${target.week}`;
    case 'practice':
      return 'practice';
  }
}

/** The one to resume. A practice round left on an earlier date gives way to today's. */
export function selectResumable(state: AppState, target: Playable): Session | undefined {
  const session = state.player.sessions[selectSessionKey(state, target)];
  const isStale = target.kind === 'practice' && session?.startedOn !== selectNow(state).date;
  return isStale ? undefined : session;
}

export function selectItemIds(state: AppState, target: Playable): string[] {
  const resumable = selectResumable(state, target);
  if (resumable) return resumable.steps.map((step) => step.itemId);
  const learner = selectPlannedLearner(state);
  const now = selectNow(state);
  switch (target.kind) {
    case 'lesson':
      return lessonItemIds(target.lessonId);
    case 'booster':
      return boosterItemIds(
        target.boosterId,
        selectBooster(state, target.boosterId)?.items.length ?? 0,
      );
    case 'boss': {
      const week = learner.plan.weeks[target.week - 1];
      return week ? bossQuestionIds(learner, week, now.at) : [];
    }
    case 'practice':
      return practiceRound(learner, now.date);
  }
}

export function selectIsDownloaded(state: AppState, target: Playable): boolean {
  const ids = selectItemIds(state, target);
  return ids.length > 0 && ids.every((id) => selectItem(state, id));
}

/** What was on screen when the app stopped may go on; anything else is opened anew. */
export function selectVerdict(state: AppState, target: Playable): Verdict {
  const learner = selectPlannedLearner(state);
  const now = selectNow(state);
  const fresh = access(learner, target, now);
  const wasOnScreen = state.player.onScreen === selectSessionKey(state, target);
  if (fresh.allowed || !wasOnScreen || target.kind !== 'lesson') return fresh;
  const continued = access(learner, { ...target, continuing: true }, now);
  return continued.allowed ? continued : fresh;
}
