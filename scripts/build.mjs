import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

import { ensureDependencies } from './dependencies.mjs';
import { root, run } from './run.mjs';
import { filesUnder, whenStale } from './whenStale.mjs';

const web = join(root, 'dist', 'web');
const shared = ['package-lock.json', 'scripts/build.mjs'];

function buildWeb() {
  rmSync(web, { recursive: true, force: true });
  run('expo', ['export', '--platform', 'web', '--output-dir', 'dist/web']);
  for (const file of filesUnder(web).filter((name) => /\.(js|wasm|ttf)$/.test(name))) {
    writeFileSync(`${file}.gz`, gzipSync(readFileSync(file)));
  }
}

async function buildServer() {
  const { build } = await import('esbuild');
  await build({
    absWorkingDir: root,
    entryPoints: ['server/main.ts'],
    outfile: 'dist/server/main.mjs',
    bundle: true,
    platform: 'node',
    format: 'esm',
    packages: 'external',
  });
}

ensureDependencies();
await whenStale(
  {
    stamp: 'dist/web.stamp',
    inputs: [
      ...shared,
      'App.tsx',
      'index.tsx',
      'app.json',
      'metro.config.js',
      'src',
      'assets',
      'public',
      '.env',
    ],
    setting: process.env.EXPO_PUBLIC_SERVER_URL,
  },
  buildWeb,
);
await whenStale({ stamp: 'dist/server.stamp', inputs: [...shared, 'server', 'src/spelling'] }, buildServer);
