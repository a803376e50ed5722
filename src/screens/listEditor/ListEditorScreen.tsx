import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Loaded } from '../../components/Loaded';
import { useIsWide } from '../../lib/layout';
import { useList, useWords } from '../../store/reads';
import { ListsPane } from '../lists/ListsPane';
import type { ScreenProps } from '../routes';
import { ListEditor } from './ListEditor';

export function ListEditorScreen({ navigation, route }: ScreenProps<'ListEditor'>): ReactElement {
  const { listId } = route.params;
  const select = useCallback(
    (id: string) => {
      if (id !== listId) navigation.replace('ListEditor', { listId: id });
    },
    [navigation, listId],
  );
  return (
    <View style={styles.panes}>
      {useIsWide() && <ListsPane selectedId={listId} onSelect={select} />}
      <Loaded reads={[useList(listId), useWords(listId)]}>
        {(list, words) => <ListEditor key={listId} list={list} words={words} />}
      </Loaded>
    </View>
  );
}

const styles = StyleSheet.create({ panes: { flex: 1, flexDirection: 'row' } });
