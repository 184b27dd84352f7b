export type FieldWord = { skill: number; isKey: boolean; from: number; to: number };

const KEY_POINTS = 2;
const NEAR_POINTS = 1;
/** Near words are common, so they cannot add up to a skill without key words. */
const MOST_NEAR_POINTS = 3;
const ENOUGH = 4;
/** A sentence that patterns already explain needs more to show another skill. */
const ENOUGH_IF_EXPLAINED = 7;
/** A long sentence meets more words by chance. */
const WORDS_PER_EXTRA_POINT = 26;

/** Each word of the sentence scores once. */
function pointsOf(words: readonly FieldWord[]): number {
  const counted: FieldWord[] = [];
  for (const word of [...words].sort((a, b) => Number(b.isKey) - Number(a.isKey))) {
    if (!counted.some(({ from, to }) => from < word.to && word.from < to)) counted.push(word);
  }
  const keys = counted.filter((word) => word.isKey).length;
  return keys * KEY_POINTS + Math.min((counted.length - keys) * NEAR_POINTS, MOST_NEAR_POINTS);
}

/** For work told in words that no pattern foresaw: the one skill whose vocabulary fills it. */
export function nearestSkill(
  words: readonly FieldWord[],
  isExplained: boolean,
  length: number,
): FieldWord | null {
  let nearest: FieldWord | null = null;
  let most =
    (isExplained ? ENOUGH_IF_EXPLAINED : ENOUGH) + Math.floor(length / WORDS_PER_EXTRA_POINT) - 1;
  const tried = new Set<number>();
  for (const word of words) {
    if (!word.isKey || tried.has(word.skill)) continue;
    tried.add(word.skill);
    const points = pointsOf(words.filter(({ skill }) => skill === word.skill));
    if (points > most) [nearest, most] = [word, points];
  }
  return nearest;
}
