import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { PlatformPressable } from '@react-navigation/elements';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconGlyph } from '../components/icon';
import { PointerIcon, Settings2Icon, TvMinimalIcon } from '../components/icons';
import { colors, controlStates, fonts, sizes, spacing } from '../components/theme';
import { PlayersScreen } from '../screens/players/players-screen';
import { RemoteScreen } from '../screens/remote/remote-screen';
import type { TabParamList } from '../screens/routes';
import { SettingsScreen } from '../screens/settings/settings-screen';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarAllowFontScaling: false,
        tabBarButton: (props) => (
          <PlatformPressable {...props} pressOpacity={controlStates.pressed.opacity} />
        ),
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarStyle: [styles.bar, { height: sizes.row + bottom }],
      }}
    >
      <Tab.Screen name="Remote" component={RemoteScreen} options={getTabOptions(PointerIcon)} />
      <Tab.Screen name="Players" component={PlayersScreen} options={getTabOptions(TvMinimalIcon)} />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={getTabOptions(Settings2Icon)}
      />
    </Tab.Navigator>
  );
}

function getTabOptions(icon: IconGlyph): BottomTabNavigationOptions {
  return {
    tabBarIcon: ({ focused }) => (
      <Icon glyph={icon} color={focused ? 'accent' : 'secondaryText'} size={22} />
    ),
  };
}

const styles = StyleSheet.create({
  bar: { paddingTop: spacing.xs, borderTopWidth: 0, elevation: 0 },
  label: { fontFamily: fonts.regular, fontSize: 11, lineHeight: 14 },
});
