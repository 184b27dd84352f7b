import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { REWRITES } from './rewrites';
import { analyze, levelsOf, readCorpus, TODAY } from './support';

const corpus = readCorpus('tuning');

function changedLevels(rewrite: (text: string) => string) {
  return corpus.flatMap(({ name, text }) => {
    const after = levelsOf(rewrite(text));
    return Object.entries(levelsOf(text))
      .filter(([skill, level]) => after[skill] !== level)
      .map(([skill]) => `${name}: ${skill}`);
  });
}

/** These remove the only marks of where a bullet or section ends, so a few of 1,248 levels move. */
const LOSSY: Record<string, number> = {
  'wrapped at 45': 1,
  'wrapped and in capitals': 1,
  'no blank lines': 2,
  'one line': 13,
};

describe('how a résumé is typed', () => {
  it.each(Object.keys(REWRITES).filter((name) => !(name in LOSSY)))(
    '%s changes no level',
    (name) => {
      expect(changedLevels(REWRITES[name]!)).toEqual([]);
    },
  );

  it.each(Object.entries(LOSSY))('%s changes at most %i levels', (name, most) => {
    expect(changedLevels(REWRITES[name]!).length).toBeLessThanOrEqual(most);
  });
});

describe('how a résumé is arranged', () => {
  const sections = [
    {
      headings: ['Summary', 'PROFILE', 'About me', 'In a nutshell'],
      body: 'Confident public speaker. Keen to learn machine learning.',
    },
    {
      headings: ['Experience', 'E X P E R I E N C E', 'WHERE I HAVE BEEN', 'Career'],
      body: 'Analyst, Security Mutual, NEW\n• Ran 22 A/B tests\n• Helped hire two interns\n\nBREAKBuyer, Birch, OLD\n• Negotiated 9 leases',
    },
    {
      headings: ['Skills', 'Toolbox', 'WHAT I KNOW', 'Odds and ends'],
      body: 'Figma, risk management, French',
    },
    { headings: ['Projects', 'ON THE SIDE', 'Volunteering'], body: '• Mentored 4 apprentices' },
    {
      headings: ['Courses', 'Education', 'BACK TO SCHOOL'],
      body: 'Threat Modeling Fundamentals (online, 2019)',
    },
  ];
  const resume = fc
    .record({
      name: fc.constantFrom(
        'Ms Amara Okafor, born 1961',
        'Mr Lee Hire',
        'José Mentor (he/him), 24',
        '王芳',
      ),
      order: fc.shuffledSubarray([0, 1, 2, 3, 4], { minLength: 5 }),
      picks: fc.array(fc.nat(), { minLength: 5, maxLength: 5 }),
      recent: fc.constantFrom(
        'Mar 2024 – Present',
        '03/2024 - now',
        'since 2024',
        "Mar '24 till date",
      ),
      old: fc.constantFrom('2016–2020', 'June 2016 to May 2020', '06.2016 - 05.2020', "'16 - '20"),
      pause: fc.constantFrom('', 'Career break, 2020 - 2024\n\n'),
    })
    .map(({ name, order, picks, recent, old, pause }) =>
      [
        name,
        ...order.map((at) => {
          const { headings, body } = sections[at]!;
          return `${headings[picks[at]! % headings.length]}\n${body}`;
        }),
      ]
        .join('\n\n')
        .replace('NEW', recent)
        .replace('OLD', old)
        .replace('BREAK', pause),
    );

  it('gives the same levels for any name, order, headings, date spelling and career break', () => {
    fc.assert(
      fc.property(resume, (text) => {
        const found = Object.entries(levelsOf(text)).filter(([, level]) => level !== 'missing');
        expect(Object.fromEntries(found)).toEqual({
          presenting: 'needs_work',
          mentoring: 'strong',
          negotiation: 'refresher',
          hiring: 'needs_work',
          'risk-management': 'needs_work',
          'data-analysis': 'needs_work',
          experimentation: 'strong',
          security: 'needs_work',
          'design-craft': 'needs_work',
        });
      }),
      { numRuns: 300 },
    );
  });
});

describe('any text', () => {
  const pieces = corpus.flatMap(({ text }) => text.split(/(?<=\s)/));
  const piece = fc.oneof(
    fc.constantFrom(...new Set(pieces)),
    fc.constantFrom('\n', '\n\n', '-\n', '• ', '. ', '2019 – ', 'constructor ', '__proto__ '),
    fc.string({ unit: 'binary', maxLength: 4 }),
  );
  const scrambled = fc.array(piece, { maxLength: 300, size: 'max' }).map((parts) => parts.join(''));

  function expectVerbatimEvidence(text: string) {
    for (const { level, evidence } of analyze(text, TODAY)) {
      expect(evidence === null).toBe(level === 'missing');
      if (evidence === null) continue;
      expect(evidence).toMatch(/^[^\s•]/);
      expect(text).toContain(evidence);
    }
  }

  it('quotes real résumés verbatim, however they are typed', () => {
    for (const rewrite of Object.values(REWRITES)) {
      for (const { text } of corpus.slice(0, 12)) expectVerbatimEvidence(rewrite(text));
    }
  });

  it('quotes scrambled text verbatim and never throws', () => {
    fc.assert(fc.property(scrambled, expectVerbatimEvidence), { numRuns: 300 });
  });
});
