import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { Touch } from './strokes';

export type DrawingSurfaceProps = { onDown(touch: Touch): void; onMove(touch: Touch): void };

/** Covers its parent and reports each finger, mouse or stylus on it. */
export function DrawingSurface({ onDown, onMove }: DrawingSurfaceProps): ReactElement {
  const gesture = useMemo(
    () =>
      // A pan that starts at no distance claims the touch before the page can scroll.
      Gesture.Pan()
        .minDistance(0)
        .runOnJS(true)
        .onTouchesDown(({ changedTouches }) => changedTouches.forEach(onDown))
        .onTouchesMove(({ changedTouches }) => changedTouches.forEach(onMove)),
    [onDown, onMove],
  );
  return (
    <GestureDetector gesture={gesture}>
      <View testID="drawing-surface" collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}
