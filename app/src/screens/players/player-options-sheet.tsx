import type { RouteProp } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { Icon } from '../../components/icon';
import { PencilIcon, TrashIcon } from '../../components/icons';
import { ListRow, PressableRow } from '../../components/list-row';
import { Sheet } from '../../components/sheet';
import { SheetHeading } from '../../components/sheet-heading';
import { colors } from '../../components/theme';
import type { Player } from '../../domain/player';
import { parsePlayerName } from '../../domain/player-name';
import { selectPlayer } from '../../state/players/selectors';
import { useActions, useSelector } from '../../state/store-context';
import { FormSheet } from '../form-sheet';
import { type RootStackParamList, useCloseModal } from '../routes';
import { PlayerSummary } from './player-summary';

type Step = 'menu' | 'rename' | 'delete';

interface PlayerOptionsSheetProps {
  route: RouteProp<RootStackParamList, 'PlayerOptions'>;
}

export function PlayerOptionsSheet({ route }: PlayerOptionsSheetProps): ReactElement | null {
  const closeModal = useCloseModal();
  const player = useSelector((state) => selectPlayer(state, route.params.playerId));
  const [step, setStep] = useState<Step>('menu');
  if (!player) return null;
  if (step === 'rename') return <RenameForm player={player} onDone={closeModal} />;
  if (step === 'delete') return <DeleteConfirmation player={player} onDone={closeModal} />;

  return (
    <Sheet onClose={closeModal}>
      <Menu player={player} onSelect={setStep} />
    </Sheet>
  );
}

function Menu({
  player,
  onSelect,
}: {
  player: Player;
  onSelect: (step: Step) => void;
}): ReactElement {
  return (
    <>
      <PlayerSummary title={player.name} hardware={player} ip={player.ip} style={styles.summary} />
      <Card style={styles.menu}>
        <PressableRow onPress={() => onSelect('rename')}>
          <ListRow title="Rename" leading={<Icon glyph={PencilIcon} color="secondaryText" />} />
        </PressableRow>
        <PressableRow onPress={() => onSelect('delete')}>
          <ListRow
            title="Delete"
            titleColor="danger"
            leading={<Icon glyph={TrashIcon} color="danger" />}
          />
        </PressableRow>
      </Card>
    </>
  );
}

interface StepProps {
  player: Player;
  onDone: () => void;
}

function RenameForm({ player, onDone }: StepProps): ReactElement {
  const { renamePlayer } = useActions();
  return (
    <FormSheet
      title="Rename player"
      description="Only this phone uses the name."
      label="Player name"
      initialValue={player.name}
      inputProps={{
        autoCapitalize: 'words',
        placeholder: 'Player name',
        selectTextOnFocus: true,
      }}
      submitLabel="Save"
      parseInput={parsePlayerName}
      onSubmit={(name) => renamePlayer(player, name)}
      onSuccess={onDone}
    />
  );
}

function DeleteConfirmation({ player, onDone }: StepProps): ReactElement {
  const { removePlayer } = useActions();

  function handleDelete(): void {
    if (removePlayer(player.id).isOk()) onDone();
  }

  return (
    <Sheet
      onClose={onDone}
      footer={
        <>
          <Button label="Delete player" variant="danger" onPress={handleDelete} />
          <Button label="Cancel" variant="secondary" onPress={onDone} />
        </>
      }
    >
      <SheetHeading
        title={`Delete ${player.name}?`}
        description={'It is removed from this phone only.\nScan to add it again.'}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: 0, paddingVertical: 0 },
  menu: { backgroundColor: colors.raised },
});
