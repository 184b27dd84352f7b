import type { RewriteReply, RoleplayReply } from '@career/rules/api/replies';
import { rewriteRequest, roleplayRequest } from '@career/rules/api/requests';
import { addressOf } from '@career/rules/content/ids';
import type { Item } from '@career/rules/content/item';
import { ApiError } from '../../core/api-error';
import type { Api } from '../../core/http';
import type { Services } from '../../services';
import type { User } from '../account/model';
import { findPublishedBooster } from '../content/boosters';
import { findItem } from '../content/catalog';
import { requireAccess } from '../learner/gate';
import { viewLearner } from '../learner/log';
import { findModelGrade, keepModelGrade, type WrittenAttempt } from './repository';

function requireText(text: string | undefined): void {
  if (!text?.trim()) throw new ApiError(400, 'empty_answer', 'Write something first.');
}

/** The item, if it is of this type and the learner may go on with its lesson or booster. */
async function openItem<Type extends 'rewrite' | 'roleplay'>(
  services: Services,
  user: User,
  itemId: string,
  type: Type,
): Promise<Extract<Item, { type: Type }>> {
  const catalog = services.content.current();
  const view = await viewLearner(services, user);
  const item = findItem(catalog, itemId)?.item;
  const { source, parentId = '' } = addressOf(itemId) ?? {};
  if (!item || (source === 'booster' && !findPublishedBooster(catalog, parentId, view.today))) {
    throw new ApiError(404, 'unknown_item', 'That exercise was not found.');
  }
  if (item.type !== type) throw new ApiError(400, 'wrong_item', `That exercise is not a ${type}.`);
  requireAccess(
    view,
    source === 'booster'
      ? { kind: 'booster', boosterId: parentId, continuing: true }
      : { kind: 'lesson', lessonId: parentId, continuing: true },
  );
  return item as Extract<Item, { type: Type }>;
}

export function coachRoutes(app: Api, services: Services): void {
  const { coach, clock } = services;
  const { db } = services.database;
  const config = { limit: 'coach' } as const;

  app.post(
    '/ai/rewrite',
    { schema: { summary: 'Grade a rewrite', body: rewriteRequest }, config },
    async ({ user, body: { attemptId, itemId, form, text } }): Promise<RewriteReply> => {
      requireText(text);
      const item = await openItem(services, user, itemId, 'rewrite');
      const attempt: WrittenAttempt = {
        attemptId,
        itemId,
        answer: { kind: 'rewrite', form, text },
      };
      let grade = await findModelGrade(db, user.id, attempt);
      if (!grade) {
        const graded = await coach.gradeRewrite(item, form, text);
        if (graded.coach !== 'model') return graded;
        grade = await keepModelGrade(
          db,
          user.id,
          attempt,
          { feedback: graded.feedback, reply: null },
          clock(),
        );
      }
      return { feedback: grade.feedback, coach: 'model' };
    },
  );

  app.post(
    '/ai/roleplay',
    {
      schema: {
        summary: "The counterpart's next line, and at the end the grade",
        body: roleplayRequest,
      },
      config,
    },
    async ({ user, body: { attemptId, itemId, form, turns, replies } }): Promise<RoleplayReply> => {
      requireText(turns.at(-1));
      const item = await openItem(services, user, itemId, 'roleplay');
      const attempt: WrittenAttempt = {
        attemptId,
        itemId,
        answer: { kind: 'roleplay', form, turns },
      };
      let grade = await findModelGrade(db, user.id, attempt);
      if (!grade) {
        const played = await coach.playRoleplay(item, form, { turns, replies });
        const { reply, feedback } = played;
        if (played.coach !== 'model' || !feedback) return played;
        grade = await keepModelGrade(db, user.id, attempt, { feedback, reply }, clock());
      }
      return { reply: grade.reply ?? '', feedback: grade.feedback, coach: 'model' };
    },
  );
}
