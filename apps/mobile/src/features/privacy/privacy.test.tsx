import { act, fireEvent, screen } from '@testing-library/react-native';
import { sentTo, type ThirdParty } from '@visual-ai-answer/contract';
import { consentKey, type AnswerInput } from '../../data';
import { createTestData, eventReply, jsonReply, sampleAnswer, testConfig } from '../../data/testing/TestData';
import { renderApp } from '../../testing/render-app';

const model: ThirdParty = { name: 'models.example.com', purpose: 'model' };
const search: ThirdParty = { name: 'search.example.com', purpose: 'search' };
const earlier = sampleAnswer('Why?', 'Because.');
const press = async (name: string | RegExp) => fireEvent.press(await screen.findByRole('button', { name }));

function serverWith(...thirdParties: ThirdParty[]) {
  const asked: unknown[] = [];
  function reply({ path, body }: { path: string; body: unknown }) {
    if (path === '/config') return jsonReply({ ...testConfig, thirdParties });
    if (path !== '/answers') return undefined;
    asked.push(body);
    return eventReply([...earlier.blocks, { type: 'done', status: 'complete' }]);
  }
  return { asked, reply };
}

it('sends a question only after consent, and keeps it when that is declined', async () => {
  const { asked, reply } = serverWith(model, search);
  await renderApp({ reply });
  await fireEvent.changeText(await screen.findByLabelText('Ask anything'), 'Who built Petra?');
  await press('Ask');
  expect(await screen.findByText(model.name)).toBeOnTheScreen();
  expect(screen.getByText(search.name)).toBeOnTheScreen();
  await press('Not now');
  expect(await screen.findByText(/Nothing was sent/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Ask anything')).toHaveDisplayValue('Who built Petra?');
  expect(asked).toEqual([]);

  await press('Ask');
  await press('Allow');
  await screen.findByLabelText('Ask a follow-up');
  expect(asked).toMatchObject([{ text: 'Who built Petra?' }]);
});

it('says once what all search services get', async () => {
  const other: ThirdParty = { name: 'books.example.com', purpose: 'search' };
  await renderApp(serverWith(search, other));
  await fireEvent.changeText(await screen.findByLabelText('Ask anything'), 'Who built Petra?');
  await press('Ask');
  expect(await screen.findByText(other.name)).toBeOnTheScreen();
  expect(screen.getAllByText(sentTo.search)).toHaveLength(1);
});

type Answers = Awaited<ReturnType<typeof createTestData>>['answers'];
const start = (input: AnswerInput) => (answers: Answers) => answers.start(input);

it.each([
  ['a follow-up', start({ kind: 'ask', text: 'And then?', parentId: earlier.id }), [], [model, search]],
  ['a skill', start({ kind: 'skill', skill: 'write', text: 'A note' }), [], [model]],
  ['a retry', (answers: Answers) => answers.retry(earlier.id), [], [model, search]],
  ['a refresh', (answers: Answers) => answers.refresh(earlier.id), [], [model, search]],
  ['a service that is new', start({ kind: 'ask', text: 'How?' }), [model], [search]],
])('asks first for %s', async (_name, send, agreed, named) => {
  const { asked, reply } = serverWith(model, search);
  const { answers, consent, store } = await createTestData({ reply, history: [earlier] });
  store.values.set(consentKey, agreed);
  consent.question.subscribe(({ reply: answer }) => answer?.(false));
  expect(await send(answers)).toMatchObject({ ok: false });
  expect([consent.question.getState().parties, asked]).toEqual([named, []]);
});

it('does not ask for a story, nor for a skill that only a search service would have got', async () => {
  const { answers } = await createTestData(serverWith(search));
  expect(await answers.start({ kind: 'news', storyId: 'story' })).toMatchObject({ ok: true });
  expect(await answers.start({ kind: 'skill', skill: 'write', text: 'A note' })).toMatchObject({ ok: true });
});

it('sends nothing while it cannot learn who would get it', async () => {
  const { asked, reply } = serverWith();
  const { answers, store } = await createTestData({
    reply: (request) => (request.path === '/config' ? undefined : reply(request)),
  });
  store.values.set('resource:/config', undefined);
  expect(await answers.start({ kind: 'ask', text: 'How?' })).toMatchObject({ failure: { kind: 'unreachable' } });
  expect(asked).toEqual([]);
});

it('withdraws consent in Settings', async () => {
  const { store } = await renderApp(serverWith(model));
  await act(() => store.values.set(consentKey, [model]));
  await fireEvent.press(await screen.findByRole('tab', { name: 'Settings' }));
  await press(/Outside services/);
  await press('Withdraw consent');
  expect(store.values.get(consentKey)).toBeUndefined();
});
