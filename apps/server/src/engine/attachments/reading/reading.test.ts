import * as fc from 'fast-check';
import { stringify } from 'csv-stringify/sync';
import { describe, expect, test } from 'vitest';
import { docxParagraph as p, sampleDocx } from '../../../../testing/sample-files.ts';
import { read as readCsv } from '../../retrieve/readers/csv.ts';
import { read as readDocx } from '../../retrieve/readers/docx.ts';
import { pagesOf, paginate } from './paginate.ts';
import { reflow } from './reflow.ts';

const file = (content) => ({ bytes: Buffer.from(content), type: '', url: '' });

describe('CSV', () => {
  test.for([
    ['commas', 'Item,Price\nCafé,"1,50"\n'],
    ['semicolons and decimal commas', 'Item;Price\r\nCafé;1,50\r\n;\r\n\r\n'],
    ['a byte order mark and a sep line', '\ufeffsep=;\n"Item"; "Price"\nCafé ;1,50'],
    ['Windows-1252', Buffer.from('Item;Price\rCafé;1,50', 'latin1')],
    ['UTF-16 with tabs', Buffer.from('\ufeffItem\tPrice\nCafé\t1,50', 'utf16le')],
  ])('reads the same with %s', ([, saved]) => {
    expect(readCsv(file(saved)).text).toBe('Item | Price\nCafé | 1,50');
  });

  test('repeats the header, and not a title above it, on each page', () => {
    const pages = pagesOf(readCsv(file(`Sales, March;;\n;;\nDay;Item;Sum\n${'1;tea;2,50\n'.repeat(900)}`)));
    expect(pages[0]).toMatch(/^Sales, March\nDay \| Item \| Sum\n1 \| tea/);
    expect(pages.at(-1)).toMatch(/^Day \| Item \| Sum\n1 \| tea/);
  });

  test('keeps every cell, whatever the delimiter and quoting', () => {
    const cell = fc.stringMatching(/^[a-z][a-z0-9,;"]{0,6}$/);
    const rows = fc.array(fc.tuple(cell, cell, cell), { maxLength: 8 });
    const property = fc.property(rows, fc.constantFrom(',', ';', '\t'), fc.boolean(), (body, delimiter, quoted) => {
      const all = [['a', 'b', 'c'], ...body];
      const { text } = readCsv(file(stringify(all, { delimiter, quoted })));
      expect(text).toBe(all.map((row) => row.join(' | ')).join('\n'));
    });
    return fc.assert(property, { seed: 14 });
  });
});

test('a Word document keeps its pages, clause numbers, tables and notes, and leaves out what was struck', () => {
  const level = (format, text) => `<w:lvl><w:numFmt w:val="${format}"/><w:lvlText w:val="${text}"/></w:lvl>`;
  const at = (depth) => `<w:numPr><w:ilvl w:val="${depth}"/><w:numId w:val="7"/></w:numPr>`;
  const clause = '<w:pStyle w:val="Clause"/>';
  const body = [
    p('Rent', clause),
    p('Ending', clause),
    p('Give notice:', at(1)),
    p('in writing', at(2)),
    '<w:p><w:r><w:br w:type="page"/><w:lastRenderedPageBreak/><w:t>Two </w:t></w:r><w:del><w:r><w:delText>weeks</w:delText></w:r></w:del><w:r><w:t>months</w:t></w:r></w:p>',
    `<w:tbl><w:tr><w:tc>${p('Keys &amp; locks')}</w:tc><w:tc>${p('90')}</w:tc></w:tr></w:tbl>`,
  ];
  const docx = sampleDocx(body.join(''), {
    numbering: `<w:abstractNum w:abstractNumId="0">${level('decimal', '%1.')}${level('decimal', '%1.%2')}${level('lowerLetter', '(%3)')}</w:abstractNum><w:num w:numId="7"><w:abstractNumId w:val="0"/></w:num>`,
    styles: `<w:style w:styleId="Clause">${at(0)}</w:style>`,
    footnotes: p('Or by email.'),
  });
  expect(pagesOf(readDocx(file(docx)))).toEqual([
    '1. Rent\n2. Ending\n2.1 Give notice:\n(a) in writing',
    'Two months\nKeys & locks | 90\nOr by email.',
  ]);
});

test('cutting a text into pages loses nothing', () => {
  const run = fc.tuple(fc.constantFrom('a', 'word ', '😀', 'A line.\n'), fc.nat(3_000));
  const property = fc.property(fc.array(run, { maxLength: 6 }), (runs) => {
    const text = runs.map(([unit, count]) => unit.repeat(count)).join('');
    const pages = paginate(text);
    expect(pages.join('').replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
    expect(pages.every((page) => page.isWellFormed() && [...page].length <= 4_001)).toBe(true);
  });
  return fc.assert(property, { seed: 14, numRuns: 30 });
});

test('wrapped lines are joined, and headings, clauses and rows are not', () => {
  const lines = [
    '12. Ending the tenancy',
    '12.1 After the first six months, the Tenant may end this agreement by giving the',
    'Landlord two months’ notice.',
    'Deposit held under the scheme for the whole of the agreed term 900',
    'Keys 90',
  ];
  expect(reflow(lines.join('\n')).split('\n')).toEqual([lines[0], `${lines[1]} ${lines[2]}`, lines[3], lines[4]]);
});
