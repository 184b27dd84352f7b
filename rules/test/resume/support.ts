import { readFileSync } from 'node:fs';
import { SKILL_IDS } from '../../src/content/skill';
import { createAnalyzer } from '../../src/resume/analyze';
import { skillFileSchema } from '../../src/resume/skill-file';

export const TODAY = '2027-01-06';

const read = (url: URL) => readFileSync(url, 'utf8');

export const skills = SKILL_IDS.map((id) =>
  skillFileSchema.parse(
    JSON.parse(read(new URL(`../../../content/skills/${id}.json`, import.meta.url))),
  ),
);
export const analyze = createAnalyzer(skills);

export function levelsOf(text: string, today = TODAY) {
  return Object.fromEntries(analyze(text, today).map(({ skillId, level }) => [skillId, level]));
}

export type LabelledResume = { name: string; text: string; levels: Record<string, string> };

export function readCorpus(folder: string): LabelledResume[] {
  const base = new URL(`${folder}/`, new URL('corpus/', import.meta.url));
  const labels: Record<string, LabelledResume> = JSON.parse(
    read(new URL('labels.json', base)),
  ).resumes;
  return Object.entries(labels).map(([name, { levels }]) => ({
    name,
    levels,
    text: read(new URL(name, base)),
  }));
}

export function score(corpus: LabelledResume[]) {
  const pairs = corpus.flatMap(({ text, levels }) => {
    const found = levelsOf(text);
    return Object.entries(levels).map(([skill, level]) => ({ level, found: found[skill] }));
  });
  const missing = pairs.filter(({ level }) => level === 'missing');
  return {
    labelled: pairs.length,
    exact: pairs.filter(({ level, found }) => level === found).length,
    missing: missing.length,
    credited: missing.filter(({ found }) => found !== 'missing').length,
  };
}
