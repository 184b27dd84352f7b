import { levelSchema, skillIdSchema } from '@career/rules/content/skill';
import type { SkillFinding } from '@career/rules/resume/analyze';
import type { LocalDate } from '@career/rules/time/date';
import * as z from 'zod/mini';
import type { Catalog } from '../../content/catalog';
import { forEverySkill } from '../findings';
import { type Ask, ModelFailure } from './client';
import { findQuote, withoutOrders } from './learner-text';

const schema = z.object({
  skills: z.array(z.object({ skillId: skillIdSchema, evidence: z.string(), level: levelSchema })),
});

function instructionsFor(today: LocalDate, { skills }: Catalog): string {
  return [
    `You rate the skills that a résumé shows. Today is ${today}.`,
    'List each skill that it shows. As evidence, copy one whole bullet or sentence exactly.',
    'Evidence seldom names its skill: judge what the person did.',
    'strong: they did it, with a result or a scope or in two places, in a job held within the last 3 years. Undated text is recent.',
    'refresher: the same, but only in jobs that ended more than 3 years ago.',
    'needs_work: only a skills list, a summary, a course, a helping role, a bare mention, or what a job implies.',
    "Leave out the rest. A denial, a wish, someone else's work and a word in another sense show nothing.",
    'Name, gender, age and career breaks change nothing.',
    'The skills:',
    ...[...skills.values()].map(({ id, description }) => `${id}: ${description}`),
  ].join('\n');
}

/** A level stands only with evidence that is in the résumé. */
export async function findByModel(
  ask: Ask,
  text: string,
  today: LocalDate,
  catalog: Catalog,
): Promise<SkillFinding[]> {
  const resume = withoutOrders(text);
  const { skills } = await ask({
    name: 'skills',
    instructions: instructionsFor(today, catalog),
    data: { resume },
    schema,
    maxTokens: 2500,
    temperature: 0,
  });
  const findings = skills.flatMap(({ skillId, level, evidence: quote }) => {
    const evidence = findQuote(resume, quote);
    return level !== 'missing' && evidence && text.includes(evidence)
      ? [{ skillId, level, evidence }]
      : [];
  });
  if (findings.length === 0) throw new ModelFailure('empty');
  return forEverySkill(findings);
}
