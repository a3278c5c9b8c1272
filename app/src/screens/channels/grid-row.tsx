import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../components/theme';

export const COLUMN_COUNT = 3;
export const TILE_ASPECT_RATIO = 4 / 3;

interface GridRowProps {
  renderCell: (columnIndex: number) => ReactNode;
}

/** Lays out `COLUMN_COUNT` cells of equal width, also when some are empty. */
export function GridRow({ renderCell }: GridRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {Array.from({ length: COLUMN_COUNT }, (_, columnIndex) => (
        <View key={columnIndex} style={styles.cell}>
          {renderCell(columnIndex)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  cell: { flex: 1 },
});
