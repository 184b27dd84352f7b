import type { Question, Scenario, SpotGap } from '@career/rules/content/item';
import { describePlace } from '../fault';
import { within, type PlacedItem } from './places';
import { hitChance, LONGEST_LINE, OPTION_STRATEGIES, type Strategy } from './strategies';

/** One strategy on one item. */
export interface Trial {
  hit: number;
  chance: number;
  /** Where the item is and what the strategy sees in it. */
  note: string;
}

export interface BlindScore {
  strategy: string;
  trials: Trial[];
  /** Shares of the items, from 0 to 1. */
  hitRate: number;
  chance: number;
}

function scoreOf(strategy: string, trials: Trial[]): BlindScore {
  const mean = (key: 'hit' | 'chance'): number =>
    trials.reduce((total, trial) => total + trial[key], 0) / Math.max(1, trials.length);
  return { strategy, trials, hitRate: mean('hit'), chance: mean('chance') };
}

function measuredTrial(
  strategy: Strategy,
  placed: PlacedItem,
  field: 'options' | 'lines',
  choices: { text: string }[],
  right: number,
): Trial {
  const texts = choices.map(({ text }) => text);
  const measures = texts.map(strategy.measure);
  const others = measures.filter((_, index) => index !== right).join(', ');
  const place = describePlace(within(placed, `${field}[${right}]`));
  return {
    hit: hitChance(strategy, texts, right),
    chance: 1 / texts.length,
    note: `${place}: ${measures[right]} against ${others} ${strategy.unit}`,
  };
}

export function scoreOptions(items: PlacedItem<Question | Scenario>[]): BlindScore[] {
  return OPTION_STRATEGIES.map((strategy) => {
    const trials = items.map((placed) => {
      const { options } = placed.item;
      const right = options.findIndex((option) => option.score === 1);
      return measuredTrial(strategy, placed, 'options', options, right);
    });
    return scoreOf(strategy.name, trials);
  });
}

/** An item too short to have the position is a miss, at no chance. */
function positionTrial(placed: PlacedItem<SpotGap>, index: number): Trial {
  const { lines, flawedLine } = placed.item;
  const place = describePlace(within(placed, 'flawedLine'));
  return {
    hit: index === flawedLine ? 1 : 0,
    chance: lines[index] ? 1 / lines.length : 0,
    note: `${place}: line ${flawedLine + 1} of ${lines.length}`,
  };
}

export function scoreLines(items: PlacedItem<SpotGap>[]): BlindScore[] {
  const mostLines = Math.max(0, ...items.map(({ item }) => item.lines.length));
  const positions = Array.from({ length: mostLines }, (_, index) => index + 1);
  const longest = items.map((placed) =>
    measuredTrial(LONGEST_LINE, placed, 'lines', placed.item.lines, placed.item.flawedLine),
  );
  return [
    scoreOf(LONGEST_LINE.name, longest),
    ...positions.map((position) =>
      scoreOf(
        `line ${position}`,
        items.map((placed) => positionTrial(placed, position - 1)),
      ),
    ),
    ...positions.map((position) =>
      scoreOf(
        `line ${position} from the end`,
        items.map((placed) => positionTrial(placed, placed.item.lines.length - position)),
      ),
    ),
  ];
}
