import { en } from 'zod/locales';
import * as z from 'zod/mini';

// zod/mini carries no messages of its own.
z.config(en());

const MAX_MESSAGE_LENGTH = 300;

/** A schema's own message is a whole sentence for the learner. zod's need the field's name. */
export function describeIssue(path: readonly PropertyKey[], message: string): string {
  if (message.endsWith('.')) return message;
  return `${path.join('.') || 'Request'}: ${message}`.slice(0, MAX_MESSAGE_LENGTH);
}
