import type { ReactElement } from 'react';

import { parsePurchaseCode } from '../../domain/purchase-code';
import { useActions } from '../../state/store-context';
import { FormSheet } from '../form-sheet';
import { useCloseModal } from '../routes';

export function RestoreSheet(): ReactElement {
  const closeModal = useCloseModal();
  const { restorePurchase } = useActions();

  return (
    <FormSheet
      title="Restore your purchase"
      description="Enter the code you got after paying."
      label="Purchase code"
      inputProps={{ autoCapitalize: 'characters', placeholder: 'XXXX-XXXX-XXXX-XXXX' }}
      submitLabel="Restore"
      parseInput={parsePurchaseCode}
      onSubmit={restorePurchase}
      onSuccess={closeModal}
    />
  );
}
