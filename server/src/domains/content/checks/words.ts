import type { PlacedText } from './places';

export function wordsOf(text: string): string[] {
  return text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Each text that has the words of an earlier one, with that one. */
export function findRepeats(texts: PlacedText[]): [repeat: PlacedText, first: PlacedText][] {
  const firsts = new Map<string, PlacedText>();
  return texts.flatMap((placed): [PlacedText, PlacedText][] => {
    const key = wordsOf(placed.text).join(' ');
    const first = firsts.get(key);
    if (first) return [[placed, first]];
    firsts.set(key, placed);
    return [];
  });
}
