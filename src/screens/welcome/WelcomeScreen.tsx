import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { OneQuestion } from '../../components/OneQuestion';
import { Page } from '../../components/Page';
import { useAppDispatch } from '../../store/hooks';
import { offlineChosen } from '../../store/session';

export function WelcomeScreen(): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <Page>
      <OneQuestion
        question="Ready for this week's words?"
        detail="Type the list in. Spelling Quiz reads it aloud and marks every letter."
      >
        <Button label="Use offline" onPress={() => dispatch(offlineChosen())} />
      </OneQuestion>
    </Page>
  );
}
