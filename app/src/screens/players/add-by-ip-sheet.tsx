import type { ReactElement } from 'react';

import { Sheet } from '../../components/sheet';
import { SheetHeading } from '../../components/sheet-heading';
import { parseIpAddress } from '../../domain/ip-address';
import { useActions } from '../../state/store-context';
import { useCloseModal, useOpenTab } from '../routes';
import { SingleFieldForm } from '../single-field-form';

export function AddByIpSheet(): ReactElement {
  const closeModal = useCloseModal();
  const openRemoteTab = useOpenTab('Remote');
  const { addPlayerByIp } = useActions();

  return (
    <Sheet onClose={closeModal}>
      <SheetHeading title="Add by IP" description="On your TV: Settings › Network › About" />
      <SingleFieldForm
        label="IP address"
        inputProps={{ inputMode: 'decimal', placeholder: 'IP address' }}
        submitLabel="Add player"
        parseInput={parseIpAddress}
        onSubmit={addPlayerByIp}
        onSuccess={openRemoteTab}
      />
    </Sheet>
  );
}
