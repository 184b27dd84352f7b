import * as z from 'zod/mini';
import { formatVersion } from '../content/fields';
import { skillInfoSchema } from '../content/skill';

export const skillFileSchema = z.extend(skillInfoSchema, {
  formatVersion,
  evidence: z.optional(z.unknown()),
});
export type SkillFile = z.infer<typeof skillFileSchema>;
