const MEGABYTE = 1024 * 1024;

export const RESUME_LIMITS = {
  maxBytes: 5 * MEGABYTE,
  minCharacters: 200,
  maxCharacters: 30_000,
  maxPages: 20,
  /** All the XML read from one DOCX. Word spends up to about 100 bytes on a character. */
  maxInflatedBytes: 10 * MEGABYTE,
} as const;

const MESSAGES = {
  file_too_large: `That file is over ${RESUME_LIMITS.maxBytes / MEGABYTE} MB. Choose a smaller one, or paste the text.`,
  wrong_type: 'That file is not a PDF or a Word .docx. Save it as one of those, or paste the text.',
  old_doc: 'That is an old Word .doc file. Save it as .docx or PDF, or paste the text.',
  scanned: 'That PDF is a scan or a picture, with no text to read. Paste the text instead.',
  password_protected:
    'That file is password-protected. Save a copy without the password, or paste the text.',
  damaged: 'That file is damaged and will not open. Export it again, or paste the text.',
  unreadable: 'The text in that résumé is unreadable. Export it again, or paste the text.',
  too_short: `That résumé is too short to analyse. Paste at least ${RESUME_LIMITS.minCharacters} characters about your work.`,
  too_long: `That résumé is over ${RESUME_LIMITS.maxCharacters / 1000},000 characters. Paste the most recent part.`,
  too_many_pages: `That PDF has more than ${RESUME_LIMITS.maxPages} pages. Choose a shorter one, or paste the text.`,
  busy: 'We are busy reading other résumés. Try again in a moment, or paste the text.',
} as const;

export type ResumeFileCode = keyof typeof MESSAGES;

/** Why a résumé was refused. The message is for the learner and never quotes the file. */
export class ResumeFileError extends Error {
  override readonly name = 'ResumeFileError';
  readonly code: ResumeFileCode;

  constructor(code: ResumeFileCode, message: string = MESSAGES[code]) {
    super(message);
    this.code = code;
  }
}

/** For a file within the size limit that takes too much memory or time to unpack. */
export function tooComplexError(): ResumeFileError {
  return new ResumeFileError(
    'unreadable',
    'That file is too complex to read. Export a simpler copy, or paste the text.',
  );
}
