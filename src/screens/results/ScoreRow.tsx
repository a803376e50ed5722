import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Tappable } from '../../components/Tappable';
import { colours, radius, space } from '../../lib/theme';
import { percentScore } from '../../spelling/scores';

type Props = {
  testID: string;
  title: string;
  detail: string;
  correct: number;
  total: number;
  avatar?: ReactNode;
  /** Whether this row's answers are on show beside the list. */
  open?: boolean;
  onPress?(): void;
};

export function ScoreRow({
  testID,
  title,
  detail,
  correct,
  total,
  avatar,
  open,
  onPress,
}: Props): ReactElement {
  const content = (
    <>
      {avatar}
      <View style={styles.names}>
        <AppText
          variant="strong"
          tone={onPress ? 'accentText' : 'text'}
          numberOfLines={2}
          style={styles.start}
        >
          {title}
        </AppText>
        <AppText variant="caption" tone="secondary" numberOfLines={2} style={styles.start}>
          {detail}
        </AppText>
      </View>
      <View style={styles.score}>
        <AppText variant="subheading">{`${percentScore(correct, total)}%`}</AppText>
        <AppText variant="caption" tone="secondary">{`${correct} of ${total}`}</AppText>
      </View>
    </>
  );
  return onPress ? (
    <Tappable
      testID={testID}
      aria-expanded={open}
      onPress={onPress}
      style={[styles.row, open && styles.open]}
    >
      {content}
    </Tappable>
  ) : (
    <View testID={testID} accessible style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    marginHorizontal: -space.s,
    padding: space.s,
    borderRadius: radius.control,
  },
  open: { backgroundColor: colours.accentTint },
  names: { flex: 1 },
  start: { textAlign: 'left' },
  score: { alignItems: 'flex-end' },
});
