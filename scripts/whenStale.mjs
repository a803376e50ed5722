import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join, relative } from 'node:path';

import { root } from './run.mjs';

/**
 * @param {string} path
 * @returns {string[]}
 */
export function filesUnder(path) {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .sort()
    .flatMap((name) => filesUnder(join(path, name)));
}

/**
 * Does the work unless the stamp file shows that it was done for the same inputs.
 * @param {{ stamp: string, inputs: string[], setting?: string }} job Paths are relative to the project's root.
 * @param {() => void | Promise<void>} work
 */
export async function whenStale({ stamp, inputs, setting = '' }, work) {
  const hash = createHash('sha256').update(setting);
  const files = inputs
    .map((input) => join(root, input))
    .filter((path) => existsSync(path))
    .flatMap(filesUnder)
    .filter((file) => !/\.(test|stories)\./.test(file));
  for (const file of files) hash.update(relative(root, file)).update(readFileSync(file));
  const digest = hash.digest('hex');

  const stampFile = join(root, stamp);
  if (existsSync(stampFile) && readFileSync(stampFile, 'utf8') === digest) return;
  rmSync(stampFile, { force: true });
  await work();
  writeFileSync(stampFile, digest);
}
