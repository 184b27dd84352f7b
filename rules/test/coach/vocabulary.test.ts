import { expect, it } from 'vitest';
import { isAbusive } from '../../src/coach/safety';
import { normalise } from '../../src/coach/text';
import { mentions } from '../../src/coach/vocabulary';

it.each([
  ['escalate', 'They are ESCALATING it'],
  ['approve', 'we need approval'],
  ['interrupt', 'two interruptions'],
  ['agree', 'as agreed'],
  ['delivery', 'both deliveries'],
  ['plan', 'we planned it'],
  ['25%', 'twenty-five per cent'],
  ['$40,000', 'about 40k'],
  ['two days', '2 working days'],
  ["client's trust", 'the customer’s trust'],
  ['delay', 'it slipped'],
  ['hand-off', 'the handoff'],
  ['prioritise', 'prioritized'],
])('finds the fact "%s" in "%s"', (fact, text) => {
  expect(mentions(normalise(text), fact)).toBe(true);
});

it.each([
  ['rate', 'a separate issue'],
  ['two days', '12 days'],
  ['stock report', 'report on the stock'],
])('does not find the fact "%s" in "%s"', (fact, text) => {
  expect(mentions(normalise(text), fact)).toBe(false);
});

it.each(['You IDIOT', 'f*** off', 'youre so useless', 'shut up', "I'll kill you"])(
  'treats "%s" as abuse',
  (text) => expect(isAbusive(text)).toBe(true),
);

it.each([
  'Kill the project.',
  'Assess the Scunthorpe site.',
  'That was a stupid mistake of mine.',
  'It will hurt you later.',
])('does not treat "%s" as abuse', (text) => expect(isAbusive(text)).toBe(false));
