import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { applyEvent, type Answer, type Block, type BlockOf, type Source } from '@visual-ai-answer/contract';
import { openBrowserAsync } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';
import { createTestData, sampleAnswer, TestData } from '../data/testing/TestData';
import { BlockList } from './BlockList';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => ({ type: 'opened' })) }));

const source: Source = {
  n: 1,
  title: 'Long Bridge',
  url: 'https://example.org/bridge',
  publisher: 'Example',
  passage: 'The bridge is 420 m long.',
  date: '2026-05-01',
};
const plain = { icon: '', sourceRefs: [] };
const opening = (payload: BlockOf<'text'>['payload'], more = {}): Block => ({
  ...plain,
  type: 'text',
  id: 'opening',
  payload,
  ...more,
});
const facts: Block = { ...plain, type: 'facts', id: 'facts', payload: { facts: [{ label: 'Opened', value: '1932' }] } };
const answerOf = (blocks: Block[], status: Answer['status'] = 'complete') =>
  sampleAnswer('How long?', '', { blocks, sources: [source], status });

afterEach(() => jest.useRealTimers());

it('opens a citation on its passage, with the supporting words and what was checked', async () => {
  const text = 'It is 420 m long [1].';
  const claims = [{ text, support: [{ n: 1, marks: [[14, 19]], found: ['figures'] }] }];
  await render(<BlockList answer={answerOf([opening({ text }, { claims })])} />);

  await fireEvent.press(screen.getByRole('button', { name: 'Source 1: Long Bridge' }));
  expect(screen.getByTestId('supporting-words')).toHaveTextContent('420 m');
  expect(screen.getByText('Figures found in this passage')).toBeOnTheScreen();
  expect(screen.getByText('1 May 2026')).toBeOnTheScreen();

  await fireEvent.press(screen.getByRole('button', { name: 'Open the source' }));
  expect(openBrowserAsync).toHaveBeenCalledWith(source.url);
});

it('offers a citation to VoiceOver as an action of its text, and keeps a figure with its unit', async () => {
  await render(<BlockList answer={answerOf([opening({ text: 'It is 420 m long, on 3 masts [1].' })])} />);
  const text = screen.getByText(/^It is 420\u00a0m long, on 3 masts/, { normalizer: (words) => words });
  if (Platform.OS !== 'ios') return expect(text).not.toHaveProp('accessibilityActions');
  expect(text).toHaveProp('accessibilityActions', [{ name: '0', label: 'Source 1: Long Bridge' }]);
  await fireEvent(text, 'accessibilityAction', { nativeEvent: { actionName: '0' } });
  expect(screen.getByText(source.passage)).toBeOnTheScreen();
});

it('counts a stored claim that has no marks, and shows no number for a source that does not exist', async () => {
  const claims = [{ text: 'It is **red**.', support: [] }];
  await render(<BlockList answer={answerOf([opening({ text: 'It is **red**. It is old [7].' }, { claims })])} />);
  expect(screen.getAllByRole('button')).toHaveLength(1);
  expect(screen.queryByText(/[7?]/)).toBeNull();

  await fireEvent.press(screen.getByRole('button', { name: '0 of 1 claim found in the sources' }));
  expect(screen.getByText('No source was found to say this.')).toBeOnTheScreen();
});

it('explains an underlined figure, and opens the words that say otherwise', async () => {
  const text = 'It is 900 m long.';
  const claims = [{ text, support: [], unfound: ['900 m'], conflict: { n: 1, quote: source.passage } }];
  await render(<BlockList answer={answerOf([opening({ text }, { claims })])} />);
  const objection = screen.getByRole('button', { name: /^Example says otherwise/ });

  await fireEvent.press(screen.getByRole('link', { name: '900 m, not found in the sources' }));
  expect(screen.getByText('No source gives “900 m” for this.')).toBeOnTheScreen();
  await fireEvent.press(objection);
  expect(screen.getByTestId('supporting-words')).toHaveTextContent(source.passage);
  expect(screen.getByText('This differs from the answer: “It is 900 m long.”')).toBeOnTheScreen();
});

