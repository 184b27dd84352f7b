import { wordSet } from '../words/grammar';
import type { Token } from '../words/tokens';

export type Section = 'work' | 'summary' | 'skills' | 'study' | 'personal' | 'unknown';

/** The first section with one of a heading's words is its section. */
const SECTION_WORDS: [Section, ReadonlySet<string>][] = [
  [
    'study',
    wordSet(`education courses coursework certifications certification certificates training studies
      qualifications credentials licenses licences learning cpd schooling degrees studied study school`),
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
  [
    'personal',
    wordSet(`interests hobbies hobby references referees contact goals aspirations leisure fun
 pastimes spare free outside`),
  ],
];
const FILLERS =
  wordSet(`professional relevant selected key core technical other additional and of my
  me i where what have areas career personal executive recent earlier previous academic volunteer
  side soft hard information details development continuing further notable industry top main
  leadership research teaching community campus on in at a the for time also open source early prior`);
const HEADING_WORDS = new Set([...FILLERS, ...SECTION_WORDS.flatMap(([, names]) => [...names])]);
const EXACT_HEADINGS = new Map<string, Section>([
  ['professional development', 'study'],
  ['outside work', 'personal'],
  ['outside of work', 'personal'],
  ['personal', 'personal'],
  ['career', 'work'],
]);
const LONGEST_HEADING = 5;
const LONGEST_SPACED_HEADING = 40;

export function isLetterSpaced(tokens: readonly Token[]): boolean {
  // Kerning can keep a few of the letters together.
  const letters = tokens.filter(({ word }) => word.length === 1).length;
  return (
    letters > 2 &&
    letters >= tokens.length * 0.7 &&
    tokens.every(({ word, pause }, at) => word.length < 4 && (at === 0 || pause === 'none'))
  );
}

/** The section that these words name, or null if they are not a familiar heading. */
export function sectionNamed(tokens: readonly Token[]): Section | null {
  const first = tokens[0]?.word ?? '';
  if (tokens.length > LONGEST_SPACED_HEADING || (first.length > 3 && !isHeadingWord(first)))
    return null;
  const words = tokens.map(({ word }) => word);
  if (isLetterSpaced(tokens)) {
    const squashed = words.join('');
    const found = SECTION_WORDS.find(([, names]) =>
      [...names].some((name) => squashed.includes(name)),
    );
    return found?.[0] ?? 'unknown';
  }
  if (words.length > LONGEST_HEADING || !words.every(isHeadingWord)) return null;
  const exact = EXACT_HEADINGS.get(words.join(' '));
  if (exact) return exact;
  return SECTION_WORDS.find(([, names]) => words.some((word) => names.has(word)))?.[0] ?? null;
}

export function isHeadingWord(word: string): boolean {
  return HEADING_WORDS.has(word);
}

const WISH_WORDS = wordSet(
  'not want wants next yet hope hopes wish wishlist looking seeking gaps never future',
);

/** Whether a heading of the writer's own introduces what they lack or hope for. */
export function namesWishes(tokens: readonly Token[]): boolean {
  return tokens.some(({ word }) => WISH_WORDS.has(word));
}
