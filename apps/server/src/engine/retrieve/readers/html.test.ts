import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { read } from './html.ts';

const url = 'https://site.example/a/page';
const readBytes = (bytes, type = 'text/html') => read({ bytes, type, url });
const page = (html) => readBytes(Buffer.from(html));
const data = (value) => `<script type="application/ld+json">${JSON.stringify(value)}</script>`;
const prose = (name, count = 40) =>
  Array.from(
    { length: count },
    (_, at) =>
      `<p>Paragraph ${at} of ${name} tells, at some length, how the tide comes in over the flats, and how it leaves again.</p>`,
  ).join('');

test('an article comes without what surrounds it', () => {
  const { title, date, text } =
    page(`<title>Tides</title><meta property="article:published_time" content="2026-02-03T10:00Z">
    <nav>Menu</nav><div class="cookie-banner">We use cookies</div>
    <div><article>${prose('the story')}</article><div class="comments">${prose('a remark', 5)}</div></div><footer>Imprint</footer>`);
  expect([title, date]).toEqual(['Tides', '2026-02-03']);
  expect(text.split('\n')).toHaveLength(40);
});

test('a forum thread keeps every post', () => {
  const posts = ['ana', 'ben', 'cy'].map((name) => `<div class="comment">${prose(name, 10)}</div>`);
  const { text } = page(
    `<main class="with-sidebar"><article>${prose('the question', 12)}</article><div id="replies">${posts.join('')}</div></main>`,
  );
  expect(text.split('\n')).toHaveLength(42);
});

test('tables, lists, code and figures keep their shape', () => {
  const { text } = page(`<table><tr><th>Plan<th>Price<tr><td><p>Basic</p><td><del>$12</del>$9</table>
    <ol start=3><li>Open it<li><p>Shut it</ol><pre><code>if a:\n  <span>b</span>()</code></pre>
    <p>About 10<sup>6</sup> m<sup>2</sup>.<sup><a href="#n">[4]</a></sup>`);
  expect(text).toBe('Plan | Price\nBasic | ~~$12~~ $9\n3. Open it\n4. Shut it\nif a:\n  b()\nAbout 10⁶ m².');
});

test.each([
  '<p hidden>X</p>',
  '<div aria-hidden="true"><p>X</p></div>',
  '<p style="DISPLAY : none !important">X</p>',
  '<p style="visibility:hidden">X</p>',
  '<p style="font-size:0px">X</p>',
  '<p style="opacity: 0">X</p>',
  '<p style="position:absolute;left:-9999px">X</p>',
  '<p style="color:#fff;background:#fff">X</p>',
  '<p style="height:0;overflow:hidden">X</p>',
  '<p class="a sr-only">X</p>',
  '<p class="note">X</p><style>/* a */ h1, .note { display: none }</style>',
  '<!-- X --><template>X</template><noscript>X</noscript><script>X</script>',
  '\u{e0058}',
])('leaves out hidden text: %s', (hidden) => expect(page(`<div>Seen.${hidden}</div>`).text).toBe('Seen.'));

test.each([
  '<p class="hidden md:block">Seen.</p>',
  '<p style="font-size:0.9em;opacity:0.8">Seen.</p>',
  '<style>@media print { .a { display: none } }</style><p class="a">Seen.</p>',
  '<style>.tab { display: none } .tab.on { display: block }</style><p class="tab on">Seen.</p>',
  '<body style="visibility:hidden"><p>Seen.',
])('keeps text that is shown: %s', (html) => expect(page(html).text).toBe('Seen.'));

test.each([
  ['café', Buffer.from('caf\xe9', 'latin1')],
  ['café', Buffer.from('café')],
  ['café', Buffer.from('\ufeffcafé', 'utf16le')],
  ['Да', Buffer.from([0xc4, 0xe0]), 'text/html; charset="Windows-1251"'],
  ['日本', Buffer.from('<meta charset=shift_jis>\x93\xfa\x96\x7b', 'latin1')],
])('reads %s in any encoding', (text, bytes, type = undefined) => expect(readBytes(bytes, type).text).toBe(text));

