import { expect, test } from 'vitest';
import { detectLanguage } from './detect.ts';
import { monthNames, monthNumber, monthNumberInAnyLanguage } from './months.ts';
import { contentWords } from './stop-words.ts';

test.each([
  ['¿Quién escribió el Quijote?', 'es'],
  ['cuál es la capital de Francia', 'es'],
  ['Wie hoch ist der Eiffelturm', 'de'],
  ['Wo liegt Lissabon?', 'de'],
  ['quelle est la capitale du Japon', 'fr'],
  ['chi ha scritto la divina commedia', 'it'],
  ['qual é a capital do Brasil', 'pt'],
  ['東京の人口は何人ですか', 'ja'],
  ['Python是什么', 'zh'],
  ['где находится Лиссабон', 'ru'],
  ['ما هي عاصمة فرنسا', 'ar'],
  ['what does 木漏れ日 mean', 'en'],
  ['Who is Pedro Sánchez?', 'en'],
])('"%s" is in %s on an English phone', (text, language) => {
  expect(detectLanguage(text, 'en-GB')).toBe(language);
});

test.each(['Rio de Janeiro', 'Leonardo da Vinci', 'El Niño', 'lasagna recipe', 'iphone 17 vs pixel 10', '42', ''])(
  '"%s" tells no language, and takes the locale’s',
  (text) => {
    expect([detectLanguage(text), detectLanguage(text, 'de_AT')]).toEqual(['en', 'de']);
  },
);

test('an English question is English on any phone', () => {
  expect(detectLanguage('how do volcanoes form', 'fr-FR')).toBe('en');
});

test.each([
  ['why do cicadas make that noise', 'en', 'cicadas make noise'],
  ['The Who first album', 'en', 'The Who first album'],
  ['What is vitamin A for?', 'en', 'vitamin A'],
  ['WHERE IS LISBON', 'en', 'LISBON'],
  ['Quelle est la capitale du Japon ?', 'fr', 'capitale Japon'],
  ['東京の人口', 'ja', '東京 人口'],
])('the content words of "%s"', (text, language, kept) => {
  expect(contentWords(text, language).join(' ')).toBe(kept);
});

test('months are read in full or short, and in other languages only when asked', () => {
  expect(monthNames.map(monthNumber)).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]);
  expect(['Sept.', 'SEP', 'marzo', 'market'].map(monthNumber)).toEqual([9, 9, undefined, undefined]);
  expect(['marzo', 'févr.', 'марта', 'März', '3'].map(monthNumberInAnyLanguage)).toEqual([3, 2, 3, 3, undefined]);
});
