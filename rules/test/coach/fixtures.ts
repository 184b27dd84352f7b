import type { Rewrite, Roleplay } from '../../src/content/item';

const explanation = { why: 'Why.', limits: 'Limits.', senior: 'Senior.' };

export const rewrite: Omit<Rewrite, 'samples'> = {
  type: 'rewrite',
  prompt:
    "Omar sent the stock report two days late, so the warehouse could not order pallets and a client's shipment was held. Rewrite your message to him.",
  weakLine: 'You are always late with things and it is kind of a problem for everyone.',
  rubric: [
    {
      id: 'fact',
      label: 'Says what happened',
      move: 'states-observation',
      facts: ['report', 'stock count', 'two days'],
      tip: 'Name the event.',
    },
    {
      id: 'impact',
      label: 'Names the effect on others',
      move: 'names-impact',
      facts: ['warehouse', 'pallets', 'client', 'shipment'],
      tip: 'Say what it cost.',
    },
    { id: 'ask', label: 'Makes a clear request', move: 'makes-request', tip: 'Ask for a change.' },
    {
      id: 'fair',
      label: 'Leaves his character out of it',
      move: 'avoids-blame',
      tip: 'Drop the label.',
    },
  ],
  modelAnswer:
    "Omar, the stock report reached me two days late. That meant the warehouse couldn't order pallets. Can you warn me by Monday if it will slip again?",
  explanation,
  easier: { hint: 'Start from what a camera would have recorded.' },
  harder: {
    complication: 'The next report is due in a week.',
    criterion: { id: 'date', label: 'Sets a date', move: 'gives-date', tip: 'Name a day.' },
  },
};

function beat(wants: string, cue?: string) {
  return {
    cue,
    wants,
    good: `Good on ${wants}.`,
    miss: `Miss on ${wants}.`,
    hostile: `Hurt on ${wants}.`,
  };
}

export const strongTurns = [
  'What is driving the dashboard request?',
  "I can't add the dashboard to this release.",
  'I can send you a weekly export for the board instead.',
  'Does that work for you?',
];

export const roleplay: Roleplay = {
  type: 'roleplay',
  prompt: 'Dana from sales wants a dashboard added to a release that is already full.',
  counterpart: { name: 'Dana', role: 'Sales lead', motive: 'She needs figures for the board.' },
  opening: 'I need that dashboard in this release.',
  beats: [beat('ask'), beat('firm', 'So is it in?'), beat('offer', 'What do I show the board?')],
  rubric: [
    { id: 'ask', label: 'Asks first', move: 'asks-before-telling', tip: 'Ask why.' },
    { id: 'firm', label: 'Says no', move: 'holds-line', tip: 'Be plain.' },
    {
      id: 'offer',
      label: 'Offers another way',
      move: 'offers-alternative',
      facts: ['export', 'spreadsheet', 'next release'],
      tip: 'Offer something.',
    },
    { id: 'fair', label: 'Stays civil', move: 'avoids-blame', tip: 'No blame.' },
  ],
  samples: { strong: [strongTurns, strongTurns], weak: ['Hm.', 'Maybe.', 'We will see.'] },
  explanation,
  easier: { hint: 'Find the need behind the request.' },
  harder: {
    beat: beat('check', 'I suppose that is that.'),
    criterion: {
      id: 'check',
      label: 'Checks that she agrees',
      move: 'checks-agreement',
      tip: 'Ask.',
    },
  },
};
