import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '../../components/app-text';
import { Card } from '../../components/card';
import { TabHeader } from '../../components/headers';
import { Icon, type IconGlyph } from '../../components/icon';
import { IconTile } from '../../components/icon-tile';
import {
  BadgeCheckIcon,
  ChevronRightIcon,
  CircleDotIcon,
  ClockIcon,
  HandIcon,
  MailIcon,
  MoveIcon,
  PlayIcon,
  SparklesIcon,
  SunIcon,
  VibrateIcon,
} from '../../components/icons';
import { ListRow, type ListRowProps, PressableRow } from '../../components/list-row';
import { Screen } from '../../components/screen';
import { spacing } from '../../components/theme';
import type { EntitlementStatus } from '../../domain/entitlement';
import { useAppStore, useSelector } from '../../state/store-context';
import { useRootNavigation } from '../routes';
import { RepeatSpeedRow } from './repeat-speed-row';
import { SettingSwitch } from './setting-switch';

const FULL_VERSION_SUMMARIES: Record<EntitlementStatus, { icon: IconGlyph; detail: string }> = {
  locked: { icon: SparklesIcon, detail: 'Unlock Keyboard and Channels' },
  pending: { icon: ClockIcon, detail: 'Payment pending' },
  unlocked: { icon: BadgeCheckIcon, detail: 'Unlocked · view your purchase code' },
};

export function SettingsScreen(): ReactElement {
  const navigation = useRootNavigation();
  const { actions, services } = useAppStore();
  const fullVersion = useSelector((state) => FULL_VERSION_SUMMARIES[state.entitlement.status]);

  return (
    <Screen>
      <TabHeader title="Settings" />
      <ScrollView contentContainerStyle={styles.content}>
        <Card>
          <SettingSwitch setting="hapticsOn" label="Haptics" icon={VibrateIcon} />
          <RepeatSpeedRow />
          <SettingSwitch setting="showArrows" label="Show guide arrows" icon={MoveIcon} />
          <SettingSwitch
            setting="showPlaybackButtons"
            label="Show playback buttons"
            icon={PlayIcon}
            isRequiredByScreenReader
          />
          <SettingSwitch
            setting="buttonModeOn"
            label="Buttons instead of swipes"
            icon={CircleDotIcon}
            isRequiredByScreenReader
          />
          <SettingSwitch setting="keepScreenOn" label="Keep screen on" icon={SunIcon} />
        </Card>
        <Card>
          <LinkRow
            title="Full version"
            details={[fullVersion.detail]}
            leading={<IconTile icon={fullVersion.icon} />}
            onPress={() => navigation.navigate('Unlock')}
          />
        </Card>
        <Card>
          <LinkRow
            title="Gesture guide"
            leading={<Icon glyph={HandIcon} color="secondaryText" />}
            onPress={() => navigation.navigate('GestureGuide')}
          />
          <LinkRow
            title="Send feedback"
            leading={<Icon glyph={MailIcon} color="secondaryText" />}
            onPress={() => void actions.sendFeedback()}
          />
        </Card>
        <AppText variant="caption" isCentered>
          {`Swipe Remote ${services.appInfo.version}`}
        </AppText>
      </ScrollView>
    </Screen>
  );
}

function LinkRow({ onPress, ...rowProps }: ListRowProps & { onPress: () => void }): ReactElement {
  return (
    <PressableRow onPress={onPress}>
      <ListRow {...rowProps} trailing={<Icon glyph={ChevronRightIcon} color="guide" />} />
    </PressableRow>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingVertical: spacing.sm },
});
