import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/app-text';
import { AsyncButton } from '../../components/async-button';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { ClockIcon, RefreshCwIcon } from '../../components/icons';
import { spacing } from '../../components/theme';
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
        <View style={styles.reference}>
          <AppText color="secondaryText">Your reference</AppText>
          <AppText variant="label" selectable>
            {paymentRef}
          </AppText>
        </View>
      </Card>
    </UnlockLayout>
  );
}

const styles = StyleSheet.create({
  reference: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    padding: spacing.lg,
  },
});
