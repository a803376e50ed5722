import { expect, type Locator, type Page } from '@playwright/test';
import sharp from 'sharp';

export type Tool = 'pen' | 'touch' | 'mouse';
/** Pixels from the board's top left corner. */
export type Place = [x: number, y: number];

/** Draws with real input events, and reads the result from a screenshot. */
export class Whiteboard {
  readonly board: Locator;

  constructor(readonly page: Page) {
    this.board = page.getByTestId('board');
  }

  /** Skia draws on a canvas; until it has loaded, or if it cannot, the ink is SVG. */
  async ready(ink: 'canvas' | 'svg' = 'canvas'): Promise<void> {
    await expect(this.page.getByTestId('drawing-surface')).toBeVisible();
    await expect(this.board.locator(ink)).toBeVisible({ timeout: 60_000 });
  }

  /** One place makes a dot. */
  async draw(tool: Tool, ...places: Place[]): Promise<void> {
    await this.board.scrollIntoViewIfNeeded();
    const corner = (await this.board.boundingBox())!;
    const points = places.map(([x, y]) => ({ x: corner.x + x, y: corner.y + y }));
    const input = await this.page.context().newCDPSession(this.page);
    if (tool === 'touch') {
      for (const [index, point] of points.entries()) {
        await input.send('Input.dispatchTouchEvent', {
          type: index === 0 ? 'touchStart' : 'touchMove',
          touchPoints: [point],
        });
      }
      await input.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    } else {
      const held = { pointerType: tool, button: 'left', buttons: 1, clickCount: 1, force: 0.5 } as const;
      await input.send('Input.dispatchMouseEvent', { type: 'mouseMoved', pointerType: tool, ...points[0]! });
      for (const [index, point] of points.entries()) {
        await input.send('Input.dispatchMouseEvent', {
          type: index === 0 ? 'mousePressed' : 'mouseMoved',
          ...held,
          ...point,
        });
      }
      await input.send('Input.dispatchMouseEvent', {
        type: 'mouseReleased',
        ...held,
        buttons: 0,
        ...points.at(-1)!,
      });
    }
    await input.detach();
  }

  /** The places of all dark pixels. */
  async ink(): Promise<Place[]> {
    const { data, info } = await sharp(await this.board.screenshot())
      .greyscale()
      .raw()
      .toBuffer({ resolveWithObject: true });
    const dark: Place[] = [];
    data.forEach((shade, at) => shade < 100 && dark.push([at % info.width, Math.floor(at / info.width)]));
    return dark;
  }

  async expectInk({ at = [], notAt = [] }: { at?: Place[]; notAt?: Place[] }): Promise<void> {
    await expect
      .poll(async () => {
        const dark = await this.ink();
        return [...at, ...notAt].filter(([x, y]) =>
          dark.some(([darkX, darkY]) => Math.hypot(darkX - x, darkY - y) <= 2),
        );
      })
      .toEqual(at);
  }

  async expectBlank(): Promise<void> {
    await expect.poll(async () => (await this.ink()).length).toBe(0);
  }
}
