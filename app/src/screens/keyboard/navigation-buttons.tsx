import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, controlStates, getCircleStyle, sizes } from '../../components/theme';
import type { KeyCommand, RemoteKey } from '../../domain/keys';
import { KeyButton } from '../controls/key-button';
import { SurfaceCard } from '../controls/surface-card';

const KEYS: RemoteKey[] = ['Left', 'Up', 'Select', 'Down', 'Right'];

interface NavigationButtonsProps {
  onCommand: (command: KeyCommand) => void;
}

/** Replaces the small gesture surface in button mode. One row fits above the system keyboard. */
export function NavigationButtons({ onCommand }: NavigationButtonsProps): ReactElement {
  return (
    <SurfaceCard>
      {() => (
        <View style={styles.row}>
          {KEYS.map((key) => (
            <KeyButton
              key={key}
              remoteKey={key}
              onCommand={onCommand}
              style={styles.button}
              pressedStyle={controlStates.pressed}
            />
          ))}
        </View>
      )}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly' },
  button: { ...getCircleStyle(sizes.touchTarget), backgroundColor: colors.floating },
});
