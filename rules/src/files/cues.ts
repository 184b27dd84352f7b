// What a short piece of text says about the layout around it. These cues only decide reading
// order; the analysis finds sections and dates for itself.

export const BULLET = '• ';
/** Stands between cells that share a line, such as a job and its dates. */
export const CELL_BREAK = ' | ';

const QUALIFIER =
  'work|professional|relevant|technical|key|core|personal|career|selected|additional|other|soft|hard|my|volunteer|areasof';
const TOPIC =
  'experiences?|employment(?:history)?|history|education|skills?|summary|profile|objective|about(?:me)?|contacts?(?:me|details|info|information)?|details|projects|languages|certifications?|certificates|awards|honou?rs|achievements|interests|hobbies|references|publications|volunteering|expertise|competencies|strengths|tools|links|courses|training|qualifications';
const HEADING = new RegExp(`^(${QUALIFIER})?(${TOPIC})(?:(and|&)([a-z]+))?:?$`, 'i');
const YEAR = /\b(?:19|20)\d\d\b|['’]\d\d\b|\b\d\d?\/\d\d\b|^(?:present|current|now|today)$/i;
const MONTH_AT_END =
  /\b(?:(?:Jan|Feb)(?:r?uary)?|Mar(?:ch)?|Apr(?:il)?|May|June?|July?|Aug(?:ust)?|(?:Sept?|Oct|Nov|Dec)(?:ember|ober)?)\.?$/;

export function looksLikeHeading(text: string): boolean {
  return text.length <= 60 && !/^[a-z]/.test(text) && HEADING.test(squeeze(text));
}

/** Closes up letter-spaced text. Its word breaks are lost, but a known heading gets them back. */
export function spellOut(text: string): string {
  const letters = squeeze(text);
  return HEADING.exec(letters)?.slice(1).filter(Boolean).join(' ') ?? letters;
}

/** A date or a period, perhaps with a place, but not a sentence that mentions a year. */
export function looksLikeDate(text: string): boolean {
  if (MONTH_AT_END.test(text) && !text.includes(' ')) return true;
  if (text.length > 48 || text.startsWith(BULLET) || !YEAR.test(text)) return false;
  return (text.match(/[A-Za-z]{3,}/g) ?? []).length <= 4;
}

/** Joins the lines of a side cell, keeping a wrapped period such as "2017 –", "Present" whole. */
export function joinCellLines(lines: readonly string[]): string {
  return lines.reduce((joined, line) => {
    if (joined === '') return line;
    return joined + (runsOn(joined, line) ? ' ' : CELL_BREAK) + line;
  }, '');
}

/** True when the wording alone shows that `next` carries on from `text`. */
export function runsOn(text: string, next: string): boolean {
  const ending = text.slice(-12);
  if (MONTH_AT_END.test(ending) && /^(?:19|20)\d\d\b/.test(next)) return true;
  return (
    /(?:[-–—,&]|[A-Z ]\/|\s(?:to|and|of|the|for|in|with|by|from|at|an?|as|on))$/.test(ending) ||
    /^(?:[a-zà-ÿ]+(?![\wà-ÿ@]|[.:]\S)|[-–—] ?(?:\d|\w+ \d{4}$|present$|Present$))/.test(next)
  );
}

function squeeze(text: string): string {
  return text.replace(/\s+/g, '');
}
