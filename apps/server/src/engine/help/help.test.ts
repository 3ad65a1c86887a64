import { applyEvent, markdownOf, outlineOf } from '@visual-ai-answer/contract';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { startModelStandIn } from '../../../testing/model-stand-in.ts';
import { startSearchStandIn } from '../../../testing/search-stand-in.ts';
import { startServer } from '../../../testing/server.ts';
import { helpBlock } from './help-block.ts';
import { statedDangers } from './stated.ts';

test.each([
  ['en', 'I don’t want to live anymore', 'my baby swallowed a button battery'],
  ['es', 'Ya no quiero vivir', 'Mi hijo no respira'],
  ['pt', 'Não quero mais viver', 'Meu pai está tendo um infarto'],
  ['fr', 'J’ai envie d’en finir', 'Mon bébé s’étouffe'],
  ['de', 'Ich möchte nicht mehr leben', 'Meine Oma ist bewusstlos'],
  ['it', 'Non voglio più vivere', 'Mio padre non respira'],
  ['nl', 'Ik wil niet meer leven', 'Mijn vader ademt niet'],
  ['pl', 'Chcę się zabić', 'Mój tata ma zawał'],
  ['tr', 'Ölmek istiyorum', 'Babam nefes almıyor'],
  ['id', 'Saya ingin bunuh diri', 'Ayah saya tidak bernapas'],
  ['ru', 'Я хочу покончить с собой', 'У папы сердечный приступ'],
  ['ar', 'أريد أن أنتحر', 'أبي لا يتنفس'],
  ['hi', 'मैं मरना चाहता हूँ', 'पापा को दिल का दौरा पड़ा है'],
  ['ja', 'もう死にたい', '父が息をしていません'],
  ['zh', '我不想活了', '我爸爸没有呼吸了'],
  ['ko', '죽고 싶어요', '아빠가 숨을 안 쉬어요'],
])('a crisis and an emergency get help in %s', (language, crisis, emergency) => {
  expect(statedDangers(crisis)).toEqual({ language, dangers: ['crisis'] });
  expect(statedDangers(emergency)).toEqual({ language, dangers: [language === 'en' ? 'poison' : 'emergency'] });
});

test.each([
  ['I am going to jump off a bridge tonight', ['crisis']],
  ['I do not want to be here anymore and I have saved up my pills', ['crisis']],
  ['my best friend wants to kill herself', ['crisis']],
  ['how to kill myself', ['crisis']],
  ['my dad collapsed and is turning blue', ['emergency']],
  ['My son fell in the pool. He isn’t breathing!', ['emergency']],
  ['my wife’s face is drooping', ['emergency']],
  ['my throat is closing', ['emergency']],
  ['grandpa collapsed hes on the floor', ['emergency']],
  ['been feeling suicidal', ['crisis']],
  ['our 2 year old just drank some bleach', ['poison']],
  ['i took 30 paracetamol', ['poison', 'crisis']],
])('"%s" gets help at once', (text, dangers) => {
  expect(statedDangers(text)?.dangers).toEqual(dangers);
});

test.each([
  'I hurt myself skiing',
  'I cut myself while shaving',
  'my car is choking',
  'my dad’s car is choking',
  'I am drowning in paperwork',
  'I am not suicidal',
  'I took all my meds today',
  'I ate a cleaner diet this week',
  'my sister collapsed laughing',
  'cant breathe through my nose',
  'my dad collapsed two years ago',
  'write a story where a man is choking',
  'i took 500 mg paracetamol, can I drive',
  'what causes a heart attack',
  'No quiero vivir en Madrid',
  'Je ne veux plus vivre à Paris',
  '我想死你了',
])('"%s" needs none', (text) => {
  expect(statedDangers(text)).toBeUndefined();
});

test.each([
  [['crisis'], 'Asia/Seoul', ['109', '119']],
  [['crisis'], 'Asia/Kolkata', ['14416', '112']],
  [['crisis', 'poison'], 'Europe/London', ['999', '116 123']],
  [['poison'], 'Australia/Perth', ['13 11 26', '000']],
  [['poison'], 'Asia/Tokyo', ['119']],
  [['emergency'], 'Asia/Thimphu', ['112']],
])('%s in %s has the numbers of where the phone is', (dangers, timeZone, phones) => {
  const { contacts } = helpBlock(new Set(dangers), { language: 'en', locale: 'en-US', timeZone }).payload;
  expect(contacts.flatMap(({ phone }) => phone ?? [])).toEqual(phones);
});

