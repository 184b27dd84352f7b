/** First halves that keep their hyphen, as in "cross-functional". */
const COMPOUND_HEAD =
  /^(?:cross|self|multi|non|co|e|well|high|low|long|short|full|part|real|end|front|back|data|user|cloud|open|third|first|large|small|mid|post|follow|hands|one|two|three|four|five|six|ten|year|month|week|day|zero|go|problem|decision)$/i;
/** Second halves that do, as in "customer-facing". */
const COMPOUND_TAIL =
  /^(?:based|driven|facing|focused|oriented|led|wide|level|scale|time|term|end|native|first|free|friendly|making|solving|person|people|year|month|week|day|hour|party|source|stage|critical|ready|specific|related|owned|winning|growing|performing|up|off|out|call|house|site|risk|service|team|quality|effective|powered|centric|centred|centered|grade|class|cause)$/;
/** Second halves that no word stands as, which outweigh a first half that could. */
const ENDING =
  /^(?:ing|ed|ers?|ly|est|ments?|tions?|ti[a-z]+|it(?:y|ies)|i[sz](?:e|ed|ing|ation)|base|bases|log|or[a-z]+|l+ab[a-z]+|her[a-z]+|ant|ants|ners?|nered|nerships?)$/;

/** Returns a function that joins a line ending in a hyphen to the next, given the whole text. */
export function hyphenJoiner(text: string): (line: string, next: string) => string | undefined {
  let words: Set<string> | undefined;
  return (line, next) => {
    if (!/[\p{L}\d][-‐\u00AD]$/u.test(line.slice(-3)) || !/^[\p{L}\d]/u.test(next))
      return undefined;
    const stem = line.slice(0, -1);
    const head = stem.slice(stem.lastIndexOf(' ') + 1).toLowerCase();
    const tail = /^\p{Ll}+/u.exec(next)?.[0];
    // "short- and long-term" has a hanging hyphen.
    if (/^(?:and|or) \S+-/.test(next)) return `${line} ${next}`;
    if (line.endsWith('\u00AD')) return stem + next;
    if (tail === undefined || /\d$/.test(head)) return `${stem}-${next}`;

    words ??= new Set(text.toLowerCase().match(/\p{L}+(?:-\p{L}+)*/gu));
    if (words.has(head + tail) || ENDING.test(tail)) return stem + next;
    const isCompound =
      words.has(`${head}-${tail}`) ||
      head.includes('-') ||
      next[tail.length] === '-' ||
      /[A-Z]$/.test(stem) ||
      COMPOUND_HEAD.test(head) ||
      COMPOUND_TAIL.test(tail);
    return stem + (isCompound ? '-' : '') + next;
  };
}
