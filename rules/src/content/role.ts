import * as z from 'zod/mini';
import { formatVersion, prose, slug } from './fields';
import { skillIdSchema } from './skill';

export const SENIORITIES = ['junior', 'mid', 'senior', 'lead'] as const;
export const senioritySchema = z.enum(SENIORITIES);
export type Seniority = z.infer<typeof senioritySchema>;

/** The profile for titles that match no catalog role. It is not offered in the picker. */
export const GENERAL_ROLE_ID = 'general';

const weightsSchema = z.partialRecord(skillIdSchema, z.number().check(z.gt(0), z.lte(1))).check(
  z.refine((weights) => {
    const count = Object.keys(weights).length;
    return count >= 12 && count <= 16;
  }, 'A role weighs 12 to 16 skills at each seniority'),
);

export const roleSchema = z.strictObject({
  formatVersion,
  id: slug,
  title: prose(80),
  description: prose(160),
  aliases: z.array(prose(80)),
  weights: z.strictObject({
    junior: weightsSchema,
    mid: weightsSchema,
    senior: weightsSchema,
    lead: weightsSchema,
  }),
});
export type Role = z.infer<typeof roleSchema>;
export type RoleSummary = Pick<Role, 'id' | 'title' | 'description' | 'aliases'>;
