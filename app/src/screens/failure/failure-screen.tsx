import type { ReactElement } from 'react';

import { Button } from '../../components/button';
import { EmptyState } from '../../components/empty-state';
import { RefreshCwIcon, TriangleAlertIcon } from '../../components/icons';
import { Screen } from '../../components/screen';

const MESSAGES = {
  startup: {
    title: "Couldn't start the remote",
    message: "Your saved players and settings couldn't be opened. Nothing was deleted.",
  },
  render: {
    title: 'Something went wrong',
    message: "This screen couldn't be shown. Your players and settings are safe.",
  },
};

interface FailureScreenProps {
  stage: keyof typeof MESSAGES;
  onRetry: () => void;
}

export function FailureScreen({ stage, onRetry }: FailureScreenProps): ReactElement {
  return (
    <Screen hasBottomPadding>
      <EmptyState icon={TriangleAlertIcon} tone="danger" {...MESSAGES[stage]}>
        <Button label="Retry" icon={RefreshCwIcon} onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}
