import * as z from 'zod/mini';

/** Every content file states its format, so that a later release can migrate it. */
export const formatVersion = z.literal(1);

export const slug = z.string().check(z.regex(/^[a-z0-9]+(-[a-z0-9]+)*$/), z.maxLength(64));

/** Text that an editor writes: never blank, and short enough for a phone. */
export function prose(maxLength: number): z.ZodMiniString<string> {
  return z.string().check(z.trim(), z.minLength(1), z.maxLength(maxLength));
}
