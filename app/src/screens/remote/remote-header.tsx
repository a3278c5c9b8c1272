import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/app-text';
import { HeaderBar } from '../../components/headers';
import { Icon } from '../../components/icon';
import { IconButton } from '../../components/icon-button';
import { ChevronDownIcon, PowerIcon } from '../../components/icons';
import {
  colors,
  controlStates,
  getCircleStyle,
  maxFontScales,
  spacing,
} from '../../components/theme';
import type { Player } from '../../domain/player';
import {
  CONNECTION_STATUS_LABELS,
  type ConnectionStatus,
  selectConnectionStatus,
} from '../../state/connection/selectors';
import { useActions, useSelector } from '../../state/store-context';
import { useRootNavigation } from '../routes';

const DOT_COLORS: Record<ConnectionStatus, string> = {
  connected: colors.success,
  standby: colors.success,
  needsPermission: colors.warning,
  unreachable: colors.danger,
  waking: colors.guide,
  unknown: colors.guide,
  offline: colors.guide,
};

export function RemoteHeader({ player }: { player: Player }): ReactElement {
  const navigation = useRootNavigation();
  const { togglePower } = useActions();
  const status = useSelector(selectConnectionStatus);
  const statusLabel = CONNECTION_STATUS_LABELS[status];

  return (
    <HeaderBar>
      <Pressable
        role="button"
        aria-label={`${player.name}, ${statusLabel}`}
        accessibilityHint="Switches player"
        onPress={() => navigation.navigate('SwitchPlayer')}
        style={({ pressed }) => [styles.shrinking, pressed && controlStates.pressed]}
      >
        <View style={styles.line}>
          <AppText variant="heading" numberOfLines={1} style={styles.shrinking}>
            {player.name}
          </AppText>
          <Icon glyph={ChevronDownIcon} color="secondaryText" size={18} />
        </View>
        <View style={styles.line}>
          <View
            testID="connection-dot"
            style={[styles.dot, { backgroundColor: DOT_COLORS[status] }]}
          />
          <AppText variant="caption" maxFontSizeMultiplier={maxFontScales.fixed}>
            {statusLabel}
          </AppText>
        </View>
      </Pressable>
      {player.hasPowerControl && (
        <IconButton
          icon={PowerIcon}
          label="Power"
          isBusy={status === 'waking'}
          isDisabled={status === 'offline'}
          onPress={() => void togglePower()}
        />
      )}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  shrinking: { flexShrink: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  dot: getCircleStyle(8),
});
