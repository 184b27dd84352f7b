import type { Booster } from './booster';
import { beatsFor, explanationStepsFor, rubricFor, type Form } from './form';
import type { CoreItem, Item, Question, Rewrite, Roleplay, Scenario, SpotGap } from './item';
import type { Lesson } from './lesson';

export const PRACTICE_MINUTES = 2;

// These paces are assumptions about an attentive adult on a phone. No learner was timed.
/** Slower than casual reading, since every detail may matter to the answer. */
const READING_WORDS_PER_MINUTE = 180;
/** Slower than copy typing, since the learner chooses and corrects the words as they go. */
const COMPOSING_WORDS_PER_MINUTE = 22;
const MINUTES_TO_WEIGH_AN_OPTION = 0.25;
const MINUTES_TO_WEIGH_A_LINE = 0.15;
const MINUTES_TO_PLAN_A_REWRITE = 1;
const MINUTES_TO_PLAN_A_TURN = 0.5;
// Someone who is still learning the skill does not get everything right the first time.
const BEATS_RETRIED = 1;
const SHARE_OF_TIPS_SHOWN = 0.5;

type Texts = (string | undefined)[];

function countWords(texts: Texts): number {
  return texts.join(' ').split(/\s+/).filter(Boolean).length;
}

function reading(texts: Texts): number {
  return countWords(texts) / READING_WORDS_PER_MINUTE;
}

function composing(texts: Texts): number {
  return countWords(texts) / COMPOSING_WORDS_PER_MINUTE;
}

function sum(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

function choiceMinutes(item: Question | Scenario, form: Form): number {
  const dropped = item.type === 'scenario' && form === 'easier' ? item.easier.dropOption : -1;
  const shown = item.options.filter((_, index) => index !== dropped);
  // A learner reads the feedback of the one option that they chose.
  const feedback = reading(item.options.map((option) => option.feedback)) / item.options.length;
  return (
    reading(shown.map((option) => option.text)) +
    shown.length * MINUTES_TO_WEIGH_AN_OPTION +
    feedback
  );
}

function spotGapMinutes(item: SpotGap, form: Form): number {
  const suspects = item.lines.length - (form === 'easier' ? 1 : 0);
  const script = item.lines.flatMap((line) => [line.speaker, line.text]);
  return reading([...script, item.betterLine]) + suspects * MINUTES_TO_WEIGH_A_LINE;
}

/** The learner is taken to write as much as the model answer does, and then to read that. */
function answerMinutes(item: Rewrite | Roleplay, form: Form, modelAnswer: Texts): number {
  const rubric = rubricFor(item, form);
  const labels = rubric.map((criterion) => criterion.label);
  const tips = reading(rubric.map((criterion) => criterion.tip)) * SHARE_OF_TIPS_SHOWN;
  return composing(modelAnswer) + reading([...labels, ...modelAnswer]) + tips;
}

function rewriteMinutes(item: Rewrite, form: Form): number {
  return (
    reading([item.weakLine]) +
    MINUTES_TO_PLAN_A_REWRITE +
    answerMinutes(item, form, [item.modelAnswer])
  );
}

function roleplayMinutes(item: Roleplay, form: Form): number {
  const beats = beatsFor(item, form);
  const turns = item.samples.strong[0].slice(0, beats.length);
  const retry = (reading(beats.map((beat) => beat.miss)) + composing(turns)) / beats.length;
  return (
    reading([item.opening, ...beats.flatMap((beat) => [beat.cue, beat.good])]) +
    (beats.length + BEATS_RETRIED) * MINUTES_TO_PLAN_A_TURN +
    BEATS_RETRIED * retry +
    answerMinutes(item, form, turns)
  );
}

function taskMinutes(item: Item, form: Form): number {
  switch (item.type) {
    case 'question':
    case 'scenario':
      return choiceMinutes(item, form);
    case 'spot_gap':
      return spotGapMinutes(item, form);
    case 'rewrite':
      return rewriteMinutes(item, form);
    case 'roleplay':
      return roleplayMinutes(item, form);
  }
}

function formTexts(item: CoreItem, form: Form): Texts {
  return [
    form === 'easier' ? item.easier.hint : undefined,
    form === 'harder' && item.type !== 'roleplay' ? item.harder.complication : undefined,
    ...explanationStepsFor(form).map((step) => item.explanation[step]),
  ];
}

/** Unrounded, so that items add up. */
export function estimateItemMinutes(item: Item, form: Form): number {
  // A core item's situation holds too many facts for one pass, so it is read again to answer.
  const aroundTask = item.type === 'question' ? [] : [item.prompt, ...formTexts(item, form)];
  return reading([item.prompt, ...aroundTask]) + taskMinutes(item, form);
}

function wholeMinutes(items: CoreItem[], frame: Texts, form: Form): number {
  const minutes = reading(frame) + sum(items.map((item) => estimateItemMinutes(item, form)));
  return Math.max(1, Math.round(minutes));
}

/** Whole minutes, without Daily Practice. */
export function estimateLessonMinutes(lesson: Lesson, form: Form): number {
  return wholeMinutes(lesson.items, [lesson.title, lesson.judgement, lesson.doToday], form);
}

export function estimateBoosterMinutes(booster: Booster, form: Form): number {
  return wholeMinutes(booster.items, [booster.title, booster.summary, booster.takeaway], form);
}
