import { describe, expect, it } from 'vitest';
import { SKILL_IDS } from '../../src/content/skill';
import { lines, NOTHING, SHOWN } from './bullets';
import { analyze, levelsOf, TODAY } from './support';

const job = (dates: string, ...bullets: string[]) =>
  `Experience\nAssociate, Acme   ${dates}\n${bullets.map((bullet) => `• ${bullet}\n`).join('')}`;
const now = (...bullets: string[]) => job('2024 – present', ...bullets);
const finding = (text: string, skill: string) =>
  analyze(text, TODAY).find(({ skillId }) => skillId === skill);
const credited = (text: string) =>
  analyze(text, TODAY).flatMap(({ skillId, level }) => (level === 'missing' ? [] : [skillId]));

describe('what a bullet shows', () => {
  it('rates every skill, in catalog order, even for an empty text', () => {
    expect(analyze('', TODAY)).toEqual(
      SKILL_IDS.map((skillId) => ({ skillId, level: 'missing', evidence: null })),
    );
  });

  it.each(SKILL_IDS)('finds %s in what the person did', (skill) => {
    const missed = lines(SHOWN[skill]!).filter(
      (bullet) => levelsOf(now(bullet))[skill] !== 'strong',
    );
    expect(missed).toEqual([]);
  });

  it.each(lines(NOTHING))('credits nothing for "%s"', (bullet) => {
    expect(credited(now(bullet))).toEqual([]);
  });

  it('reads R as a language only where it is one', () => {
    expect(credited(now('Reported to the R&D director during our Series C'))).toEqual([]);
    expect(credited(now('Built forecasts in R'))).toContain('data-analysis');
  });

  it.each(['Ran A/B tests', 'taught A/B-testing'])('reads "%s" as experimentation', (bullet) => {
    expect(credited(now(bullet))).toContain('experimentation');
  });

  it('keeps a denial to its own sentence or clause', () => {
    for (const text of [
      'No budget responsibility. Negotiated three supplier contracts.',
      'Had no budget responsibility but negotiated three supplier contracts',
    ]) {
      expect(levelsOf(text)).toMatchObject({ negotiation: 'strong', 'business-acumen': 'missing' });
    }
  });

  it("does not read an employer's name as a skill", () => {
    expect(credited('Clerk\nMachine Learning Partners\n2024 - 2026\n• Filed 300 letters')).toEqual(
      [],
    );
  });
});

describe('levels', () => {
  it.each([
    ['a skills list', 'Skills\nExcel, negotiation, French'],
    ['a summary', 'Summary\nSkilled negotiator with 12 years in retail.'],
    ['a course', 'Courses\nNegotiation for Buyers, 2026'],
    ['a helping role', now('Assisted in negotiating 12 supplier contracts')],
    ['one bare mention', now('Negotiated with suppliers')],
    ['a job title', 'Procurement Manager, Acme, 2024 - now'],
  ])('gives Needs work for %s', (_, text) => {
    expect(levelsOf(text).negotiation).toBe('needs_work');
  });

  it('gives Strong for two bare mentions in separate places', () => {
    expect(levelsOf(now('Negotiated with suppliers', 'Renegotiated the lease')).negotiation).toBe(
      'strong',
    );
  });

  it('lets managing people imply some feedback', () => {
    expect(levelsOf(now('Managed eight people'))).toMatchObject({
      'team-leadership': 'strong',
      feedback: 'needs_work',
    });
  });

  it('turns Strong into Refresher three years after the job ends', () => {
    const text = job('May 2020 - Jan 2024', 'Hired 6 engineers');
    expect(levelsOf(text, '2027-01-31').hiring).toBe('strong');
    expect(levelsOf(text, '2027-02-01').hiring).toBe('refresher');
  });
});

