import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { extractPdfText } from '../../src/domains/resume/pdf/extract';
import { drawPdf, makeLongPdf, makePdf, makeScannedPdf } from '../support/documents';

const MAIN = [
  'Led the billing migration with twelve engineers across four time zones, cutting failed payments by 18% in two quarters.',
  'Interviewed forty administrators in New York and London, and rewrote onboarding around what they struggled with.',
  'Negotiated three supplier contracts for the Chief Financial Officer, which saved $240k a year.',
];
const SIDE = [
  'Won the company prize for a forecasting model that Finance still uses.',
  'Volunteers every month as a mentor for career changers.',
];
const read = async (draw, options?) => extractPdfText(await drawPdf(draw, options));
const flat = (text) => text.replace(/\s+/g, ' ');

describe('columns', () => {
  it('keeps each column whole, for any side, gutter, baseline offset and alignment', async () => {
    const layout = fc.record({
      sidebarLeft: fc.boolean(),
      headings: fc.boolean(),
      width: fc.integer({ min: 120, max: 240 }),
      gutter: fc.integer({ min: 9, max: 40 }),
      offset: fc.constantFrom(0, 0, 3, 6),
      align: fc.constantFrom('left', 'justify'),
    });
    const summary =
      'Product leader with nine years in payments, logistics and analytics, happiest close to customers and to the numbers behind them.';
    await fc.assert(
      fc.asyncProperty(layout, async ({ sidebarLeft, headings, width, gutter, offset, align }) => {
        const side = [headings ? 'AWARDS' : 'Proud of', ...SIDE];
        const main = [headings ? 'EXPERIENCE' : 'So far', ...MAIN];
        const text = await read((pdf) => {
          pdf.text(summary, 40, 40);
          pdf.text(side.join('\n'), sidebarLeft ? 40 : 555 - width, 90 + offset, { width });
          pdf.text(main.join('\n'), sidebarLeft ? 40 + width + gutter : 40, 90, {
            width: 515 - width - gutter,
            align,
          });
        });
        const columns = sidebarLeft ? [...side, ...main] : [...main, ...side];
        expect(flat(text)).toBe([summary, ...columns].join(' '));
      }),
      { numRuns: 60 },
    );
  });

  it('untangles columns that were drawn row by row', async () => {
    const rows = [
      ['SKILLS', 'EXPERIENCE'],
      ['SQL', 'Built the weekly forecast that the'],
      ['Figma', 'board used to set hiring plans.'],
    ];
    const text = await read((pdf) =>
      rows.forEach(([a, b], n) => pdf.text(a, 40, 90 + 12 * n).text(b, 160, 90 + 12 * n)),
    );
    expect(flat(text)).toBe(
      'SKILLS SQL Figma EXPERIENCE Built the weekly forecast that the board used to set hiring plans.',
    );
  });
});

describe('rails', () => {
  it.each([
    ['left', 40, 140, 0, 'Mar 2019 – Jun 2021 | Leeds | Analyst 1'],
    ['right', 470, 40, 0, 'Analyst 1 | Mar 2019 – Jun 2021 | Leeds'],
    ['left, level with the bullets', 40, 140, 23, 'Mar 2019 – Jun 2021 | Leeds | Analyst 1'],
  ])('keeps dates on the %s with their job', async (_, railX, mainX, drop, jobLine) => {
    const text = await read((pdf) =>
      MAIN.forEach((duty, n) => {
        pdf.text(`Mar ${2021 - 2 * n} – Jun\n${2023 - 2 * n}\nLeeds`, railX, 90 + 80 * n + drop);
        pdf.text(`Analyst ${n}\n• ${duty}\n• ${SIDE[0]}`, mainX, 90 + 80 * n, { width: 400 });
      }),
    );
    expect(text.split('\n')).toContain(jobLine);
    for (const duty of MAIN) expect(flat(text)).toContain(duty);
  });

  it('reads a table of labels by row', async () => {
    const rows = [
      ['Data', 'SQL, dbt, Looker and Airflow'],
      ['Design', 'Figma, Sketch and Miro'],
    ];
    const text = await read((pdf) =>
      rows.forEach(([a, b], n) => pdf.text(a, 40, 90 + 13 * n).text(b, 120, 90 + 13 * n)),
    );
    expect(text).toBe(rows.map((row) => row.join(' | ')).join('\n'));
  });
});

describe('lines', () => {
  it.each([1.5, 3, 5])(
    'closes up headings with letters %d points apart',
    async (characterSpacing) => {
      const text = await read((pdf) => pdf.text('WORK EXPERIENCE', { characterSpacing }));
      expect(text).toBe('WORK EXPERIENCE');
    },
  );

  it('reads symbol-font bullets as bullets', async () => {
    const text = await read((pdf) =>
      SIDE.forEach((line, n) =>
        pdf
          .font('ZapfDingbats')
          .text('b', 40, 90 + 13 * n)
          .font('Helvetica')
          .text(line, 58, 90 + 13 * n),
      ),
    );
    expect(text).toBe(SIDE.map((line) => `• ${line}`).join('\n'));
  });

  it('reads fake bold once', async () => {
    expect(await read((pdf) => pdf.text('Jo Marsh', 40, 90).text('Jo Marsh', 40.4, 90))).toBe(
      'Jo Marsh',
    );
  });

  it.each([
    ['stakeholder manage-\nment', 'stakeholder management'],
    ['a cross-\nfunctional team', 'a cross-functional team'],
    ['customer-\nfacing tools', 'customer-facing tools'],
    ['our data-\nbase', 'our database'],
  ])('rejoins %j', async (printed, joined) => {
    expect(await extractPdfText(await makePdf(printed))).toBe(joined);
  });
});

describe('pages', () => {
  it('carries a sentence past running headers, footers and page numbers', async () => {
    const margins = (pdf, n) =>
      pdf.text('Jo Marsh, Analyst', 40, 30).text('Confidential', 40, 800).text(`${n}`, 290, 815);
    const text = await read(
      (pdf) => {
        margins(pdf, 1).text('Built the forecast that', 40, 760).addPage();
        margins(pdf, 2).text('Finance still uses.', 40, 70);
      },
      { margin: 0 },
    );
    expect(flat(text)).toBe(
      'Jo Marsh, Analyst Built the forecast that Finance still uses. Confidential',
    );
  });

  it.each([90, 180, 270])('reads a page drawn at %i degrees, watermark last', async (angle) => {
    const text = await read((pdf) => {
      pdf.rotate(angle, { origin: [300, 400] }).text(MAIN.join('\n'), 150, 300, { width: 300 });
      pdf.rotate(30, { origin: [300, 320] }).text('DRAFT', 280, 320);
    });
    expect(flat(text)).toBe([...MAIN, 'DRAFT'].join(' '));
  });
});

describe('bad files', () => {
  it('finds no text in a picture', async () => {
    expect(await extractPdfText(await makeScannedPdf())).toBe('');
  });

  it('reads a PDF that only restricts editing', async () => {
    expect(await extractPdfText(await makePdf('Jo', { ownerPassword: 'x' }))).toBe('Jo');
  });

  it.each([
    ['password_protected', () => makePdf('Jo', { userPassword: 'x' })],
    ['damaged', async () => (await makePdf('Jo')).subarray(0, 300)],
    ['too_many_pages', () => makeLongPdf(21)],
    ['too_long', () => makePdf(MAIN.join(' ').repeat(220))],
  ])('refuses as %s', async (code, make) => {
    await expect(extractPdfText(await make())).rejects.toMatchObject({ code });
  });
});
