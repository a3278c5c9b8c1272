import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/app-text';
import { Button } from '../../components/button';
import { EmptyState } from '../../components/empty-state';
import { RadarIcon, ShieldAlertIcon } from '../../components/icons';
import {
  IllustratedMessage,
  type IllustratedMessageProps,
} from '../../components/illustrated-message';
import { spacing } from '../../components/theme';
import { type ScanOutcome, selectScanOutcome } from '../../state/players/selectors';
import { useAppStore, useSelector } from '../../state/store-context';
import { ScanProgress } from './scan-progress';

/** Leaves room for a small illustration. */
const DENIED_MESSAGE_HEIGHT_DP = 220;

const SCAN_PROMPT: IllustratedMessageProps = {
  icon: RadarIcon,
  title: 'Find your player',
  message: 'Turn on your TV, then scan for players on your Wi-Fi.',
};

const SCAN_MESSAGES: Record<ScanOutcome, IllustratedMessageProps> = {
  idle: SCAN_PROMPT,
  found: SCAN_PROMPT,
  scanning: {
    icon: RadarIcon,
    isPulsing: true,
    title: 'Looking for players',
    message: 'Each player on your Wi-Fi appears as soon as it answers.',
  },
  nothingFound: {
    icon: RadarIcon,
    title: 'Nothing here yet',
    message: 'No players found. Check that phone and TV share Wi-Fi',
  },
  permissionDenied: {
    icon: ShieldAlertIcon,
    tone: 'warning',
    title: 'Allow local network access',
    message: 'The app needs it to find your player and send it commands.',
  },
};

/** Fills the screen while there is no player to list. */
export function ScanEmptyState(): ReactElement {
  const outcome = useSelector(selectScanOutcome);
  return (
    <EmptyState {...SCAN_MESSAGES[outcome]}>
      <OpenSettingsButton outcome={outcome} />
    </EmptyState>
  );
}

/** Follows the lists of saved and found players. */
export function ScanFooter({ hasFoundPlayers }: { hasFoundPlayers: boolean }): ReactElement {
  const outcome = useSelector(selectScanOutcome);
  return (
    <View aria-live="polite" style={outcome !== 'idle' && styles.footer}>
      {outcome === 'scanning' && <ScanProgress />}
      {outcome === 'found' && !hasFoundPlayers && (
        <AppText variant="caption" isCentered>
          No new players found
        </AppText>
      )}
      {outcome === 'nothingFound' && (
        <AppText variant="caption" isCentered>
          {SCAN_MESSAGES.nothingFound.message}
        </AppText>
      )}
      {outcome === 'permissionDenied' && (
        <View style={styles.deniedMessage}>
          <IllustratedMessage {...SCAN_MESSAGES.permissionDenied} />
        </View>
      )}
      <OpenSettingsButton outcome={outcome} />
    </View>
  );
}

function OpenSettingsButton({ outcome }: { outcome: ScanOutcome }): ReactElement | null {
  const { systemUi } = useAppStore().services;
  const isDenied = outcome === 'permissionDenied';
  // iOS does not report a denial, so any empty scan may be one.
  const mayBeDenied = outcome === 'nothingFound' && Platform.OS === 'ios';
  if (!isDenied && !mayBeDenied) return null;

  return (
    <Button
      label="Open Settings"
      variant={isDenied ? 'primary' : 'text'}
      onPress={() => void systemUi.openAppSettings()}
    />
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', gap: spacing.md, paddingTop: spacing.xl },
  deniedMessage: { minHeight: DENIED_MESSAGE_HEIGHT_DP },
});
