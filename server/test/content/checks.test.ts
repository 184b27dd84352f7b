import { BOOSTER_CATEGORIES } from '@career/rules/content/booster';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { checkLibrary } from '../../src/domains/content/checks/check-library';
import { findOverlaps } from '../../src/domains/content/checks/shingles';
import { describeFault } from '../../src/domains/content/fault';
import { loadCatalog } from '../../src/domains/content/reader';
import {
  booster,
  filler,
  rewrite,
  scenario,
  soundSkill,
  spotGap,
  tempContentDir,
} from './fixtures';

async function check(files, scope = ['feedback']) {
  const { faults } = checkLibrary(await loadCatalog(tempContentDir(files)), scope);
  return faults.map((fault) => [describeFault(fault), ...(fault.details ?? [])].join('\n'));
}

/** Lesson 1 is a scenario and a rewrite, lesson 2 opens with a spot_gap, 3 ends in a roleplay. */
function feedbackSkill() {
  const files = soundSkill('feedback');
  const lessons = Object.values(files).slice(0, 12);
  const items = [...lessons.flatMap((l) => [...l.items, ...l.questions])];
  items.push(...files['starters/feedback.json'].questions);
  return {
    files,
    lessons,
    choice: lessons[0].items[0],
    written: lessons[0].items[1],
    talk: lessons[2].items[1],
    choices: items.filter((item) => item.options),
    gaps: items.filter((item) => item.lines),
  };
}

const matching = (pattern) => expect.stringMatching(pattern);

describe('a skill', () => {
  it('passes when sound, whatever other skills lack', async () => {
    expect(await check({ ...feedbackSkill().files, 'lessons/hiring/01.json': '{' })).toEqual([]);
  });

  it.each([
    [/04.json: Missing/, (s) => delete s.files['lessons/feedback/04.json']],
    [/starters\/feedback.json: Missing/, (s) => delete s.files['starters/feedback.json']],
    [/01.json items\[0\].options: Exactly one/, (s) => (s.choice.options[1].score = 1)],
    [/01.json items\[0\].options: /, (s) => s.choice.options.pop()],
    [
      /foundation unit: Has no roleplay/,
      (s) => [2, 5].map((n) => (s.lessons[n].items[1] = rewrite())),
    ],
    [
      /advanced unit: 3 lessons have a/,
      (s) => [6, 7, 8].map((n) => (s.lessons[n].items[1] = scenario())),
    ],
    [
      /foundation unit: Averages [\d.]+ minutes/,
      (s) => s.lessons.map((l) => l.items.map((i) => (i.prompt = filler(1)))),
    ],
    [
      /02.json title: The same title as .*01.json/,
      (s) => (s.lessons[1].title = `${s.lessons[0].title}!`),
    ],
    [
      /items\[1\].harder.criterion.id: "asks" is used twice/,
      (s) => (s.written.harder.criterion.id = 'asks'),
    ],
    [
      /items\[1\].rubric: Needs a criterion with facts/,
      (s) => (s.written.rubric[3] = { ...s.written.rubric[0], id: 'again' }),
    ],
    [
      /items\[1\].rubric: Needs at least 2/,
      (s) => [0, 1].map((n) => (s.written.rubric[n] = { ...s.written.rubric[3], id: `c${n}` })),
    ],
    [
      /03.json items\[1\].beats\[1\].wants: .*avoids-blame/,
      (s) => (s.talk.rubric[1].move = 'avoids-blame'),
    ],
    [
      /harder.beat.miss: Repeats items\[1\].beats\[0\].miss/,
      (s) => (s.talk.harder.beat.miss = s.talk.beats[0].miss),
    ],
    [
      /options\[3\].text: "All of the above"/,
      (s) => (s.choice.options[3].text = 'All of the above.'),
    ],
    [
      /options\[1\].feedback: "Option C"/,
      (s) => (s.choice.options[1].feedback = 'Option C is safer.'),
    ],
    [
      /explanation.why: "The first option"/,
      (s) => (s.choice.explanation.why = 'The first option is safer.'),
    ],
    [
      /01.json judgement: .*expert author/,
      (s) => (s.lessons[0].judgement = 'An expert-written tip.'),
    ],
    [
      /03.json items\[0\].prompt: Near-duplicate .* of .*01.json items\[0\].prompt/,
      (s) => (s.lessons[2].items[0].prompt = `Now ${s.choice.prompt}`),
    ],
    [
      /options\[2\].text: Near-duplicate \(100%\)/,
      (s) => (s.choice.options[2].text = s.choice.options[1].text),
    ],
    [
      /questions\[0\].options\[0\].feedback: Near-duplicate/,
      (s) => (s.lessons[4].questions[0].options[0].feedback = s.choice.options[0].feedback),
    ],
    [
      /02.json doToday: Near-duplicate/,
      (s) => (s.lessons[1].doToday = `${s.lessons[0].doToday} today`),
    ],
    [
      /modelAnswer: Scores .* standard form, under 0.75. Missed: asks/,
      (s) => (s.written.modelAnswer = s.written.samples.weak),
    ],
    [
      /samples.weak: Scores .* harder form, over 0.4. Wrongly met: asks/,
      (s) => (s.written.samples.weak = s.written.samples.strong[1]),
    ],
    [
      /03.json items\[1\].samples.strong\[1\]: Scores/,
      (s) => (s.talk.samples.strong[1] = s.talk.samples.weak),
    ],
    [
      /03.json items\[1\].samples.weak: Scores/,
      (s) => (s.talk.samples.weak = s.talk.samples.strong[1]),
    ],
    [
      /samples.strong\[0\]\[1\]: .*"figure"/,
      (s) => (s.talk.samples.strong[0][1] = s.talk.samples.weak[1]),
    ],
    [/samples.strong\[0\]: .*4 turns/, (s) => s.talk.samples.strong[0].pop()],
    [
      /the longest option is right in 100.0%[^]*01.json items\[0\].options\[0\]: 71 against 69, 69, 69 characters/,
      (s) => s.choices.map((c) => (c.options[0].text += ' x')),
    ],
    [
      /the shortest option is right in 0.0%.*Make it right in at least 8 /,
      (s) => s.choices.map((c) => (c.options[0].text += ' x')),
    ],
    [
      /fewest absolutes is right in 100.0%/,
      (s) => s.choices.map((c) => c.options.slice(1).map((o) => (o.text += ' always'))),
    ],
    [
      /most collaborative words is right in 100.0%/,
      (s) => s.choices.map((c) => (c.options[0].text += ' together')),
    ],
    [
      /spot_gaps: Taking the longest line/,
      (s) => s.gaps.map((g) => (g.lines[g.flawedLine].text += ' x')),
    ],
    [
      /spot_gaps: Taking line 3 is right in 100.0%/,
      (s) => s.gaps.map((g, n) => Object.assign(g, spotGap(2, 5 + (n % 4)))),
    ],
    [
      /spot_gaps: Taking line 1 from the end/,
      (s) => s.gaps.map((g, n) => Object.assign(g, spotGap(4 + (n % 4), 5 + (n % 4)))),
    ],
  ])('names %s', async (expected, spoil) => {
    const skill = feedbackSkill();
    spoil(skill);
    expect(await check(skill.files)).toContainEqual(matching(expected));
  });

  it('names an invalid file once, and not as missing too', async () => {
    const files = { ...feedbackSkill().files, 'lessons/feedback/05.json': '{' };
    expect(await check(files)).toEqual([matching(/05.json: Not valid/)]);
  });

  it('allows a letter that the situation defines, and options that are a close pair', async () => {
    const { files, choice } = feedbackSkill();
    choice.prompt = `The supplier offers option B. ${filler(110)}`;
    choice.options[0].feedback = 'Option B costs less. Answer a question about it first.';
    choice.options[1].text = choice.options[0].text.replace(/\w+$/, filler(1));
    expect(await check(files)).toEqual([]);
  });

  it('is compared with the rest of the library, and gets the fault itself', async () => {
    const { files, choice } = feedbackSkill();
    const hiring = soundSkill('hiring');
    hiring['lessons/hiring/01.json'].items[0].prompt = choice.prompt;
    expect(await check({ ...files, ...hiring })).toEqual([
      matching(/^lessons\/feedback\/01.json items\[0\].prompt: .* of lessons\/hiring\/01.json/),
    ]);
  });
});

