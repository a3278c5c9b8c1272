import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import { AppText } from './app-text';
import { type ColorName, controlStates, sizes, spacing } from './theme';
import { useIsLargeTextLayout } from './use-is-large-text-layout';

export interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  /** One caption line each. */
  details?: string[];
  leading?: ReactNode;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function ListRow({
  title,
  titleColor,
  details = [],
  leading,
  trailing,
  style,
}: ListRowProps): ReactElement {
  const isLargeText = useIsLargeTextLayout();
  return (
    <View style={[styles.row, style]}>
      {!isLargeText && leading}
      <View style={styles.texts}>
        <AppText variant={details.length > 0 ? 'label' : 'body'} color={titleColor}>
          {title}
        </AppText>
        {details.map((detail) => (
          <AppText key={detail} variant="caption">
            {detail}
          </AppText>
        ))}
      </View>
      {trailing}
    </View>
  );
}

/** Makes a `ListRow` one control, highlighted while pressed. */
export function PressableRow(pressableProps: Omit<PressableProps, 'style'>): ReactElement {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => pressed && controlStates.highlighted}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  texts: { flex: 1 },
});
