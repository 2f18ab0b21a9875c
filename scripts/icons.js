// Draws the app's icons from mobile/assets/mark.svg. Run it after changing the mark.
import path from 'node:path';
import sharp from 'sharp';
import { ROOT } from './shell.js';

const asset = (name) => path.join(ROOT, 'mobile/assets', name);
const GROUNDS = {
  round: '<circle cx="50" cy="50" r="50" fill="url(#brand)"/>',
  square: '<rect width="100" height="100" fill="url(#brand)"/>',
  none: '',
};

async function draw(name, size, ground, markShare = 1) {
  const markSize = Math.round(size * markShare);
  const mark = await sharp(asset('mark.svg'), { density: markSize }).resize(markSize).toBuffer();
  const backdrop = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">
    <linearGradient id="brand" x2="0" y2="1"><stop stop-color="#512da8"/><stop offset="1" stop-color="#2f276a"/></linearGradient>
    ${GROUNDS[ground]}</svg>`;
  await sharp(Buffer.from(backdrop))
    .composite([{ input: mark }])
    .png()
    .toFile(asset(name));
}

await draw('logo.png', 216, 'round');
await draw('favicon.png', 48, 'round');
await draw('splash.png', 512, 'round');
await draw('icon.png', 1024, 'square');
// Android masks all but the middle two thirds.
await draw('adaptive-icon.png', 1024, 'none', 0.66);
