import type { ReactElement } from 'react';

import { AppText } from './app-text';

interface SheetHeadingProps {
  title: string;
  description?: string;
}

export function SheetHeading({ title, description }: SheetHeadingProps): ReactElement {
  return (
    <>
      <AppText variant="heading" role="heading">
        {title}
      </AppText>
      {description !== undefined && <AppText color="secondaryText">{description}</AppText>}
    </>
  );
}
