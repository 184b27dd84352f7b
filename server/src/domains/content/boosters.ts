import type { BoostersReply } from '@career/rules/api/replies';
import type { Booster } from '@career/rules/content/booster';
import { toPlayable } from '@career/rules/content/playable';
import type { LocalDate } from '@career/rules/time/date';
import * as z from 'zod/mini';
import { type Catalog, hashOf } from './catalog';

const CURSOR = /^\d{4}-\d\d-\d\d_[0-9a-f]{16}$/;
const SINCE_MESSAGE = 'since is a cursor from an earlier reply, or an ISO date or instant.';

export const sinceSchema = z.union(
  [
    z.literal(''),
    z.string().check(z.regex(CURSOR)),
    z.iso.date(),
    z.iso.datetime({ offset: true }),
  ],
  SINCE_MESSAGE,
);

function publishedBy(catalog: Catalog, date: LocalDate): Booster[] {
  return catalog.boosters.filter((booster) => booster.publishedAt <= date);
}

export function findPublishedBooster(
  catalog: Catalog,
  id: string,
  date: LocalDate,
): Booster | undefined {
  return catalog.boosters.find((booster) => booster.id === id && booster.publishedAt <= date);
}

/** It names content and not a time, so it holds across instances, restarts and copied files. */
function cursorOn(catalog: Catalog, date: LocalDate): string {
  const hashes = publishedBy(catalog, date).map(({ id }) => catalog.boosterRevisions.get(id)?.hash);
  return `${date}_${hashOf(hashes)}`;
}

function newSince(catalog: Catalog, since: string): (booster: Booster) => boolean {
  if (since === '') return () => true;
  const date = since.slice(0, 10);
  if (CURSOR.test(since)) {
    // After an edit the cursor no longer matches, and the phone gets every booster again.
    const wasEdited = since !== cursorOn(catalog, date);
    return ({ publishedAt }) => wasEdited || publishedAt > date;
  }
  return ({ id, publishedAt }) =>
    publishedAt >= date ||
    Number(catalog.boosterRevisions.get(id)?.modifiedAt) >= Date.parse(since);
}

export function boostersSince(catalog: Catalog, today: LocalDate, since = ''): BoostersReply {
  const published = publishedBy(catalog, today);
  return {
    boosters: published
      .filter(newSince(catalog, since))
      .map(({ formatVersion: _, items, ...booster }) => ({
        ...booster,
        items: items.map(toPlayable),
      })),
    publishedIds: published.map((booster) => booster.id),
    cursor: cursorOn(catalog, today),
  };
}
