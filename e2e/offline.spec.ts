import { appendFileSync, cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { App } from './support/app';
import { startServer } from './support/server';
import { expect, test } from './support/test';

test.use({ serviceWorkers: 'allow' });

const installed = (page) => page.evaluate(() => navigator.serviceWorker.ready.then(() => undefined));

test('once loaded, the app reopens with its server gone, and has asked to keep its data @once', async ({
  browser,
}) => {
  const server = await startServer();
  const page = await browser.newPage({ baseURL: server.url });
  const app = new App(page);
  await page.addInitScript(() => {
    const { persist } = StorageManager.prototype;
    StorageManager.prototype.persist = function () {
      sessionStorage.setItem('asked to persist', 'yes');
      return persist.call(this);
    };
  });
  await app.startOffline();
  await app.createList({ words: ['harbour'] });
  expect(await page.evaluate(() => sessionStorage.getItem('asked to persist'))).toBe('yes');
  await installed(page);
  await server.stop();
  await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');

  await app.reload('List Editor');
  await app.typeWords(['island']);
  await app.button('Study').click();
  await expect(app.text('harbour')).toBeVisible();
  await app.button('Back').click();
  await app.startQuiz('Ana');
  await app.answer('harbour', 'island');
  await expect(app.text('100%')).toBeVisible();
  await page.close();
});

test('a new release runs from the next load, and is the one kept for offline use @once', async ({
  browser,
}) => {
  const release = mkdtempSync(join('dist', 'release-'));
  for (const part of ['web', 'server']) cpSync(join('dist', part), join(release, part), { recursive: true });
  const server = await startServer(join(release, 'server', 'main.mjs'));
  const page = await browser.newPage({ baseURL: server.url });
  const app = new App(page);
  await app.startOffline();
  await app.createList({ words: ['harbour'] });
  await installed(page);
  await app.reload('List Editor');

  const worker = join(release, 'web', 'sw.js');
  appendFileSync(join(release, 'web', 'index.html'), '<meta name="release" content="next">');
  writeFileSync(worker, readFileSync(worker, 'utf8').replace(/revision:"\w+"/g, 'revision:"next"'));
  rmSync(`${worker}.gz`);
  const marker = page.locator('meta[name=release]');
  await app.reload('List Editor');
  await expect(marker).toBeAttached();
  const keptPages = () =>
    page.evaluate(async () => {
      const kept = await Promise.all(
        (await caches.keys()).map(async (name) => (await caches.open(name)).keys()),
      );
      return kept.flat().flatMap(({ url }) => (url.includes('index.html') ? [url.split('=')[1]] : []));
    });
  await expect.poll(keptPages, { timeout: 60_000 }).toEqual(['next']);

  await server.stop();
  await app.reload('List Editor');
  await expect(marker).toBeAttached();
  await expect(app.words).toHaveText(['harbour']);
  await page.close();
  rmSync(release, { recursive: true });
});

test('a screen that fails to load shows a way back, and opens at the next try @once', async ({
  browser,
  baseURL,
}) => {
  const page = await browser.newPage({ baseURL, serviceWorkers: 'block' });
  const app = new App(page);
  await app.startOffline();
  await page.route('**/SettingsScreen-*.js', (route) => route.abort(), { times: 1 });
  await app.button('Settings').click();
  await expect(app.text('Something went wrong')).toBeVisible();
  await app.button('Back to Lists').click();
  await app.button('Settings').click();
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await page.close();
});