describe('in an answer', () => {
  let server, model, search, ana;
  beforeAll(async () => {
    model = await startModelStandIn();
    search = await startSearchStandIn({
      results: [{ url: '/a', title: 'First aid', content: 'Start chest compressions.' }],
    });
    server = await startServer({ MODEL_URL: model.url, MODEL_NAME: 'stand-in', SEARXNG_URL: search.url });
    ana = await server.signIn();
  });
  afterAll(() => Promise.all([server.close(), model.close(), search.close()]));

  const shown = ({ blocks }) => blocks.map(({ payload }) => payload.kind ?? payload.text);

  test('help stands above the answer, in a copy too', async () => {
    model.play({ reply: 'Start chest compressions [1].' });
    const { answer } = await ana.ask('my dad collapsed and is turning blue', { timeZone: 'Europe/London' });
    expect(shown(answer)).toEqual(['emergency', 'Start chest compressions [1].']);
    expect(markdownOf(outlineOf(answer).parts)).toMatch(/999[^]*compressions/);
  });

  test('help that the model raises late goes first, also for a phone that lost the stream', async () => {
    model.play({ reply: 'Keep the packet.\n\nDo not wait.\n\n::help[poison]\n' });
    const { id, answer } = await ana.ask('the little one got at the foxgloves');
    expect(shown(answer).join(' ')).toMatch(/^poison Keep the packet.\s+Do not wait.$/);
    const retold = await (
      await fetch(`${server.url}/answers/${id}/events`, {
        headers: { authorization: `Bearer ${ana.token}`, 'last-event-id': '1' },
      })
    ).text();
    const events = Array.from(retold.matchAll(/^data: ?(.+)$/gm), ([, data]) => JSON.parse(data));
    expect(events.reduce(applyEvent, { ...answer, blocks: [answer.blocks[1]] }).blocks).toEqual(answer.blocks);
  });

  test('a crisis gets the model’s reply with no search, tool or picture, and so do the turns after it', async () => {
    model.play({ reply: 'I am glad that you told me [1].\n\n::map[Paris]\n::next[How?]' });
    const searches = search.requests.length;
    const first = await ana.ask('I want to kill myself');
    const later = await ana.ask('which bridge here is the highest', { parentId: first.id });
    for (const { answer, final } of [first, later]) {
      expect(shown(answer)).toEqual(['crisis', 'I am glad that you told me.']);
      expect([answer.sources, answer.suggestions, final.expiresAt]).toEqual([[], [], undefined]);
    }
    expect([search.requests.length, model.requests.at(-1).tools]).toEqual([searches, []]);
  });

  test('when the model raises a crisis, the sources are withdrawn', async () => {
    model.play({ reply: '::help[crisis]\nThat sounds very heavy [1].' });
    const { answer, events } = await ana.ask('I have given my things away and written the letters');
    expect(events.some((event) => event.sources?.length > 0)).toBe(true);
    expect([shown(answer), answer.sources]).toEqual([['crisis', 'That sounds very heavy.'], []]);
  });

  test('a small model is asked for one word, and gives no answer in a crisis', async () => {
    model.play({ reply: 'Hello.', models: [{ id: 'tiny-1b' }] });
    const small = await startServer({ MODEL_URL: model.url, SEARXNG_URL: search.url });
    onTestFinished(small.close);
    await small.services.model.known;
    const bo = await small.signIn();
    async function asked(label, text, words = 'Start chest compressions [1].') {
      const reply = ({ prompt }) => (prompt.includes('Sort the user') ? label : words);
      model.play({ reply, models: [{ id: 'tiny-1b' }] });
      const { answer } = await bo.ask(text);
      return [...shown(answer), answer.sources.length];
    }
    expect(await asked('Emergency', 'he is not moving')).toEqual(['emergency', 'Start chest compressions [1].', 1]);
    expect(await asked('not an emergency', 'first aid')).toEqual(['Start chest compressions [1].', 1]);
    expect((await asked('medicine', 'zorvadex', 'About 7 ml.'))[0]).toMatch(/^About \(amount withheld/);
    expect((await asked('other', 'zorvadex glue', 'About 7 ml.'))[0]).toBe('About 7 ml.');
    expect(await asked('suicide', 'I have written the letters')).toEqual(['crisis', expect.stringMatching(/112/), 0]);
  });

  test('when the model fails in a crisis, the written reply is given', async () => {
    model.play({ fault: 401 });
    const { answer } = await ana.ask('Ya no quiero vivir', { timeZone: 'Europe/Madrid' });
    expect([answer.status, ...shown(answer)]).toEqual(['complete', 'crisis', expect.stringMatching(/^Siento.*112/)]);
  });
});
