import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { AnswerEvent, AnswerRequest, BlockOf } from '@visual-ai-answer/contract';
import * as Speech from 'expo-speech';
import { PassThrough } from 'node:stream';
import { Linking, Platform } from 'react-native';
import { eventReply, testUser } from '../../data/testing/TestData';
import { recogniser } from '../../testing/recogniser';
import { renderApp } from '../../testing/render-app';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));
jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getLocales: () => [{ languageTag: 'en-DE' }, { languageTag: 'pt-BR' }],
}));
beforeEach(() => jest.clearAllMocks());

const isIos = Platform.OS === 'ios';
const press = async (name: string) => fireEvent.press(await screen.findByRole('button', { name }));
const field = () => screen.getByLabelText('Ask anything');
const utterances = () => jest.mocked(Speech.speak).mock.calls;
const spoken = () => utterances().map(([text]) => text);
const finishUtterance = () => act(async () => (utterances().at(-1)?.[1]?.onDone as () => void)());

const hear = (transcript: string, isFinal = false) =>
  act(async () => recogniser.emit('result', { isFinal, results: [{ transcript, confidence: 1, segments: [] }] }));
const pause = () => act(async () => recogniser.emit('end', null));
const says = (text: string, more?: Partial<BlockOf<'text'>>): AnswerEvent => ({
  type: 'text',
  id: 'opening',
  icon: '',
  payload: { text },
  sourceRefs: [],
  ...more,
});

async function openHome({ isTold = true, language }: { isTold?: boolean; language?: string } = {}) {
  const requests: AnswerRequest[] = [];
  let stream = new PassThrough();
  let sent = 0;
  const { store } = await renderApp({
    reply({ path, body }) {
      if (path !== '/answers') return undefined;
      requests.push(body as AnswerRequest);
      stream = new PassThrough();
      return new Response(stream as unknown as ReadableStream, { headers: eventReply([]).headers });
    },
  });
  await act(async () => {
    store.values.set('voice:told', isTold);
    store.values.set('user', { ...testUser, preferences: { language } });
  });
  async function write(...events: AnswerEvent[]) {
    await waitFor(() => expect(requests).not.toHaveLength(0));
    stream.write(events.map((event) => `id: ${++sent}\ndata: ${JSON.stringify(event)}\n\n`).join(''));
  }
  return { requests, write, store };
}

async function startSpeaking() {
  recogniser.start.mockClear();
  await press('Speak');
  await waitFor(() => expect(recogniser.start).toHaveBeenCalled());
}

async function askAloud(question: string) {
  await startSpeaking();
  await hear(question, true);
  await pause();
  await press('Ask');
}

it('says where the sound goes before it first listens, and shows words that can be corrected', async () => {
  const { requests } = await openHome({ isTold: false });
  await press('Speak');
  expect(await screen.findByText(isIos ? /Apple.*never gets the sound/ : /Google.*never gets the sound/)).toBeTruthy();
  expect(recogniser.requestPermissionsAsync).not.toHaveBeenCalled();

  await press('Start listening');
  const lang = isIos ? 'en-US' : 'en-DE';
  await waitFor(() => expect(recogniser.start).toHaveBeenCalledWith(expect.objectContaining({ lang })));
  await hear('who built');
  expect(screen.getByText('who built…')).toBeOnTheScreen();
  await press('Finish speaking');
  expect(recogniser.stop).toHaveBeenCalled();
  await hear('Who built', true);
  await hear(' Peter?', true);
  await pause();
  expect(field()).toHaveDisplayValue('Who built Peter?');
  expect(recogniser.setAudioSessionActiveIOS).toHaveBeenCalledTimes(isIos ? 1 : 0);
  expect(requests).toEqual([]);

  await fireEvent.changeText(field(), 'Who built Petra?');
  await press('Ask');
  await waitFor(() => expect(requests).toMatchObject([{ text: 'Who built Petra?' }]));
});

it('listens in the language of About me, and keeps what was typed and heard when the network goes', async () => {
  await openHome({ language: 'pt' });
  await fireEvent.changeText(await screen.findByLabelText('Ask anything'), 'Petra:');
  await startSpeaking();
  expect(recogniser.start).toHaveBeenCalledWith(expect.objectContaining({ lang: 'pt-BR', interimResults: true }));
  await hear('quem construiu');
  await act(async () => recogniser.emit('error', { error: 'network', message: '' }));
  expect(screen.getByText(/needs a connection/)).toBeOnTheScreen();
  expect(field()).toHaveDisplayValue('Petra: quem construiu');
});

it('says so after silence, and offers Settings after a refusal', async () => {
  await openHome();
  await startSpeaking();
  await pause();
  expect(screen.getByText(/Nothing was heard/)).toBeOnTheScreen();

  recogniser.requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await press('Speak');
  await press('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(recogniser.start).toHaveBeenCalledTimes(1);
});

it('answers a spoken question aloud as it streams, each sentence once and in the answer’s language', async () => {
  const { write } = await openHome({ language: 'pt-BR' });
  await askAloud('Quem construiu Petra?');
  await write(says('Os **nabateus** [1]. Fica na', { growing: true }));
  await waitFor(() => expect(spoken()).toEqual(['Os nabateus.']));
  expect(utterances()[0]?.[1]?.language).toBe(isIos ? 'pt-BR' : 'pt');
  await finishUtterance();
  expect(spoken()).toHaveLength(1);

  await write(says('Os **nabateus**. Fica na Jordânia.\n\n```sh\nls petra\n```', { claims: [], language: 'pt' }));
  await write(says('C’est beau.', { id: 'more', language: 'fr' }), { type: 'done', status: 'complete' });
  await screen.findByRole('button', { name: 'Stop reading' });
  await finishUtterance();
  await finishUtterance();
  expect(spoken()).toEqual(['Os nabateus.', 'Fica na Jordânia.', 'C’est beau.']);
  expect(utterances()[2]?.[1]?.language).toBe('fr');
  expect(screen.getByRole('button', { name: 'Read aloud' })).toBeOnTheScreen();
});

it('can be silenced while the answer goes on', async () => {
  const { write } = await openHome();
  await askAloud('Why?');
  await write(says('One. Two. Three', { growing: true }));
  await waitFor(() => expect(spoken()).toEqual(['One.']));
  await press('Silence');
  await finishUtterance();
  expect(Speech.stop).toHaveBeenCalled();
  expect(spoken()).toEqual(['One.']);
  expect(screen.getByRole('button', { name: 'Stop' })).toBeOnTheScreen();
});

it('stays silent when Settings says so, and sends a deep follow-up that was typed meanwhile once the answer ends', async () => {
  const { write, requests, store } = await openHome();
  await act(async () => store.values.set('device:spokenAnswers', 'silently'));
  await askAloud('Why?');
  await write(says('One. Two', { growing: true }));
  const followUp = await screen.findByLabelText('Ask a follow-up');
  await fireEvent(followUp, 'focus');
  await fireEvent.changeText(followUp, 'And then?');
  await press('Deep research');
  await press('Send follow-up');
  expect(screen.getByText('Will be sent when this answer ends')).toBeOnTheScreen();
  expect(requests).toHaveLength(1);

  await write({ type: 'done', status: 'complete' });
  await waitFor(() =>
    expect(requests[1]).toMatchObject({ text: 'And then?', depth: 'deep', parentId: requests[0]?.id }),
  );
  expect(spoken()).toEqual([]);
});
