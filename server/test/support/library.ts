import { cpSync } from 'node:fs';
import { join } from 'node:path';
import { SKILL_IDS } from '@career/rules/content/skill';
import { fileOf, skillLessonIds } from '../../src/domains/content/layout';
import { DEFAULT_CONTENT_DIR } from '../../src/domains/content/location';
import {
  booster,
  lesson,
  rewrite,
  roleplay,
  scenario,
  spotGap,
  starters,
  writeFiles,
} from '../content/fixtures';

export const GOOD_REWRITE = rewrite().samples.strong[1];
export const WEAK_REWRITE = rewrite().samples.weak;
export const GOOD_TURNS = roleplay().samples.strong[1].slice(0, 3);

export const RESUME = `Odile Marchetti
EXPERIENCE
Product Manager, Lanternfish Freight, March 2023 - Present
- Ran 14 A/B tests on the booking flow, raising conversion by 9%.
- Interviewed 30 dispatchers and turned the findings into a new quoting tool.
- Negotiated three carrier contracts, saving $200,000 a year.
SKILLS
SQL, roadmaps`;

export const NEWER_RESUME = `${RESUME.replace(
  'SKILLS',
  `- Got five VPs to agree on one launch date, managing stakeholders across 4 departments.
- Prioritised a backlog of 120 requests into a quarterly roadmap, cutting lead time by 30%.
- Defined the three-year product strategy for a $40M business line.
SKILLS`,
)}`;

/**
 * The shipped skills and roles with made-up lessons, so that no edit to a lesson breaks an API test.
 * Odd lessons hold a scenario and a rewrite, even ones a script and a roleplay. Option 0 is right.
 */
export function writeLibrary(dir: string) {
  for (const part of ['skills', 'roles']) {
    cpSync(join(DEFAULT_CONTENT_DIR, part), join(dir, part), { recursive: true });
  }
  const lessons = SKILL_IDS.flatMap(skillLessonIds).map((id, index) => [
    fileOf('lessons', id),
    lesson(id, index % 2 === 0 ? [scenario(), rewrite()] : [spotGap(0), roleplay()]),
  ]);
  writeFiles(dir, {
    ...Object.fromEntries(lessons),
    ...Object.fromEntries(SKILL_IDS.map((id) => [fileOf('starters', id), starters(id)])),
    'boosters/first.json': { ...booster('first'), items: [rewrite(), roleplay()] },
    'boosters/second.json': { ...booster('second'), items: [rewrite(), scenario()] },
    'boosters/later.json': {
      ...booster('later'),
      items: [rewrite(), scenario()],
      publishedAt: '2027-03-08',
    },
  });
}
