import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';

import { colors } from '../components/theme';
import { ToastHost } from '../components/toast-host';
import { ChannelsScreen } from '../screens/channels/channels-screen';
import { PermissionHelpSheet } from '../screens/connection/permission-help-sheet';
import { KeyboardScreen } from '../screens/keyboard/keyboard-screen';
import { AddByIpSheet } from '../screens/players/add-by-ip-sheet';
import { PlayerOptionsSheet } from '../screens/players/player-options-sheet';
import { SwitchPlayerSheet } from '../screens/players/switch-player-sheet';
import { ReviewPromptSheet } from '../screens/review/review-prompt-sheet';
import type { RootStackParamList } from '../screens/routes';
import { GestureGuideScreen } from '../screens/settings/gesture-guide-screen';
import { RestoreSheet } from '../screens/unlock/restore-sheet';
import { UnlockScreen } from '../screens/unlock/unlock-screen';
import { selectIsUnlocked } from '../state/purchase/selectors';
import { useSelector } from '../state/store-context';
import { TabNavigator } from './tab-navigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

const THEME: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accent,
    background: colors.background,
    card: colors.background,
  },
};

// A full-screen modal has no swipe-to-dismiss, which would take a gesture surface's Down swipe.
const MODAL_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'fullScreenModal',
  animation: 'slide_from_bottom',
};

const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'fade',
};

export function RootNavigator(): ReactElement {
  const isUnlocked = useSelector(selectIsUnlocked);
  return (
    <NavigationContainer theme={THEME}>
      <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={renderWithToastHost}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Group screenOptions={MODAL_OPTIONS}>
          {isUnlocked && <Stack.Screen name="Keyboard" component={KeyboardScreen} />}
          {isUnlocked && <Stack.Screen name="Channels" component={ChannelsScreen} />}
          <Stack.Screen name="Unlock" component={UnlockScreen} />
          <Stack.Screen name="GestureGuide" component={GestureGuideScreen} />
        </Stack.Group>
        <Stack.Group screenOptions={SHEET_OPTIONS}>
          <Stack.Screen name="AddByIp" component={AddByIpSheet} />
          <Stack.Screen name="PlayerOptions" component={PlayerOptionsSheet} />
          <Stack.Screen name="SwitchPlayer" component={SwitchPlayerSheet} />
          <Stack.Screen name="PermissionHelp" component={PermissionHelpSheet} />
          <Stack.Screen name="Restore" component={RestoreSheet} />
          <Stack.Screen name="ReviewPrompt" component={ReviewPromptSheet} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}

/** Each route has its own host, because a native modal is drawn over a toast at the root. */
function renderWithToastHost({
  children,
  route,
}: {
  children: ReactNode;
  route: { name: string };
}): ReactElement {
  return (
    <>
      {children}
      {/* These two have a text field below the header. */}
      <ToastHost isOverTitle={route.name === 'Keyboard' || route.name === 'Channels'} />
    </>
  );
}
