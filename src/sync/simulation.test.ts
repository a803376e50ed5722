import assert from 'node:assert/strict';
import { test } from 'node:test';

import { ENGINES, startServer } from '../../test/server';
import { simulate } from '../../test/simulation';

const SEEDS = Number(process.env.SYNC_SEEDS ?? (process.env.CI ? 200 : 25));
const MUST_HAPPEN = [
  'saved',
  'replaced',
  'purged',
  'restamp',
  'late request',
  'edit during a request',
  'restore',
];

for (const engine of ENGINES) {
  test(`three devices converge and lose nothing, over ${SEEDS} seeds on ${engine}`, async () => {
    const happened = new Set<string>();
    for (let seed = 1; seed <= SEEDS; seed++) {
      const server = await startServer(engine);
      try {
        for (const event of await simulate(server, seed)) happened.add(event);
      } catch (cause) {
        throw new Error(`Seed ${seed} failed: ${(cause as Error).message}`, { cause });
      } finally {
        await server.stop();
      }
    }
    assert.deepEqual([...happened].sort(), [...MUST_HAPPEN].sort());
  });
}
