import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/shallow';

import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { TabHeader } from '../../components/headers';
import { PlusIcon, RadarIcon } from '../../components/icons';
import { Screen } from '../../components/screen';
import { SectionTitle } from '../../components/section-title';
import { spacing } from '../../components/theme';
import { useIsLargeTextLayout } from '../../components/use-is-large-text-layout';
import { useScrollIntoView } from '../../components/use-scroll-into-view';
import type { DiscoveredPlayer, Player } from '../../domain/player';
import { selectHasLocalNetwork } from '../../state/connection/selectors';
import { selectFoundPlayers, selectScanOutcome } from '../../state/players/selectors';
import { useActions, useSelector } from '../../state/store-context';
import { WifiBanner } from '../connection/connection-banner';
import { useRootNavigation } from '../routes';
import { FoundPlayerRow } from './found-player-row';
import { SavedPlayerRow } from './saved-player-row';
import { ScanEmptyState, ScanFooter } from './scan-status';

export function PlayersScreen(): ReactElement {
  const hasLocalNetwork = useSelector(selectHasLocalNetwork);
  const savedPlayers = useSelector((state) => state.players);
  const foundPlayers = useSelector(useShallow(selectFoundPlayers));

  return (
    <Screen>
      <TabHeader title="Players" />
      {!hasLocalNetwork && <WifiBanner style={styles.banner} />}
      {savedPlayers.length + foundPlayers.length === 0 ? (
        <ScanEmptyState />
      ) : (
        <PlayerLists savedPlayers={savedPlayers} foundPlayers={foundPlayers} />
      )}
      <ActionBar isDisabled={!hasLocalNetwork} />
    </Screen>
  );
}

interface PlayerListsProps {
  savedPlayers: Player[];
  foundPlayers: DiscoveredPlayer[];
}

function PlayerLists({ savedPlayers, foundPlayers }: PlayerListsProps): ReactElement {
  // The saved players can fill the screen, and a scan's results are below them.
  const { scrollViewRef, handleTargetLayout } = useScrollIntoView();
  return (
    <ScrollView ref={scrollViewRef} contentContainerStyle={styles.lists}>
      {savedPlayers.length > 0 && (
        <>
          <SectionTitle title="Saved" />
          <Card>
            {savedPlayers.map((player) => (
              <SavedPlayerRow key={player.id} player={player} />
            ))}
          </Card>
        </>
      )}
      <View onLayout={handleTargetLayout}>
        {foundPlayers.length > 0 && (
          <>
            <SectionTitle title="Found" />
            <Card>
              {foundPlayers.map((player) => (
                <FoundPlayerRow key={player.deviceInfo.serial} player={player} />
              ))}
            </Card>
          </>
        )}
        <ScanFooter hasFoundPlayers={foundPlayers.length > 0} />
      </View>
    </ScrollView>
  );
}

function ActionBar({ isDisabled }: { isDisabled: boolean }): ReactElement {
  const navigation = useRootNavigation();
  const { startScan } = useActions();
  const outcome = useSelector(selectScanOutcome);
  const isLargeText = useIsLargeTextLayout();
  const isScanning = outcome === 'scanning';

  return (
    <View style={styles.actionBar}>
      <Button
        label={isScanning && !isLargeText ? 'Scanning…' : 'Scan'}
        icon={RadarIcon}
        variant={outcome === 'permissionDenied' ? 'secondary' : 'primary'}
        isBusy={isScanning}
        isDisabled={isDisabled}
        onPress={() => void startScan()}
        style={styles.action}
      />
      <Button
        label="Add by IP"
        icon={PlusIcon}
        variant="secondary"
        isDisabled={isDisabled}
        onPress={() => navigation.navigate('AddByIp')}
        style={styles.action}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.xl },
  lists: { paddingHorizontal: spacing.xl, paddingBottom: spacing.md },
  actionBar: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
  },
  action: { flex: 1, paddingHorizontal: spacing.xs },
});
