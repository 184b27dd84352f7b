import type { Level, SkillId } from '../content/skill';
import { cueIndex } from './evidence/cues';
import { judge, type Sighting } from './evidence/level';
import { findSignals, indexSkills } from './evidence/signals';
import { stancesOf } from './evidence/stance';
import { substanceOf, voiceOf } from './evidence/voice';
import { monthOfDay } from './layout/dates';
import { readPassages } from './layout/passages';
import { withPlainSpacing } from './layout/spacing';
import type { SkillFile } from './skill-file';
import { tokenize } from './words/tokens';

export type SkillFinding = { skillId: SkillId; level: Level; evidence: string | null };

const RECENT_MONTHS = 36;
const MOST_FOCUS = 4;

/** Indexes the skills' patterns once. The result rates a résumé on a day given as YYYY-MM-DD. */
export function createAnalyzer(
  skills: readonly SkillFile[],
): (text: string, today: string) => SkillFinding[] {
  const index = indexSkills(skills);
  const isKnown = (key: string): boolean => index.knows(key) || cueIndex.knows(key);

  return (text, today) => {
    const thisMonth = monthOfDay(today);
    const sightings = skills.map((): Sighting[] => []);
    const plain = withPlainSpacing(text);
    for (const passage of readPassages(plain, tokenize(plain, isKnown), thisMonth)) {
      const { tokens } = passage;
      const cues = cueIndex.find(tokens);
      const voice = voiceOf(passage, cues);
      if (passage.section === 'personal' && voice !== 'deed') continue;
      const signals = findSignals(index, tokens, stancesOf(tokens, cues), voice);
      if (signals.length === 0) continue;

      const quote = text.slice(passage.start, passage.end);
      const substance = voice === 'deed' ? substanceOf(tokens, cues) : 0;
      const isRecent = thisMonth - passage.period.ended <= RECENT_MONTHS;
      for (const skill of new Set(signals.map((signal) => signal.skill))) {
        const own = signals.filter((signal) => signal.skill === skill);
        const isDoing = own.some((signal) => signal.isDoing);
        const opensPassage = voice !== 'job' && own.some((signal) => signal.from < 2);
        const focus = Math.min(own.length, MOST_FOCUS) + (opensPassage ? 3 : 0);
        sightings[skill]?.push({ quote, isDoing, isRecent, substance, focus });
      }
    }
    return skills.map(({ id }, skill) => ({ skillId: id, ...judge(sightings[skill] ?? []) }));
  };
}
