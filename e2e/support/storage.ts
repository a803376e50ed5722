import type { Page } from '@playwright/test';

/** Makes the browser's file system refuse SQLite's writes, as a full disk does. Resolves to the repair. */
export async function breakStorage(page: Page): Promise<() => Promise<void>> {
  const worker = page.workers()[0]!;
  await worker.evaluate(`
    self.workingWrite = FileSystemSyncAccessHandle.prototype.write;
    FileSystemSyncAccessHandle.prototype.write = () => { throw new DOMException('Full', 'QuotaExceededError'); };
    undefined`);
  return () => worker.evaluate('FileSystemSyncAccessHandle.prototype.write = self.workingWrite; undefined');
}
