import type { ReactElement } from 'react';

import { AsyncButton } from '../../components/async-button';
import { EmptyState } from '../../components/empty-state';
import { LayoutGridIcon, RefreshCwIcon, ShieldAlertIcon } from '../../components/icons';
import { useBottomPadding } from '../../components/screen';
import { spacing } from '../../components/theme';
import { type AppError, getErrorMessage } from '../../domain/error-messages';
import type { Player } from '../../domain/player';
import { useActions } from '../../state/store-context';
import {
  PERMISSION_DESCRIPTION,
  PERMISSION_TITLE,
  PermissionSteps,
} from '../connection/permission-steps';

interface ChannelsEmptyStateProps {
  player: Player;
  /** Null if the player returned an empty list. */
  error: AppError | null;
}

export function ChannelsEmptyState({ player, error }: ChannelsEmptyStateProps): ReactElement {
  const { checkStatus, recheckPermission, refreshChannels } = useActions();
  const marginBottom = useBottomPadding();

  async function handleRetry(): Promise<void> {
    await Promise.all([refreshChannels(player.id), checkStatus()]);
  }

  const retryButton = <AsyncButton label="Retry" icon={RefreshCwIcon} onPress={handleRetry} />;

  if (!error) {
    return (
      <EmptyState
        icon={LayoutGridIcon}
        title="No channels returned"
        message={`Add a channel on ${player.name}, then try again.`}
      >
        {retryButton}
      </EmptyState>
    );
  }
  if (error.kind === 'refused') {
    return (
      <>
        <EmptyState
          icon={ShieldAlertIcon}
          tone="warning"
          title={PERMISSION_TITLE}
          message={PERMISSION_DESCRIPTION}
        >
          <PermissionSteps />
        </EmptyState>
        <AsyncButton
          label="Check again"
          onPress={recheckPermission}
          style={{ marginBottom, marginTop: spacing.md, marginHorizontal: spacing.xl }}
        />
      </>
    );
  }

  const cause =
    error.kind === 'no-wifi'
      ? getErrorMessage(error)
      : `Check that ${player.name} is on and shares your Wi-Fi.`;
  return (
    <EmptyState icon={LayoutGridIcon} tone="danger" title="Couldn't load channels" message={cause}>
      {retryButton}
    </EmptyState>
  );
}
