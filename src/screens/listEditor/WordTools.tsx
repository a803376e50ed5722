import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, BarText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { colours, space } from '../../lib/theme';

type Props = {
  listId: string;
  canReorder: boolean;
  reordering: boolean;
  onReorder(reordering: boolean): void;
  onPaste(text: string): void;
};

export const WordTools = memo(function WordTools({
  listId,
  canReorder,
  reordering,
  onReorder,
  onPaste,
}: Props): ReactElement {
  const navigation = useNavigation();
  return (
    <Row wrap style={styles.tools}>
      <BarText>
        {reordering ? (
          <AppText variant="caption" tone="secondary" style={styles.hint}>
            Drag a handle, or use the arrows.
          </AppText>
        ) : (
          <>
            <Button variant="link" label="Paste a list" onPress={() => onPaste('')} />
            <Button
              variant="link"
              label="Add word"
              onPress={() => navigation.navigate('WordEditor', { listId })}
            />
          </>
        )}
        <Button
          variant="link"
          label={reordering ? 'Done' : 'Reorder'}
          disabled={!canReorder && !reordering}
          onPress={() => onReorder(!reordering)}
          style={styles.last}
        />
      </BarText>
    </Row>
  );
});

const styles = StyleSheet.create({
  tools: { rowGap: 0, paddingHorizontal: space.s, borderBottomWidth: 1, borderColor: colours.border },
  hint: { flex: 1, paddingLeft: space.xs },
  last: { marginLeft: 'auto' },
});