describe('dates', () => {
  const HIRED = 'Hired 6 engineers';

  it.each([
    'March 2021 till date',
    'since 2019',
    '2019 –',
    '03/2021 - Present',
    '2021-03 to current',
    "Jan '18 - Jan '25",
    '2019–24',
    'Q3 2020 – Q2 2024',
    'Sept. 2015 through today',
    '2018 onwards',
  ])('reads "%s" as recent', (dates) => {
    expect(levelsOf(job(dates, HIRED)).hiring).toBe('strong');
  });

  it.each([
    "Jan '18 - Jan '21",
    '2018-2021',
    '2018–21',
    '06/2018 – 08/2021',
    '06/18 - 08/21',
    '2018.06 ~ 2021.08',
    '2018-06-01 to 2021-08-31',
    '1 June 2018 – 31 August 2021',
    'June 1, 2018 — August 31, 2021',
    'Jun-18 – Aug-21',
    'Summer 2021',
    '(2021)',
    'from 2018 until 2021',
    '2018 –\n2021',
    '01.06.2018 - 31.08.2021',
  ])('reads "%s" as over three years ago', (dates) => {
    expect(levelsOf(job(dates, HIRED)).hiring).toBe('refresher');
  });

  it.each([
    ['before the title', `2015 - 2019\nEngineer, Acme\n• ${HIRED}`],
    ['under the title', `Engineer\nAcme\n2015 - 2019\n• ${HIRED}`],
    ['after the bullets', `Engineer, Acme\n• ${HIRED}\n2015 - 2019`],
    ['in a column on the left', `2015 – Engineer, Acme\n2019 ${HIRED} for the lab.`],
    ['in a column on the right', `Engineer, Acme\n• ${HIRED} for the     2015 – 2019\n  new lab`],
    ['in prose', `From 2015 to 2019 I worked at Acme. There I ${HIRED}.`],
    ['by the next job', `I have been at Birch since 2019. Before that I ${HIRED} at Acme.`],
    [
      'on the employer',
      `Acme, 2015 - 2019\nSenior Engineer\n• Fixed the lift\nEngineer\n• ${HIRED}`,
    ],
    [
      'above a subheading',
      `Engineer, Acme, 2015 - 2019\n• Fixed the lift\n\nAchievements:\n• ${HIRED}`,
    ],
    [
      'on the page before',
      `Ann Lee\nEngineer, Acme, 2015 - 2019\n• Fixed the lift\n\nPage 2\n\nAnn Lee\n\n• ${HIRED}`,
    ],
  ])('finds dates %s', (_, text) => {
    expect(levelsOf(text).hiring).toBe('refresher');
  });

  it("keeps a job's dates when a bullet names a year", () => {
    expect(levelsOf(job('2018 - now', `${HIRED} in 2019`)).hiring).toBe('strong');
  });

  it.each(['Projects', 'P R O J E C T S', 'Things on the side'])(
    'leaves text under "%s" undated',
    (heading) => {
      expect(
        levelsOf(`${job('2015 - 2019', 'Fixed the lift')}\n${heading}\n• ${HIRED}`).hiring,
      ).toBe('strong');
    },
  );

  it('reads a letter-spaced heading as its section', () => {
    const text =
      'S K I L L S\nExcel\nE X P E R I E N C E\nMentoring juniors\nCoaching new analysts';
    expect(levelsOf(text).mentoring).toBe('strong');
  });
});

describe('evidence', () => {
  it('quotes each skill from its own line', () => {
    const text = 'Skills: SQL (daily)\n• Coached two new analysts';
    expect(finding(text, 'data-analysis')?.evidence).toBe('Skills: SQL (daily)');
    expect(finding(text, 'mentoring')?.evidence).toBe('Coached two new analysts');
  });

  it('quotes a wrapped, hyphenated bullet whole and without its glyph', () => {
    const bullet = 'Spent the autumn renego-\r\n  tiating 12 leases, which saved 9%';
    expect(finding(now(bullet, 'Fixed the lift'), 'negotiation')?.evidence).toBe(bullet);
  });

  it('prefers the passage that earns the level', () => {
    const text = `Skills: hiring\n\n${job('2015 - 2019', 'Hired 20 nurses')}\n${now('Hired 3 nurses')}`;
    expect(finding(text, 'hiring')).toMatchObject({ level: 'strong', evidence: 'Hired 3 nurses' });
  });
});
