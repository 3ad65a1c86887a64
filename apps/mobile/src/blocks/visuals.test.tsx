import { fireEvent, render, screen } from '@testing-library/react-native';
import { formulaKey, type Block } from '@visual-ai-answer/contract';
import { setStringAsync } from 'expo-clipboard';
import { createTestData, sampleAnswer, TestData } from '../data/testing/TestData';
import { BlockList } from './BlockList';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const source = {
  n: 1,
  title: 'Prices',
  url: 'https://example.org/prices',
  publisher: 'Example',
  passage: '',
  date: null,
};
const answerWith = (block: object) =>
  sampleAnswer('How?', '', {
    blocks: [{ id: 'block', icon: '', sourceRefs: [], ...block } as unknown as Block],
    sources: [source],
  });

it('names a formula for screen readers, links only to a source, and copies code', async () => {
  const formulas = {
    [formulaKey({ tex: 'x^2', display: false })]: { width: 500, ascent: 400, descent: 5, path: 'M0 0h9', labels: [] },
  };
  const text = 'Solve \\(x^2\\).\n\nSee https://example.org/prices or https://other.example\n\n```\nkill <PID>\n```';
  await render(<BlockList answer={answerWith({ type: 'text', payload: { text }, formulas })} />);
  expect(screen.getByLabelText('Solve x².')).toContainElement(screen.getByLabelText('x²'));
  expect(screen.getByRole('link')).toHaveTextContent(source.url);
  await fireEvent.press(screen.getByRole('button', { name: 'Copy the code' }));
  expect(setStringAsync).toHaveBeenCalledWith('kill <PID>');
});

it('shows a bar’s source when it is tapped, and the table instead', async () => {
  const rows = [
    { label: 'Peru', cells: [{ text: '$5 [1]' }] },
    { label: 'Chad', cells: [{ text: '$4' }] },
  ];
  const chart = { kind: 'bar', series: [{ column: 0, values: [5, 4] }] };
  await render(<BlockList answer={answerWith({ type: 'comparison', payload: { columns: ['Price'], rows, chart } })} />);
  expect(screen.queryByRole('button', { name: /^Source 1/ })).toBeNull();
  await fireEvent.press(screen.getByRole('button', { name: 'Peru: Price $5' }));
  expect(screen.getByRole('button', { name: /^Source 1/ })).toBeOnTheScreen();
  await fireEvent.press(screen.getByRole('button', { name: 'Show as table' }));
  expect(screen.getByLabelText('Chad: Price $4')).toHaveTextContent('Chad');
});

it('copies just a draft, with its line breaks and blanks', async () => {
  const text = 'Here it is:\n> **Subject:** Rent\n>\n> Dear [name],\n> thank you.';
  await render(<BlockList answer={answerWith({ type: 'text', payload: { text } })} />);
  await fireEvent.press(screen.getByRole('button', { name: 'Copy this text' }));
  expect(setStringAsync).toHaveBeenLastCalledWith('Subject: Rent\n\nDear [name],\nthank you.');
});

it('ticks off the items of a task list', async () => {
  const answer = answerWith({ type: 'text', payload: { text: '- [ ] 2 eggs\n- [x] Salt' } });
  await render(
    <TestData data={await createTestData()}>
      <BlockList answer={answer} />
    </TestData>,
  );
  await fireEvent.press(screen.getByRole('checkbox', { name: '2 eggs', checked: false }));
  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
});

it('remembers ticked steps for their own answer', async () => {
  const data = await createTestData();
  const block = { type: 'steps', payload: { steps: [{ number: 4, text: 'Stir' }] } };
  const [first, other] = [answerWith(block), answerWith(block)];
  const show = (answer: typeof first) => (
    <TestData data={data}>
      <BlockList key={answer.id} answer={answer} />
    </TestData>
  );
  await render(show(first));
  await fireEvent.press(screen.getByRole('checkbox', { name: 'Step 4' }));
  await screen.rerender(show(other));
  expect(screen.getByRole('checkbox')).not.toBeChecked();
  await screen.rerender(show(first));
  expect(screen.getByRole('checkbox')).toBeChecked();
});
