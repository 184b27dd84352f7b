import type { LessonsReply } from '@career/rules/api/replies';
import { slug } from '@career/rules/content/fields';
import type { PlayableLesson } from '@career/rules/content/playable';
import { SKILL_IDS } from '@career/rules/content/skill';
import * as z from 'zod/mini';
import { ApiError } from '../../core/api-error';
import type { Api } from '../../core/http';
import type { Services } from '../../services';
import { requireAccess } from '../learner/gate';
import { viewLearner } from '../learner/log';
import { playableLessons, questionsFor } from './bundle';

export function libraryRoutes(app: Api, services: Services): void {
  app.get(
    '/library',
    {
      schema: {
        summary: 'The lessons that the learner has earned, their questions, and the starters',
        querystring: z.object({ only: z.optional(z.literal('questions')) }),
      },
    },
    async ({ user, query }): Promise<LessonsReply> => {
      const { lessons } = (await viewLearner(services, user)).learner;
      const owned = Object.keys(lessons).filter((id) => lessons[id]?.owned);
      const catalog = services.content.current();
      return {
        lessons: query.only ? [] : playableLessons(catalog, owned),
        questions: questionsFor(catalog, owned, SKILL_IDS),
      };
    },
  );

  app.get(
    '/library/lessons/:id',
    {
      schema: {
        summary: 'One lesson that the learner has earned or may go on with',
        params: z.object({ id: slug }),
      },
    },
    async ({ user, params }): Promise<PlayableLesson> => {
      const [lesson] = playableLessons(services.content.current(), [params.id]);
      if (!lesson) throw new ApiError(404, 'unknown_lesson', 'There is no such lesson.');
      const view = await viewLearner(services, user);
      requireAccess(view, { kind: 'lesson', lessonId: lesson.id, continuing: true });
      return lesson;
    },
  );
}
