import { useSyncExternalStore } from 'react';

import { onVoicesChange, voicesFor } from '../../lib/installedVoices';
import type { Voice } from '../../spelling/voices';

/** The installed voices of the tag's language, best first, or undefined while they are loading. */
export function useVoices(languageTag: string): readonly Voice[] | undefined {
  return useSyncExternalStore(onVoicesChange, () => voicesFor(languageTag));
}
