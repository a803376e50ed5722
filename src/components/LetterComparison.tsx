import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { colours, faces, space } from '../lib/theme';
import { markLetters, type LetterMark, type MarkedLetter } from '../spelling/alignment';
import { isRightToLeft } from '../spelling/languages';
import { AppText } from './AppText';

type Props = { word: string; typed: string; languageTag: string; compact?: boolean };

const SIGNS: Record<LetterMark, string> = { right: ' ', wrong: '×', missing: '+', extra: '−' };
const LEGEND = { wrong: 'wrong letter', missing: 'missing letter', extra: 'extra letter' } as const;
const FAULTS = ['wrong', 'missing', 'extra'] as const;

const shown = (letter: string): string => (letter === ' ' ? '␣' : letter || ' ');
const named = (letter: string): string => (letter === ' ' ? 'a space' : letter);

function describe({ mark, expected, typed }: MarkedLetter): string[] {
  if (mark === 'right') return [];
  if (mark === 'wrong') return [`${named(typed)} should be ${named(expected)}`];
  return [mark === 'missing' ? `${named(expected)} is missing` : `${named(typed)} is extra`];
}

/** What was typed above the right spelling, a letter a column. Each fault has a sign as well as a colour. */
export function LetterComparison({ word, typed, languageTag, compact }: Props): ReactElement {
  if (typed === '') {
    return (
      <AppText variant="caption" tone="secondary">
        No answer
      </AppText>
    );
  }
  const columns = markLetters(word, typed, languageTag);
  const letter = [styles.letter, compact && styles.smallLetter];
  const legend = FAULTS.filter((fault) => columns.some(({ mark }) => mark === fault));
  return (
    <View
      accessible
      role="img"
      aria-label={`Typed ${typed}: ${columns.flatMap(describe).join(', ')}`}
      style={styles.comparison}
    >
      <View style={[styles.columns, isRightToLeft(languageTag) && styles.rightToLeft]}>
        {columns.map(({ mark, expected, typed: given }, index) => (
          <View key={index} testID={`letter-${mark}`} style={styles.column}>
            <Text style={[letter, mark !== 'right' && (given === '' ? styles.gap : styles.fault)]}>
              {shown(given)}
            </Text>
            <Text style={styles.sign}>{SIGNS[mark]}</Text>
            <Text style={[letter, mark !== 'right' && (expected === '' ? styles.gap : styles.fix)]}>
              {shown(expected)}
            </Text>
          </View>
        ))}
      </View>
      <AppText variant="caption" tone="secondary">
        {legend.map((fault) => `${SIGNS[fault]}\u00a0${LEGEND[fault]}`).join('   ')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  comparison: { gap: space.xs },
  columns: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 2, rowGap: space.m },
  rightToLeft: { flexDirection: 'row-reverse' },
  column: { alignItems: 'stretch' },
  letter: {
    ...faces.spelling,
    overflow: 'hidden',
    minWidth: 26,
    paddingHorizontal: 2,
    borderRadius: 6,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.card,
    color: colours.text,
    fontSize: 22,
    lineHeight: 34,
    textAlign: 'center',
  },
  smallLetter: { minWidth: 22, fontSize: 17, lineHeight: 26 },
  sign: { ...faces.heavy, color: colours.error, fontSize: 16, lineHeight: 16, textAlign: 'center' },
  fault: { borderColor: colours.error, backgroundColor: colours.wrong },
  fix: { borderColor: colours.rightInk, backgroundColor: colours.right },
  gap: { borderColor: colours.muted, borderStyle: 'dashed' },
});
