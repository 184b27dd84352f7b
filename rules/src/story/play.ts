import { type Tier, tierAt } from '../access/tier';
import type { Booster } from '../content/booster';
import { SKILL_IDS, type SkillId } from '../content/skill';
import { assess } from '../report/assess';
import { skillOfQuestion } from '../review/round';
import { overallScore } from '../score/recall';
import { readStreak } from '../streak/streak';
import { MINUTE_MS, momentAt } from '../time/date';
import { Actor, type Outcome } from './actor';
import type { Story, StoryStep } from './story';

export interface StepResult {
  outcome: Outcome;
  tier: Tier;
  streak: number;
  streakShields: number;
  weekendShields: number;
  overallScore: number;
  asked?: SkillId[];
}

export interface Stage {
  /** Sorted by id. */
  boosters: readonly Pick<Booster, 'id' | 'publishedAt'>[];
  /** Minutes east of UTC in a named zone, which only the caller's platform can tell. */
  offsetIn(timezone: string, at: number): number;
}

function act(
  actor: Actor,
  step: StoryStep,
  { boosters }: Stage,
): Pick<StepResult, 'outcome' | 'asked'> {
  switch (step.do) {
    case 'lesson': {
      const lessonId = actor.learner.plan.weeks[step.week - 1]?.days[step.day - 1]?.lessonId;
      return { outcome: lessonId ? actor.lesson(lessonId, step.scores) : 'rest' };
    }
    case 'practice':
      return { outcome: 'ok', asked: actor.practise(step.scores).map(skillOfQuestion) };
    case 'boss':
      return { outcome: actor.boss(step.week, step.correct) };
    case 'booster': {
      const booster = boosters.filter(({ publishedAt }) => publishedAt <= actor.now.date)[
        step.index
      ];
      if (!booster)
        throw new Error(`No booster is published at index ${step.index} on ${actor.now.date}`);
      return { outcome: actor.booster(booster.id) };
    }
    case 'trial':
      return { outcome: actor.trial() };
    case 'subscribe':
      actor.subscribe(Date.parse(step.until));
      return { outcome: 'ok' };
    case 'restDay':
      actor.record({ type: 'rest_day_chosen', weekday: step.weekday });
      return { outcome: 'ok' };
    case 'look':
      return { outcome: 'ok' };
  }
}

export function playStory(story: Story, stage: Stage): { weeks: SkillId[]; steps: StepResult[] } {
  const levels = SKILL_IDS.map((skillId) => ({
    skillId,
    level: story.skills[skillId]?.[1] ?? 'missing',
    evidence: null,
  }));
  const weights = Object.fromEntries(
    Object.entries(story.skills).map(([id, [weight]]) => [id, weight]),
  );
  let { timezone } = story;
  const utcMidnight = Date.parse(story.start);
  const offset = stage.offsetIn(
    timezone,
    utcMidnight - stage.offsetIn(timezone, utcMidnight) * MINUTE_MS,
  );
  const actor = new Actor(
    assess(levels, weights),
    momentAt(utcMidnight - offset * MINUTE_MS, offset),
  );
  actor.record({ type: 'rest_day_chosen', weekday: story.restDay });

  const steps = story.steps.map((step): StepResult => {
    timezone = step.timezone ?? timezone;
    const at = Date.parse(step.at);
    actor.look(momentAt(at, stage.offsetIn(timezone, at)));
    const { outcome, asked } = act(actor, step, stage);
    const { learner, now } = actor;
    const { current, streakShields, weekendShields } = readStreak(learner, now.date);
    const state = {
      tier: tierAt(learner, at),
      streak: current,
      streakShields,
      weekendShields,
      overallScore: overallScore(learner),
    };
    return { outcome, ...state, ...(asked && { asked }) };
  });
  return { weeks: actor.learner.plan.weeks.map((week) => week.skillId), steps };
}
