import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** A view's width, which is 0 until the function has been given to it as `onLayout`. */
export function useMeasuredWidth(): [number, (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(0);
  return [width, ({ nativeEvent }) => setWidth(nativeEvent.layout.width)];
}
