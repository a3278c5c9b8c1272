import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { controlStates, outlinedSurface, radii } from '../../components/theme';
import { SurfaceTexture } from './surface-texture';

export interface Size {
  width: number;
  height: number;
}

interface SurfaceCardProps {
  /** Receives the card's size, which is zero until the first layout. */
  children: (size: Size) => ReactNode;
  isDimmed?: boolean;
  ref?: Ref<View>;
}

export function SurfaceCard({ children, isDimmed = false, ref }: SurfaceCardProps): ReactElement {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  return (
    <View
      ref={ref}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      style={[styles.card, isDimmed && controlStates.disabled]}
    >
      <SurfaceTexture />
      {children(size)}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...outlinedSurface, flex: 1, borderRadius: radii.surface, overflow: 'hidden' },
});
