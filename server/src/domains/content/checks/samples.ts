import { gradeRewrite } from '@career/rules/coach/rewrite';
import { gradeRoleplay } from '@career/rules/coach/roleplay';
import { beatsFor, type Form } from '@career/rules/content/form';
import type { Rewrite, Roleplay } from '@career/rules/content/item';
import type { Fault, Place } from '../fault';
import { faultAt, ofType, within, type PlacedItem } from './places';

const MIN_STRONG_SCORE = 0.75;
const MAX_WEAK_SCORE = 0.4;
/** The easier form has the standard form's rubric and beats. */
const GRADED_FORMS: Form[] = ['standard', 'harder'];

export interface SampleResult extends Place {
  expected: 'strong' | 'weak';
  form: Form;
  grade: ReturnType<typeof gradeRewrite> | ReturnType<typeof gradeRoleplay>;
}

type Sample<Answer> = [field: string, expected: SampleResult['expected'], answer: Answer];

function listSamples<Answer>(samples: { strong: Answer[]; weak: Answer }): Sample<Answer>[] {
  return [
    ...samples.strong.map((answer, n): Sample<Answer> => [
      `samples.strong[${n}]`,
      'strong',
      answer,
    ]),
    ['samples.weak', 'weak', samples.weak],
  ];
}

function gradeRewriteSamples(placed: PlacedItem<Rewrite>, form: Form): SampleResult[] {
  const { item } = placed;
  const samples: Sample<string>[] = [
    ['modelAnswer', 'strong', item.modelAnswer],
    ...listSamples(item.samples),
    ['weakLine', 'weak', item.weakLine],
  ];
  return samples.map(([field, expected, answer]) => ({
    ...within(placed, field),
    expected,
    form,
    grade: gradeRewrite(item, form, answer),
  }));
}

/** A sample is written for the harder form, so its last turn is spare in the others. */
function sampleTurnsFor(item: Roleplay, form: Form, turns: string[]): string[] {
  return form === 'harder' ? turns : turns.slice(0, beatsFor(item, form).length);
}

function gradeRoleplaySamples(placed: PlacedItem<Roleplay>, form: Form): SampleResult[] {
  const { item } = placed;
  return listSamples(item.samples).map(([field, expected, turns]) => ({
    ...within(placed, field),
    expected,
    form,
    grade: gradeRoleplay(item, form, sampleTurnsFor(item, form, turns)),
  }));
}

export function gradeSamples(items: PlacedItem[]): SampleResult[] {
  return ofType(items, 'rewrite', 'roleplay').flatMap(({ item, ...place }) =>
    GRADED_FORMS.flatMap((form) =>
      item.type === 'rewrite'
        ? gradeRewriteSamples({ ...place, item }, form)
        : gradeRoleplaySamples({ ...place, item }, form),
    ),
  );
}

export function checkSample(sample: SampleResult): Fault[] {
  const { score, criteria, problem } = sample.grade;
  const isStrong = sample.expected === 'strong';
  if (isStrong ? score >= MIN_STRONG_SCORE : score <= MAX_WEAK_SCORE) return [];

  const ids = criteria.filter(({ met }) => met !== isStrong).map(({ id }) => id);
  const reason = isStrong
    ? `under ${MIN_STRONG_SCORE}. Missed: ${ids.join(', ')}`
    : `over ${MAX_WEAK_SCORE}. Wrongly met: ${ids.join(', ')}`;
  const refusal = problem ? `. The scorer's objection: ${problem}` : '';
  const message = `Scores ${score.toFixed(2)} in the ${sample.form} form, ${reason}${refusal}`;
  return [faultAt(sample, message)];
}
