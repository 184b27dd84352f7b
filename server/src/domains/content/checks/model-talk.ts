import { playRoleplay } from '@career/rules/coach/roleplay';
import { beatsFor } from '@career/rules/content/form';
import type { Roleplay } from '@career/rules/content/item';
import type { Fault } from '../fault';
import { faultAt, ofType, within, type PlacedItem } from './places';

const MODEL_TALK = 'samples.strong[0]';

/** The harder form's beats begin with the standard form's, so playing it covers both. */
function checkModelTalk(placed: PlacedItem<Roleplay>): Fault[] {
  const { item } = placed;
  const beats = beatsFor(item, 'harder');
  const [turns] = item.samples.strong;
  if (turns.length !== beats.length) {
    return [faultAt(within(placed, MODEL_TALK), `Needs ${beats.length} turns, one for each beat`)];
  }

  // After a miss the turns no longer line up with the beats, so only the first one is named.
  const { replies } = playRoleplay(item, 'harder', turns);
  const index = beats.findIndex((beat, at) => !replies[at]?.startsWith(beat.good));
  const missed = beats[index];
  if (!missed) return [];
  const verdict = replies[index] === missed.hostile ? 'Reads as hostile at' : 'Misses';
  const message = `${verdict} its beat, which wants "${missed.wants}"`;
  return [faultAt(within(placed, `${MODEL_TALK}[${index}]`), message)];
}

/** The first strong sample is shown as the model answer, so each turn must win its own beat. */
export function checkModelTalks(items: PlacedItem[]): Fault[] {
  return ofType(items, 'roleplay').flatMap(checkModelTalk);
}
