import { tablePart } from '@visual-ai-answer/contract';
import { expect, test } from 'vitest';
import { columnWidths, overflows } from './table-fit';

const ROOM = 298;

test('two things are compared without scrolling, however long a later cell is', () => {
  const rows = [
    ['Price', '$120,000–$150,000', '$200,000–$260,000'],
    ['Catch', 'Small', 'Needs a wide drive, a permit from the town and a lot of care'],
  ];
  const widths = columnWidths(tablePart(['', 'Cabin', 'House'], rows), ROOM, 1);
  expect(overflows(widths, ROOM + 1)).toBe(false);
  expect(widths[1]).toBeGreaterThan('$120,000–'.length * 8);
});

test('a table of many columns overflows, and breaks no word', () => {
  const names = ['Argentina', 'Colombia', 'Venezuela', 'Paraguay', 'Suriname'];
  const widths = columnWidths(tablePart(['', ...names], [['Name', ...names]]), ROOM, 1);
  expect(overflows(widths, ROOM)).toBe(true);
  expect(Math.min(...widths.slice(1))).toBeGreaterThan(8 * 8);
});
