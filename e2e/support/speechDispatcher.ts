import { expect } from '@playwright/test';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export type SpeechService = { env: Record<string, string>; stop(): Promise<void> };

const CONFIG = `AudioOutputMethod "alsa"
AudioALSADevice "null"
AddModule "espeak-ng" "sd_espeak-ng" "espeak-ng.conf"
DefaultModule espeak-ng
`;

/** On Linux, starts a speech service that only this test uses and that makes no noise. Other systems have their own. */
export async function startSpeechService(): Promise<SpeechService> {
  if (process.platform !== 'linux') return { env: {}, stop: async () => undefined };

  const folder = mkdtempSync(join(tmpdir(), 'speech-'));
  const socket = join(folder, 'socket');
  writeFileSync(join(folder, 'speechd.conf'), CONFIG);
  const options = ['--run-single', '--timeout', '0', '--socket-path', socket, '--config-dir', folder];
  const daemon = spawn(
    'speech-dispatcher',
    [...options, '--log-dir', folder, '--pid-file', join(folder, 'pid')],
    { stdio: 'ignore', env: { ...process.env, XDG_RUNTIME_DIR: folder, XDG_CACHE_HOME: folder } },
  );
  await once(daemon, 'spawn');
  const exited = once(daemon, 'exit');
  const stop = async () => {
    daemon.kill();
    await exited;
    rmSync(folder, { recursive: true, force: true });
  };
  try {
    await expect.poll(() => existsSync(socket), { message: 'speech-dispatcher is listening' }).toBe(true);
  } catch (error) {
    await stop();
    throw error;
  }
  return { env: { SPEECHD_ADDRESS: `unix_socket:${socket}` }, stop };
}
