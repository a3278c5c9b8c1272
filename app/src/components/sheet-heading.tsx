import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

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
      {description !== undefined && (
        <AppText color="secondaryText" style={styles.description}>
          {description}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  description: { fontSize: 15 },
});
