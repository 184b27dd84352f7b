import { attribute, DocxPackage } from './docx-package';
import { isWordTag, StoryReader } from './docx-story';
import { ResumeFileError } from './problem';

const USUAL_MAIN_PART = 'word/document.xml';

/** The visible text of a DOCX, a paragraph a line: headers, then the body, then footers. */
export async function extractDocxText(bytes: Uint8Array): Promise<string> {
  try {
    const lines = await documentLines(await DocxPackage.open(bytes));
    return lines
      .join('\n')
      .replace(/\n{3,}/g, '\n\n')
      .trim();
  } catch (error) {
    // Parser errors can quote the document, so they go no further.
    throw error instanceof ResumeFileError ? error : new ResumeFileError('damaged');
  }
}

async function documentLines(docx: DocxPackage): Promise<string[]> {
  const roots = await docx.relationships('');
  const main = roots.find(({ type }) => type === 'officeDocument')?.path ?? USUAL_MAIN_PART;
  if (!docx.has(main)) throw new ResumeFileError('damaged');
  const related = await docx.relationships(main);
  const styles = related.find(({ type }) => type === 'styles');
  const listStyles = styles ? await readListStyles(docx, styles.path) : new Set<string>();

  const readStory = async (path: string): Promise<StoryReader> => {
    const story = new StoryReader(listStyles);
    await docx.parse(path, story);
    return story;
  };
  const body = await readStory(main);
  if (!body.isWord) throw new ResumeFileError('wrong_type');

  // First, odd and even pages each have their own header, mostly with the same words.
  const seen = new Set<string>();
  const marginLines = async (kind: 'header' | 'footer'): Promise<string[]> => {
    const lines: string[] = [];
    const paths = related.filter(({ type }) => type === kind).map(({ path }) => path);
    for (const path of new Set(paths)) {
      for (const line of (await readStory(path)).lines()) {
        if (line !== '' && !seen.has(line)) lines.push(line);
        seen.add(line);
      }
    }
    return lines;
  };
  return [await marginLines('header'), '', body.lines(), '', await marginLines('footer')].flat();
}

/** Ids of the styles, such as "List Bullet", that make a paragraph a list item by themselves. */
async function readListStyles(docx: DocxPackage, path: string): Promise<Set<string>> {
  const listed = new Map<string, boolean>();
  const parents = new Map<string, string>();
  let style = '';
  await docx.parse(path, {
    open(tag) {
      if (!isWordTag(tag)) return;
      if (tag.local === 'style') style = attribute(tag, 'styleId') ?? '';
      else if (tag.local === 'basedOn') parents.set(style, attribute(tag, 'val') ?? '');
      else if (tag.local === 'numId') listed.set(style, attribute(tag, 'val') !== '0');
      // Numbered headings are not list items.
      else if (tag.local === 'outlineLvl') listed.set(style, false);
    },
  });
  const isList = (id: string): boolean =>
    listed.get(id) ?? listed.get(parents.get(id) ?? '') ?? false;
  return new Set([...listed.keys(), ...parents.keys()].filter(isList));
}
