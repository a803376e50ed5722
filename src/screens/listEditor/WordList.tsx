import Trash from 'lucide-react-native/icons/trash-2';
import Volume from 'lucide-react-native/icons/volume-2';
import { memo, useCallback, useLayoutEffect, useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Tappable } from '../../components/Tappable';
import { space } from '../../lib/theme';
import { isRightToLeft } from '../../spelling/languages';
import type { Word } from '../../spelling/model';
import { useRowLayout } from './rowLayout';
import { WordLabel } from './WordLabel';

type Shared = {
  languageTag: string;
  onEdit(word: Word): void;
  onHear(word: Word): void;
  onDelete(word: Word): void;
};

type Props = Shared & { words: readonly Word[] };
type RowProps = Shared & { word: Word; style: StyleProp<ViewStyle> };

const WordRow = memo(function WordRow({
  word,
  languageTag,
  style,
  onEdit,
  onHear,
  onDelete,
}: RowProps): ReactElement {
  return (
    <View style={style}>
      <Tappable aria-label={`Edit ${word.text}`} onPress={() => onEdit(word)} style={styles.face}>
        <WordLabel word={word} languageTag={languageTag} />
      </Tappable>
      <IconButton
        variant="plain"
        label={`Hear ${word.text}`}
        icon={Volume}
        keepsFocus
        onPress={() => onHear(word)}
      />
      <IconButton
        variant="plain"
        label={`Delete ${word.text}`}
        icon={Trash}
        keepsFocus
        onPress={() => onDelete(word)}
      />
    </View>
  );
});

export function WordList({ words, languageTag, onEdit, onHear, onDelete }: Props): ReactElement {
  const { style, getItemLayout } = useRowLayout(isRightToLeft(languageTag));
  const list = useRef<FlatList<Word>>(null);
  const end = useRef(words.at(-1)?.position ?? -Infinity);

  const renderItem = useCallback(
    ({ item }: { item: Word }) => (
      <WordRow
        word={item}
        languageTag={languageTag}
        style={style}
        onEdit={onEdit}
        onHear={onHear}
        onDelete={onDelete}
      />
    ),
    [languageTag, style, onEdit, onHear, onDelete],
  );

  const last = words.at(-1)?.position ?? -Infinity;
  const showNewWords = useCallback(() => {
    if (last > end.current) list.current?.scrollToEnd({ animated: false });
  }, [last]);
  // This scrolls in the new word's own frame. A phone, or a list that is hidden, has to wait for its new size.
  useLayoutEffect(showNewWords, [showNewWords]);

  return (
    <FlatList
      ref={list}
      data={words}
      renderItem={renderItem}
      getItemLayout={getItemLayout}
      initialNumToRender={20}
      windowSize={2}
      keyboardShouldPersistTaps="always"
      onContentSizeChange={(_width, height) => {
        if (height === 0) return;
        showNewWords();
        end.current = last;
      }}
      contentContainerStyle={words.length === 0 && styles.fill}
      ListEmptyComponent={
        <View style={styles.empty}>
          <AppText tone="secondary" centred>
            Choose a grade, then type each word and press Enter. You can paste a whole list there too.
          </AppText>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  face: { flex: 1, alignSelf: 'stretch' },
  fill: { flexGrow: 1 },
  empty: { flexGrow: 1, alignSelf: 'center', justifyContent: 'center', maxWidth: 380, padding: space.l },
});
