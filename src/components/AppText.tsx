import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { colours, typeStyles } from '../lib/theme';
import { webProps } from '../lib/webProps';

export type Tone = 'text' | 'secondary' | 'muted' | 'accentText' | 'onAccent' | 'error' | 'rightInk';

type Props = TextProps & {
  variant?: keyof typeof typeStyles;
  tone?: Tone;
  centred?: boolean;
  /** Makes the text a heading of this level. */
  level?: 1 | 2;
  /** The language of a spelling word or phrase, for screen readers and font choice. */
  languageTag?: string;
};

export function AppText({
  variant = 'body',
  tone = 'text',
  centred,
  level,
  languageTag,
  style,
  ...rest
}: Props): ReactElement {
  return (
    <Text
      role={level && 'heading'}
      accessibilityLanguage={languageTag}
      {...webProps({ 'aria-level': level, lang: languageTag })}
      {...rest}
      style={[variants[variant], { color: colours[tone] }, centred && styles.centred, style]}
    />
  );
}

const variants = StyleSheet.create(typeStyles);
const styles = StyleSheet.create({ centred: { textAlign: 'center' } });
