import { RESUME_LIMITS, ResumeFileError } from './problem';

const LINE_END = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
// With the u flag the surrogate range matches only halves that have no partner.
const INVISIBLE =
  /[\0-\x08\x0E-\x1F\x7F-\x9F\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF\uFFFE\uFFFF\uD800-\uDFFF]/gu;
const UNMAPPED = /[\0-\x08\x0E-\x1F\uFFFD\uE000-\uF8FF\u{F0000}-\u{10FFFF}]/gu;

/** Makes text safe to store and to match: no invisible characters, and \n for every line end. */
export function cleanText(text: string): string {
  return text.replace(LINE_END, '\n').replace(INVISIBLE, '');
}

/** True when most characters stand for nothing, as with a font that has no Unicode map. */
export function isGarbled(text: string): boolean {
  const printed = text.replace(/\s+/g, '');
  return printed.replace(UNMAPPED, '').length < printed.length / 2;
}

/** Returns the cleaned, trimmed text, or throws if it cannot be analysed. */
export function checkResumeText(text: string): string {
  const cleaned = cleanText(text).trim();
  if (cleaned.length > RESUME_LIMITS.maxCharacters) throw new ResumeFileError('too_long');
  if (isGarbled(cleaned)) throw new ResumeFileError('unreadable');
  // Padding does not count towards the minimum.
  if (cleaned.replace(/\s+/g, ' ').length < RESUME_LIMITS.minCharacters) {
    throw new ResumeFileError('too_short');
  }
  return cleaned;
}
