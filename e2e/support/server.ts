import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export type RunningServer = { url: string; dataDir: string; stop(): Promise<void> };

/** Starts the built server on a free port, with an empty database. */
export async function startServer(entry = 'dist/server/main.mjs'): Promise<RunningServer> {
  const dataDir = mkdtempSync(join(tmpdir(), 'spelling-quiz-'));
  const child = spawn(process.execPath, [entry], {
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', DATA_DIR: dataDir, DATABASE_URL: undefined },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', (text) => {
      const address = /http:\/\/127\.0\.0\.1:\d+/.exec(String(text));
      if (address) resolve(address[0]);
    });
    void exited.then(() => reject(new Error('The server stopped before it was ready')));
  });
  return {
    url,
    dataDir,
    async stop() {
      child.kill();
      await exited;
      rmSync(dataDir, { recursive: true, force: true });
    },
  };
}
