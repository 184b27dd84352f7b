const SHINGLE_WORDS = 3;

export interface Overlap {
  later: number;
  earlier: number;
  /** The share of the two texts' three-word runs that both have (Jaccard similarity). */
  similarity: number;
}

function shinglesOf(words: string[]): Set<string> {
  const starts = Math.max(1, words.length - SHINGLE_WORDS + 1);
  return new Set(
    Array.from({ length: starts }, (_, at) => words.slice(at, at + SHINGLE_WORDS).join(' ')),
  );
}

/**
 * For each text, the earlier one most like it among those that `isTooClose` accepts. An index from
 * shingle to texts means that only texts with a run of words in common are ever compared.
 */
export function findOverlaps(
  texts: string[][],
  isTooClose: (overlap: Overlap) => boolean,
): Overlap[] {
  const holdersByShingle = new Map<string, number[]>();
  const sizes: number[] = [];

  return texts.flatMap((words, later) => {
    const shingles = shinglesOf(words);
    sizes.push(shingles.size);
    const sharedCounts = new Map<number, number>();
    for (const shingle of shingles) {
      const holders = holdersByShingle.get(shingle) ?? [];
      for (const holder of holders) sharedCounts.set(holder, (sharedCounts.get(holder) ?? 0) + 1);
      holders.push(later);
      holdersByShingle.set(shingle, holders);
    }

    let closest: Overlap | undefined;
    for (const [earlier, shared] of sharedCounts) {
      const similarity = shared / (shingles.size + (sizes[earlier] ?? 0) - shared);
      const overlap = { later, earlier, similarity };
      if (similarity > (closest?.similarity ?? 0) && isTooClose(overlap)) closest = overlap;
    }
    return closest ?? [];
  });
}
