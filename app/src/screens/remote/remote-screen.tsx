import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TabHeader } from '../../components/headers';
import { Screen } from '../../components/screen';
import { spacing } from '../../components/theme';
import { selectActivePlayer } from '../../state/players/selectors';
import { selectHasSentCommand } from '../../state/review/selectors';
import { selectIsButtonMode } from '../../state/settings/selectors';
import { useActions, useSelector } from '../../state/store-context';
import { ConnectionBanner } from '../connection/connection-banner';
import { ButtonPad } from '../controls/button-pad';
import { GestureSurface } from '../controls/gesture-surface';
import { SurfaceCard } from '../controls/surface-card';
import { NoPlayerState } from '../players/no-player-state';
import { useReviewPrompt } from '../review/use-review-prompt';
import { FeatureBar } from './feature-bar';
import { MediaBar } from './media-bar';
import { RemoteHeader } from './remote-header';
import { useExitConfirmation } from './use-exit-confirmation';
import { useKeepScreenOn } from './use-keep-screen-on';
import { useStatusPolling } from './use-status-polling';

export function RemoteScreen(): ReactElement {
  const player = useSelector(selectActivePlayer);
  const touchObservers = useReviewPrompt();
  useStatusPolling();
  useKeepScreenOn();
  useExitConfirmation();

  return (
    <Screen>
      <View style={styles.content} {...touchObservers}>
        {player ? <RemoteHeader player={player} /> : <TabHeader title="Remote" />}
        <ConnectionBanner style={styles.banner} />
        {player ? (
          <PlayerControls hasVolumeControl={player.hasVolumeControl} />
        ) : (
          <View style={styles.controls}>
            <SurfaceCard>{() => <NoPlayerState />}</SurfaceCard>
            <FeatureBar />
          </View>
        )}
      </View>
    </Screen>
  );
}

function PlayerControls({ hasVolumeControl }: { hasVolumeControl: boolean }): ReactElement {
  const { sendCommand } = useActions();
  const isButtonMode = useSelector(selectIsButtonMode);
  const hasSentCommand = useSelector(selectHasSentCommand);

  if (isButtonMode) {
    return (
      <View style={styles.controls}>
        <ButtonPad />
        <MediaBar hasVolumeControl={hasVolumeControl} />
        <FeatureBar />
      </View>
    );
  }
  return (
    <GestureSurface
      onCommand={sendCommand}
      hint={hasSentCommand ? undefined : 'Swipe to move · tap for OK · hold\u00a0for\u00a0more'}
      overlayHint="Swipe to choose · lift to cancel"
      style={styles.controls}
    >
      <MediaBar hasVolumeControl={hasVolumeControl} />
      <FeatureBar />
    </GestureSurface>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  banner: { marginHorizontal: spacing.md, marginBottom: spacing.sm },
  controls: { flex: 1, gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.xs },
});
