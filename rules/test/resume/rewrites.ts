const GLYPH = /^[ \t]*(?:=>|[•‣◦●■▪✓✦❖➢→·*+~>#o–-])[ \t]+/gm;

/** Puts each bullet that a file wraps by indenting back on one line. */
const unwrap = (text: string) => text.replace(/\n {2,}(?=[\p{L}\d])/gu, ' ');

function wrap(text: string, width: number, indent = '') {
  const wrapLine = (line: string) =>
    line.length <= width
      ? line
      : line.replace(new RegExp(`(.{1,${width}})(?: +|$)`, 'g'), `$1\n${indent}`).trimEnd();
  return unwrap(text).split('\n').map(wrapLine).join('\n');
}

/** Ways in which one résumé reaches the app, none of which changes what it says. */
export const REWRITES: Record<string, (text: string) => string> = {
  'Windows line ends': (text) => text.replaceAll('\n', '\r\n'),
  'a byte order mark': (text) => `\ufeff${text}`,
  'no-break spaces': (text) => text.replaceAll(' ', '\u00a0'),
  'decomposed accents': (text) => text.normalize('NFD'),
  'curly quotes': (text) => text.replaceAll("'", '’'),
  ligatures: (text) => text.replaceAll('fi', 'ﬁ').replaceAll('fl', 'ﬂ'),
  capitals: (text) => text.toUpperCase(),
  'lower case': (text) => text.toLowerCase(),
  'dashes for bullets': (text) => text.replace(GLYPH, '- '),
  'symbol-font bullets': (text) => text.replace(GLYPH, '\uf0b7\t'),
  'numbered bullets': (text) => text.replace(GLYPH, '1. '),
  'no bullets': (text) => unwrap(text).replace(GLYPH, ''),
  'no bullets, wrapped': (text) => wrap(unwrap(text).replace(GLYPH, ''), 70),
  'wrapped at 45': (text) => wrap(text, 45),
  'wrapped at 60 with a hanging indent': (text) => wrap(text, 60, '  '),
  'wrapped at 80': (text) => wrap(text, 80),
  'wrapped and in capitals': (text) => wrap(text, 64).toUpperCase(),
  hyphenated: (text) => unwrap(text).replace(/^(.{50,}? [a-z]{4})([a-z]{4,} )/gm, '$1-\n$2'),
  'double spaced': (text) => wrap(text, 72).replaceAll('\n', '\n\n'),
  'no blank lines': (text) => text.replace(/\n{2,}/g, '\n'),
  indented: (text) => text.replace(/^/gm, '    '),
  'trailing spaces': (text) => text.replaceAll('\n', '  \n'),
  'one line': (text) => text.replace(/\s+/g, ' '),
};
