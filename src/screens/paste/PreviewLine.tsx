import Cross from 'lucide-react-native/icons/x';
import { memo, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ErrorLine } from '../../components/ErrorLine';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Tappable } from '../../components/Tappable';
import { colours, faces, radius, space, TOUCH_TARGET } from '../../lib/theme';
import { REMOVED, type DraftLine } from '../../spelling/pasteDraft';
import { gradeName } from '../../spelling/wording';

type Props = {
  line: DraftLine;
  fault: string | undefined;
  languageTag: string;
  onChange(key: string, change: Partial<DraftLine>): void;
  onRestore(key: string): void;
};

/** A skipped line can be a whole document, of which two lines are seen. */
const MOST_SHOWN = 200;

export const PreviewLine = memo(function PreviewLine({
  line,
  fault,
  languageTag,
  onChange,
  onRestore,
}: Props): ReactElement {
  const { key, text, phrase, gradeLevel, skippedBecause } = line;

  if (skippedBecause !== undefined) {
    const shown = text.slice(0, MOST_SHOWN);
    return (
      <Tappable
        aria-label={`Restore ${shown} (${skippedBecause})`}
        onPress={() => onRestore(key)}
        style={styles.skipped}
      >
        <View style={styles.grow}>
          <AppText tone="secondary" languageTag={languageTag} numberOfLines={2} style={styles.struck}>
            {shown}
          </AppText>
          <AppText variant="label" tone="secondary">
            {skippedBecause}
          </AppText>
        </View>
        <AppText variant="label" tone="accentText">
          Restore
        </AppText>
      </Tappable>
    );
  }

  const facts = [gradeLevel !== undefined && gradeName(gradeLevel), phrase].filter(Boolean).join(' · ');
  return (
    <View style={styles.entry}>
      <Row>
        <TextInput
          testID="pasted-word"
          aria-label="Pasted entry"
          value={text}
          onChangeText={(next) => onChange(key, { text: next })}
          autoCapitalize="none"
          autoCorrect={false}
          spellCheck
          style={[styles.input, fault !== undefined && styles.invalid]}
        />
        <IconButton
          variant="plain"
          label={`Remove ${text}`}
          icon={Cross}
          onPress={() => onChange(key, { skippedBecause: REMOVED })}
        />
      </Row>
      {facts !== '' && (
        <AppText variant="caption" tone="secondary" style={styles.facts}>
          {facts}
        </AppText>
      )}
      {fault !== undefined && <ErrorLine message={fault} />}
    </View>
  );
});

const styles = StyleSheet.create({
  entry: { marginTop: space.xs },
  grow: { flex: 1 },
  input: {
    ...faces.spelling,
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.m,
    paddingVertical: 0,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colours.border,
    color: colours.text,
    fontSize: 19,
  },
  invalid: { borderColor: colours.error },
  facts: { paddingHorizontal: space.m },
  skipped: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    marginTop: space.xs,
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    backgroundColor: colours.field,
  },
  struck: { textDecorationLine: 'line-through' },
});
