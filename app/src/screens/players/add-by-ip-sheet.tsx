import type { ReactElement } from 'react';

import { parseIpAddress } from '../../domain/ip-address';
import { useActions } from '../../state/store-context';
import { FormSheet } from '../form-sheet';
import { useOpenTab } from '../routes';

export function AddByIpSheet(): ReactElement {
  const openRemoteTab = useOpenTab('Remote');
  const { addPlayerByIp } = useActions();

  return (
    <FormSheet
      title="Add by IP"
      description="On your TV: Settings › Network › About"
      label="IP address"
      inputProps={{ inputMode: 'decimal', placeholder: 'IP address' }}
      submitLabel="Add player"
      parseInput={parseIpAddress}
      onSubmit={addPlayerByIp}
      onSuccess={openRemoteTab}
    />
  );
}
