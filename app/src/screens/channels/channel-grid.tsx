import { type ReactElement, useState } from 'react';
import { RefreshControl, SectionList, StyleSheet } from 'react-native';

import { useBottomPadding } from '../../components/screen';
import { SectionTitle } from '../../components/section-title';
import { colors, spacing } from '../../components/theme';
import type { Channel } from '../../domain/channel';
import { getBaseUrl, type Player } from '../../domain/player';
import { useActions } from '../../state/store-context';
import { useOpenTab } from '../routes';
import type { ChannelSection } from './channel-sections';
import { ChannelTile } from './channel-tile';
import { GridRow } from './grid-row';

interface ChannelGridProps {
  player: Player;
  sections: ChannelSection[];
  runningChannelId: string | null;
}

export function ChannelGrid({
  player,
  sections,
  runningChannelId,
}: ChannelGridProps): ReactElement {
  const openRemoteTab = useOpenTab('Remote');
  const { launchChannel, refreshChannels } = useActions();
  const paddingBottom = useBottomPadding();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const [launchingChannelId, setLaunchingChannelId] = useState<string | null>(null);

  async function handleRefresh(): Promise<void> {
    setIsRefreshing(true);
    await refreshChannels(player.id);
    setIsRefreshing(false);
  }

  async function handleLaunch(channel: Channel): Promise<void> {
    if (launchingChannelId !== null) return;
    setLaunchingChannelId(channel.channelId);
    const result = await launchChannel(channel);
    setLaunchingChannelId(null);
    if (result.isOk()) openRemoteTab();
  }

  function renderTile(channel: Channel | undefined): ReactElement | null {
    if (!channel) return null;
    return (
      <ChannelTile
        key={channel.channelId}
        channel={channel}
        baseUrl={getBaseUrl(player)}
        isRunning={channel.channelId === runningChannelId}
        isLaunching={channel.channelId === launchingChannelId}
        onPress={() => void handleLaunch(channel)}
      />
    );
  }

  return (
    <SectionList
      aria-label="Channel list"
      sections={sections}
      renderItem={({ item: row }) => <GridRow renderCell={(index) => renderTile(row[index])} />}
      renderSectionHeader={({ section: { title } }) =>
        title ? <SectionTitle title={title} /> : null
      }
      stickySectionHeadersEnabled={false}
      // Each mounted tile requests its icon from the player, so few are kept off screen.
      windowSize={5}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={() => void handleRefresh()}
          tintColor={colors.accent}
          colors={[colors.accent]}
          progressBackgroundColor={colors.raised}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.xl },
});
