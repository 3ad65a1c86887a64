import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { understand } from './understand.ts';

const read = (text, more = {}) => understand({ text, earlier: [], ...more }, new Date('2027-01-06'));

describe('a dictated question', () => {
  test.each([
    ['um, how tall is, uh, the the Eiffel Tower', ['tall', 'Eiffel', 'Tower']],
    ['What is the capital of Austria, no wait, Australia?', ['capital', 'Australia']],
    ['When was Mozart born, I mean where was Haydn born?', ['Haydn', 'born']],
    ['hey can you tell me who painted Guernica', ['painted', 'Guernica']],
  ])('is searched for as it was meant: %s', (text, keywords) => {
    expect(read(text).keywords).toEqual(keywords);
  });

  test.each(['Which country has no army?', 'How long is the wait in the ER?'])('takes nothing back: %s', (text) => {
    expect(read(text).text).toBe(text);
  });
});

test('a 2,000-character question is searched for by the sentence that asks', () => {
  const story = 'My neighbour and I argued over dinner about holidays and trains. '.repeat(30);
  expect(read(`${story}How deep is Lake Baikal? Thanks a lot.`).keywords).toEqual(['deep', 'Lake', 'Baikal']);
});

test('keywords always fit in a Wikipedia search', () => {
  const texts = fc.array(fc.oneof(fc.lorem(), fc.string({ unit: 'grapheme' })), { maxLength: 80, size: 'max' });
  fc.assert(
    fc.property(texts, (parts) => read(parts.join(' ')).keywords.join(' OR ').length <= 300),
    { seed: 7 },
  );
});

describe('a follow-up', () => {
  const tower = { question: 'What is the Eiffel Tower?', answer: 'The Eiffel Tower is an iron tower in Paris.' };
  const capital = { question: 'What is the capital of Peru?', answer: 'The capital of Peru is **Lima** [1].' };
  const author = { question: 'Who wrote Emma?', answer: 'Jane Austen wrote Emma [1].' };

  test.each([
    ['How tall is it?', tower, 'How tall is Eiffel Tower?'],
    ['How many people live there?', capital, 'How many people live in Lima?'],
    ['What about Chile?', capital, 'What is the capital of Chile?'],
    ['When did she die?', author, 'When did Jane Austen die?'],
    ['What time is it in Tokyo?', tower, 'What time is it in Tokyo?'],
    ['Explain that in simple terms', tower, 'Explain Eiffel Tower'],
    ['Who was the architect?', tower, 'Who was the architect (Eiffel Tower)?'],
    ['Where did Austen live?', author, 'Where did Jane Austen live?'],
    ['and which is colder?', { question: 'Earth vs Mars', answer: '' }, 'which is colder, Earth or Mars?'],
    ['and in 2014?', { question: 'who won the 2018 world cup', answer: '' }, 'who won the 2014 world cup'],
    ['who won', { question: 'When did the Boer War end?', answer: 'In 1902.' }, 'who won (Boer War)'],
    ['how long is it', { question: 'longest river in Asia', answer: 'It is the Yangtze.' }, 'how long is Yangtze'],
    [
      'When was he born?',
      { question: 'Who painted Danae?', answer: 'Titian painted it for King Philip.' },
      'When was Titian born?',
    ],
    ['why is the sky blue', tower, 'why is the sky blue'],
    ['how many seasons of Columbo are there', tower, 'how many seasons of Columbo are there'],
    ['How do vaccines work?', tower, 'How do vaccines work?'],
  ])('%s', (text, turn, resolved) => {
    expect(read(text, { earlier: [turn] }).text).toBe(resolved);
  });

  test('"he" and "she" keep their people', () => {
    const earlier = [
      author,
      { question: 'Who was her father?', answer: 'Her father was George Austen.' },
      { question: 'What did he do?', answer: 'He was a rector.' },
    ];
    expect(['When was she born?', 'When was he born?'].map((text) => read(text, { earlier }).text)).toEqual([
      'When was Jane Austen born?',
      'When was George Austen born?',
    ]);
  });
});

test.each([
  ['¿Quién pintó el Guernica?', 'en-GB', 'es'],
  ['Wie hoch ist der Eiffelturm?', 'en-GB', 'de'],
  ['quelle est la capitale du Japon', 'en-GB', 'fr'],
  ['富士山の高さは？', 'en-GB', 'ja'],
  ['Где находится Байкал?', 'en-GB', 'ru'],
  ['Where is La Paz?', 'es-MX', 'en'],
  ['Rio de Janeiro', 'en-GB', 'en'],
  ['Rio de Janeiro', 'pt-BR', 'pt'],
])('"%s" on a %s phone is in the language %s', (text, locale, language) => {
  expect(read(text, { locale }).language).toBe(language);
});

test.each([
  ['Who is the president of Kenya?', true],
  ['What is the population of Lagos?', true],
  ['Who was the president of Kenya in 1970?', false],
  ['Why is the sky blue?', false],
  ['Where do penguins live?', false],
  ['How old is the universe?', false],
])('"%s" is about now: %s', (text, aboutNow) => {
  expect(read(text).aboutNow).toBe(aboutNow);
});
