import type { Target } from '@career/rules/access/access';
import { type Href, router } from 'expo-router';

export type Playable = Exclude<Target, { kind: 'weekContent' }>;

/** The player's routes ask the access function themselves, so any link may lead to them. */
export function playerHref(target: Playable): Href {
  switch (target.kind) {
    case 'lesson':
      return `/lesson/${target.lessonId}`;
    case 'booster':
      return `/booster/${target.boosterId}`;
    case 'boss':
      return `/boss/${target.week}`;
    case 'practice':
      return '/practice';
  }
}

/** `navigate` and not `push`, so that a double tap opens one screen. */
export function play(target: Playable): void {
  router.navigate(playerHref(target));
}

/** A screen opened by a link has nothing behind it. */
export function goBack(fallback: Href = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}
