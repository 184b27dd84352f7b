import * as z from 'zod/mini';
import { prose } from './fields';

export const SKILL_IDS = [
  'stakeholder-management',
  'influence',
  'presenting',
  'written-communication',
  'feedback',
  'mentoring',
  'team-leadership',
  'conflict-resolution',
  'negotiation',
  'hiring',
  'prioritization',
  'strategy',
  'project-delivery',
  'risk-management',
  'process-improvement',
  'business-acumen',
  'data-analysis',
  'experimentation',
  'user-research',
  'go-to-market',
  'system-design',
  'engineering-quality',
  'incident-response',
  'security',
  'machine-learning',
  'design-craft',
] as const;
export const skillIdSchema = z.enum(SKILL_IDS);
export type SkillId = z.infer<typeof skillIdSchema>;

/** From weakest to strongest. */
export const LEVELS = ['missing', 'needs_work', 'refresher', 'strong'] as const;
export const levelSchema = z.enum(LEVELS);
export type Level = z.infer<typeof levelSchema>;

export const UNITS = ['foundation', 'advanced'] as const;
export type Unit = (typeof UNITS)[number];

/** What the app shows of a skill. */
export const skillInfoSchema = z.object({
  id: skillIdSchema,
  name: prose(40),
  group: z.enum(['people', 'direction', 'craft']),
  description: prose(200),
  /** For a Missing skill: the kind of résumé line that would show it. */
  whatWouldShowIt: prose(240),
  /** What a learner can do after each unit. */
  outcomes: z.object({ foundation: prose(160), advanced: prose(160) }),
  selfRating: z.object({
    question: prose(160),
    anchors: z.object({
      missing: prose(160),
      needs_work: prose(160),
      refresher: prose(160),
      strong: prose(160),
    }),
  }),
});
export type SkillInfo = z.infer<typeof skillInfoSchema>;
