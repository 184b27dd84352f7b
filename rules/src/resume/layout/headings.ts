import { wordSet } from '../words/grammar';
import type { Token } from '../words/tokens';

export type Section = 'work' | 'summary' | 'skills' | 'study' | 'personal' | 'unknown';

/** The first section with one of a heading's words is its section. */
const SECTION_WORDS: [Section, ReadonlySet<string>][] = [
  [
    'study',
    wordSet(`education courses coursework certifications certification certificates training studies
      qualifications credentials licenses licences learning cpd schooling degrees studied`),
  ],
  [
    'skills',
    wordSet(`skills skill skillset competencies competences expertize strengths tools toolbox toolkit
      technologies tech stack keywords proficiencies capabilities specialties specialities methods
      languages abilities knowledge`),
  ],
  [
    'work',
    wordSet(`experience employment history worked work projects positions roles internships
      volunteering achievements accomplishments highlights publications awards activities
      involvement background engagements appointments honors talks jobs`),
  ],
  [
    'summary',
    wordSet('summary profile about objective overview statement introduction bio basics'),
  ],
  ['personal', wordSet('interests hobbies references referees contact goals aspirations')],
];
const FILLERS =
  wordSet(`professional relevant selected key core technical other additional and of my
  me i where what have areas career personal executive recent earlier previous academic volunteer
  side soft hard information details development continuing further notable industry top main
  leadership research teaching community campus on in at a the open source early prior`);
const LONGEST_HEADING = 5;
const LONGEST_SPACED_HEADING = 40;

export function isLetterSpaced(tokens: readonly Token[]): boolean {
  return tokens.length > 3 && tokens.every(({ word }) => word.length === 1 || word === 'and');
}

/** The section that these words name, or null if they are not a familiar heading. */
export function sectionNamed(tokens: readonly Token[]): Section | null {
  if (tokens.length > LONGEST_SPACED_HEADING) return null;
  const words = tokens.map(({ word }) => word);
  if (isLetterSpaced(tokens)) {
    const squashed = words.join('');
    const found = SECTION_WORDS.find(([, names]) =>
      [...names].some((name) => squashed.includes(name)),
    );
    return found?.[0] ?? 'unknown';
  }
  if (words.length > LONGEST_HEADING || !words.every(isHeadingWord)) return null;
  if (words.join(' ') === 'professional development') return 'study';
  return SECTION_WORDS.find(([, names]) => words.some((word) => names.has(word)))?.[0] ?? null;
}

export function isHeadingWord(word: string): boolean {
  return FILLERS.has(word) || SECTION_WORDS.some(([, names]) => names.has(word));
}
