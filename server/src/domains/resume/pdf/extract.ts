// unpdf needs these polyfills on Node 20. The server itself never imports this module.
import 'core-js/stable/index.js';
import { RESUME_LIMITS, ResumeFileError } from '@career/rules/files/problem';
import { cleanText, isGarbled } from '@career/rules/files/text';
import { getDocumentProxy, getResolvedPDFJS } from 'unpdf';
import { layOut } from './layout/document';
import type { PageText } from './layout/runs';

/** Leaves room for running headers, and spares laying out text that would be refused anyway. */
const MAX_RAW_CHARACTERS = 2 * RESUME_LIMITS.maxCharacters;

/** Loads PDF.js ahead of the first file. */
export async function loadPdfEngine(): Promise<void> {
  await getResolvedPDFJS();
}

/** A PDF's text in reading order, read in this process. A PDF without text gives ''. */
export async function extractPdfText(bytes: Uint8Array): Promise<string> {
  const pages = await readPages(bytes).catch((error: unknown) => {
    if (error instanceof ResumeFileError) throw error;
    const locked = error instanceof Error && error.name === 'PasswordException';
    throw new ResumeFileError(locked ? 'password_protected' : 'damaged');
  });
  return cleanText(layOut(pages));
}

async function readPages(bytes: Uint8Array): Promise<PageText[]> {
  // PDF.js takes over the buffer that it is given, so it gets a copy.
  const pdf = await getDocumentProxy(new Uint8Array(bytes), { verbosity: 0 });
  try {
    if (pdf.numPages > RESUME_LIMITS.maxPages) throw new ResumeFileError('too_many_pages');
    const pages: PageText[] = [];
    let raw = '';
    for (let number = 1; number <= pdf.numPages; number++) {
      const page = await pdf.getPage(number);
      const items = (await page.getTextContent()).items.filter((item) => 'str' in item);
      for (const { str } of items) raw += str;
      if (raw.length > MAX_RAW_CHARACTERS) throw new ResumeFileError('too_long');
      pages.push({ items, view: page.view });
    }
    if (isGarbled(raw)) throw new ResumeFileError('unreadable');
    return pages;
  } finally {
    await pdf.loadingTask.destroy();
  }
}
