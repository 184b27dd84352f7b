import JSZip from 'jszip';
import PDFDocument from 'pdfkit';

/** A PDF drawn with pdfkit: A4, 10-point Helvetica unless `options` or `draw` say otherwise. */
export function drawPdf(draw, options = {}): Promise<Buffer> {
  const pdf = new PDFDocument({ size: 'A4', margin: 40, ...options });
  const chunks: Buffer[] = [];
  pdf.on('data', (chunk) => chunks.push(chunk));
  const finished = new Promise<Buffer>((done) => pdf.on('end', () => done(Buffer.concat(chunks))));
  draw(pdf.fontSize(10));
  pdf.end();
  return finished;
}

/** A one-column PDF of the text. `{ userPassword }` locks it. */
export function makePdf(text: string, options = {}): Promise<Buffer> {
  return drawPdf((pdf) => pdf.text(text), options);
}

/** A PDF that holds one picture, and no text but the `stamp` of a scanner app. */
export function makeScannedPdf(stamp = ''): Promise<Buffer> {
  return drawPdf((pdf) => {
    const image = pdf.ref({
      Type: 'XObject',
      Subtype: 'Image',
      Width: 8,
      Height: 8,
      ColorSpace: 'DeviceGray',
      BitsPerComponent: 8,
    });
    image.end(Buffer.alloc(64, 200));
    pdf.page.xobjects.Scan = image;
    pdf.addContent('q 500 0 0 700 40 40 cm /Scan Do Q');
    if (stamp) pdf.text(stamp, 40, 780);
  });
}

export function makeLongPdf(pages: number): Promise<Buffer> {
  return drawPdf((pdf) => {
    for (let page = 1; page < pages; page++) pdf.text(`Sheet ${page}`).addPage();
  });
}

/** The start of an Office 97 container that lists one stream, such as "WordDocument". */
export function makeOleFile(stream: string): Buffer {
  const bytes = Buffer.alloc(2048);
  bytes.write('d0cf11e0a1b11ae1', 'hex');
  bytes.write(stream, 1152, 'utf16le');
  return bytes;
}

export const WORD_NAMESPACE = 'http://schemas.openxmlformats.org/wordprocessingml/2006/main';
const RELATIONSHIP = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

export function run(text: string): string {
  const escaped = text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;');
  return `<w:r><w:t xml:space="preserve">${escaped}</w:t></w:r>`;
}

export function paragraph(text: string, properties = ''): string {
  return `<w:p><w:pPr>${properties}</w:pPr>${run(text)}</w:p>`;
}

export function listItem(text: string): string {
  return paragraph(text, '<w:numPr><w:ilvl w:val="0"/><w:numId w:val="1"/></w:numPr>');
}

/** A table from rows of cells, each cell being XML. */
export function table(rows: string[][]): string {
  const cells = (row: string[]) => row.map((cell) => `<w:tc>${cell}</w:tc>`).join('');
  return `<w:tbl>${rows.map((row) => `<w:tr>${cells(row)}</w:tr>`).join('')}</w:tbl>`;
}

export function makeZip(files: Record<string, string>): Promise<Buffer> {
  const zip = new JSZip();
  for (const [path, content] of Object.entries(files)) zip.file(path, content);
  return zip.generateAsync({ type: 'nodebuffer', compression: 'DEFLATE' });
}

/** A DOCX from the XML of its body and, optionally, of its headers, footers and styles. */
export function packDocx(
  body: string,
  {
    headers = [] as string[],
    footers = [] as string[],
    styles = '',
    namespace = WORD_NAMESPACE,
    main = 'document.xml',
  } = {},
): Promise<Buffer> {
  const part = (root: string, xml: string) =>
    `<?xml version="1.0" encoding="UTF-8"?><w:${root} xmlns:w="${namespace}" xmlns:mc="http://schemas.openxmlformats.org/markup-compatibility/2006">${xml}</w:${root}>`;
  const links = (targets: string[][]) =>
    `<Relationships xmlns="http://schemas.openxmlformats.org/package/2006/relationships">${targets
      .map(
        ([type, path], n) =>
          `<Relationship Id="r${n}" Type="${RELATIONSHIP}/${type}" Target="${path}"/>`,
      )
      .join('')}</Relationships>`;
  const related = [
    ['styles', 'styles.xml', part('styles', styles)],
    ...headers.map((xml, n) => ['header', `header${n}.xml`, part('hdr', xml)]),
    ...footers.map((xml, n) => ['footer', `footer${n}.xml`, part('ftr', xml)]),
  ];
  return makeZip({
    '_rels/.rels': links([['officeDocument', `word/${main}`]]),
    [`word/${main}`]: part('document', `<w:body>${body}</w:body>`),
    [`word/_rels/${main}.rels`]: links(related),
    ...Object.fromEntries(related.map(([, path, xml]) => [`word/${path}`, xml])),
  });
}

/** A DOCX of the text, a paragraph a line; lines that start with "• " become list items. */
export function makeDocx(text: string): Promise<Buffer> {
  const toXml = (line: string) =>
    line.startsWith('• ') ? listItem(line.slice(2)) : paragraph(line);
  return packDocx(text.split('\n').map(toXml).join(''));
}
