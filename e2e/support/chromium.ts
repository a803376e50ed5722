import type { LaunchOptions } from '@playwright/test';

export function launchOptions(extraArgs: string[] = []): LaunchOptions {
  return { executablePath: process.env.CHROMIUM_PATH, args: ['--disable-quic', ...extraArgs] };
}
