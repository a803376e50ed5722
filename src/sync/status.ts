import { format } from 'date-fns/format';

import type { Refusal } from './push';

/** Plain data, fit for the store. */
export type SyncStatus =
  | { state: 'syncing' }
  | { state: 'offline' }
  | { state: 'synced'; at: number }
  | { state: 'refused'; count: number; message: string }
  | { state: 'failed'; message: string };

/** Names the refused row where it has a name, so that the user knows what to change. */
export function describeRefusal({ row, message }: Refusal): string {
  const name = 'text' in row ? row.text : 'title' in row ? row.title : 'name' in row ? row.name : null;
  return name === null ? message : `“${name}”: ${message}`;
}

/** The one line that Settings shows. */
export function describeSyncStatus(status: SyncStatus): string {
  switch (status.state) {
    case 'syncing':
      return 'Syncing…';
    case 'offline':
      return 'Offline. Changes will sync when you reconnect.';
    case 'synced':
      return `Synced at ${format(status.at, 'HH:mm')}`;
    case 'refused':
      return `${status.count} ${status.count === 1 ? 'change is' : 'changes are'} on this device only. ${status.message}`;
    case 'failed':
      return `Not synced. ${status.message}`;
  }
}
