import { percent, type BlindGroup } from './blind';
import type { BlindScore } from './blind-scores';
import { describePlace } from '../fault';
import type { PlacedItem } from './places';
import type { SampleResult } from './samples';
import { averageDayMinutes } from './timing';
import type { PlacedUnit } from './units';

/** Spot-the-gap has up to 17 strategies, so only those furthest from chance are shown. */
const SHOWN_STRATEGIES = 4;

export interface Checked {
  items: PlacedItem[];
  units: PlacedUnit[];
  samples: SampleResult[];
  groups: BlindGroup[];
}

function range(values: number[], digits: number): string {
  if (values.length === 0) return 'none';
  return `${Math.min(...values).toFixed(digits)}–${Math.max(...values).toFixed(digits)}`;
}

function describeItems(items: PlacedItem[]): string {
  const files = [...new Set(items.map(({ file }) => file))];
  const filesIn = (part: string): number => files.filter((file) => file.startsWith(part)).length;
  const types = [...new Set(items.map(({ item }) => item.type))]
    .sort()
    .map((type) => `${items.filter(({ item }) => item.type === type).length} ${type}`);
  return (
    `Checked ${filesIn('lessons')} lessons, ${filesIn('starters')} starter files and ` +
    `${filesIn('boosters')} boosters. Items: ${types.join(', ') || 'none'}`
  );
}

function describeGroup(group: BlindGroup): string[] {
  const count = group.scores[0]?.trials.length ?? 0;
  if (count === 0) return [];
  const edge = (score: BlindScore): number => Math.abs(score.hitRate - score.chance);
  const tooFew = count < group.minItems ? ', too few to judge' : '';
  return [
    `Blind strategies on ${describePlace(group)} (${count} items${tooFew}), furthest from chance:`,
    ...[...group.scores]
      .sort((a, b) => edge(b) - edge(a))
      .slice(0, SHOWN_STRATEGIES)
      .map((s) => `  ${s.strategy}: ${percent(s.hitRate)} (chance ${percent(s.chance)})`),
  ];
}

export function summarise({ items, units, samples, groups }: Checked): string[] {
  const scores = (expected: SampleResult['expected']): number[] =>
    samples.filter((sample) => sample.expected === expected).map(({ grade }) => grade.score);
  return [
    describeItems(items),
    `Minutes a day with Daily Practice, over ${units.length} complete units: ` +
      range(units.map(averageDayMinutes), 1),
    `Sample scores: strong ${range(scores('strong'), 2)}, weak ${range(scores('weak'), 2)}`,
    ...groups.flatMap(describeGroup),
  ];
}
