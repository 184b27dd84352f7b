import type { BoostersReply, RolesReply, SyllabusReply } from '@career/rules/api/replies';
import type { Lesson } from '@career/rules/content/lesson';
import { estimateLessonMinutes } from '@career/rules/content/minutes';
import type { LessonSummary } from '@career/rules/content/playable';
import { GENERAL_ROLE_ID } from '@career/rules/content/role';
import { SKILL_IDS, skillInfoSchema } from '@career/rules/content/skill';
import * as z from 'zod/mini';
import type { Api } from '../../core/http';
import { oncePer } from '../../core/memo';
import type { Services } from '../../services';
import { viewLearner } from '../learner/log';
import { boostersSince, sinceSchema } from './boosters';
import type { Catalog } from './catalog';

const summarise = oncePer((lesson: Lesson): LessonSummary => ({
  title: lesson.title,
  itemTypes: lesson.items.map((item) => item.type),
  minutes: {
    easier: estimateLessonMinutes(lesson, 'easier'),
    standard: estimateLessonMinutes(lesson, 'standard'),
    harder: estimateLessonMinutes(lesson, 'harder'),
  },
}));

const syllabusOf = oncePer(({ skills, lessons }: Catalog): SyllabusReply => ({
  // Parsing drops the evidence patterns.
  skills: SKILL_IDS.flatMap((id) => skills.get(id) ?? []).map((skill) =>
    skillInfoSchema.parse(skill),
  ),
  lessons: Object.fromEntries([...lessons].map(([id, lesson]) => [id, summarise(lesson)])),
}));

export function contentRoutes(app: Api, services: Services): void {
  const { content } = services;

  app.get(
    '/content/roles',
    { schema: { summary: 'The roles for the picker' } },
    async (): Promise<RolesReply> => ({
      roles: content
        .current()
        .roles.filter((role) => role.id !== GENERAL_ROLE_ID)
        .map(({ id, title, description, aliases }) => ({ id, title, description, aliases })),
    }),
  );

  app.get(
    '/content/syllabus',
    { schema: { summary: 'Every skill, and the title and length of every lesson' } },
    async (): Promise<SyllabusReply> => syllabusOf(content.current()),
  );

  app.get(
    '/content/boosters',
    {
      schema: {
        summary: "The boosters published by the learner's date",
        querystring: z.object({ since: z.optional(sinceSchema) }),
      },
    },
    async ({ user, query }): Promise<BoostersReply> => {
      const { today } = await viewLearner(services, user);
      return boostersSince(content.current(), today, query.since);
    },
  );
}
