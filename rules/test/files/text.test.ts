import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { checkResumeText, cleanText } from '../../src/files/text';

const refusal = (code) => expect.objectContaining({ code });

describe('cleanText', () => {
  it('drops invisible characters and keeps tabs, accents and emoji', () => {
    expect(cleanText('\uFEFFRé\0su\u00ADmé\u200B\t🚀\uD800\r\nb\rc\u2028d')).toBe(
      'Résumé\t🚀\nb\nc\nd',
    );
  });

  it('is idempotent and leaves text that a database accepts', () => {
    const unit = fc.constantFrom('a', '\r', '\n', '\0', '\uD83D', '\uDE80', '\u200B', '\u00AD');
    fc.assert(
      fc.property(fc.string({ unit }), (text) => {
        const cleaned = cleanText(text);
        expect(cleanText(cleaned)).toBe(cleaned);
        expect(cleaned.isWellFormed()).toBe(true);
        expect(cleaned).not.toMatch(/[\0\r]/);
      }),
    );
  });
});

describe('checkResumeText', () => {
  it.each([200, 30_000])('accepts %i characters', (length) => {
    expect(checkResumeText(` ${'a'.repeat(length)}\0\n`)).toHaveLength(length);
  });

  it.each([
    ['too_short', ''],
    ['too_short', 'a'.repeat(199)],
    ['too_short', `a${' \n\u200B'.repeat(300)}b`],
    ['too_long', 'a'.repeat(30_001)],
    ['unreadable', 'a\uFFFD\uE012 '.repeat(100)],
  ])('refuses as %s (%#)', (code, text) => {
    expect(() => checkResumeText(text)).toThrow(refusal(code));
  });
});
