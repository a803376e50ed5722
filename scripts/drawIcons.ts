import sharp from 'sharp';

import { mascotShapes } from '../src/components/mascotShapes';

const TINT = '#EEF2FF';

/** `margin` is in the mascot's own units, around its 200 × 200 canvas. */
const ICONS = [
  { file: 'assets/icon.png', size: 1024, margin: 30, background: TINT },
  { file: 'assets/adaptive-icon.png', size: 1024, margin: 100 },
  { file: 'assets/splash.png', size: 1024, margin: 0 },
  { file: 'assets/favicon.png', size: 96, margin: 0 },
  { file: 'public/icon-512.png', size: 512, margin: 30, background: TINT },
];

const paths = mascotShapes('calm').map(({ d, fill }) => `<path d="${d}" fill="${fill}"/>`);

for (const { file, size, margin, background } of ICONS) {
  const viewBox = [-margin, -margin, 200 + 2 * margin, 200 + 2 * margin].join(' ');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${viewBox}">${paths.join('')}</svg>`;
  void sharp(Buffer.from(svg))
    .flatten(background ? { background } : false)
    .toFile(file);
}
