import { type ReactElement, type ReactNode, useRef } from 'react';
import {
  type GestureResponderEvent,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import { AppText } from '../../components/app-text';
import { maxFontScales, spacing } from '../../components/theme';
import { useIsLargeTextLayout } from '../../components/use-is-large-text-layout';
import type { KeyCommand } from '../../domain/keys';
import { selectHasLocalNetwork } from '../../state/connection/selectors';
import { useSelector } from '../../state/store-context';
import { FingerGlow } from './finger-glow';
import { Guides } from './guides';
import { KeyChip } from './key-chip';
import { SecondaryOverlay } from './secondary-overlay';
import { type Size, SurfaceCard } from './surface-card';
import { useGestures } from './use-gestures';

const CAPTION_HEIGHT_DP = 38;
const WRAPPED_CAPTION_HEIGHT_DP = 62;

interface GestureSurfaceProps {
  /** Must be stable: a new function cancels the touch in progress. */
  onCommand: (command: KeyCommand) => void;
  /** Captions at the bottom of the card, without and with the overlay. */
  hint?: string;
  overlayHint?: string;
  /** Padding in this style takes gestures too. */
  style: StyleProp<ViewStyle>;
  /** Buttons below the card. A swipe may start on them. */
  children?: ReactNode;
}

export function GestureSurface({
  onCommand,
  hint,
  overlayHint,
  style,
  children,
}: GestureSurfaceProps): ReactElement {
  const isEnabled = useSelector(selectHasLocalNetwork);
  const showArrows = useSelector((state) => state.appState.showArrows);
  const { responderHandlers, motion, lastKey, isOverlayOpen } = useGestures(onCommand);
  const cardRef = useRef<View>(null);
  const caption = isOverlayOpen ? overlayHint : hint;
  const captionHeight = useIsLargeTextLayout() ? WRAPPED_CAPTION_HEIGHT_DP : CAPTION_HEIGHT_DP;

  /** Excludes the caption's height on both sides, so that the drawing stays centred. */
  function getDrawingArea({ width, height }: Size): Size {
    if (overlayHint === undefined) return { width, height };
    return { width, height: Math.max(height - 2 * captionHeight, 0) };
  }

  // Measured at each touch, because a banner or the keyboard moves the card.
  function handleResponderGrant(event: GestureResponderEvent): void {
    responderHandlers.onResponderGrant?.(event);
    cardRef.current?.measure((_x, _y, _width, _height, pageX, pageY) => {
      motion.cardOffset.set({ x: pageX, y: pageY });
    });
  }

  return (
    <View
      testID="gesture-surface"
      style={style}
      {...(isEnabled && { ...responderHandlers, onResponderGrant: handleResponderGrant })}
    >
      <SurfaceCard ref={cardRef} isDimmed={!isEnabled}>
        {(cardSize) => (
          <View style={styles.feedback}>
            {showArrows && !isOverlayOpen && (
              <Guides
                areaSize={getDrawingArea(cardSize)}
                highlightedKey={lastKey}
                highlightOpacity={motion.keyHighlightOpacity}
              />
            )}
            <FingerGlow motion={motion} />
            {isOverlayOpen && (
              <SecondaryOverlay
                areaSize={getDrawingArea(cardSize)}
                aimedDirection={motion.aimedDirection}
              />
            )}
            {lastKey && <KeyChip remoteKey={lastKey} opacity={motion.keyHighlightOpacity} />}
            {isEnabled && caption !== undefined && (
              <AppText
                variant="caption"
                isCentered
                maxFontSizeMultiplier={maxFontScales.fixed}
                style={styles.caption}
              >
                {caption}
              </AppText>
            )}
          </View>
        )}
      </SurfaceCard>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // A touch is lost if its target unmounts, so nothing that comes and goes may be a target.
  feedback: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'none' },
  caption: { paddingHorizontal: spacing.sm, paddingBottom: spacing.lg },
});
