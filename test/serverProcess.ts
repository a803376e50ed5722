import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Runs the server as a program of its own, on a free port. Rejects with its output if it does not start. */
export async function spawnServer(settings: Record<string, string>) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/main.ts'], {
    env: { PATH: process.env.PATH, PORT: '0', ...settings } as unknown as NodeJS.ProcessEnv,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const closed = once(child, 'close');
  let output = '';
  const url = await new Promise<string>((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk) => {
        output += chunk;
        const address = /running at (\S+)\n/.exec(output)?.[1];
        if (address) resolve(address);
      });
    }
    void closed.then(([code]) => reject(new Error(`Exit ${code}: ${output}`)));
  });

  /** Resolves to the exit code. */
  async function stop(signal: NodeJS.Signals = 'SIGKILL'): Promise<number | null> {
    child.kill(signal);
    return (await closed)[0];
  }

  return { url, stop };
}
