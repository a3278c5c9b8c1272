import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { outlinedSurface, radii, sizes, spacing } from '../../components/theme';
import type { RemoteKey } from '../../domain/keys';
import { useActions, useSelector } from '../../state/store-context';
import { KeyButton } from '../controls/key-button';

const PLAYBACK_KEYS: RemoteKey[] = ['Rev', 'Play', 'Fwd'];
const VOLUME_KEYS: RemoteKey[] = ['VolumeMute', 'VolumeDown', 'VolumeUp'];
const EMPHASIZED_KEYS: RemoteKey[] = ['Play', 'VolumeDown', 'VolumeUp'];

export function MediaBar({ hasVolumeControl }: { hasVolumeControl: boolean }): ReactElement | null {
  const showPlaybackButtons = useSelector((state) => state.appState.showPlaybackButtons);
  // A screen reader takes over the two-finger gestures, so it gets a button for each of them.
  const isScreenReaderOn = useSelector((state) => state.isScreenReaderOn);
  if (!showPlaybackButtons && !isScreenReaderOn) return null;

  return (
    <View style={styles.bar}>
      <KeyGroup keys={PLAYBACK_KEYS} />
      {(hasVolumeControl || isScreenReaderOn) && <KeyGroup keys={VOLUME_KEYS} />}
    </View>
  );
}

function KeyGroup({ keys }: { keys: RemoteKey[] }): ReactElement {
  const { sendCommand } = useActions();
  return (
    <View style={styles.group}>
      {keys.map((key) => (
        <KeyButton
          key={key}
          remoteKey={key}
          onCommand={sendCommand}
          iconColor={EMPHASIZED_KEYS.includes(key) ? 'text' : 'secondaryText'}
          style={styles.button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: spacing.sm },
  group: {
    ...outlinedSurface,
    flex: 1,
    flexDirection: 'row',
    height: sizes.row,
    borderRadius: radii.full,
  },
  button: { flex: 1, borderRadius: radii.full },
});
