import { extractDocxText } from '@career/rules/files/docx';
import { resumeFileKind } from '@career/rules/files/kind';
import { RESUME_LIMITS, ResumeFileError } from '@career/rules/files/problem';
import { checkResumeText } from '@career/rules/files/text';
import type { PdfReader } from './pdf/pool';

export interface ResumeFileText {
  source: 'pdf' | 'docx' | 'paste';
  text: string;
}

/** Reads a PDF, a DOCX or a UTF-8 .txt file, which counts as pasted text. */
export async function readResumeFile(
  bytes: Uint8Array,
  name: string,
  pdfReader: Pick<PdfReader, 'read'>,
): Promise<ResumeFileText> {
  if (/\.txt$/i.test(name)) return { source: 'paste', text: checkResumeText(decodeText(bytes)) };
  const source = resumeFileKind(bytes, name);
  const text = source === 'pdf' ? await pdfReader.read(bytes) : await extractDocxText(bytes);
  return { source, text: checkResumeText(text) };
}

function decodeText(bytes: Uint8Array): string {
  if (bytes.length > RESUME_LIMITS.maxBytes) throw new ResumeFileError('file_too_large');
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ResumeFileError(
      'unreadable',
      'That text file is not encoded as UTF-8. Save it as UTF-8 and try again.',
    );
  }
}
