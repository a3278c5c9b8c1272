import type { ReactElement } from 'react';

import { Sheet } from '../../components/sheet';
import { SheetHeading } from '../../components/sheet-heading';
import { parsePurchaseCode } from '../../domain/purchase-code';
import { useActions } from '../../state/store-context';
import { useCloseModal } from '../routes';
import { SingleFieldForm } from '../single-field-form';

export function RestoreSheet(): ReactElement {
  const closeModal = useCloseModal();
  const { restorePurchase } = useActions();

  return (
    <Sheet onClose={closeModal}>
      <SheetHeading
        title="Restore your purchase"
        description="Enter the code you got after paying."
      />
      <SingleFieldForm
        label="Purchase code"
        inputProps={{ autoCapitalize: 'characters', placeholder: 'XXXX-XXXX-XXXX-XXXX' }}
        submitLabel="Restore"
        parseInput={parsePurchaseCode}
        onSubmit={restorePurchase}
        onSuccess={closeModal}
      />
    </Sheet>
  );
}
