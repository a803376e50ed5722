import { existsSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { buildApp } from './app';
import { readSettings } from './settings';

/** The build puts this file in dist/server and the web app in dist/web. */
const webDir = fileURLToPath(new URL('../web', import.meta.url));

const ADVICE: Record<string, string> = {
  EADDRINUSE: 'Another program is using this port: stop it, or set PORT to a free one.',
  EADDRNOTAVAIL: 'Set HOST to an address of this machine.',
};

async function start(): Promise<void> {
  const { host, port } = readSettings(process.env);
  const app = await buildApp({ webDir: existsSync(join(webDir, 'index.html')) ? webDir : undefined });
  await app.listen({ host, port });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void app.close());

  const bound = app.server.address() as AddressInfo;
  console.log(`Spelling Quiz is running at http://${host.includes(':') ? `[${host}]` : host}:${bound.port}`);
}

start().catch(({ code = '', message }: NodeJS.ErrnoException) => {
  console.error(`Spelling Quiz could not start: ${message || code}. ${ADVICE[code] ?? ''}`.trim());
  process.exit(1);
});
