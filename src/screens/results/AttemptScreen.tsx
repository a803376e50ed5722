import type { ReactElement } from 'react';

import { BackHeader } from '../../components/BackHeader';
import { FORM_WIDTH, Page } from '../../components/Page';
import type { ScreenProps } from '../routes';
import { AttemptDetail } from './AttemptDetail';

export function AttemptScreen({ navigation, route }: ScreenProps<'Attempt'>): ReactElement {
  const { attemptId } = route.params;
  return (
    <Page maxWidth={FORM_WIDTH} header={<BackHeader title="Answers" onBack={navigation.goBack} />}>
      <AttemptDetail key={attemptId} attemptId={attemptId} />
    </Page>
  );
}
