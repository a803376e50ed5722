import type { ReactElement } from 'react';

import { LeaveGuard } from '../../components/LeaveGuard';

export function GameLeaveGuard({ unsaved }: { unsaved: boolean }): ReactElement {
  return (
    <LeaveGuard unsaved={unsaved} question="Leave now? Your score will not be saved." stayLabel="Stay" />
  );
}
