/** A way to pick an answer without understanding it. */
export interface Strategy {
  name: string;
  /** What `measure` counts. */
  unit: string;
  measure: (text: string) => number;
  takes: 'most' | 'least';
}

const ABSOLUTES =
  /\b(?:always|never|all|none|every|everyone|everybody|everything|nobody|no one|nothing|only|must|immediately|completely|entirely|totally|definitely|absolutely|regardless|guarantee[sd]?)\b/gi;
const COLLABORATIVE =
  /\b(?:ask(?:s|ed|ing)?|together|collaborat\w+|align\w*|agree\w*|discuss\w*|listen\w*|understand\w*|shar(?:e[sd]?|ing)|invit\w+|involv\w+|explor\w+|consult(?:s|ed|ing)?|partner(?:ing)?|joint(?:ly)?|acknowledg\w+|clarif\w+)\b/gi;

function counting(pattern: RegExp): (text: string) => number {
  return (text) => text.match(pattern)?.length ?? 0;
}

const LENGTH = { unit: 'characters', measure: (text: string): number => text.length };

export const OPTION_STRATEGIES: Strategy[] = [
  { name: 'the longest option', ...LENGTH, takes: 'most' },
  { name: 'the shortest option', ...LENGTH, takes: 'least' },
  {
    name: 'the option with fewest absolutes',
    unit: 'absolutes (always, never, all, every, only, must, nothing…)',
    measure: counting(ABSOLUTES),
    takes: 'least',
  },
  {
    name: 'the option with most collaborative words',
    unit: 'collaborative words (ask, agree, share, together, discuss…)',
    measure: counting(COLLABORATIVE),
    takes: 'most',
  },
];

export const LONGEST_LINE: Strategy = { name: 'the longest line', ...LENGTH, takes: 'most' };

/** The chance that a strategy picks the right text. Texts that tie share the pick. */
export function hitChance(strategy: Strategy, texts: string[], right: number): number {
  const measures = texts.map(strategy.measure);
  const best = strategy.takes === 'most' ? Math.max(...measures) : Math.min(...measures);
  return measures[right] === best ? 1 / measures.filter((value) => value === best).length : 0;
}
