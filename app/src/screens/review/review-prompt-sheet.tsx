import type { ReactElement } from 'react';

import { Button } from '../../components/button';
import { StarIcon } from '../../components/icons';
import { IllustratedMessage } from '../../components/illustrated-message';
import { Sheet } from '../../components/sheet';
import { useAppStore } from '../../state/store-context';
import { useCloseModal } from '../routes';

export function ReviewPromptSheet(): ReactElement {
  const closeModal = useCloseModal();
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
      <IllustratedMessage
        icon={StarIcon}
        tone="warning"
        title="Rate Swipe Remote"
        message="A quick review helps others find it. We only ask once."
      />
    </Sheet>
  );
}
