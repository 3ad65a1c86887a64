import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import type { Step } from '@visual-ai-answer/contract';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { ReactNode } from 'react';
import { createTestData, sampleAnswer, TestData } from '../../data/testing/TestData';
import { ExportOptions } from '../share/ExportOptions';
import { ResearchCard } from './steps/ResearchCard';

const mockMove = jest.fn();
const mockWrite = jest.fn();
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn(async () => ({ uri: 'file:///Print/1.pdf' })) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getLocales: () => [{ regionCode: 'DE' }],
}));
jest.mock('expo-file-system', () => ({
  Paths: {},
  Directory: jest.fn(() => ({ create() {} })),
  File: jest.fn((...path) => ({ uri: path.at(-1), create() {}, write: mockWrite, move: mockMove })),
}));

const part = (label: string, status: Step['status'], pages?: number): Step => ({
  id: label,
  tool: 'search',
  label,
  status,
  pages,
});
const whole = { id: 'research', tool: 'research', label: 'Deep research' };

async function show(element: ReactNode) {
  const data = await createTestData({});
  await render(<TestData data={data}>{element}</TestData>);
  return data;
}

test('Answer now comes back when the server cannot be told, and gives way to the report when it can', async () => {
  const steps: Step[] = [{ ...whole, status: 'running' }, part('Cost', 'done', 7), part('Life', 'planned')];
  const { api } = await show(<ResearchCard answer={sampleAnswer('Worth it?', '', { status: 'streaming', steps })} />);
  const request = jest.spyOn(api, 'request');
  expect(screen.getByText('7 pages')).toBeTruthy();

  await fireEvent.press(screen.getByRole('button', { name: 'Answer now' }));
  request.mockResolvedValue({ ok: true, value: undefined });
  await fireEvent.press(await screen.findByRole('button', { name: 'Answer now' }));
  expect(request.mock.calls.filter(([path]) => path.endsWith('/answer-now'))).toHaveLength(2);
  expect(screen.getByText('Writing the report')).toBeTruthy();
});

test('a finished research shows its time, and folds a long plan', async () => {
  const steps: Step[] = [
    { ...whole, status: 'done', ms: 72_000 },
    ...[...'ABCDEFG'].map((label) => part(label, 'done', 2)),
  ];
  await show(<ResearchCard answer={sampleAnswer('Worth it?', 'Yes.', { steps })} />);
  expect(screen.getByText('1 min 12 s')).toBeTruthy();
  expect(screen.queryByText('G')).toBeNull();

  await fireEvent.press(screen.getByRole('button', { name: '3 more steps' }));
  expect(screen.getByText('G')).toBeTruthy();
});

test('a report goes to the share sheet as Markdown without the server, and as a PDF with it', async () => {
  const { api } = await show(<ExportOptions answer={sampleAnswer('Стоит ли AC/DC?', 'Да.')} onDone={jest.fn()} />);
  await fireEvent.press(screen.getByRole('button', { name: 'Export as Markdown' }));
  expect(mockWrite).toHaveBeenCalledWith(expect.stringContaining('# Стоит ли AC/DC?\n\nДа.'));
  expect(shareAsync).toHaveBeenLastCalledWith('Стоит ли AC DC.md', { mimeType: 'text/markdown' });

  await fireEvent.press(screen.getByRole('button', { name: 'Export as PDF' }));
  expect(await screen.findByText(/Can't reach the server/)).toBeTruthy();

  jest.spyOn(api, 'text').mockResolvedValue({ ok: true, value: '<p>Да.</p>' });
  await fireEvent.press(screen.getByRole('button', { name: 'Export as PDF' }));
  await waitFor(() =>
    expect(shareAsync).toHaveBeenLastCalledWith(
      'Стоит ли AC DC.pdf',
      expect.objectContaining({ mimeType: 'application/pdf' }),
    ),
  );
  expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining({ html: '<p>Да.</p>', width: 595 }));
  expect(mockMove).toHaveBeenCalledWith(expect.objectContaining({ uri: 'Стоит ли AC DC.pdf' }), { overwrite: true });
});
