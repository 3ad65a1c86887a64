import { fireEvent, screen } from '@testing-library/react-native';
import type { AnswerEvent, AnswerRequest } from '@visual-ai-answer/contract';
import { requestForegroundPermissionsAsync } from 'expo-location';
import * as Speech from 'expo-speech';
import { PassThrough } from 'node:stream';
import { AccessibilityInfo, Keyboard, Linking } from 'react-native';
import { eventReply, jsonReply, sampleAnswer } from '../../data/testing/TestData';
import { renderApp } from '../../testing/render-app';

jest.mock('expo-location', () => ({ requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: false })) }));
jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));

const says = (text: string): AnswerEvent => ({
  type: 'text',
  id: 'opening',
  icon: '',
  payload: { text },
  sourceRefs: [],
});
const complete: AnswerEvent = { type: 'done', status: 'complete' };
const press = async (name: string) => fireEvent.press(await screen.findByRole('button', { name }));

/** Asks from Home. The server gives these replies in turn; the requests that it got are returned. */
async function ask(question: string, ...replies: Response[]) {
  const requests: AnswerRequest[] = [];
  await renderApp({
    reply({ path, body }) {
      if (path !== '/answers') return undefined;
      requests.push(body as AnswerRequest);
      return replies.shift();
    },
  });
  await fireEvent.changeText(await screen.findByLabelText('Ask anything'), question);
  await fireEvent.press(screen.getByRole('button', { name: 'Ask' }));
  return requests;
}

it('says when an answer has no sources, and reads it aloud', async () => {
  await ask('Why?', eventReply([says('**Because** it is.'), complete]));
  expect(await screen.findByText('Written by AI, no sources found')).toBeOnTheScreen();
  await fireEvent.press(screen.getByRole('button', { name: 'Read aloud' }));
  expect(Speech.speak).toHaveBeenCalledWith('Because it is.', expect.anything());
});

it.each([
  ['Ask the council.', 1],
  ['Ask the council [1].', 0],
])('says of “%s” %i times that it cites none of its sources', async (text, times) => {
  const source = { n: 1, title: 'Rent', url: 'https://example.org/', publisher: 'Example', passage: '', date: null };
  await ask('Who helps?', eventReply([{ type: 'sources', sources: [source] }, says(text), complete]));
  await screen.findByRole('button', { name: 'Copy' });
  expect(screen.queryAllByText('Written by AI, citing none of its sources')).toHaveLength(times);
});

it('does not call the help in an emergency written by AI', async () => {
  const payload = { text: 'Help is on the line.', contacts: [{ label: 'Emergency', phone: '112' }] };
  const help: AnswerEvent = { type: 'help', id: 'help', icon: '', payload, sourceRefs: [] };
  await ask('She is not breathing', eventReply([says('Call now.'), help, complete]));
  expect(await screen.findByRole('button', { name: 'Read aloud' })).toBeOnTheScreen();
  expect(screen.queryByText(/Written by AI/)).toBeNull();
});

it('puts the keyboard away when the button sends a question', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await ask('Why?', eventReply([says('Because.'), complete]));
  await screen.findByText('Because.');
  expect(dismiss).toHaveBeenCalled();
});

it('announces the end of an answer', async () => {
  const stream = new PassThrough();
  await ask('Why?', new Response(stream as unknown as ReadableStream, { headers: eventReply([]).headers }));
  await screen.findByRole('button', { name: 'Stop' });
  stream.end(await eventReply([says('Because.'), complete]).text());
  await screen.findByRole('button', { name: 'Read aloud' });
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Answer complete');
});

it('keeps a partial answer, and Retry replaces it', async () => {
  const partial = eventReply([says('Half'), { type: 'done', status: 'incomplete' }]);
  const requests = await ask('Why?', partial, eventReply([says('Whole'), complete]));
  expect(await screen.findByText('This answer is incomplete.')).toBeOnTheScreen();
  expect(screen.getByText('Half')).toBeOnTheScreen();

  await fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(await screen.findByText('Whole')).toBeOnTheScreen();
  expect(screen.queryByText('Half')).toBeNull();
  expect(requests[1]?.retryOf).toBe(requests[0]?.id);
});

