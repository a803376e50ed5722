import { test as base, expect, type BrowserContext } from '@playwright/test';

import { App } from './app';
import { startServer, type RunningServer } from './server';

export { expect };

type Fixtures = {
  app: App;
  /** Opens the app in a browser profile of its own. */
  otherDevice: () => Promise<App>;
  /** Fails the test if a page of this context throws or asks another origin for anything. */
  watch: (context: BrowserContext) => void;
};

export const test = base.extend<Fixtures, { server: RunningServer }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads this pattern to find a fixture's needs
    async ({}, provide) => {
      const server = await startServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ server }, provide) => provide(server.url),
  watch: async ({ baseURL }, provide) => {
    const faults: string[] = [];
    await provide((context) => {
      context.on('weberror', (error) => faults.push(String(error.error().stack)));
      context.on('request', (request) => {
        const url = request.url();
        if (/^https?:/.test(url) && new URL(url).origin !== baseURL) faults.push(`Requested ${url}`);
      });
    });
    expect(faults).toEqual([]);
  },
  app: async ({ page, context, watch }, provide) => {
    watch(context);
    await provide(new App(page));
  },
  otherDevice: async ({ browser, watch }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      watch(context);
      return new App(await context.newPage());
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
