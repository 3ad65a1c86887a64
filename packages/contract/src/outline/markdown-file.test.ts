import { expect, test } from 'vitest';
import { markdownFileOf } from './markdown-file.ts';

test('a file has the chart, photo, marks and sources, and a source’s title stays text', () => {
  const photo = { url: '/media/a', width: 4, height: 3, credit: 'Ada, CC BY', sourceUrl: 'https://photos.example/a' };
  const rows = [
    { label: '2023', cells: [{ text: '$144 [3]' }] },
    { label: '2024', cells: [{ text: '$115 [3]' }] },
  ];
  const outline = {
    title: '蓄電池は得か',
    parts: [
      { type: 'text', text: '**نعم** [3]. It lasts 30 years.' },
      {
        type: 'marks',
        unfound: ['30 years'],
        objections: [{ lead: 'packs.example says otherwise:', quote: 'It lasts 12 years.' }],
      },
      { type: 'photo', photo, title: 'A battery' },
      {
        type: 'table',
        corner: 'Year',
        columns: ['Price'],
        rows,
        chart: { kind: 'line', unit: '$', series: [{ column: 0, values: [144, 115] }] },
      },
    ],
    sources: [
      { n: 3, title: 'Packs](x) <b>', url: 'https://packs.example/a_(b)', publisher: 'packs.example', date: '2025' },
    ],
    notes: ['1 of 2 claims found in the sources'],
  };
  expect(markdownFileOf(outline, (url) => `https://answers.example${url}`).split('\n\n')).toEqual([
    '# 蓄電池は得か',
    '**نعم** [3]. It lasts 30 years.',
    '> Not in the sources: 30 years',
    '> packs.example says otherwise: “It lasts 12 years.”',
    '![A battery](<https://answers.example/media/a>)\n[Ada, CC BY](<https://photos.example/a>)',
    '```mermaid\nxychart-beta\ntitle "Price, $"\nx-axis ["2023", "2024"]\nline [144, 115]\n```',
    '| Year | Price |\n| --- | --- |\n| 2023 | $144 [3] |\n| 2024 | $115 [3] |',
    '## Sources',
    String.raw`- [3] [Packs\](x) \<b\>](<https://packs.example/a_(b)>), packs.example, 2025`,
    '_1 of 2 claims found in the sources_\n',
  ]);
});