test('a recipe’s data becomes text and an item', () => {
  const recipe = {
    '@type': ['Recipe'],
    name: 'Oat &amp; fig bars',
    image: { '@id': '#photo' },
    totalTime: 'PT1H5M',
    recipeIngredient: ['200 g oats', '6 figs'],
    recipeInstructions: [{ '@type': 'HowToSection', name: 'Base', itemListElement: [{ text: 'Mix.' }] }, 'Bake.'],
    aggregateRating: { ratingValue: '4,5', ratingCount: '1,200' },
  };
  const { text, items } = page(data({ '@graph': [recipe, { '@id': '#photo', url: '/bars.jpg' }] }));
  expect(text).toBe(
    'Oat & fig bars\nRating: 4.5 of 5 (1200 ratings)\nTotal time: 65 minutes\nIngredients: 200 g oats; 6 figs\n1. Mix.\n2. Bake.',
  );
  expect(items).toEqual([
    {
      name: 'Oat & fig bars',
      minutes: 65,
      pictureUrl: 'https://site.example/bars.jpg',
      rating: { value: 4.5, best: 5, count: 1200 },
    },
  ]);
});

test('a product has its price, and broken data costs nothing else', () => {
  const product = {
    '@type': 'Product',
    name: 'Kettle',
    offers: [{ price: '1,299.50', priceCurrency: 'usd', availability: 'https://schema.org/InStock' }],
  };
  const { text, items } = page(`<script type="application/ld+json">{oops</script>${data(product)}<p>It boils.`);
  expect(text).toBe('Kettle\nPrice: 1299.5 USD\nAvailability: InStock\nIt boils.');
  expect(items).toEqual([{ name: 'Kettle', price: { amount: 1299.5, currency: 'USD' } }]);
});

test('pictures come with their origin, size and description', () => {
  const { pictures } =
    page(`<meta property="og:image" content="//cdn.example/a.jpg"><meta property="og:image:width" content="1200">
    ${data({ '@type': 'Organization', image: '/brand.png' })}<nav><img src="/logo.png"></nav><p>Text.</p>
    <figure><img src="data:," data-src="b.jpg" width="640" height="480"><figcaption>The bay</figcaption></figure>
    <img alt="A boat" srcset="/c,1.jpg 400w,/c,2.jpg 900w"><img src="javascript:x">`);
  expect(pictures).toEqual([
    { url: 'https://cdn.example/a.jpg', origin: 'preview', width: 1200 },
    { url: 'https://site.example/a/b.jpg', origin: 'text', width: 640, height: 480, description: 'The bay' },
    { url: 'https://site.example/c,2.jpg', origin: 'text', width: 900, description: 'A boat' },
  ]);
});

test('endless nesting ends the page, and keeps what came before', () => {
  expect(page(`${prose('the start', 20)}${'<div>a'.repeat(100_000)}`).text).toContain('Paragraph 19 of the start');
});

test('any markup and any data can be read, and a script never becomes text', () => {
  const tags = [
    'p',
    'div',
    'table',
    'tr',
    'td',
    'pre',
    'li',
    'a',
    'sup',
    'svg',
    'body',
    'main',
    'figure',
    'img',
    'x:y',
  ];
  const keys = fc.constantFrom(
    'name',
    'image',
    'offers',
    'geo',
    'step',
    'mainEntity',
    'acceptedAnswer',
    'aggregateRating',
    'address',
  );
  const thing = fc.dictionary(keys, fc.jsonValue()).map((fields) => data({ '@type': 'Recipe', name: 'A', ...fields }));
  const piece = fc.oneof(
    fc.constantFrom(...tags.flatMap((tag) => [`<${tag}>`, `</${tag}>`]), prose('it'), '&', '<script>SECRET</script>'),
    thing,
  );
  return fc.assert(
    fc.property(fc.array(piece, { maxLength: 30, size: 'max' }), fc.nat(), (pieces, cut) => {
      const html = pieces.join('');
      return !page(html.slice(0, html.length - (cut % 5))).text.includes('SECRET');
    }),
    { seed: 1, numRuns: 100 },
  );
});
