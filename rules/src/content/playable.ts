import type { Booster } from './booster';
import type { Form } from './form';
import type { CoreItem, Item, Question, Rewrite, Roleplay, Scenario, SpotGap } from './item';
import type { Lesson } from './lesson';

// What the server sends of an item: no sample answers, and none of the counterpart's script.

export type PlayableRewrite = Omit<Rewrite, 'samples'>;
export type PlayableRoleplay = Omit<Roleplay, 'samples' | 'beats' | 'rubric' | 'harder'>;
export type PlayableCoreItem = Scenario | SpotGap | PlayableRewrite | PlayableRoleplay;
export type PlayableItem = PlayableCoreItem | Question;
export type ChoiceItem = Scenario | SpotGap | Question;

export type PlayableLesson = Omit<Lesson, 'items' | 'formatVersion'> & {
  items: PlayableCoreItem[];
};
export type PlayableBooster = Omit<Booster, 'items' | 'formatVersion'> & {
  items: PlayableCoreItem[];
};

/** Enough to list a lesson, also a locked one. */
export interface LessonSummary {
  title: string;
  itemTypes: CoreItem['type'][];
  minutes: Record<Form, number>;
}

export function toPlayable(item: CoreItem): PlayableCoreItem {
  if (item.type === 'rewrite') {
    const { samples: _samples, ...playable } = item;
    return playable;
  }
  if (item.type !== 'roleplay') return item;
  const { type, prompt, counterpart, opening, explanation, easier } = item;
  return { type, prompt, counterpart, opening, explanation, easier };
}

export function isChoiceItem(item: Item | PlayableItem): item is ChoiceItem {
  return item.type !== 'rewrite' && item.type !== 'roleplay';
}

/** An item's options, or a script's lines, in the order of the file. */
export function choicesOf(item: ChoiceItem): { text: string; score: number }[] {
  if (item.type !== 'spot_gap') return item.options;
  return item.lines.map(({ text }, index) => ({ text, score: Number(index === item.flawedLine) }));
}
