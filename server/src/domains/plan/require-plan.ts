import { hasPlan, type Learner, type PlannedLearner } from '@career/rules/learner/state';
import { ApiError } from '../../core/api-error';

export function requirePlan(learner: Learner): PlannedLearner {
  if (hasPlan(learner)) return learner;
  throw new ApiError(409, 'no_plan', 'You have no plan yet. Build one from your gap report.');
}
