import { useCallback, type ReactElement } from 'react';

import { Loaded } from '../../components/Loaded';
import { updateList } from '../../data/lists';
import { useScope } from '../../store/hooks';
import { useList } from '../../store/reads';
import type { ScreenProps } from '../routes';
import { ListForm } from './ListForm';

export function ListDetailsScreen({ navigation, route }: ScreenProps<'ListDetails'>): ReactElement {
  const scope = useScope();
  const { listId } = route.params;
  const close = useCallback(() => navigation.popTo('ListEditor', { listId }), [navigation, listId]);
  return (
    <Loaded reads={[useList(listId)]}>
      {({ title, languageTag, weekLabel }) => (
        <ListForm
          heading="List details"
          submitLabel="Save"
          initial={{ title, languageTag, weekLabel }}
          onSave={(details) => updateList(scope, listId, details).then(() => listId)}
          onSaved={close}
          onBack={close}
        />
      )}
    </Loaded>
  );
}
