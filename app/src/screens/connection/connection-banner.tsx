import type { ReactElement } from 'react';
import { Pressable, View, type ViewStyle } from 'react-native';

import { Banner } from '../../components/banner';
import { Icon } from '../../components/icon';
import { ChevronRightIcon, ShieldAlertIcon, WifiOffIcon } from '../../components/icons';
import { controlStates } from '../../components/theme';
import { CONTROL_REFUSED_MESSAGE, getErrorMessage } from '../../domain/error-messages';
import { selectConnectionStatus } from '../../state/connection/selectors';
import { useSelector } from '../../state/store-context';
import { useRootNavigation } from '../routes';

/** Shows what the user must fix before the active player can be controlled, if anything. */
export function ConnectionBanner({ style }: { style?: ViewStyle }): ReactElement | null {
  const navigation = useRootNavigation();
  const status = useSelector(selectConnectionStatus);
  if (status === 'offline') return <WifiBanner style={style} />;
  if (status !== 'needsPermission') return null;

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('PermissionHelp')}
      style={({ pressed }) => [style, pressed && controlStates.pressed]}
    >
      <Banner
        icon={ShieldAlertIcon}
        tone="warning"
        message={CONTROL_REFUSED_MESSAGE}
        trailing={<Icon glyph={ChevronRightIcon} color="warning" />}
      />
    </Pressable>
  );
}

export function WifiBanner({ style }: { style?: ViewStyle }): ReactElement {
  return (
    <View style={style}>
      <Banner icon={WifiOffIcon} tone="warning" message={getErrorMessage({ kind: 'no-wifi' })} />
    </View>
  );
}
