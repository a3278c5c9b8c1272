import type { ReactElement } from 'react';

import { Button } from '../../components/button';
import { useRootNavigation } from '../routes';

export function RestoreButton(): ReactElement {
  const navigation = useRootNavigation();
  return <Button label="Restore" variant="text" onPress={() => navigation.navigate('Restore')} />;
}
