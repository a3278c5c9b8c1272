import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/button';
import { EmptyState } from '../../components/empty-state';
import { Icon } from '../../components/icon';
import { IconButton } from '../../components/icon-button';
import { SearchIcon, XIcon } from '../../components/icons';
import { TextField } from '../../components/text-field';
import { sizes, spacing } from '../../components/theme';
import type { Player } from '../../domain/player';
import type { ChannelList } from '../../state/store-state';
import { ConnectionBanner } from '../connection/connection-banner';
import { ChannelGrid } from './channel-grid';
import { ChannelGridSkeleton } from './channel-grid-skeleton';
import { getChannelSections } from './channel-sections';

/** The search field above the grid, or above its skeleton while `list` is still empty. */
export function ChannelBrowser({
  player,
  list,
}: {
  player: Player;
  list: ChannelList;
}): ReactElement {
  const [query, setQuery] = useState('');
  const sections = useMemo(() => getChannelSections(list.channels, query), [list.channels, query]);

  function renderResults(): ReactElement {
    if (list.channels.length === 0) return <ChannelGridSkeleton />;
    if (sections.length > 0) {
      return (
        <ChannelGrid player={player} sections={sections} runningChannelId={list.runningChannelId} />
      );
    }
    return (
      <EmptyState
        icon={SearchIcon}
        title="No matching channels"
        message="Try another part of the name."
      >
        <Button label="Show all channels" onPress={() => setQuery('')} />
      </EmptyState>
    );
  }

  return (
    <>
      <ConnectionBanner style={styles.banner} />
      <View style={styles.search}>
        <TextField
          label="Search channels"
          placeholder="Search channels"
          enterKeyHint="search"
          value={query}
          onChangeText={setQuery}
          style={styles.searchInput}
          leading={<Icon glyph={SearchIcon} color="secondaryText" size={18} />}
          trailing={
            query !== '' && (
              <IconButton
                icon={XIcon}
                label="Clear search"
                variant="plain"
                onPress={() => setQuery('')}
              />
            )
          }
        />
      </View>
      {renderResults()}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.xl },
  search: { paddingHorizontal: spacing.xl, paddingVertical: spacing.sm },
  searchInput: { minHeight: sizes.touchTarget, fontSize: 16 },
});
