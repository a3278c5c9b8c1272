import type { Result } from 'neverthrow';

import type { AppError } from '../../domain/error-messages';
import type { ActionContext } from '../action-context';
import { saveAppState } from '../persistence';

export interface ReviewActions {
  markReviewPromptShown: () => Result<void, AppError>;
}

export function createReviewActions(context: ActionContext): ReviewActions {
  return { markReviewPromptShown: () => saveAppState(context, { reviewPromptShown: true }) };
}
