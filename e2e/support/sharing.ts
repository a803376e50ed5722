import { expect, type Page } from '@playwright/test';
import { readFileSync, writeFileSync } from 'node:fs';
import sharp from 'sharp';
import { prepareZXingModule, writeBarcode } from 'zxing-wasm/writer';

import { bearer, tokenOf } from './account';
import type { App } from './app';

export const FAKE_DEVICES = ['--use-fake-device-for-media-stream', '--use-fake-ui-for-media-stream'];

export const shareCodes = (app: App) => app.page.getByTestId('share-code');

/** From the List Editor. Resolves to the list's first code. */
export async function shareOpenList(app: App): Promise<string> {
  await app.button('Share').click();
  await app.button('Create share code').click();
  await expect(shareCodes(app)).toHaveText(/^[A-Z2-9]{8}$/);
  return shareCodes(app).innerText();
}

/** On the Import screen. */
export async function typeCode(app: App, code: string) {
  await app.field('Share code').fill(code);
  await app.field('Share code').press('Enter');
}

export async function drawQr(text: string): Promise<Buffer> {
  const wasm = readFileSync(require.resolve('zxing-wasm/writer/zxing_writer.wasm'));
  prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasm).buffer } });
  return Buffer.from((await writeBarcode(text, { format: 'QRCode', scale: 10 })).svg);
}

/** Makes a picture into a film, and resolves to the arguments that show it to Chromium's camera. */
export async function cameraShowing(picture: Buffer, file: `${string}.mjpeg`): Promise<string[]> {
  const frame = sharp(picture).resize(640, 480, { fit: 'contain', background: 'white' });
  writeFileSync(file, await frame.jpeg({ quality: 90 }).toBuffer());
  return [...FAKE_DEVICES, `--use-file-for-fake-video-capture=${file}`];
}

/** A file as the server gives it to the page's account. */
export async function fileOnServer(page: Page, key: string): Promise<Buffer> {
  const response = await page.request.get(`/media/${key}`, bearer(await tokenOf(page)));
  await expect(response).toBeOK();
  return response.body();
}