it('puts what a source says otherwise under the step in question, or else under the block', async () => {
  const claims = [
    { text: 'Walk 900 m.', support: [], conflict: { n: 1, quote: 'It is 420 m.' } },
    { text: 'Pay', support: [], conflict: { n: 1, quote: 'It is free.' } },
  ];
  const payload = { steps: [{ text: 'Walk 900 m.' }, { title: 'Pay', text: 'Then go home.' }] };
  await render(<BlockList answer={answerOf([{ ...plain, type: 'steps', id: 'steps', payload, claims }])} />);
  expect(screen.root).toHaveTextContent(
    /^1Walk 900.m\.Example says otherwise: It is 420 m\.2PayThen go home\.Example says otherwise: It is free\.0 of 2/,
  );
});

it('shows which source gives a phone number before it is called, and links no other', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  const phones = [{ text: '020 7946 0958', dial: '02079460958', n: 1, quote: '(020) 7946 0958' }];
  const block = opening({ text: 'Ring **020 7946 0958**, not 020 7946 09581 or `020 7946 0958`.' }, { phones });
  await render(
    <BlockList answer={{ ...answerOf([block]), sources: [{ ...source, passage: 'Tolls: (020) 7946 0958' }] }} />,
  );

  await fireEvent.press(screen.getByRole('link'));
  expect(screen.getByTestId('supporting-words')).toHaveTextContent('(020) 7946 0958');
  expect(openURL).not.toHaveBeenCalled();
  await fireEvent.press(screen.getByRole('button', { name: 'Call 020 7946 0958' }));
  expect(openURL).toHaveBeenCalledWith('tel:02079460958');
});

it('opens a quote’s citation at the quoted words', async () => {
  const passage = `${'It is an old bridge. '.repeat(40)}It is 420 m long. It is red.`;
  const block = opening({ text: 'It is 420 m long. [1]', quote: true }, { sourceRefs: [1] });
  await render(<BlockList answer={{ ...answerOf([block]), sources: [{ ...source, passage }] }} />);
  await fireEvent.press(screen.getByRole('button', { name: 'Source 1: Long Bridge' }));
  expect(screen.getByTestId('supporting-words').parent).toHaveTextContent(
    /^….*bridge\. It is 420 m long\. It is red\.$/,
  );
});

it('says so when an answer broke off before it was checked', async () => {
  await render(<BlockList answer={answerOf([opening({ text: 'It is 900 m long [1].' })], 'incomplete')} />);
  expect(screen.getByText('Not checked against the sources')).toBeOnTheScreen();
  await fireEvent.press(screen.getByRole('button', { name: 'Source 1: Long Bridge, not confirmed' }));
  expect(screen.getByText(/has not confirmed/)).toBeOnTheScreen();
});

it('shows the source of a block that was built from data', async () => {
  await render(<BlockList answer={answerOf([{ ...facts, sourceRefs: [1] }])} />);
  expect(screen.getByRole('button', { name: 'Source 1: Long Bridge' })).toBeOnTheScreen();
});

it('draws only the growing block again', async () => {
  const reads = jest.fn(() => [{ label: 'Opened', value: '1932' }]);
  const watched = { ...facts, payload: Object.defineProperty({}, 'facts', { get: reads }) } as Block;
  const answer = answerOf([watched, { ...opening({ text: 'It is' }), id: 'detail' }], 'streaming');
  await render(<BlockList answer={answer} />);
  expect(reads).toHaveBeenCalled();
  reads.mockClear();

  await screen.rerender(<BlockList answer={applyEvent(answer, { type: 'delta', id: 'detail', text: ' long' })} />);
  expect(screen.getByText('It is long')).toBeOnTheScreen();
  expect(reads).not.toHaveBeenCalled();
});

