/** Months since the year 0. */
export type Month = number;
export const ONGOING: Month = Infinity;

export type DateSpan = {
  start: number;
  end: number;
  /** A range, or a date with "since" or "until"; a lone date may be any year that a text names. */
  isRange: boolean;
  began: Month | null;
  ended: Month;
};

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const SEASON_ENDS: Record<string, number> = { spr: 5, sum: 8, fal: 11, aut: 11, win: 2 };

const NAME =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|' +
  'sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?|spring|summer|fall|autumn|winter|q[1-4])';
const YEAR = '(?:19[5-9]\\d|20[0-4]\\d)';
const DAY = '\\d\\d?(?:st|nd|rd|th)?';
const MONTH_NUMBER = '(?:0?[1-9]|1[0-2])';
const SPACE = '\\s{0,12}';
const DASH = '[-‐‑‒–—―−~→>]{1,2}>?';
const POINT =
  `(?:(?:${DAY}[ -])?${NAME}[.,]?${SPACE}(?:${DAY},?\\s|of\\s|[-/])?${YEAR}` +
  `|${NAME}\\.?(?:${SPACE}['’‘]|[-/])\\d\\d` +
  `|(?:\\d\\d?[/.-])?\\d\\d?[/.-]${YEAR}|${YEAR}[/.-]${MONTH_NUMBER}(?:[/.-]\\d\\d?(?![\\d/.]))?` +
  `|${YEAR}(?: ${NAME})?)(?![\\d%a-z]|[,.]\\d)`;
/** Too like a score or a day to be a date, except in a range. */
const SHORT_POINT = `(?:(?:\\d\\d?/)?${MONTH_NUMBER}/\\d\\d|${NAME}\\.? \\d\\d|['’‘]\\d\\d)(?![\\d%a-z])`;
const NOW = '(?:the )?(?:present(?: day)?|current(?:ly)?|now|today|date|ongoing|heute)\\b';
const UNTIL = `${SPACE}(?:${DASH}${SPACE}(?:to |till )?|(?:up )?(?:to|till?|until|through|thru|and)\\s)${SPACE}`;
const DATE = new RegExp(
  `(?:\\b|(?=['’‘]))(?:(?:(${POINT})|(${SHORT_POINT}))${UNTIL}(${POINT}|${SHORT_POINT}|${NOW}|\\d\\d\\b(?![%,.]\\d|%))` +
    `|(${POINT})([^\\S\\n]{0,3}${DASH}| onwards?)?)`,
  'gi',
);
const MONTH_NAME = new RegExp(NAME);
const RANGE_END = `(${POINT}|${NOW})`;
/** The rest of a range that a narrow date column has wrapped to the next line's start or end. */
const WRAPPED_END = new RegExp(
  `^([^\\n]{0,200}\\n\\s{0,200}(?:[^\\n]{0,200}\\s\\s)??)${RANGE_END}`,
  'i',
);

export function monthOfDay(day: string): Month {
  return Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7)) - 1;
}

/** A date that names no month is read as the end of its year or season. */
function monthOf(written: string): Month {
  const text = written.toLowerCase();
  const quarter = /q([1-4])/.exec(text);
  const numbers = (text.replace(/q[1-4]/, '').match(/\d+/g) ?? []).map(Number);
  const short = numbers[numbers.length - 1];
  if (short === undefined) return ONGOING;
  const year = numbers.find((number) => number > 99) ?? short + (short < 50 ? 2000 : 1900);
  const name = MONTH_NAME.exec(text)?.[0].slice(0, 3) ?? '';
  const others = numbers[0] === year ? numbers.slice(1) : numbers.slice(0, -1);
  const month = quarter
    ? Number(quarter[1]) * 3
    : MONTHS.indexOf(name) + 1 || SEASON_ENDS[name] || others.find((number) => number <= 12) || 12;
  return year * 12 + month - 1;
}

/** Every date and range in the text, in order. A wrapped range gives two spans with one period. */
export function findDates(text: string): DateSpan[] {
  const spans: DateSpan[] = [];
  let wrapped: DateSpan | null = null;
  DATE.lastIndex = 0;
  for (let match = DATE.exec(text); match; match = DATE.exec(text)) {
    const [whole, long, short, last, lone, dash] = match;
    const start = match.index;
    const end = start + whole.length;
    const before = text.slice(Math.max(0, start - 32), start);
    if (wrapped && start >= wrapped.start) {
      spans.push(wrapped);
      const isSame = start < wrapped.end;
      wrapped = null;
      if (isSame) continue;
    }
    if (/[$£€#]$|\biso\s?$|\d[,.]$/i.test(before)) continue;
    const began = monthOf(long ?? short ?? lone ?? '');
    const span = { start, end, isRange: true, began, ended: ONGOING };
    if (last) {
      span.ended = monthOf(last);
      if (span.ended < began - 11) continue;
    } else if (dash) {
      const rest = text.slice(end, end + 640);
      const [, skipped, tail] = WRAPPED_END.exec(rest) ?? [];
      const isEndOnly =
        tail !== undefined && !/^\s*[-–—]/.test(rest.slice(`${skipped}${tail}`.length));
      if (skipped && isEndOnly) {
        span.ended = monthOf(tail);
        wrapped = { ...span, start: end + skipped.length, end: end + skipped.length + tail.length };
      } else if (!/^\s*$|^[^\S\n]*[\n)|]|^\s\s/.test(rest) && !/onward/i.test(dash)) {
        Object.assign(span, { isRange: false, ended: began });
      }
    } else if (
      !/\b(since|from|(joined|started|starting)( in)?):?\s+((early|late|mid|the \w+ of)[\s-]+)?$/i.test(
        before,
      )
    ) {
      Object.assign(span, { isRange: /\b(until|till|left( in)?)\s+$/i.test(before), ended: began });
    }
    spans.push(span);
  }
  return wrapped ? [...spans, wrapped] : spans;
}
