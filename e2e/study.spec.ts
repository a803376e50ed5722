import type { App } from './support/app';
import { expectAccessible } from './support/axe';
import { installVoices, spoken } from './support/speech';
import { expect, test } from './support/test';
import { Whiteboard } from './support/whiteboard';
import { chooseImage, photo, picture } from './support/wordEditor';

const CANVASKIT = /canvaskit.*\.wasm/;

async function study(app: App, words = ['harbour', 'island']): Promise<Whiteboard> {
  await installVoices(app.page, ['en-GB']);
  await app.startOffline();
  await app.createList({ words });
  await app.button('Study').click();
  await expect(app.page.getByTestId('study-word')).toHaveText(words[0]!);
  return new Whiteboard(app.page);
}

test('Study shows and says each word with its phrase and image, forwards and back', async ({ app, page }) => {
  const phrase = 'The boats stayed in the harbour.';
  const heard = async () => (await spoken(page)).map((line) => line.text);
  await installVoices(page, ['en-GB']);
  await app.startOffline();
  await app.createList({ words: ['harbour', 'island'] });
  await app.button('Edit harbour').click();
  await app.field('Phrase').fill(phrase);
  await chooseImage(app, await photo());
  await expect(picture(page)).toBeVisible();
  await app.button('Save').click();
  await app.button('Study').click();

  await expect(app.text('1/2')).toBeVisible();
  await expect(app.text(phrase)).toBeVisible();
  await expect(picture(page)).toBeVisible();
  await expect(app.button('Previous')).toBeDisabled();
  await expect.poll(heard).toEqual(['harbour', phrase]);
  await app.button('Hear again').click();
  await expect.poll(heard).toEqual(['harbour', phrase, 'harbour', phrase]);
  await new Whiteboard(page).ready();
  await expectAccessible(page);

  await app.button('Next').click();
  await expect(page.getByTestId('study-word')).toHaveText('island');
  await expect(app.text(phrase)).toBeHidden();
  await expect(picture(page)).toBeHidden();
  await expect.poll(async () => (await heard()).slice(4)).toEqual(['island']);
  await app.button('Previous').click();
  await expect.poll(async () => (await heard()).slice(5)).toEqual(['harbour', phrase]);
  await app.button('Next').click();
  await app.button('Done').click();
  await expect(app.words).toHaveText(['harbour', 'island']);
});

for (const tool of ['pen', 'touch', 'mouse'] as const) {
  test(`the whiteboard takes lines and dots by ${tool}, with undo and clear @once`, async ({ app, page }) => {
    const whiteboard = await study(app);
    await whiteboard.ready();
    await whiteboard.expectBlank();
    await expect(app.button('Undo')).toBeDisabled();
    await whiteboard.board.evaluate((board) =>
      board.addEventListener('pointerdown', (event) =>
        board.setAttribute('data-tool', (event as PointerEvent).pointerType),
      ),
    );

    await whiteboard.draw(tool, [20, 40], [120, 40], [120, 140]);
    await whiteboard.draw(tool, [200, 90]);
    await expect(whiteboard.board).toHaveAttribute('data-tool', tool);
    await whiteboard.expectInk({
      at: [
        [20, 40],
        [70, 40],
        [120, 90],
        [120, 140],
        [200, 90],
      ],
      notAt: [
        [70, 90],
        [160, 115],
      ],
    });

    await app.button('Undo').click();
    await whiteboard.expectInk({ at: [[70, 40]], notAt: [[200, 90]] });
    await whiteboard.draw(tool, [200, 30]);
    await app.button('Clear').click();
    await whiteboard.expectBlank();
    await expect(page.getByTestId('study-word')).toHaveText('harbour');
  });
}

