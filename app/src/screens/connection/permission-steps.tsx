import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/app-text';
import { getCircleStyle, getTint, maxFontScales, spacing } from '../../components/theme';
import { CONTROL_REFUSED_MESSAGE } from '../../domain/error-messages';

export const PERMISSION_TITLE = 'Let this phone control your\u00a0TV';
export const PERMISSION_DESCRIPTION = `${CONTROL_REFUSED_MESSAGE}. With the TV's own remote:`;

export function PermissionSteps(): ReactElement {
  return (
    <View style={styles.steps}>
      <Step number={1}>
        Open <MenuItem>Settings</MenuItem>, then <MenuItem>System</MenuItem>
      </Step>
      <Step number={2}>
        Choose <MenuItem>Advanced system settings</MenuItem>
      </Step>
      <Step number={3}>
        Choose <MenuItem>Control by mobile apps</MenuItem>
      </Step>
      <Step number={4}>
        Set <MenuItem>Network access</MenuItem> to <MenuItem>Enabled</MenuItem>
      </Step>
    </View>
  );
}

function Step({ number, children }: { number: number; children: ReactNode }): ReactElement {
  return (
    <View accessible style={styles.step}>
      <View style={styles.number}>
        <AppText variant="captionLabel" color="accent" maxFontSizeMultiplier={maxFontScales.fixed}>
          {number}
        </AppText>
      </View>
      <AppText style={styles.instruction}>{children}</AppText>
    </View>
  );
}

function MenuItem({ children }: { children: string }): ReactElement {
  return <AppText variant="label">{children}</AppText>;
}

const styles = StyleSheet.create({
  steps: { alignSelf: 'stretch', gap: spacing.md },
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  number: { ...getCircleStyle(32), backgroundColor: getTint('accent') },
  instruction: { flex: 1 },
});
