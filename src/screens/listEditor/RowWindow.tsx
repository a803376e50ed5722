import { useCallback, useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

type Props<Item> = {
  items: readonly Item[];
  rowHeight: number;
  /** The list scrolls to its last row whenever this number grows. */
  end: number;
  /** Fills the list while it has no items. */
  empty: ReactElement;
  /** Draws a keyed row, placed absolutely at `top`. */
  children(item: Item, top: number): ReactElement;
};

/** How many heights of the window are kept filled with rows, and how many of those lie above the view. */
const FILLED = 1.5;
const ABOVE = 0.4;

/**
 * A scrolling list of rows of one height that draws only those near the view. FlatList would do, but it
 * redraws every cell three times to show one new row, and the new row only in the second.
 */
export function RowWindow<Item>({ items, rowHeight, end, empty, children }: Props<Item>): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const windowRows = useWindowDimensions().height / rowHeight;
  const size = Math.ceil(FILLED * windowRows);

  const [topRow, setTopRow] = useState(0);
  const [drawnEnd, setDrawnEnd] = useState(end);
  if (end !== drawnEnd) {
    setDrawnEnd(end);
    if (end > drawnEnd) setTopRow(items.length);
  }

  const shownEnd = useRef(end);
  const showNewRows = useCallback(() => {
    if (end > shownEnd.current) scroller.current?.scrollToEnd({ animated: false });
  }, [end]);
  // This scrolls in the new row's own frame. A phone, or a list that is hidden, has to wait for its new size.
  useLayoutEffect(showNewRows, [showNewRows]);

  const first = Math.max(0, Math.min(topRow - Math.ceil(ABOVE * windowRows), items.length - size));
  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="always"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent: { contentOffset, layoutMeasurement } }) => {
        // A screen that is covered by another measures nothing on the web.
        if (layoutMeasurement.height > 0) setTopRow(Math.floor(contentOffset.y / rowHeight));
      }}
      onContentSizeChange={(_width, height) => {
        if (height === 0) return;
        showNewRows();
        shownEnd.current = end;
      }}
      contentContainerStyle={items.length === 0 ? { flexGrow: 1 } : { height: items.length * rowHeight }}
    >
      {items.length === 0 && empty}
      {items.slice(first, first + size).map((item, index) => children(item, (first + index) * rowHeight))}
    </ScrollView>
  );
}
