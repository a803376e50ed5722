import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { colours, radius, space } from '../lib/theme';
import { webProps } from '../lib/webProps';
import { AppText } from './AppText';
import { Tappable } from './Tappable';

export type Choice<Value> = {
  value: Value;
  label: string;
  /** The accessible name, where the label alone says too little. */
  name?: string;
  fill?: string;
};

type Props<Value> = {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | null | undefined;
  onChange(value: Value): void;
  kind?: 'radio' | 'tab';
  /** One line that scrolls sideways, in place of wrapping. */
  oneLine?: boolean;
  /** Round chips set close together, for labels of one or two letters. */
  dense?: boolean;
  keepsFocus?: boolean;
};

const ARROW_STEPS: Record<string, number> = { ArrowRight: 1, ArrowDown: 1, ArrowLeft: -1, ArrowUp: -1 };
const SCROLL_MARGIN = 100;

/** Pills of which one is chosen. On a keyboard the group is one stop: arrows move, Space or Enter chooses. */
export function ChoiceChips<Value extends string | number>({
  label,
  choices,
  value,
  onChange,
  kind = 'radio',
  oneLine,
  dense,
  keepsFocus,
}: Props<Value>): ReactElement {
  const chips = useRef<(View | null)[]>([]);
  const scroller = useRef<ScrollView>(null);
  const chosenAt = choices.findIndex((choice) => choice.value === value);

  const group = (
    <View
      role={kind === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.group, !oneLine && styles.wrap, dense && styles.denseGroup]}
    >
      {choices.map((choice, index) => {
        const chosen = index === chosenAt;
        return (
          <Tappable
            key={choice.value}
            ref={(chip) => void (chips.current[index] = chip)}
            role={kind}
            aria-label={choice.name ?? choice.label}
            {...(kind === 'tab' ? { 'aria-selected': chosen } : { 'aria-checked': chosen })}
            {...webProps({ tabIndex: index === Math.max(chosenAt, 0) ? 0 : -1 })}
            onKeyDown={(event) => {
              const step = ARROW_STEPS[event.key];
              if (step) chips.current[(index + step + choices.length) % choices.length]?.focus();
              else if (event.key === ' ') onChange(choice.value);
              else return;
              event.preventDefault();
            }}
            keepsFocus={keepsFocus}
            onPress={() => onChange(choice.value)}
            onLayout={
              oneLine
                ? ({ nativeEvent: { layout } }) => {
                    if (chosen) scroller.current?.scrollTo({ x: layout.x - SCROLL_MARGIN, animated: false });
                  }
                : undefined
            }
            style={[
              styles.chip,
              dense && styles.denseChip,
              chosen && styles.chosen,
              choice.fill !== undefined && { backgroundColor: choice.fill },
            ]}
          >
            <AppText variant="strong" tone={choice.fill ? 'text' : chosen ? 'accentText' : 'secondary'}>
              {choice.label}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );

  return oneLine ? (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.scroller}
    >
      {group}
    </ScrollView>
  ) : (
    group
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', gap: 6, flexShrink: 1 },
  wrap: { flexWrap: 'wrap' },
  scroller: { flexGrow: 0 },
  chip: {
    alignItems: 'center',
    maxWidth: '100%',
    paddingHorizontal: space.m - 1,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: colours.field,
  },
  denseGroup: { gap: 2 },
  denseChip: { paddingHorizontal: space.xs },
  chosen: { borderColor: colours.accent, backgroundColor: colours.accentTint },
});
