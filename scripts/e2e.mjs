import { ensureBrowser } from './browser.mjs';
import './build.mjs';
import { run } from './run.mjs';

run('playwright', ['test', ...process.argv.slice(2)], ensureBrowser());
