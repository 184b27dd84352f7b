import * as z from 'zod/mini';
import { formatVersion, prose, slug } from './fields';
import { coreItemSchema } from './item';
import { skillIdSchema } from './skill';

export const BOOSTER_CATEGORIES = [
  'feedback',
  'pay-and-promotion',
  'meetings',
  'office-politics',
  'visibility',
  'saying-no',
] as const;
export type BoosterCategory = (typeof BOOSTER_CATEGORIES)[number];

export const boosterSchema = z.strictObject({
  formatVersion,
  id: slug,
  title: prose(60),
  /** The moment that it is for. */
  summary: prose(160),
  category: z.enum(BOOSTER_CATEGORIES),
  /** The skill whose recall its answers move. */
  skillId: skillIdSchema,
  minutes: z.int().check(z.gte(5), z.lte(10)),
  publishedAt: z.iso.date(),
  items: z.array(coreItemSchema).check(z.minLength(2), z.maxLength(3)),
  takeaway: prose(320),
});
export type Booster = z.infer<typeof boosterSchema>;
