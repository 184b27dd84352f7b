import type { Level } from '../../content/skill';

/** What one passage shows of one skill. */
export type Sighting = {
  quote: string;
  isDoing: boolean;
  isRecent: boolean;
  /** How much result or scope the passage gives; 0 for a bare mention. */
  substance: number;
  /** How plainly the passage is about this skill. It only chooses among quotes. */
  focus: number;
};

/** Ties go by the words, so that the order of sections does not choose the quote. */
function best(sightings: readonly Sighting[]): string | null {
  const merit = (sighting: Sighting): number =>
    Number(sighting.isDoing) * 100 +
    Number(sighting.substance > 0) * 20 +
    sighting.substance +
    sighting.focus;
  const ranked = [...sightings].sort((a, b) => merit(b) - merit(a) || (a.quote < b.quote ? -1 : 1));
  return ranked[0]?.quote ?? null;
}

export function judge(sightings: readonly Sighting[]): { level: Level; evidence: string | null } {
  if (sightings.length === 0) return { level: 'missing', evidence: null };
  const deeds = sightings.filter((sighting) => sighting.isDoing);
  const isShown = deeds.length > 1 || deeds.some((deed) => deed.substance > 0);
  if (!isShown) return { level: 'needs_work', evidence: best(sightings) };
  const recent = deeds.filter((deed) => deed.isRecent);
  return recent.length > 0
    ? { level: 'strong', evidence: best(recent) }
    : { level: 'refresher', evidence: best(deeds) };
}
