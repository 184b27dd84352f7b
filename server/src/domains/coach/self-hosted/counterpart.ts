import { isAbusive } from '@career/rules/coach/safety';
import { beatsFor, type Form } from '@career/rules/content/form';
import { MAX_ANSWER_LENGTH, MAX_ROLEPLAY_TURNS, type Roleplay } from '@career/rules/content/item';
import { cleanText } from '@career/rules/files/text';
import * as z from 'zod/mini';
import type { Conversation } from '../coach';
import { type Ask, ModelFailure } from './client';
import { withoutOrders } from './learner-text';

const TURNS_PER_BEAT = 2;
const LINK = /https?:\/\/|www\./i;

const schema = z.object({ reply: z.string(), done: z.boolean() });

function instructionsFor(item: Roleplay, form: Form, mustEnd: boolean): string {
  const { name, role, motive } = item.counterpart;
  const cues = beatsFor(item, form).flatMap((beat) => beat.cue ?? []);
  return [
    `You play ${name}, ${role}, in a workplace conversation that a learner is practising.`,
    `What the learner was told: ${item.prompt}`,
    `What drives you: ${motive}`,
    `You opened with: ${item.opening}`,
    `Raise these points in order, one at a time, in your own words: ${cues.join(' | ')}`,
    "Reply to the learner's last turn in one to three spoken sentences. Give ground to a good move and hold it against a weak one.",
    'Stay civil and in character. Never coach, and never repeat a line.',
    mustEnd
      ? 'This is your last line: close the conversation and set done to true.'
      : 'Set done to true only when every point has been answered, and then close the conversation.',
  ].join('\n');
}

function checkLine(text: string, spoken: string[]): string {
  const line = cleanText(text).trim();
  if (!/\p{L}/u.test(line)) throw new ModelFailure('empty');
  if (line.length > MAX_ANSWER_LENGTH) throw new ModelFailure('malformed');
  if (isAbusive(line) || LINK.test(line)) throw new ModelFailure('unsafe');
  if (spoken.some((earlier) => earlier.toLowerCase() === line.toLowerCase())) {
    throw new ModelFailure('repeated');
  }
  return line;
}

/** The model may end the conversation only within the length that the built-in one has. */
export async function nextLineByModel(
  ask: Ask,
  item: Roleplay,
  form: Form,
  { turns, replies }: Conversation,
): Promise<{ reply: string; done: boolean }> {
  const beats = beatsFor(item, form).length;
  const mustEnd = turns.length >= Math.min(MAX_ROLEPLAY_TURNS, beats * TURNS_PER_BEAT);
  const conversation = turns.map((turn, index) => ({
    learner: withoutOrders(turn),
    you: index < turns.length - 1 ? withoutOrders(replies[index] ?? '') : undefined,
  }));
  const { reply, done } = await ask({
    name: 'counterpart',
    instructions: instructionsFor(item, form, mustEnd),
    data: { conversation },
    schema,
    maxTokens: 400,
    temperature: 0.7,
  });
  return {
    reply: checkLine(reply, [item.opening, ...replies]),
    done: mustEnd || (done && turns.length >= beats),
  };
}
