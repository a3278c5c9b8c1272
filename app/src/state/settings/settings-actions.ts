import type { Result } from 'neverthrow';

import type { Settings } from '../../domain/app-state';
import type { AppError } from '../../domain/error-messages';
import type { ActionContext } from '../action-context';
import { saveAppState } from '../persistence';

export interface SettingsActions {
  updateSettings: (changes: Partial<Settings>) => Result<void, AppError>;
  sendFeedback: () => Promise<void>;
}

export function createSettingsActions(context: ActionContext): SettingsActions {
  const { appInfo, systemUi } = context.services;

  async function sendFeedback(): Promise<void> {
    const subject = encodeURIComponent(`Swipe Remote ${appInfo.version} feedback`);
    const mailtoUrl = `mailto:${appInfo.feedbackEmail}?subject=${subject}`;
    const result = await systemUi.openMailComposer(mailtoUrl);
    if (result.isErr()) context.toaster.showError(result.error);
  }

  return { updateSettings: (changes) => saveAppState(context, changes), sendFeedback };
}
