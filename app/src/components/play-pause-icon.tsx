import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

/** Lucide has no combined glyph, and ECP's Play key toggles. */
export function PlayPauseIcon({ color, size }: { color: string; size: number }): ReactElement {
  return (
    <Svg width={size * 1.25} height={size} viewBox="0 0 30 24">
      <Path
        d="M3 5.5v13L13.5 12zM20 5.5v13M26.5 5.5v13"
        fill={color}
        stroke={color}
        strokeWidth={2.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
