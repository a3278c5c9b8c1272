import { type ReactElement, useEffect } from 'react';

import { ModalHeader } from '../../components/headers';
import { Screen } from '../../components/screen';
import { useActions, useSelector } from '../../state/store-context';
import { useCloseModal } from '../routes';
import { OfferView } from './offer-view';
import { PendingView } from './pending-view';
import { UnlockedView } from './unlocked-view';

export function UnlockScreen(): ReactElement {
  const closeModal = useCloseModal();
  const { checkEntitlement } = useActions();
  const status = useSelector((state) => state.entitlement.status);

  useEffect(() => {
    void checkEntitlement();
  }, [checkEntitlement]);

  return (
    <Screen hasBottomPadding>
      <ModalHeader onClose={closeModal} />
      {status === 'locked' && <OfferView />}
      {status === 'pending' && <PendingView />}
      {status === 'unlocked' && <UnlockedView onDone={closeModal} />}
    </Screen>
  );
}
