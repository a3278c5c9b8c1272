import type { ReactElement } from 'react';

import { AsyncButton } from '../../components/async-button';
import { Sheet } from '../../components/sheet';
import { SheetHeading } from '../../components/sheet-heading';
import { useActions } from '../../state/store-context';
import { useCloseModal } from '../routes';
import { PERMISSION_DESCRIPTION, PERMISSION_TITLE, PermissionSteps } from './permission-steps';

export function PermissionHelpSheet(): ReactElement {
  const closeModal = useCloseModal();
  const { recheckPermission } = useActions();

  async function handleCheckAgain(): Promise<void> {
    if (await recheckPermission()) closeModal();
  }

  return (
    <Sheet
      onClose={closeModal}
      footer={<AsyncButton label="Check again" onPress={handleCheckAgain} />}
    >
      <SheetHeading title={PERMISSION_TITLE} description={PERMISSION_DESCRIPTION} />
      <PermissionSteps />
    </Sheet>
  );
}
