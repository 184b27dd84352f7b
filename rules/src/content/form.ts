import type { Beat, Rewrite, Roleplay } from './item';
import type { Criterion } from './rubric';

export const FORMS = ['easier', 'standard', 'harder'] as const;
export type Form = (typeof FORMS)[number];

export const DAILY_MINUTES = { min: 10, max: 30, default: 15 } as const;
const STANDARD_FROM_MINUTES = 15;
const HARDER_FROM_MINUTES = 23;

export function formFor(dailyMinutes: number): Form {
  if (dailyMinutes >= HARDER_FROM_MINUTES) return 'harder';
  return dailyMinutes >= STANDARD_FROM_MINUTES ? 'standard' : 'easier';
}

export function explanationStepsFor(form: Form): ('why' | 'limits' | 'senior')[] {
  return (['why', 'limits', 'senior'] as const).slice(0, FORMS.indexOf(form) + 1);
}

export function rubricFor(item: Omit<Rewrite, 'samples'> | Roleplay, form: Form): Criterion[] {
  return form === 'harder' ? [...item.rubric, item.harder.criterion] : item.rubric;
}

export function beatsFor(item: Roleplay, form: Form): Beat[] {
  return form === 'harder' ? [...item.beats, item.harder.beat] : item.beats;
}