test('writing survives a resize, and each word has a fresh board @once', async ({ app, page }) => {
  await page.setViewportSize({ width: 1024, height: 768 });
  const whiteboard = await study(app);
  await whiteboard.ready();
  await whiteboard.draw('pen', [100, 100], [600, 100]);
  await whiteboard.draw('pen', [600, 200]);

  await page.setViewportSize({ width: 320, height: 768 });
  await expect.poll(async () => (await whiteboard.board.boundingBox())!.width).toBeLessThan(320);
  const scale = ((await whiteboard.board.boundingBox())!.width - 2.5) / 600;
  await whiteboard.expectInk({
    at: [
      [100 * scale, 100 * scale],
      [600 * scale, 100 * scale],
      [600 * scale, 200 * scale],
    ],
    notAt: [[100, 100]],
  });
  await whiteboard.draw('pen', [50 * scale, 300 * scale]);

  await page.setViewportSize({ width: 1024, height: 768 });
  await whiteboard.expectInk({
    at: [
      [100, 100],
      [600, 100],
      [600, 200],
      [50, 300],
    ],
  });

  await app.button('Next').click();
  await whiteboard.expectBlank();
  await app.button('Previous').click();
  await expect(app.button('Undo')).toBeDisabled();
});

test('drawing with a finger does not scroll the page @once', async ({ app, page }) => {
  const whiteboard = await study(app);
  await whiteboard.ready();
  await page.setViewportSize({ width: 360, height: 400 });
  await expect(whiteboard.board).not.toBeInViewport({ ratio: 1 });
  await whiteboard.board.scrollIntoViewIfNeeded();
  const before = await whiteboard.board.boundingBox();
  await whiteboard.draw('touch', [60, 10], [60, 50], [60, 90], [60, 130], [60, 160]);
  expect(await whiteboard.board.boundingBox()).toEqual(before);
  await whiteboard.expectInk({
    at: [
      [60, 10],
      [60, 160],
    ],
  });
});

test('CanvasKit is fetched only for Study, and writing made while it loads is kept @once', async ({
  app,
  page,
}) => {
  let release = () => {};
  const held = new Promise<void>((resolve) => (release = resolve));
  const askedFrom: string[] = [];
  await page.route(CANVASKIT, async (route) => {
    askedFrom.push(page.url());
    await held;
    await route.continue();
  });
  const whiteboard = await study(app);
  await whiteboard.ready('svg');
  await app.button('Next').click();
  await whiteboard.draw('mouse', [20, 40], [120, 40]);
  await whiteboard.expectInk({ at: [[70, 40]] });
  release();
  await whiteboard.ready();
  await whiteboard.expectInk({ at: [[70, 40]] });
  expect(askedFrom).toEqual([expect.stringMatching(/\/study$/)]);
});

test('the whiteboard works when CanvasKit cannot be fetched @once', async ({ app, page }) => {
  await page.route(CANVASKIT, (route) => route.abort());
  const aborted = page.waitForEvent('requestfailed', {
    predicate: (request) => CANVASKIT.test(request.url()),
    timeout: 60_000,
  });
  const whiteboard = await study(app);
  await aborted;
  await whiteboard.ready('svg');
  await whiteboard.draw('pen', [50, 50]);
  await whiteboard.expectInk({ at: [[50, 50]] });
});

test('the whiteboard works in a browser with no WebGL @once', async ({ app, page }) => {
  await page.addInitScript(() => {
    const { getContext } = HTMLCanvasElement.prototype;
    Object.assign(HTMLCanvasElement.prototype, {
      getContext(kind: string, ...rest: unknown[]) {
        return kind.includes('webgl') ? null : Reflect.apply(getContext, this, [kind, ...rest]);
      },
    });
  });
  const downloads: string[] = [];
  page.on('request', (request) => downloads.push(request.url()));
  const whiteboard = await study(app);
  await whiteboard.ready('svg');
  await whiteboard.draw('pen', [50, 50]);
  await whiteboard.expectInk({ at: [[50, 50]] });
  expect(downloads.filter((url) => /canvaskit|skia/i.test(url))).toEqual([]);
});

test("Study goes on when the whiteboard's code cannot be fetched @once", async ({ app, page }) => {
  await page.route(/gestureViews/, (route) => route.abort());
  await study(app);
  await expect(app.text(/The whiteboard couldn't load.*/)).toBeVisible();
  await app.button('Next').click();
  await expect(page.getByTestId('study-word')).toHaveText('island');
});
