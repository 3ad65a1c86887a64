import { html, type Html } from './html.ts';

export const PRODUCT = 'Visual Ai Answer';

export const pageHeaders = {
  'content-type': 'text/html; charset=utf-8',
  'content-security-policy':
    "default-src 'none'; style-src 'self'; font-src 'self'; img-src 'self' https:; base-uri 'none'; form-action 'none'; frame-ancestors 'none'",
  'x-robots-tag': 'noindex, nofollow',
  // A withdrawn link must stop working at once, behind a proxy too.
  'cache-control': 'no-store',
};

/** What surrounds every page that the server writes itself. */
export function page(title: string, head: Html, main: Html): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        <meta name="robots" content="noindex, nofollow" />
        <title>${title}</title>
        <link rel="icon" href="/app/favicon.svg" />
        <link rel="stylesheet" href="/s/assets/page.css" />
        ${head}
      </head>
      <body>
        <header><span>${PRODUCT}</span><a href="/app/">Ask your own</a></header>
        <main>${main}</main>
      </body>
    </html>`.markup;
}
