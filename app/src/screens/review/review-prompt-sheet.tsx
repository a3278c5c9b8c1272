import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Button } from '../../components/button';
import { StarIcon } from '../../components/icons';
import { IllustratedMessage } from '../../components/illustrated-message';
import { Sheet } from '../../components/sheet';
import { useAppStore } from '../../state/store-context';
import { useCloseModal } from '../routes';

const MESSAGE_HEIGHT_RATIO = 0.36;

export function ReviewPromptSheet(): ReactElement {
  const closeModal = useCloseModal();
  const { height } = useWindowDimensions();
  const { systemUi, monitoring } = useAppStore().services;

  function handleWriteReview(): void {
    closeModal();
    systemUi.requestReview().catch(monitoring.reportError);
  }

  return (
    <Sheet
      onClose={closeModal}
      footer={
        <>
          <Button label="Write a review" onPress={handleWriteReview} />
          <Button label="No thanks" variant="text" onPress={closeModal} />
        </>
      }
    >
      <View style={{ minHeight: height * MESSAGE_HEIGHT_RATIO }}>
        <IllustratedMessage
          icon={StarIcon}
          tone="warning"
          title="Rate Swipe Remote"
          message={'A quick review helps others find it.\nWe only ask once.'}
        />
      </View>
    </Sheet>
  );
}
