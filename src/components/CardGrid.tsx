import { Children, useDeferredValue, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWidthForText } from '../lib/layout';
import { space } from '../lib/theme';

type Props = { children: ReactNode; minCardWidth?: number };

/** These are drawn first, and the rest straight afterwards. */
const FIRST_CARDS = 12;

/** As many equal columns as fit. */
export function CardGrid({ children, minCardWidth = 290 }: Props): ReactElement {
  const [columns, setColumns] = useState(1);
  const drawn = useDeferredValue(Infinity, FIRST_CARDS);
  const cardWidth = useWidthForText(minCardWidth);
  return (
    <View
      style={styles.grid}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen that is covered by another measures nothing on the web.
        if (layout.width > 0) setColumns(Math.max(1, Math.floor(layout.width / cardWidth)));
      }}
    >
      {Children.map(
        children,
        (child, index) =>
          child &&
          index < drawn && <View style={[styles.cell, { width: `${100 / columns}%` }]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.m / 2 },
  cell: { padding: space.m / 2 },
});
