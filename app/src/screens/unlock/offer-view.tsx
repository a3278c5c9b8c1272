import type { ReactElement } from 'react';

import { AsyncButton } from '../../components/async-button';
import { Card } from '../../components/card';
import { IconTile } from '../../components/icon-tile';
import { KeyboardIcon, LayoutGridIcon, SparklesIcon } from '../../components/icons';
import { ListRow } from '../../components/list-row';
import { getErrorMessage } from '../../domain/error-messages';
import { useActions, useSelector } from '../../state/store-context';
import { useAnnouncement } from '../use-announcement';
import { RestoreButton } from './restore-button';
import { UnlockLayout } from './unlock-layout';

/** The idle state, and the failed state with its reason. */
export function OfferView(): ReactElement {
  const { buyFullVersion } = useActions();
  const { formattedPrice, error } = useSelector((state) => state.purchase);
  const errorMessage = error ? getErrorMessage(error) : undefined;
  useAnnouncement(errorMessage);

  return (
    <UnlockLayout
      icon={SparklesIcon}
      title="Get the full version"
      titleVariant="title"
      message={`${formattedPrice ?? 'Pay'} once.\nNo subscription, no account.`}
      errorMessage={errorMessage}
      buttons={
        <>
          <AsyncButton label="Buy" onPress={buyFullVersion} />
          <RestoreButton />
        </>
      }
    >
      <Card>
        <ListRow
          title="Keyboard"
          details={['Type searches and sign-ins']}
          leading={<IconTile icon={KeyboardIcon} />}
        />
        <ListRow
          title="Channels"
          details={['Open any channel in one tap']}
          leading={<IconTile icon={LayoutGridIcon} />}
        />
      </Card>
    </UnlockLayout>
  );
}
