import { RESUME_LIMITS, ResumeFileError } from './problem';

const OLE_SIGNATURE = '\xD0\xCF\x11\xE0\xA1\xB1\x1A\xE1';
const OLE_ENTRY_BYTES = 128;
const ZIP_SIGNATURE = 'PK\x03\x04';
const ZIP_DIRECTORY_SIGNATURE = 'PK\x01\x02';
const ZIP_DIRECTORY_NAME_OFFSET = 46;
/** PDF readers accept this much junk before the header. */
const PDF_HEADER_WINDOW = 1024;

/** Tells a PDF from a DOCX by content. The name only helps to word a refusal. */
export function resumeFileKind(bytes: Uint8Array, name: string): 'pdf' | 'docx' {
  if (bytes.length > RESUME_LIMITS.maxBytes) throw new ResumeFileError('file_too_large');
  if (bytes.length === 0) {
    throw new ResumeFileError('damaged', 'That file is empty. Export it again, or paste the text.');
  }
  if (hasAt(bytes, 0, OLE_SIGNATURE)) throw oleProblem(bytes, name);
  if (hasAt(bytes, 0, ZIP_SIGNATURE)) return zipKind(bytes, name);
  if (String.fromCharCode(...bytes.subarray(0, PDF_HEADER_WINDOW)).includes('%PDF-')) return 'pdf';
  throw new ResumeFileError('wrong_type');
}

function hasAt(bytes: Uint8Array, offset: number, text: string): boolean {
  for (let index = 0; index < text.length; index++) {
    if (bytes[offset + index] !== text.charCodeAt(index)) return false;
  }
  return true;
}

/** An encrypted DOCX and an old .doc share a container, and differ in the streams it lists. */
function oleProblem(bytes: Uint8Array, name: string): ResumeFileError {
  const lists = (stream: string): boolean => {
    const utf16 = stream.replace(/./g, '$&\0');
    for (let offset = 0; offset < bytes.length; offset += OLE_ENTRY_BYTES) {
      if (hasAt(bytes, offset, utf16)) return true;
    }
    return false;
  };
  if (lists('EncryptedPackage')) return new ResumeFileError('password_protected');
  const isWord = lists('WordDocument') || /\.docx?$/i.test(name);
  return new ResumeFileError(isWord ? 'old_doc' : 'wrong_type');
}

function zipKind(bytes: Uint8Array, name: string): 'docx' {
  const entries: number[] = [];
  const first = ZIP_DIRECTORY_SIGNATURE.charCodeAt(0);
  for (let at = bytes.indexOf(first); at >= 0; at = bytes.indexOf(first, at + 1)) {
    if (hasAt(bytes, at, ZIP_DIRECTORY_SIGNATURE)) entries.push(at + ZIP_DIRECTORY_NAME_OFFSET);
  }
  const lists = (path: string): boolean => entries.some((at) => hasAt(bytes, at, path));

  // The directory comes last, so a cut-off download has none.
  if (entries.length === 0 && /\.docx$/i.test(name)) throw new ResumeFileError('damaged');
  if (lists('word/')) return 'docx';
  if (lists('_rels/.rels') && !lists('xl/') && !lists('ppt/')) return 'docx';
  throw new ResumeFileError('wrong_type');
}
