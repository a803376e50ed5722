import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { BackHeader } from '../../components/BackHeader';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { GradePicker } from '../../components/GradePicker';
import { LeaveGuard } from '../../components/LeaveGuard';
import { Notice } from '../../components/Notice';
import { Toggle } from '../../components/Toggle';
import { useAction } from '../../components/useAction';
import { space } from '../../lib/theme';
import { RuleError } from '../../spelling/fields';
import type { NewWord, Word } from '../../spelling/model';
import { allCapitalised } from '../../spelling/paste/capitals';
import type { ParsedList } from '../../spelling/paste/parseWordList';
import {
  changeLine,
  draftLines,
  inLowerCase,
  keptLines,
  lineFaults,
  restoreLine,
  type DraftLine,
} from '../../spelling/pasteDraft';
import { counted, GRADE_NEEDED } from '../../spelling/wording';
import { useSetting } from '../../store/hooks';
import { PreviewLine } from './PreviewLine';

type Props = {
  parsed: ParsedList;
  languageTag: string;
  listed: readonly Word[];
  onSplit(splitAtSpaces: boolean): void;
  onEditText(): void;
  onAdd(words: NewWord[]): Promise<void>;
  onCancel(): void;
};

export function PastePreview({
  parsed,
  languageTag,
  listed,
  onSplit,
  onEditText,
  onAdd,
  onCancel,
}: Props): ReactElement {
  const [grade, setGrade] = useSetting('lastGrade');
  const save = useAction();
  // Fixed on opening: otherwise every line would turn into a repeat the moment it was added.
  const [spellings] = useState(() => new Set(listed.map((word) => word.text)));
  const [lines, setLines] = useState(() => draftLines(parsed, spellings));
  const kept = useMemo(() => keptLines(lines), [lines]);
  const faults = useMemo(() => lineFaults(lines, spellings), [lines, spellings]);
  const skipped = lines.length - kept.length;

  const change = useCallback(
    (key: string, to: Partial<DraftLine>) => setLines((old) => changeLine(old, key, to)),
    [],
  );
  const restore = useCallback(
    (key: string) => setLines((old) => restoreLine(old, key, languageTag)),
    [languageTag],
  );

  async function add(): Promise<void> {
    const faulty = kept.find((line) => faults.has(line.key));
    if (faulty)
      throw new RuleError(`Change or remove word ${kept.indexOf(faulty) + 1}. ${faults.get(faulty.key)}`);
    const words = kept.map(({ text, phrase = null, gradeLevel = grade }) => {
      if (gradeLevel === null) throw new RuleError(GRADE_NEEDED);
      return { text, phrase, gradeLevel };
    });
    await onAdd(words);
  }

  const options = (
    <View style={styles.options}>
      {allCapitalised(kept.map((line) => line.text)) && (
        <Notice
          kind="warning"
          message="Every word starts with a capital, so capitals will count in the quiz."
        >
          <Button
            variant="link"
            label="Use lower case"
            onPress={() => setLines(inLowerCase(lines, languageTag))}
          />
        </Notice>
      )}
      {parsed.canSplitAtSpaces && (
        <Toggle label="Split at spaces" value={parsed.splitAtSpaces} onChange={onSplit} />
      )}
    </View>
  );

  return (
    <>
      <BackHeader
        title="Check the words"
        subtitle={counted(kept.length, 'word') + (skipped > 0 ? `, ${skipped} skipped` : '')}
        onBack={onCancel}
      >
        <Button variant="link" label="Edit text" onPress={onEditText} />
      </BackHeader>
      <LeaveGuard unsaved question="Leave without adding these words?" />
      <Card style={styles.lines}>
        <FlatList
          data={lines}
          extraData={faults}
          initialNumToRender={12}
          windowSize={3}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
          ListHeaderComponent={options}
          renderItem={({ item }) => (
            <PreviewLine
              line={item}
              fault={faults.get(item.key)}
              languageTag={languageTag}
              onChange={change}
              onRestore={restore}
            />
          )}
        />
      </Card>
      <Notice kind="error" message={save.error} />
      <Card style={styles.footer}>
        <GradePicker value={grade} onChange={setGrade} />
        <Button
          label={`Add ${counted(kept.length, 'word')}`}
          disabled={kept.length === 0}
          busy={save.busy}
          onPress={() => void save.run(add)}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  lines: { flex: 1, padding: 0, overflow: 'hidden' },
  content: { padding: space.s },
  options: { gap: space.xs },
  footer: { gap: space.s, padding: space.s },
});
