import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Direction } from '../../domain/keys';
import type { Point } from '../../domain/swipe-geometry';

const UNIT_VECTORS: Record<Direction, Point> = {
  Up: { x: 0, y: -1 },
  Down: { x: 0, y: 1 },
  Left: { x: -1, y: 0 },
  Right: { x: 1, y: 0 },
};

interface RadialSlotProps {
  direction: Direction;
  radius: number;
  children: ReactNode;
}

/** Positions `children` at `radius` from the centre of a parent that centres its content. */
export function RadialSlot({ direction, radius, children }: RadialSlotProps): ReactElement {
  const { x, y } = UNIT_VECTORS[direction];
  const transform = [{ translateX: x * radius }, { translateY: y * radius }];
  return <View style={{ position: 'absolute', transform }}>{children}</View>;
}
