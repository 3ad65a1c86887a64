import { outlineOf, type Answer } from '@visual-ai-answer/contract';
import { Html, html } from '../../base/http/html.ts';
import { PRODUCT } from '../../base/http/page-frame.ts';
import type { createMedia } from '../../engine/media/media.ts';
import { assets, readAsset, type AssetName } from './assets.ts';
import { answerHtml } from './page.ts';

export type Pictures = Pick<ReturnType<typeof createMedia>, 'serve'>;

const policy = "default-src 'none'; style-src 'unsafe-inline'; font-src data:; img-src data: https:";

const dataUrl = (type: string, bytes: Buffer) => `data:${type};base64,${bytes.toString('base64')}`;

async function replaceEach(text: string, pattern: RegExp, by: (match: string) => Promise<string>): Promise<string> {
  const replacements = await Promise.all((text.match(pattern) ?? []).map(by));
  return text.replace(pattern, () => replacements.shift() ?? '');
}

/** Paper is light, and the web views of older phones lack `light-dark()`. */
async function styles(): Promise<string> {
  const sheets = await Promise.all([readAsset('page.css'), readAsset('print.css')]);
  const light = sheets.join('').replace(/light-dark\((#\w+), #\w+\)/g, '$1');
  return replaceEach(light, /\w+\.woff2/g, async (name) =>
    dataUrl(assets[name as AssetName].type, await readAsset(name as AssetName)),
  );
}

/** Quotes and brackets in an answer's own text are escaped, so these patterns meet only the page's markup. */
function forPaper({ markup }: Html, pictures: Pictures): Promise<string> {
  const unfolded = markup.replaceAll('<details>', '<details open>').replaceAll('loading="lazy"', '');
  return replaceEach(unfolded, /(?<=src=")\/media\/[\w-]+/g, async (path) => {
    const served = await pictures.serve(path.slice('/media/'.length));
    return 'jpeg' in served ? dataUrl('image/jpeg', served.jpeg) : html`${served.fallback}`.markup;
  });
}

/** The share page with its styles, fonts and photos inside it, since a phone prints it with no address to load from. */
export async function printablePage(answer: Answer, pictures: Pictures): Promise<string> {
  const outline = outlineOf(answer);
  const [css, main] = await Promise.all([styles(), forPaper(answerHtml(answer, outline), pictures)]);
  return html`<!doctype html>
    <html>
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta http-equiv="content-security-policy" content="${policy}" />
        <title>${outline.title}</title>
        ${new Html(`<style>${css}</style>`)}
      </head>
      <body>
        <header><span>${PRODUCT}</span></header>
        <main dir="auto">${new Html(main)}</main>
      </body>
    </html>`.markup;
}
