import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/app-text';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { CheckIcon, CopyIcon, ShareIcon } from '../../components/icons';
import { sizes, spacing } from '../../components/theme';
import { useAppStore, useSelector } from '../../state/store-context';
import { useAnnouncement } from '../use-announcement';
import { UnlockLayout } from './unlock-layout';

const TITLE = 'Full version unlocked';

export function UnlockedView({ onDone }: { onDone: () => void }): ReactElement {
  const purchaseCode = useSelector((state) => state.entitlement.purchaseCode);
  useAnnouncement(TITLE);

  return (
    <UnlockLayout
      icon={CheckIcon}
      tone="success"
      title={TITLE}
      message="Keyboard and Channels are ready. Keep this code for your next phone."
      buttons={<Button label="Done" onPress={onDone} />}
    >
      {purchaseCode !== null && <PurchaseCodeCard purchaseCode={purchaseCode} />}
    </UnlockLayout>
  );
}

function PurchaseCodeCard({ purchaseCode }: { purchaseCode: string }): ReactElement {
  const { actions, services } = useAppStore();

  async function handleCopy(): Promise<void> {
    await services.systemUi.copyText(purchaseCode);
    actions.showInfo('Code copied');
  }

  function handleShare(): void {
    void services.systemUi.shareText(purchaseCode);
  }

  return (
    <Card>
      <View style={styles.content}>
        <AppText variant="caption">Purchase code</AppText>
        <AppText variant="heading" selectable isCentered style={styles.code}>
          {purchaseCode}
        </AppText>
        <View style={styles.buttons}>
          <Button
            label="Copy"
            icon={CopyIcon}
            variant="secondary"
            onPress={() => void handleCopy()}
            style={styles.button}
          />
          <Button
            label="Share"
            icon={ShareIcon}
            variant="secondary"
            onPress={handleShare}
            style={styles.button}
          />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: {
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.lg,
    paddingHorizontal: spacing.sm,
  },
  code: { fontSize: 18, letterSpacing: 0 },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { minHeight: sizes.touchTarget },
});
