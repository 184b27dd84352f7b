import type { SaxesTagNS } from 'saxes';
import { BULLET } from './cues';
import { attribute, type XmlListener } from './docx-package';
import { tableLines, type Cell } from './docx-table';
import { cleanText } from './text';

const WORD_NAMESPACE = /\/wordprocessingml\/(?:2006\/)?main$/;
/** Removed text, earlier formatting, tab stops and pronunciation guides. */
const UNREAD = new Set(['del', 'moveFrom', 'pPrChange', 'rPrChange', 'trPrChange', 'tabs', 'rt']);
const CHARACTERS = new Map([
  ['tab', '\t'],
  ['ptab', '\t'],
  ['br', '\n'],
  ['cr', '\n'],
  ['noBreakHyphen', '-'],
  ['sym', BULLET],
]);
const TYPED_BULLET = /^[•●▪■◦‣\uF000-\uF0FF]\s*/;

interface Paragraph {
  text: string;
  listed: boolean;
  /** Its paragraph mark was deleted under Track Changes. */
  joinsNext: boolean;
  /** Lines of the text boxes anchored in it. */
  boxes: string[];
}

/** The body, a cell or a text box. */
interface Container {
  lines: string[];
  unfinished: string;
}

export function isWordTag(tag: SaxesTagNS): boolean {
  return WORD_NAMESPACE.test(tag.uri);
}

/** Collects the lines of one story: the body, a header or a footer. */
export class StoryReader implements XmlListener {
  isWord = false;
  private readonly root: Container = { lines: [], unfinished: '' };
  private readonly containers: Container[] = [];
  private readonly paragraphs: Paragraph[] = [];
  private readonly tables: { cells: Cell[]; deleted: boolean }[][] = [];
  private readonly path: string[] = [];
  private skipDepth = 0;
  private runHidden = false;

  constructor(private readonly listStyles: ReadonlySet<string>) {}

  lines(): string[] {
    return finish(this.root);
  }

  open(tag: SaxesTagNS): void {
    if (this.skipDepth > 0) {
      this.skipDepth++;
      return;
    }
    const name = isWordTag(tag) ? tag.local : '';
    if (this.path.length === 0) this.isWord = name !== '';
    if (UNREAD.has(name) || tag.local === 'Fallback') {
      if (name === 'del' || name === 'moveFrom') this.markDeleted();
      this.skipDepth = 1;
      return;
    }
    this.begin(name, tag);
    this.path.push(name);
  }

  text(text: string): void {
    if (this.skipDepth === 0 && this.path.at(-1) === 't') this.write(text.replace(/\n/g, ' '));
  }

  close(): void {
    if (this.skipDepth > 0) {
      this.skipDepth--;
      return;
    }
    const name = this.path.pop();
    if (name === 'p') this.endParagraph();
    else if (name === 'tc') {
      const cell = finish(this.containers.pop());
      this.tables.at(-1)?.at(-1)?.cells.push(cell);
    } else if (name === 'txbxContent') {
      append(this.paragraphs.at(-1)?.boxes ?? this.root.lines, finish(this.containers.pop()));
    } else if (name === 'tbl') {
      const rows = (this.tables.pop() ?? []).filter((row) => !row.deleted);
      append(this.container().lines, tableLines(rows.map((row) => row.cells)));
    }
  }

  private begin(name: string, tag: SaxesTagNS): void {
    const paragraph = this.paragraphs.at(-1);
    switch (name) {
      case 'p':
        this.paragraphs.push({ text: '', listed: false, joinsNext: false, boxes: [] });
        break;
      case 'r':
        this.runHidden = false;
        break;
      case 'vanish':
        this.runHidden = !/^(?:0|false|off)$/.test(attribute(tag, 'val') ?? '');
        break;
      case 'pStyle':
        if (paragraph) paragraph.listed = this.listStyles.has(attribute(tag, 'val') ?? '');
        break;
      case 'numId':
        if (paragraph) paragraph.listed = attribute(tag, 'val') !== '0';
        break;
      case 'tbl':
        this.tables.push([]);
        break;
      case 'tr':
        this.tables.at(-1)?.push({ cells: [], deleted: false });
        break;
      case 'tc':
      case 'txbxContent':
        this.containers.push({ lines: [], unfinished: '' });
        break;
      default:
        this.write(CHARACTERS.get(name) ?? '');
    }
  }

  /** Inside properties, a deletion applies to the row or the paragraph mark that owns them. */
  private markDeleted(): void {
    const row = this.tables.at(-1)?.at(-1);
    const paragraph = this.paragraphs.at(-1);
    if (row && this.path.at(-1) === 'trPr') row.deleted = true;
    if (paragraph && this.path.at(-2) === 'pPr') paragraph.joinsNext = true;
  }

  private write(text: string): void {
    const paragraph = this.paragraphs.at(-1);
    if (paragraph && !this.runHidden) paragraph.text += text;
  }

  private container(): Container {
    return this.containers.at(-1) ?? this.root;
  }

  private endParagraph(): void {
    const paragraph = this.paragraphs.pop();
    if (!paragraph) return;
    const container = this.container();
    const text = container.unfinished + paragraph.text;
    container.unfinished = paragraph.joinsNext ? text : '';
    if (!paragraph.joinsNext) append(container.lines, paragraphLines(text, paragraph.listed));
    append(container.lines, paragraph.boxes);
  }
}

function paragraphLines(text: string, listed: boolean): string[] {
  const cleaned = cleanText(text);
  // A manual line break inside a list item only wraps it.
  return (listed ? [cleaned] : cleaned.split('\n')).map((raw) => {
    const line = raw.replace(/\s+/g, (space) => (space.includes('\t') ? '\t' : ' ')).trim();
    const words = line.replace(TYPED_BULLET, '');
    return words !== '' && (listed || words !== line) ? BULLET + words : words;
  });
}

function finish(container: Container | undefined): string[] {
  if (!container) return [];
  if (container.unfinished === '') return container.lines;
  return container.lines.concat(paragraphLines(container.unfinished, false));
}

/** Spreading a long list into push would overflow the stack. */
function append(lines: string[], more: readonly string[]): void {
  for (const line of more) lines.push(line);
}