it('keeps pictures back until the opening is written', async () => {
  jest.useFakeTimers();
  const show = (block: Block) => <BlockList answer={answerOf([block, facts], 'streaming')} />;
  await render(show(opening({ text: 'About' })));
  expect(screen.queryByText('1932')).toBeNull();

  await screen.rerender(show(opening({ text: 'About 420 m.' }, { claims: [] })));
  expect(screen.getByText('1932')).toBeOnTheScreen();
});

it('draws blocks that arrive together one after another', async () => {
  jest.useFakeTimers();
  await render(<BlockList answer={answerOf([], 'streaming')} />);
  await screen.rerender(<BlockList answer={answerOf([facts, { ...facts, id: 'more' }])} />);
  expect(screen.getAllByText('1932')).toHaveLength(1);
  await act(() => jest.advanceTimersByTime(1));
  expect(screen.getAllByText('1932')).toHaveLength(2);
});

it('draws a stored answer without such pauses', async () => {
  jest.useFakeTimers();
  await render(<BlockList answer={answerOf([facts, { ...facts, id: 'more' }])} />);
  expect(screen.getAllByText('1932')).toHaveLength(2);
});

it('does not keep pictures waiting for a slow model', async () => {
  jest.useFakeTimers();
  await render(<BlockList answer={answerOf([opening({ text: '' }), facts], 'streaming')} />);
  await act(() => jest.advanceTimersByTime(800));
  expect(screen.getByText('1932')).toBeOnTheScreen();
});

it('shows the rest of an answer when one block cannot be drawn', async () => {
  const silenced = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')].map((spy) => spy.mockImplementation());
  const broken = { ...facts, payload: {} } as Block;
  await render(<BlockList answer={answerOf([opening({ text: 'Still here' }), broken])} />);
  expect(screen.getByText('This part of the answer could not be shown.')).toBeOnTheScreen();
  expect(screen.getByText('Still here')).toBeOnTheScreen();
  silenced.forEach((spy) => spy.mockRestore());
});

it('draws the system’s map on iOS, and its own markers on Android when there is no key', async () => {
  const markers = [{ label: 'Porto', lon: -8.6, lat: 41.1 }];
  const map: Block = { ...plain, type: 'map', id: 'map', payload: { center: [-8.6, 41.1], zoom: 9, markers } };
  await render(
    <TestData data={await createTestData()}>
      <BlockList answer={answerOf([map])} />
    </TestData>,
  );
  await fireEvent(screen.getByTestId('map'), 'layout', { nativeEvent: { layout: { width: 350, height: 210 } } });
  expect(screen.getByLabelText('Marker: Porto').type).toBe(Platform.OS === 'ios' ? 'MapMarker' : 'View');
  expect(screen.getByLabelText('Places on the map')).toHaveTextContent('Porto');
});

it('makes a card of each row when its cells are too long for their columns, naming the column in each', async () => {
  const tableOf = (text: string): Block => {
    const rows = ['Orbit', 'Air'].map((label) => ({ label, cells: [{ text }, { text: 'Thin' }] }));
    return { ...plain, type: 'comparison', id: 'table', payload: { columns: ['Earth', 'Mars'], rows } };
  };
  await render(<BlockList answer={answerOf([tableOf('Thick')])} />);
  expect(screen.getAllByText('Earth')).toHaveLength(1);
  await screen.rerender(<BlockList answer={answerOf([tableOf('Mostly nitrogen and oxygen. '.repeat(20))])} />);
  expect(screen.getAllByText('Earth')).toHaveLength(2);
});

it('lays a block out from the right when its words run that way', async () => {
  const steps: Block = { ...plain, type: 'steps', id: 'steps', payload: { steps: [{ text: 'اركب المترو' }] } };
  await render(<BlockList answer={answerOf([steps, facts])} />);
  const [arabic, english] = screen.container.queryAll(({ props }) => props.role === 'list');
  expect(arabic?.parent).toHaveStyle({ direction: 'rtl' });
  expect(english?.parent).toHaveStyle({ direction: 'ltr' });
});
