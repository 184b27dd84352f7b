import { beatsFor, rubricFor } from '@career/rules/content/form';
import type { Rewrite, Roleplay } from '@career/rules/content/item';
import type { Fault } from '../fault';
import { faultAt, ofType, textsIn, within, type PlacedItem } from './places';
import { findRepeats } from './words';

const SCENARIO_OPTIONS = 4;
const MIN_MOVE_CRITERIA = 2;

function checkRubric(placed: PlacedItem<Rewrite | Roleplay>): Fault[] {
  const { rubric } = placed.item;
  const ids = rubricFor(placed.item, 'harder').map((criterion) => criterion.id);
  const faults = ids.flatMap((id, index) => {
    const field = index < rubric.length ? `rubric[${index}].id` : 'harder.criterion.id';
    return ids.indexOf(id) < index ? [faultAt(within(placed, field), `"${id}" is used twice`)] : [];
  });
  const place = within(placed, 'rubric');
  if (rubric.filter((criterion) => criterion.move).length < MIN_MOVE_CRITERIA) {
    faults.push(faultAt(place, `Needs at least ${MIN_MOVE_CRITERIA} criteria with a move`));
  }
  if (!rubric.some((criterion) => criterion.facts)) {
    faults.push(faultAt(place, 'Needs a criterion with facts'));
  }
  return faults;
}

function checkBeats(placed: PlacedItem<Roleplay>): Fault[] {
  const { item } = placed;
  const criteria = rubricFor(item, 'harder');
  const lines = textsIn(item.opening, within(placed, 'opening'));
  const faults: Fault[] = [];
  for (const [index, { wants, ...replies }] of beatsFor(item, 'harder').entries()) {
    const place = within(placed, index < item.beats.length ? `beats[${index}]` : 'harder.beat');
    lines.push(...textsIn(replies, place));
    const move = criteria.find((criterion) => criterion.id === wants)?.move;
    if (move?.startsWith('avoids-')) {
      faults.push(faultAt(within(place, 'wants'), `A beat must want a move made, not ${move}`));
    }
  }
  return [
    ...faults,
    ...findRepeats(lines).map(([line, first]) => faultAt(line, `Repeats ${first.field}`)),
  ];
}

/** What the schemas let a server load, but the library does not accept. */
export function checkItems(items: PlacedItem[]): Fault[] {
  return [
    ...ofType(items, 'scenario')
      .filter(({ item }) => item.options.length !== SCENARIO_OPTIONS)
      .map((at) => faultAt(within(at, 'options'), `A scenario has ${SCENARIO_OPTIONS} options`)),
    ...ofType(items, 'rewrite', 'roleplay').flatMap(checkRubric),
    ...ofType(items, 'roleplay').flatMap(checkBeats),
  ];
}
