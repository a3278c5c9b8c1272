import type { ReactElement } from 'react';

import { AppText } from '../../components/app-text';
import { AsyncButton } from '../../components/async-button';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { ClockIcon, RefreshCwIcon } from '../../components/icons';
import { ListRow } from '../../components/list-row';
import { useActions, useSelector } from '../../state/store-context';
import { RestoreButton } from './restore-button';
import { UnlockLayout } from './unlock-layout';

export function PendingView(): ReactElement {
  const { openCheckout, retryEntitlementCheck } = useActions();
  const paymentRef = useSelector((state) => state.entitlement.paymentRef);
  const isChecking = useSelector(({ purchase }) => purchase.isPolling && !purchase.hasCheckFailed);

  return (
    <UnlockLayout
      icon={ClockIcon}
      tone="warning"
      isPulsing={isChecking}
      title="Waiting for your payment"
      message="You can close this. The app unlocks by itself once the payment arrives."
      buttons={
        <>
          {isChecking ? (
            <Button label="Checking…" isBusy />
          ) : (
            <AsyncButton label="Retry check" icon={RefreshCwIcon} onPress={retryEntitlementCheck} />
          )}
          <AsyncButton label="Open checkout" variant="secondary" onPress={openCheckout} />
          <RestoreButton />
        </>
      }
    >
      <Card>
        <ListRow
          title="Your reference"
          titleColor="secondaryText"
          trailing={
            <AppText variant="label" selectable>
              {paymentRef}
            </AppText>
          }
        />
      </Card>
    </UnlockLayout>
  );
}
