import { ensureDependencies } from './dependencies.mjs';
import { run } from './run.mjs';

ensureDependencies();
for (const suite of ['test:unit', 'test:server', 'test:e2e']) run('npm', ['run', suite]);
