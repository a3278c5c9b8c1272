import { type ComponentProps, type ReactElement, useState } from 'react';

import { Button } from './button';

interface AsyncButtonProps extends Omit<ComponentProps<typeof Button>, 'onPress' | 'isBusy'> {
  onPress: () => Promise<unknown>;
}

/** A button that is busy until `onPress` settles. */
export function AsyncButton({ onPress, ...buttonProps }: AsyncButtonProps): ReactElement {
  const [isBusy, setIsBusy] = useState(false);

  function handlePress(): void {
    setIsBusy(true);
    void onPress().finally(() => setIsBusy(false));
  }

  return <Button {...buttonProps} isBusy={isBusy} onPress={handlePress} />;
}
