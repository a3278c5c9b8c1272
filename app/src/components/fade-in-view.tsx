import type { ReactElement, ReactNode } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { durationsMs } from './theme';
import { useMountProgress } from './use-mount-progress';

export function FadeInView({ children }: { children: ReactNode }): ReactElement {
  const progress = useMountProgress(durationsMs.slow);
  const style = useAnimatedStyle(() => ({ opacity: progress.get() }));
  return <Animated.View style={style}>{children}</Animated.View>;
}
