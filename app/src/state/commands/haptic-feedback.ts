import type { AppError } from '../../domain/error-messages';
import type { HapticEvent } from '../../domain/services';
import type { ActionContext } from '../action-context';

export function playHaptic({ services, getState }: ActionContext, event: HapticEvent): void {
  if (getState().appState.hapticsOn) services.playHaptic(event);
}

/** Reports `error` by touch as well, since the user is looking at the TV. */
export function notifyFailure(context: ActionContext, error: AppError): void {
  playHaptic(context, 'failure');
  context.toaster.showError(error);
}
