import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, outlinedSurface, radii } from './theme';

interface CardProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A rounded group with a divider between its children. */
export function Card({ children, style }: CardProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={[styles.card, style]}>
      {rows.map((row, index) => (
        <View key={row.key} style={index > 0 && styles.dividedRow}>
          {row}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...outlinedSurface, borderRadius: radii.card, overflow: 'hidden' },
  dividedRow: { borderTopWidth: 1, borderTopColor: colors.border },
});
