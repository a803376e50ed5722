import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BackHeader } from '../../components/BackHeader';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Field } from '../../components/Field';
import { failureMessage } from '../../components/useAction';
import type { NewWord, Word } from '../../spelling/model';
import { holdsSeveralEntries, parseWordList, type ParsedList } from '../../spelling/paste/parseWordList';
import { PastePreview } from './PastePreview';

type Props = {
  /** Empty to start at the box; otherwise the preview opens at once. */
  initialText: string;
  languageTag: string;
  listed: readonly Word[];
  onAdd(words: NewWord[]): Promise<void>;
  onClose(): void;
};

type Reading = { text: string; parsed?: ParsedList; error?: string };

/** More than this would make the box itself slow. It is far more than any list needs. */
const MOST_SHOWN = 100_000;

function read(text: string, languageTag: string, splitAtSpaces?: boolean): Reading {
  try {
    const parsed = parseWordList(text, languageTag, { splitAtSpaces });
    return parsed.words.length + parsed.skipped.length > 0
      ? { text, parsed }
      : { text, error: 'There are no words in this text' };
  } catch (failure) {
    return {
      text: text.length > MOST_SHOWN ? '' : text,
      error: failureMessage(failure, "Couldn't read this text"),
    };
  }
}

export function PastePanel({ initialText, languageTag, listed, onAdd, onClose }: Props): ReactElement {
  const [{ text, parsed, error }, setReading] = useState<Reading>(() =>
    initialText === '' ? { text: '' } : read(initialText, languageTag),
  );

  if (parsed) {
    return (
      <PastePreview
        key={String(parsed.splitAtSpaces)}
        parsed={parsed}
        languageTag={languageTag}
        listed={listed}
        onSplit={(split) => setReading(read(text, languageTag, split))}
        onEditText={() => setReading({ text })}
        onAdd={(words) => onAdd(words).then(onClose)}
        onCancel={onClose}
      />
    );
  }
  return (
    <>
      <BackHeader title="Paste a list" onBack={onClose} />
      <Card>
        <Field
          label="List to add"
          hint="from an email, a document or a spreadsheet"
          multiline
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          value={text}
          error={error}
          // Text that fills an empty box at a stroke is a paste, and needs no second tap.
          onChangeText={(next) =>
            setReading(
              text === '' && holdsSeveralEntries(next, languageTag)
                ? read(next, languageTag)
                : { text: next },
            )
          }
          style={styles.box}
        />
        <Button label="Preview" onPress={() => setReading(read(text, languageTag))} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ box: { height: 150, textAlignVertical: 'top' } });
