import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { root, run } from './run.mjs';

// Node 20's test runner takes no patterns, and does not look for TypeScript files itself.
const tests = ['server', 'src/sync'].flatMap((folder) =>
  readdirSync(join(root, folder), { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.test.ts'))
    .map((file) => join(folder, file)),
);
run('node', ['--import', 'tsx', '--test', '--test-reporter=spec', ...process.argv.slice(2), ...tests]);
