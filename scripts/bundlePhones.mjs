import { run } from './run.mjs';

// On Linux, Hermes's bytecode compiler ships for x86-64 only.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
run('expo', [
  'export',
  '--platform',
  'ios',
  '--platform',
  'android',
  '--output-dir',
  'dist/phones',
  ...bytecode,
]);
