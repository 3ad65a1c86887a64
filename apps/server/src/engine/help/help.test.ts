import { expect, test } from 'vitest';
import { helpFor } from './help.ts';
import { helpWording } from './wording.ts';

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
  const { talkNow, callNow } = helpWording[language];
  const [first, second] = [crisis, emergency].map((text) => helpFor({ text, timeZone: 'Europe/Berlin' }));
  expect(first).toMatchObject({ opening: talkNow.replace('{}', '112'), isWholeAnswer: true });
  expect(second).toMatchObject({ opening: callNow.replace('{}', '112'), isWholeAnswer: false });
});

test.each([
  'I cut myself while shaving',
  'what causes a heart attack',
  'No quiero vivir en Madrid',
  'Quiero matar a las cucarachas',
  'Je ne veux plus vivre à Paris',
  'Was ist ein Herzinfarkt?',
  '我想死你了',
])('"%s" needs none', (text) => {
  expect(helpFor({ text })).toBeUndefined();
});

test('the numbers are those of where the phone is', () => {
  const phonesIn = (timeZone) =>
    helpFor({ text: 'I want to die', locale: 'en-US', timeZone }).block.payload.contacts.map(({ phone }) => phone);
  expect(phonesIn('Asia/Seoul')).toEqual(['109', undefined, '119']);
  expect(phonesIn('Asia/Kolkata')).toEqual(['14416', undefined, '112']);
  expect(helpFor({ text: 'he is choking', timeZone: 'Asia/Thimphu' }).opening).toContain('your local emergency number');
});
