import { expect, it } from 'vitest';
import { createAnalyzer } from '../../src/resume/analyze';
import { skillFileSchema } from '../../src/resume/skill-file';
import { skills, TODAY } from './support';

const skill = skills[0]!;
const withTerm = (term: string) => ({ ...skill, evidence: { ...skill.evidence, terms: [term] } });

it.each([
  '',
  '(a+)+$',
  'Capital',
  'two  spaces',
  '* first',
  'last *',
  'a * * b',
  'a * b * c * d',
  '@nothing',
  'a||b',
  'a b c d e f g h i',
])('refuses the phrase "%s"', (phrase) => {
  expect(skillFileSchema.safeParse(withTerm(phrase)).success).toBe(false);
});

it.each([
  ['herd|wrangle * cat', 'Wrangled 12 very stubborn cats', true],
  ['herd|wrangle * cat', 'Herded sheep, and 12 cats', false],
  ['herded cat', 'Herding cats', false],
  ['@cut $ of fluff', 'Trimmed £40k of fluff', true],
  ['@cut $ of fluff', 'Trimmed 40kg of fluff', false],
  ['organize # map', 'Organised twelve maps', true],
])('matches "%s" in "%s": %s', (phrase, text, isFound) => {
  const [finding] = createAnalyzer([skillFileSchema.parse(withTerm(phrase))])(text, TODAY);
  expect(finding?.evidence).toBe(isFound ? text : null);
});
