import { readFile } from 'node:fs/promises';

export const assets = {
  'page.css': { type: 'text/css; charset=utf-8', module: './assets/page.css' },
  'print.css': { type: 'text/css; charset=utf-8', module: './assets/print.css' },
  'card.png': { type: 'image/png', module: './assets/card.png' },
  'title.woff2': { type: 'font/woff2', module: '@fontsource/fraunces/files/fraunces-latin-600-normal.woff2' },
  'text.woff2': { type: 'font/woff2', module: '@fontsource/inter/files/inter-latin-400-normal.woff2' },
  'bold.woff2': { type: 'font/woff2', module: '@fontsource/inter/files/inter-latin-600-normal.woff2' },
};

export type AssetName = keyof typeof assets;

export const readAsset = (name: AssetName) => readFile(new URL(import.meta.resolve(assets[name].module)));
