import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useCallback } from 'react';

export type TabParamList = {
  Remote: undefined;
  Players: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList>;
  Keyboard: undefined;
  Channels: undefined;
  Unlock: undefined;
  GestureGuide: undefined;
  AddByIp: undefined;
  PlayerOptions: { playerId: string };
  SwitchPlayer: undefined;
  PermissionHelp: undefined;
  Restore: undefined;
  ReviewPrompt: undefined;
};

export function useRootNavigation(): NativeStackNavigationProp<RootStackParamList> {
  return useNavigation<NativeStackNavigationProp<RootStackParamList>>();
}

/**
 * Returns a function that closes the calling modal. It does nothing once the modal has closed, so
 * a double tap or a late response cannot also leave the screen underneath.
 */
export function useCloseModal(): () => void {
  const navigation = useRootNavigation();
  return useCallback(() => {
    if (navigation.isFocused()) navigation.goBack();
  }, [navigation]);
}

/** Returns a function that closes every modal and shows `tab`, if the caller is still in front. */
export function useOpenTab(tab: keyof TabParamList): () => void {
  const navigation = useRootNavigation();
  return useCallback(() => {
    if (navigation.isFocused()) navigation.navigate('Tabs', { screen: tab }, { pop: true });
  }, [navigation, tab]);
}
