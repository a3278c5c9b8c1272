import { Fragment, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { ModalHeader } from '../../components/headers';
import { IconTile } from '../../components/icon-tile';
import {
  CircleDotIcon,
  MoveHorizontalIcon,
  MoveIcon,
  MoveVerticalIcon,
  PlayIcon,
  TimerIcon,
} from '../../components/icons';
import { ListRow } from '../../components/list-row';
import { Screen } from '../../components/screen';
import { SectionTitle } from '../../components/section-title';
import { spacing } from '../../components/theme';
import { useCloseModal } from '../routes';

const SECTIONS = [
  {
    title: 'One finger',
    gestures: [
      { icon: CircleDotIcon, name: 'Tap', effect: 'OK' },
      { icon: MoveIcon, name: 'Swipe', effect: 'Move. Keep holding to repeat' },
      {
        icon: TimerIcon,
        name: 'Hold, then swipe',
        effect: '← Back   → Info\n↓ Home   ↑ Replay',
      },
    ],
  },
  {
    title: 'Two fingers',
    gestures: [
      { icon: PlayIcon, name: 'Tap', effect: 'Play or pause' },
      { icon: MoveHorizontalIcon, name: 'Swipe left or right', effect: 'Rewind or fast-forward' },
      {
        icon: MoveVerticalIcon,
        name: 'Swipe up or down',
        effect: 'Volume. Keep holding to repeat',
      },
    ],
  },
];

export function GestureGuideScreen(): ReactElement {
  const closeModal = useCloseModal();
  return (
    <Screen hasBottomPadding>
      <ModalHeader
        title="Gesture guide"
        subtitle="Touch anywhere, eyes on the TV"
        onClose={closeModal}
      />
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {SECTIONS.map(({ title, gestures }) => (
          <Fragment key={title}>
            <SectionTitle title={title} />
            <Card>
              {gestures.map(({ icon, name, effect }) => (
                <ListRow
                  key={name}
                  title={name}
                  details={[effect]}
                  leading={<IconTile icon={icon} />}
                />
              ))}
            </Card>
          </Fragment>
        ))}
      </ScrollView>
      <Button label="Got it" onPress={closeModal} style={styles.button} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.xl },
  button: { marginTop: spacing.md, marginHorizontal: spacing.xl },
});