it('keeps a good answer when an edit of its question fails, and Retry sends that edit again', async () => {
  const busy = eventReply([says(''), { type: 'error', code: 'busy' }]);
  const requests = await ask(
    'Why?',
    eventReply([says('Good'), complete]),
    busy,
    eventReply([says('Better'), complete]),
  );
  await press('Edit the question');
  await fireEvent.changeText(screen.getByLabelText('Your question'), 'How?');
  await press('Ask again');
  expect(await screen.findByText(/not finished, so this one stays. The model is busy/)).toBeOnTheScreen();
  expect(screen.getByText('Good')).toBeOnTheScreen();

  await press('Retry');
  expect(await screen.findByText('Better')).toBeOnTheScreen();
  expect(requests[2]).toMatchObject({ text: 'How?', retryOf: requests[0]?.id });
});

it('shows the message of a notice that it does not know', async () => {
  const notice = { type: 'notice', code: 'from-the-future', message: 'Mind the gap.' } as unknown as AnswerEvent;
  await ask('Why?', eventReply([says('Because.'), notice, complete]));
  expect(await screen.findByText('Mind the gap.')).toBeOnTheScreen();
});

it('asks for the location only on a tap, and takes a typed town when it is refused', async () => {
  const offer = eventReply([says('It depends.'), { type: 'notice', code: 'needs-location', message: '' }, complete]);
  const requests = await ask('Pizza near me', offer, eventReply([says('At the docks.'), complete]));
  await screen.findByText('Where are you?');
  expect(requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  await press('Use my location');
  expect(await screen.findByText('Location access is off. Type your town instead.')).toBeOnTheScreen();

  await fireEvent.changeText(screen.getByLabelText('Your town'), 'Hull ');
  await press('Ask near Hull');
  expect(await screen.findByText('At the docks.')).toBeOnTheScreen();
  expect(requests[1]).toMatchObject({ text: 'Pizza near me', near: 'Hull', retryOf: requests[0]?.id });
});

it('continues the thread from a suggestion', async () => {
  const first = eventReply([says('A volcano.'), { type: 'suggestions', suggestions: ['How tall is it?'] }, complete]);
  const requests = await ask('Fuji', first, eventReply([says('3,776 m.'), complete]));
  await fireEvent.press(await screen.findByRole('button', { name: 'How tall is it?' }));
  expect(await screen.findByText('3,776 m.')).toBeOnTheScreen();
  expect(screen.getByText('A volcano.')).toBeOnTheScreen();
  expect(requests[1]).toMatchObject({ text: 'How tall is it?', parentId: requests[0]?.id });
});

it('opens a long thread at its end, and unfolds the earlier turns', async () => {
  const history = Array.from({ length: 6 }, (_, turn) =>
    sampleAnswer(`Question ${turn}`, `Answer ${turn}`, { threadId: 'thread', createdAt: new Date(turn).toISOString() }),
  );
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValueOnce(`visualaianswer://answer/${history[5]?.id}`);
  await renderApp({ history });
  const unfold = await screen.findByRole('button', { name: 'Show earlier questions (2)' });
  expect(await screen.findByText('Answer 2')).toBeOnTheScreen();
  expect(screen.queryByText('Answer 1')).toBeNull();

  await fireEvent.press(unfold);
  expect(await screen.findByText('Answer 0')).toBeOnTheScreen();
});

it('says how long to wait', async () => {
  await ask('Why?', jsonReply({ code: 'rate_limited', message: 'Slow down' }, 429, { 'retry-after': '230' }));
  expect(await screen.findByText(/Try again in 4 minutes/)).toBeOnTheScreen();
});

it('keeps a question that is too long, and says why it was not sent', async () => {
  const requests = await ask('a'.repeat(2_001));
  expect(await screen.findByText('A question can be up to 2000 characters long')).toBeOnTheScreen();
  expect(screen.getByLabelText('Ask anything')).toHaveDisplayValue('a'.repeat(2_001));
  expect(requests).toEqual([]);
});
