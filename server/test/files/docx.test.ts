import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  listItem,
  makeDocx,
  makeZip,
  packDocx,
  paragraph as p,
  run,
  table,
} from '../support/documents';
import { extractDocxText } from '@career/rules/files/docx';
import { RESUME_LIMITS, ResumeFileError } from '@career/rules/files/problem';

const linesOf = async (body, options?) =>
  (await extractDocxText(await packDocx(body, options))).split('\n');

describe('text', () => {
  it('marks list items, whether numbered directly, by style or typed', async () => {
    const styles = `<w:style w:styleId="List"><w:pPr><w:numPr><w:numId w:val="2"/></w:numPr></w:pPr></w:style>
      <w:style w:styleId="Duty"><w:basedOn w:val="List"/></w:style>`;
    const duty = '<w:pStyle w:val="Duty"/>';
    const body =
      listItem('One') +
      p('Two', duty) +
      p('\uF0B7\tThree') +
      p('Four', `${duty}<w:numPr><w:numId w:val="0"/></w:numPr>`);
    expect(await linesOf(body, { styles })).toEqual(['• One', '• Two', '• Three', 'Four']);
  });

  it('reads headers first and footers last, once each', async () => {
    const margins = { headers: [p('Data Analyst'), p('Data Analyst')], footers: [p('Leeds')] };
    expect(await linesOf(p('Body'), margins)).toEqual(['Data Analyst', '', 'Body', '', 'Leeds']);
  });

  it('reads a text box once, outside the sentence that anchors it', async () => {
    const box = `<w:txbxContent>${p('Skills')}</w:txbxContent>`;
    const stored = `<mc:AlternateContent><mc:Choice>${box}</mc:Choice><mc:Fallback>${box}</mc:Fallback></mc:AlternateContent>`;
    expect(await linesOf(`<w:p>${run('Led a ')}<w:r>${stored}</w:r>${run('team')}</w:p>`)).toEqual([
      'Led a team',
      'Skills',
    ]);
  });

  it('accepts tracked changes, a deleted paragraph break among them', async () => {
    const body =
      p('Coached ', '<w:rPr><w:del/></w:rPr>') +
      `<w:p><w:del>${run('one')}</w:del><w:moveFrom>${run('x')}</w:moveFrom><w:ins>${run('two')}</w:ins>${run(' analysts')}</w:p>` +
      `<w:tbl><w:tr><w:trPr><w:del/></w:trPr><w:tc>${p('Gone')}</w:tc></w:tr></w:tbl>`;
    expect(await linesOf(body)).toEqual(['Coached two analysts']);
  });

  it('leaves out hidden text and field codes', async () => {
    const hidden =
      '<w:r><w:rPr><w:vanish/></w:rPr><w:t>x</w:t></w:r><w:r><w:instrText>PAGE</w:instrText></w:r>';
    expect(await linesOf(`<w:p>${hidden}${run('Shown')}</w:p>`)).toEqual(['Shown']);
  });

  it('finds a strict main part under another name', async () => {
    const namespace = 'http://purl.oclc.org/ooxml/wordprocessingml/main';
    expect(await linesOf(p('Jo'), { namespace, main: 'document2.xml' })).toEqual(['Jo']);
  });

  it('returns any lines that were written', async () => {
    const word = fc.string({ unit: fc.constantFrom('a', 'é', '<', '&', '語', '🚀'), minLength: 1 });
    await fc.assert(
      fc.asyncProperty(fc.array(word, { minLength: 1 }), async (lines) => {
        expect(await extractDocxText(await makeDocx(lines.join('\n')))).toBe(lines.join('\n'));
      }),
    );
  });
});

describe('tables', () => {
  const [job, dates] = [
    p('Analyst, Acme') + listItem('Built forecasts'),
    p('2019 –') + p('Present'),
  ];

  it('keeps a date cell with its job, on either side', async () => {
    expect(
      await linesOf(
        table([
          [dates, job],
          [job, dates],
        ]),
      ),
    ).toEqual([
      '2019 – Present | Analyst, Acme',
      '• Built forecasts',
      'Analyst, Acme | 2019 – Present',
      '• Built forecasts',
    ]);
  });

  it('reads columns of sections one after the other', async () => {
    expect(
      await linesOf(
        table([
          [p('Skills'), p('Experience')],
          [p('SQL'), job],
        ]),
      ),
    ).toEqual(['Skills', 'SQL', 'Experience', 'Analyst, Acme', '• Built forecasts']);
  });
});

describe('bad files', () => {
  it('stops inflating at the cap', async () => {
    const bytes = await packDocx(' '.repeat(RESUME_LIMITS.maxInflatedBytes));
    expect(bytes.length).toBeLessThan(50_000);
    await expect(extractDocxText(bytes)).rejects.toThrow(/too complex/);
  });

  it('refuses endless nesting', async () => {
    await expect(linesOf('<w:sdt>'.repeat(5000))).rejects.toThrow(/too complex/);
  });

  it('calls broken XML and a missing main part damaged', async () => {
    await expect(linesOf('<w:p>')).rejects.toMatchObject({ code: 'damaged' });
    await expect(extractDocxText(await makeZip({ 'word/x': '' }))).rejects.toMatchObject({
      code: 'damaged',
    });
  });

  const readsOrRefuses = async (bytes) => {
    const result = await extractDocxText(bytes).catch((error) => error);
    expect(typeof result === 'string' || result instanceof ResumeFileError).toBe(true);
  };

  it('reads or refuses a file with any bytes changed', async () => {
    const original = await packDocx(table([[p('2019'), listItem('Built forecasts')]]), {
      headers: [p('Jo')],
    });
    const edit = fc.tuple(fc.nat(original.length - 1), fc.nat(255));
    await fc.assert(
      fc.asyncProperty(fc.array(edit, { minLength: 1, maxLength: 4 }), (edits) => {
        const bytes = Uint8Array.from(original);
        for (const [at, value] of edits) bytes[at] = value;
        return readsOrRefuses(bytes);
      }),
      { numRuns: 500 },
    );
  });

  it('reads elements nested in any order', async () => {
    const name = fc.constantFrom(
      'p',
      'r',
      't',
      'tbl',
      'tr',
      'tc',
      'txbxContent',
      'del',
      'pPr',
      'trPr',
    );
    const { element } = fc.letrec((tie) => ({
      element: fc.oneof(
        { maxDepth: 5 },
        fc.constant(p('x')),
        fc
          .tuple(name, fc.array(tie('element'), { maxLength: 3 }))
          .map(([tag, inner]) => `<w:${tag}>${inner.join('')}</w:${tag}>`),
      ),
    }));
    await fc.assert(
      fc.asyncProperty(element, async (xml) => {
        expect((await linesOf(xml + p('End'))).at(-1)).toMatch(/End$/);
      }),
    );
  });
});
