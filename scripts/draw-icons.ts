// Makes the app's icons, splash picture and favicon from assets/mark.svg. Run it after changing the mark.
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';

const app = join(import.meta.dirname, '../apps/mobile');
const mark = readFileSync(join(app, 'assets/mark.svg'), 'utf8').replace(/<\/?svg[^>]*>|<!--.*?-->|\n */g, '');

const canvas = (content: string) => `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${content}</svg>`;
const centred = (scale: number, shapes = mark) =>
  `<g transform="translate(50 50) scale(${scale}) translate(-50 -49)">${shapes}</g>`;
const tile = (radius: number) => `<rect width="100" height="100" rx="${radius}" fill="#0B6E66"/>`;

/** Android tints this layer, so the picture is cut out of the bubble. */
const stencil = mark.replace(/#\w{6}/g, (colour) => (colour === '#FAF8F4' ? 'white' : 'black'));

// Android crops an adaptive icon to a circle of 61% of its width, and a splash picture to two thirds of its frame.
const pictures = {
  icon: tile(0) + centred(0.68),
  'adaptive-icon': centred(0.48),
  'adaptive-icon-monochrome': `<mask id="m">${centred(0.48, stencil)}</mask><rect width="100" height="100" mask="url(#m)"/>`,
  splash: tile(50) + centred(0.6),
};

for (const [name, content] of Object.entries(pictures)) {
  const picture = sharp(Buffer.from(canvas(content)), { density: 72 * 10.24 }).resize(1024);
  // The App Store refuses an icon that has an alpha channel.
  await (name === 'icon' ? picture.removeAlpha() : picture).toFile(join(app, `assets/${name}.png`));
}
writeFileSync(join(app, 'public/favicon.svg'), `${canvas(tile(22) + centred(0.78))}\n`);
