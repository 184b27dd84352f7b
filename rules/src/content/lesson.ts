import * as z from 'zod/mini';
import { formatVersion, prose, slug } from './fields';
import { coreItemSchema, questionSchema } from './item';
import { skillIdSchema } from './skill';

export const lessonSchema = z.strictObject({
  formatVersion,
  /** The skill's id and the file's number, such as `feedback-01`. */
  id: slug,
  title: prose(60),
  /** The one judgement that the lesson teaches. It is shown only after the items are answered. */
  judgement: prose(240),
  items: z.tuple([coreItemSchema, coreItemSchema]),
  doToday: prose(320),
  questions: z.tuple([questionSchema, questionSchema]),
});
export type Lesson = z.infer<typeof lessonSchema>;

export const startersSchema = z.strictObject({
  formatVersion,
  skillId: skillIdSchema,
  questions: z.array(questionSchema).check(z.length(6)),
});
export type Starters = z.infer<typeof startersSchema>;
