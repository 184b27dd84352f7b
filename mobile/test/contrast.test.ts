import { DARK, LIGHT, TONES } from '@/tokens/palette';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(first, second) {
  const [darker, lighter] = [luminance(first), luminance(second)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const pairsBelow = (minimum, inks, grounds) =>
  inks.flatMap((ink) =>
    grounds
      .filter((ground) => contrast(ink, ground) < minimum)
      .map((ground) => `${ink} on ${ground}`),
  );

test('contrast agrees with known WCAG ratios', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each([
  ['light', LIGHT],
  ['dark', DARK],
])('the %s palette', (_name, palette) => {
  const strongs = TONES.map((tone) => palette.tones[tone].strong);
  const softs = TONES.map((tone) => palette.tones[tone].soft);
  const grounds = [palette.ground, palette.card, palette.well, ...softs];

  test('any text reads on any ground', () => {
    expect(pairsBelow(4.5, [palette.ink, palette.muted, ...strongs], grounds)).toEqual([]);
  });

  test('text reads on buttons and toasts', () => {
    expect(pairsBelow(4.5, [palette.onStrong], [...strongs, palette.ink])).toEqual([]);
  });

  test('the edges of controls and the fill of meters stand out', () => {
    expect(pairsBelow(3, [palette.outline], [palette.ground, palette.card])).toEqual([]);
    expect(pairsBelow(3, strongs, [palette.hairline])).toEqual([]);
  });
});
