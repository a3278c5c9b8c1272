import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './app-text';
import { IconButton } from './icon-button';
import { XIcon } from './icons';
import { maxFontScales, sizes, spacing } from './theme';

export function HeaderBar({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.bar}>{children}</View>;
}

export function TabHeader({ title }: { title: string }): ReactElement {
  return (
    <HeaderBar>
      <AppText variant="title" role="heading">
        {title}
      </AppText>
    </HeaderBar>
  );
}

interface ModalHeaderProps {
  title?: string;
  subtitle?: string;
  accessory?: ReactNode;
  onClose: () => void;
}

export function ModalHeader({
  title,
  subtitle,
  accessory,
  onClose,
}: ModalHeaderProps): ReactElement {
  return (
    <HeaderBar>
      <View style={styles.titles}>
        <View style={styles.titleLine}>
          {title !== undefined && (
            <AppText variant="heading" role="heading" numberOfLines={1}>
              {title}
            </AppText>
          )}
          {accessory}
        </View>
        {subtitle !== undefined && (
          <AppText variant="caption" numberOfLines={1} maxFontSizeMultiplier={maxFontScales.fixed}>
            {subtitle}
          </AppText>
        )}
      </View>
      <IconButton icon={XIcon} label="Close" onPress={onClose} />
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    minHeight: sizes.header,
    paddingHorizontal: spacing.xl,
  },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: { flex: 1 },
});
