import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { onTestFinished } from 'vitest';
import { fileOf } from '../../src/domains/content/layout';

let serial = 0;

/** Words that no other call returns, all of one length. */
export function filler(count = 10) {
  return Array.from({ length: count }, () => `w${(serial++).toString(36).padStart(5, '0')}`).join(
    ' ',
  );
}

const explanation = () => ({ why: filler(65), limits: filler(65), senior: filler(60) });

const options = (count) =>
  Array.from({ length: count }, (_, index) => ({
    text: filler(),
    score: index === 0 ? 1 : 0,
    feedback: filler(),
  }));

export const question = () => ({ type: 'question', prompt: filler(), options: options(3) });

export const scenario = () => ({
  type: 'scenario',
  prompt: filler(125),
  options: options(4),
  explanation: explanation(),
  easier: { hint: filler(), dropOption: 1 },
  harder: { complication: filler() },
});

export const spotGap = (flawedLine = 0, lineCount = 6) => ({
  type: 'spot_gap',
  prompt: filler(125),
  lines: Array.from({ length: lineCount }, () => ({ text: filler() })),
  flawedLine,
  betterLine: filler(),
  explanation: explanation(),
  easier: { hint: filler(), clearLine: (flawedLine + 1) % lineCount },
  harder: { complication: filler() },
});

const criterion = (id, rest) => ({ id, label: filler(), tip: filler(), ...rest });

const rubric = () => [
  criterion('asks', { move: 'asks-question' }),
  criterion('figure', { move: 'gives-number' }),
  criterion('when', { move: 'gives-date' }),
  criterion('topic', { facts: ['invoice', 'billing', 'statement'] }),
];
const harderCriterion = () => criterion('client', { facts: ['client', 'customer', 'buyer'] });

const STRONG_TALKS = [
  [
    'What happened with the invoice run on your side last week?',
    'I counted 14 invoices that went out with the wrong total on them.',
    'Please send me the corrected list by Friday so that we can close the month.',
    'I will call the client myself and explain what we have changed since then.',
  ],
  [
    'How did the billing batch go from where you sit?',
    'We had 14 statements with a wrong amount, out of 200 in that batch.',
    'I would like the fixed batch ready by Thursday, ahead of the month end.',
    'The customer will hear from me directly about the mistake and the fix.',
  ],
];
const WEAK_TALK = [
  'Things have not been great lately, to be honest.',
  'It would be good to do a bit better in general.',
  'Anyway, that is more or less how I see it.',
  'We will see how it all goes from here.',
];

export const rewrite = () => ({
  type: 'rewrite',
  prompt: filler(125),
  weakLine: 'Do better with the paperwork in future.',
  rubric: rubric(),
  modelAnswer: STRONG_TALKS[0].join(' '),
  samples: { strong: STRONG_TALKS.map((talk) => talk.join(' ')), weak: WEAK_TALK.join(' ') },
  explanation: explanation(),
  easier: { hint: filler() },
  harder: { complication: filler(), criterion: harderCriterion() },
});

const beat = (wants) => ({
  cue: filler(),
  wants,
  good: filler(),
  miss: filler(),
  hostile: filler(),
});

export const roleplay = () => ({
  type: 'roleplay',
  prompt: filler(125),
  counterpart: { name: 'Ines', role: 'Accounts clerk', motive: filler() },
  opening: filler(),
  beats: ['asks', 'figure', 'when'].map(beat),
  rubric: rubric(),
  samples: structuredClone({ strong: STRONG_TALKS, weak: WEAK_TALK }),
  explanation: explanation(),
  easier: { hint: filler() },
  harder: { beat: beat('client'), criterion: harderCriterion() },
});

export const lesson = (id, items = [scenario(), rewrite()]) => ({
  formatVersion: 1,
  id,
  title: filler(4),
  judgement: filler(),
  items,
  doToday: filler(),
  questions: [question(), question()],
});

export const starters = (skillId) => ({
  formatVersion: 1,
  skillId,
  questions: Array.from({ length: 6 }, question),
});

export const booster = (id, category = 'feedback') => ({
  formatVersion: 1,
  id,
  title: filler(4),
  summary: filler(),
  category,
  skillId: 'influence',
  minutes: 6,
  publishedAt: '2027-01-04',
  items: [scenario(), scenario()],
  takeaway: filler(),
});

/** A skill's twelve lessons and its starters, with no fault, by file. */
export function soundSkill(skillId) {
  const lessons = Array.from({ length: 12 }, (_, index) => {
    const id = `${skillId}-${String(index + 1).padStart(2, '0')}`;
    const choice = index % 2 === 0 ? scenario() : spotGap(Math.floor(index / 2));
    return [fileOf('lessons', id), lesson(id, [choice, index % 3 === 2 ? roleplay() : rewrite()])];
  });
  return { ...Object.fromEntries(lessons), [`starters/${skillId}.json`]: starters(skillId) };
}

export function writeFiles(dir, files) {
  for (const [file, content] of Object.entries(files)) {
    mkdirSync(dirname(join(dir, file)), { recursive: true });
    const isRaw = typeof content === 'string' || content instanceof Uint8Array;
    writeFileSync(join(dir, file), isRaw ? content : JSON.stringify(content));
  }
}

export function tempContentDir(files) {
  const dir = mkdtempSync(join(tmpdir(), 'content-'));
  onTestFinished(() => rmSync(dir, { recursive: true }));
  for (const part of ['skills', 'roles', 'lessons', 'starters', 'boosters'])
    mkdirSync(join(dir, part));
  writeFiles(dir, files);
  return dir;
}
