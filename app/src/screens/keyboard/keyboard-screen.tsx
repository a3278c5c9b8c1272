import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ModalHeader } from '../../components/headers';
import { KeyboardAvoider } from '../../components/keyboard-avoider';
import { Screen } from '../../components/screen';
import { spacing } from '../../components/theme';
import type { KeyCommand } from '../../domain/keys';
import { selectConnectionStatus } from '../../state/connection/selectors';
import { selectActivePlayer } from '../../state/players/selectors';
import { selectIsButtonMode } from '../../state/settings/selectors';
import { useSelector } from '../../state/store-context';
import { ConnectionBanner } from '../connection/connection-banner';
import { GestureSurface } from '../controls/gesture-surface';
import { NoPlayerState } from '../players/no-player-state';
import { useCloseModal } from '../routes';
import { EditingBar } from './editing-bar';
import { FieldCaptions } from './field-captions';
import { LiveTextField } from './live-text-field';
import { NavigationButtons } from './navigation-buttons';
import { useLiveText } from './use-live-text';

export function KeyboardScreen(): ReactElement {
  const closeModal = useCloseModal();
  const player = useSelector(selectActivePlayer);

  return (
    <KeyboardAvoider>
      <Screen hasBottomPadding>
        <ModalHeader
          title="Keyboard"
          subtitle={player && `Typing on ${player.name}`}
          onClose={closeModal}
        />
        {player ? <TextEditor key={player.id} playerId={player.id} /> : <NoPlayerState />}
      </Screen>
    </KeyboardAvoider>
  );
}

function TextEditor({ playerId }: { playerId: string }): ReactElement {
  const { text, hasFailed, synchronizer, changeText, sendCommand } = useLiveText(playerId);
  const status = useSelector(selectConnectionStatus);
  // A banner replaces the controls, because both do not fit above a small phone's keyboard.
  const hasBanner = status === 'offline' || status === 'needsPermission';

  // After a failure the player holds incomplete text, which Enter must not submit.
  function handleSubmit(): void {
    if (hasFailed) synchronizer.resendText();
    else sendCommand({ key: 'Enter', isRepeat: false });
  }

  return (
    <View style={styles.editor}>
      <LiveTextField
        text={text}
        hasFailed={hasFailed}
        onChangeText={changeText}
        onSubmit={handleSubmit}
      />
      {hasBanner ? (
        <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps="handled">
          <ConnectionBanner />
        </ScrollView>
      ) : (
        <>
          <FieldCaptions text={text} hasFailed={hasFailed} />
          <NavigationArea onCommand={sendCommand} />
        </>
      )}
      <EditingBar
        hasFailed={hasFailed}
        onClear={synchronizer.clearText}
        onDelete={synchronizer.deleteLastCharacter}
        onSubmit={handleSubmit}
      />
    </View>
  );
}

function NavigationArea({ onCommand }: { onCommand: (command: KeyCommand) => void }): ReactElement {
  const isButtonMode = useSelector(selectIsButtonMode);
  if (isButtonMode) return <NavigationButtons onCommand={onCommand} />;
  return <GestureSurface onCommand={onCommand} style={styles.surface} />;
}

const styles = StyleSheet.create({
  editor: { flex: 1, gap: spacing.sm, paddingTop: spacing.sm, paddingHorizontal: spacing.xl },
  surface: { flex: 1 },
});
