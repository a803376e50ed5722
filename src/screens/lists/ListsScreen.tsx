import Download from 'lucide-react-native/icons/download';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { CardGrid } from '../../components/CardGrid';
import { HeaderCard } from '../../components/HeaderCard';
import { Loaded } from '../../components/Loaded';
import { MascotSays } from '../../components/MascotSays';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { Row } from '../../components/Row';
import { useAction } from '../../components/useAction';
import { deleteList } from '../../data/lists';
import { useScope } from '../../store/hooks';
import { useLists } from '../../store/reads';
import type { ScreenProps } from '../routes';
import { useReopenWordDraft } from '../wordEditor/wordDraft';
import { ListCard } from './ListCard';

export function ListsScreen({ navigation }: ScreenProps<'Lists'>): ReactElement {
  const scope = useScope();
  const removal = useAction();
  useReopenWordDraft();
  return (
    <Page>
      <HeaderCard title="Lists">
        <Row wrap>
          <Button label="New list" icon={Plus} onPress={() => navigation.navigate('NewList')} />
          <Button
            variant="secondary"
            label="Import"
            icon={Download}
            onPress={() => navigation.navigate('Import')}
          />
        </Row>
      </HeaderCard>
      <Notice kind="error" message={removal.error} />
      <Loaded reads={[useLists()]}>
        {(lists) =>
          lists.length === 0 ? (
            <MascotSays
              title="No lists yet – create your first"
              detail="Type or paste the words, and I'll read them aloud."
            />
          ) : (
            <CardGrid>
              {lists.map((list) => (
                <ListCard
                  key={list.id}
                  list={list}
                  onOpen={() => navigation.navigate('ListEditor', { listId: list.id })}
                  onDelete={() => removal.run(() => deleteList(scope, list.id))}
                />
              ))}
            </CardGrid>
          )
        }
      </Loaded>
    </Page>
  );
}