describe('the boosters', () => {
  const soundBoosters = () =>
    Object.fromEntries(
      BOOSTER_CATEGORIES.flatMap((category) =>
        [1, 2, 3, 4, 5].map((n) => [
          `boosters/${category}-${n}.json`,
          booster(`${category}-${n}`, category),
        ]),
      ),
    );

  it('pass when sound', async () => {
    expect(await check(soundBoosters(), ['boosters'])).toEqual([]);
  });

  it('need five a category and honest minutes', async () => {
    const files = soundBoosters();
    delete files['boosters/meetings-5.json'];
    files['boosters/visibility-1.json'].minutes = 10;
    expect(await check(files, ['boosters'])).toEqual([
      matching(/^boosters category: "meetings" has 4/),
      matching(/visibility-1.json minutes: Says 10 minutes/),
    ]);
  });
});

describe('the whole library', () => {
  it('needs every skill and the general role', async () => {
    expect(await check(feedbackSkill().files, [])).toEqual(
      expect.arrayContaining([
        'skills/security.json: Missing',
        'roles/general.json: Missing',
        'lessons/hiring/12.json: Missing',
      ]),
    );
  });

  it('measures scenarios, questions and spot_gaps apart', async () => {
    const files = { ...soundSkill('feedback'), ...soundSkill('hiring') };
    const blindFaults = async () => (await check(files, [])).filter((f) => f.startsWith('library'));
    expect(await blindFaults()).toEqual([]);

    for (const item of Object.values(files).flatMap((file) => file.items ?? [])) {
      if (item.options) item.options[0].text += ' x';
      if (item.flawedLine === 0) Object.assign(item, spotGap(1));
    }
    const faults = await blindFaults();
    expect(faults).toContainEqual(matching(/^library scenarios: Taking the longest option/));
    expect(faults).toContainEqual(matching(/^library spot_gaps: Taking line 1 is right in 0.0%/));
    expect(faults).not.toContainEqual(matching(/^library questions/));
  });
});

describe('findOverlaps', () => {
  it('finds what comparing every pair finds', () => {
    const text = fc.array(fc.constantFrom('a', 'b', 'c'), { minLength: 3, maxLength: 9 });
    const runs = (words) =>
      new Set(words.slice(2).map((word, n) => words[n] + words[n + 1] + word));
    const similarity = (a, b) => {
      const union = new Set([...runs(a), ...runs(b)]).size;
      return (runs(a).size + runs(b).size - union) / union;
    };
    fc.assert(
      fc.property(fc.array(text), (texts) => {
        const expected = texts
          .map((words, n) => [n, Math.max(...texts.slice(0, n).map((t) => similarity(t, words)))])
          .filter(([, best]) => best >= 0.5);
        const found = findOverlaps(texts, (overlap) => overlap.similarity >= 0.5);
        expect(found.map((overlap) => [overlap.later, overlap.similarity])).toEqual(expected);
      }),
    );
  });
});
