import JSZip from 'jszip';
import { SaxesParser, type SaxesTagNS } from 'saxes';
import { RESUME_LIMITS, tooComplexError } from './problem';

/** Namespace look-ups slow down with depth, and real documents stay far below this. */
const MAX_XML_DEPTH = 200;

export interface XmlListener {
  open(tag: SaxesTagNS): void;
  close?(tag: SaxesTagNS): void;
  text?(text: string): void;
}

export interface Relationship {
  /** The last word of the type, which transitional and strict OOXML share. */
  type: string;
  path: string;
}

/** jszip documents `internalStream` but leaves it out of its types. */
interface StreamedEntry extends JSZip.JSZipObject {
  internalStream(type: 'string'): JSZip.JSZipStreamHelper<string>;
}

export function attribute(tag: SaxesTagNS, name: string): string | undefined {
  return Object.values(tag.attributes).find(({ local }) => local === name)?.value;
}

/** The XML parts of one DOCX, streamed against a shared cap because declared sizes can lie. */
export class DocxPackage {
  private inflated = 0;
  private readonly entries = new Map<string, StreamedEntry>();

  private constructor(zip: JSZip) {
    zip.forEach((path, entry) => this.entries.set(entryKey(path), entry as StreamedEntry));
  }

  static async open(bytes: Uint8Array): Promise<DocxPackage> {
    return new DocxPackage(await JSZip.loadAsync(bytes));
  }

  has(path: string): boolean {
    return this.entries.has(entryKey(path));
  }

  /** What a part refers to; the empty path stands for the package itself. */
  async relationships(path: string): Promise<Relationship[]> {
    const folder = path.slice(0, path.lastIndexOf('/') + 1);
    const found: Relationship[] = [];
    await this.parse(`${folder}_rels/${path.slice(folder.length)}.rels`, {
      open(tag) {
        const target = attribute(tag, 'Target');
        if (target === undefined) return;
        found.push({
          type: attribute(tag, 'Type')?.split('/').pop() ?? '',
          path: target.startsWith('/') ? target : folder + target,
        });
      },
    });
    return found;
  }

  /** Feeds a part to the listener. A part that is absent reads as empty. */
  async parse(path: string, listener: XmlListener): Promise<void> {
    const stream = this.entries.get(entryKey(path))?.internalStream('string');
    if (!stream) return;
    const parser = parserFor(listener);
    await new Promise<void>((resolve, reject) => {
      let failed = false;
      const attempt = (step: () => void): void => {
        if (failed) return;
        try {
          step();
        } catch (error) {
          failed = true;
          stream.pause();
          reject(error);
        }
      };
      const write = (chunk: string): void => {
        this.inflated += chunk.length;
        if (this.inflated > RESUME_LIMITS.maxInflatedBytes) throw tooComplexError();
        parser.write(chunk);
      };
      const finish = (): void => {
        parser.close();
        resolve();
      };
      stream
        .on('data', (chunk) => attempt(() => write(chunk)))
        .on('end', () => attempt(finish))
        .on('error', reject)
        .resume();
    });
  }
}

function parserFor(listener: XmlListener): SaxesParser<{ xmlns: true }> {
  const parser = new SaxesParser({ xmlns: true });
  let depth = 0;
  parser.on('opentag', (tag) => {
    if (++depth > MAX_XML_DEPTH) throw tooComplexError();
    listener.open(tag);
  });
  parser.on('closetag', (tag) => {
    depth--;
    listener.close?.(tag);
  });
  parser.on('text', (text) => listener.text?.(text));
  parser.on('cdata', (text) => listener.text?.(text));
  return parser;
}

/** Part names ignore case, and targets may hold "." and "..". */
function entryKey(path: string): string {
  const segments: string[] = [];
  for (const segment of path.toLowerCase().split(/[/\\]/)) {
    if (segment === '..') segments.pop();
    else if (segment !== '' && segment !== '.') segments.push(segment);
  }
  return segments.join('/');
}
