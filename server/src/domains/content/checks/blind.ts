import type { Fault, Place } from '../fault';
import { scoreLines, scoreOptions, type BlindScore } from './blind-scores';
import { faultAt, ofType, type PlacedItem } from './places';
import { covers, folderOf, type Scope, type ScopeName } from './scope';

const LIBRARY_MARGIN = 0.1;
/** One skill has a few dozen choice items, so each moves its rate by about three points. */
const SCOPED_MARGIN = 0.12;
/** Below this, a single item would move a rate by more than the margin. */
const MIN_ITEMS_FOR_A_MARGIN = 10;
const MIN_SCOPED_SPOT_GAPS = 4;
const MAX_SCOPED_SPOT_GAP_SHARE = 0.5;
const MAX_LISTED_ITEMS = 40;
const ROUNDING_SLACK = 1e-9;

/** A set of items that the strategies are scored on together. */
export interface BlindGroup extends Place {
  scores: BlindScore[];
  minItems: number;
  allowedRates: (chance: number) => [min: number, max: number];
}

type Limits = Pick<BlindGroup, 'minItems' | 'allowedRates'>;

function nearChance(margin: number): Limits {
  return {
    minItems: MIN_ITEMS_FOR_A_MARGIN,
    allowedRates: (chance) => [Math.max(0, chance - margin), chance + margin],
  };
}

function libraryGroups(items: PlacedItem[]): BlindGroup[] {
  const shared = { file: 'library', ...nearChance(LIBRARY_MARGIN) };
  return [
    { ...shared, field: 'scenarios', scores: scoreOptions(ofType(items, 'scenario')) },
    { ...shared, field: 'questions', scores: scoreOptions(ofType(items, 'question')) },
    { ...shared, field: 'spot_gaps', scores: scoreLines(ofType(items, 'spot_gap')) },
  ];
}

function scopedGroups(allItems: PlacedItem[], name: ScopeName): BlindGroup[] {
  const items = allItems.filter(({ file }) => covers([name], file));
  const file = folderOf(name);
  return [
    {
      file,
      field: 'choice items',
      scores: scoreOptions(ofType(items, 'scenario', 'question')),
      ...nearChance(SCOPED_MARGIN),
    },
    {
      file,
      field: 'spot_gaps',
      scores: scoreLines(ofType(items, 'spot_gap')),
      minItems: MIN_SCOPED_SPOT_GAPS,
      allowedRates: () => [0, MAX_SCOPED_SPOT_GAP_SHARE],
    },
  ];
}

export function blindGroups(items: PlacedItem[], scope: Scope): BlindGroup[] {
  return scope.length === 0
    ? libraryGroups(items)
    : scope.flatMap((name) => scopedGroups(items, name));
}

export function percent(share: number): string {
  return `${(share * 100).toFixed(1)}%`;
}

function checkScore(group: BlindGroup, score: BlindScore): Fault[] {
  const { strategy, trials, hitRate, chance } = score;
  const [min, max] = group.allowedRates(chance);
  const distance = Math.max(hitRate - max, min - hitRate) - ROUNDING_SLACK;
  if (trials.length < group.minItems || distance <= 0) return [];

  const isTooHigh = hitRate > max;
  const toChange = trials
    .filter((trial) => trial.chance > 0 && (isTooHigh ? trial.hit > trial.chance : trial.hit === 0))
    .map((trial) => trial.note);
  const unlisted = toChange.splice(MAX_LISTED_ITEMS).length;
  const message =
    `Taking ${strategy} is right in ${percent(hitRate)} of ${trials.length} items ` +
    `(chance ${percent(chance)}, allowed ${percent(min)}–${percent(max)}). ` +
    `Make it ${isTooHigh ? 'wrong' : 'right'} in at least ` +
    `${Math.ceil(distance * trials.length)} of these:`;
  const details = unlisted > 0 ? [...toChange, `and ${unlisted} more`] : toChange;
  return [{ ...faultAt(group, message), details }];
}

export function checkBlindGroup(group: BlindGroup): Fault[] {
  return group.scores.flatMap((score) => checkScore(group, score));
}
