import Sqlite from 'better-sqlite3';
import { expect, test } from 'vitest';
import { keepArticles } from './live-shelf.ts';
import { schema } from './schema.ts';
import { searchLibrary } from './search.ts';
import { readShelf } from './shelf.ts';

const leads = {
  'Ilse Brandt':
    'Ilse Brandt (2 May 1901 – 9 June 1980) was an Austrian engineer. Born in Graz, Brandt attended Varn University. She married Otto Keel in 1930.',
  'Varn Tower':
    'The Varn Tower is a tower in Exampleland. It was the tallest in the land until the Keel Spire was built in 1931.',
  'Lake Orm': 'Lake Orm is the second deepest lake in the world.',
  'Lake Tull': 'Lake Tull is the largest lake in Exampleland and the deepest lake in the world.',
  'Dana Frey': 'Dana Frey (born 3 May 1990) is a footballer. She plays for Sky Blue.',
  Scattering: 'Scattering turns light aside, and makes the sky look blue.',
  'Scattered light': 'Scattering turns light aside, and makes the sky look blue.',
  'Otto Keel': 'Otto Keel (born 4 June 1950) is a painter. He met Rolf Brandt in Graz.',
  'Kurt Weller': 'Kurt Weller (born 5 June 1960) is an actor. He toured with Rolf Sand, Jo Fell and Mia Brandt.',
  Exampleland: 'Exampleland is a sovereign country comprising nine islands.',
  'Parish council': 'In Exampleland, a parish council is the lowest tier of government.',
  'Grey fever': 'Grey fever, also known as Hollin’s disease, is an infection.',
  'Jules Varin': 'Jules Varin ( or ZK: ; 1 May 1596 – 2 May 1650) was a philosopher.',
  'Mount Sarn': 'Mount Sarn is the highest mountain of both Norland and the Tull Alps and is the pride of Exampleland.',
  Ostwick: "Ostwick is among the world's largest cities.",
  'Keel (film)': 'Keel is a 1991 film about a painter.',
  'C++': 'C++ is a programming language.',
  'C#': 'C# is another programming language.',
  'World War I': 'World War I was a war.',
  'World War II': 'World War II was a greater war.',
  Dunmere: 'Dunmere is a town in Exampleland.',
  'Varn University': 'Varn University is an old school.',
  Universe: 'The universe is 13.8 billion years old.',
  Borscht: 'Borscht is a soup that is served with a boiled egg.',
};
const article = ([title, lead]) => ({
  title,
  lead,
  url: `https://example.org/${encodeURIComponent(title)}`,
  publisher: 'Example',
  date: '2020',
  importance: 0.5,
});

function library() {
  const db = new Sqlite(':memory:').exec(schema);
  keepArticles(db, Object.entries(leads).map(article), Infinity);
  return { db, search: (text) => searchLibrary([readShelf(db)], { text, language: 'en' }) };
}
const { search } = library();
const titles = ({ drafts }) => drafts.map(({ title }) => title);

test.each([
  ['Where did Ilse Brandt go to college?', 'Born in Graz, Brandt attended Varn University.'],
  ['who did ilse brandt marry', 'She married Otto Keel in 1930.'],
  ['What is the deepest lake?', leads['Lake Tull']],
])('"%s" gets its lead quote', (question, sentence) => {
  expect(search(question).lead).toBe(sentence);
});

test.each(['When was the Varn Tower built?', 'Where did the husband of Ilse Brandt go to college?'])(
  '"%s" gets no quote about something else',
  (question) => {
    const findings = search(question);
    expect(findings.drafts).not.toEqual([]);
    expect(findings.lead).toBeUndefined();
  },
);

test('a name made of the question’s words is no source, and neither is a second copy of a text', () => {
  expect(titles(search('why is the sky blue'))).toEqual([expect.stringMatching(/^Scatter/)]);
});

test('a surname does not make a stranger the subject', () => {
  expect(search('who did brandt marry').subjects.map(({ title }) => title)).toEqual(['Ilse Brandt']);
  expect(search('who is Kurt Brandt').subjects).toEqual([]);
});

test('a text that has only the parts of a name is no source for it', () => {
  expect(titles(search('who is rolf brandt'))).toEqual(['Otto Keel']);
});

test.each([
  ['how many islands are in exampleland', ['Exampleland']],
  ['where does the surname hollin come from', []],
  ['what is the zk', []],
  ['where is dunmere', ['Dunmere']],
  ['who voices the talking cat dunmere', []],
])('"%s" is pictured with %j', (question, subjects) => {
  expect(search(question).subjects.map(({ title }) => title)).toEqual(subjects);
});

test.each(['what is the largest city in the world', 'what is the highest mountain in Exampleland'])(
  'a lesser record does not answer "%s"',
  (question) => expect(search(question).lead).toBeUndefined(),
);

test.each([
  ['who is keel', 'Otto Keel'],
  ['what is c#', 'C#'],
  ['What was World War I?', 'World War I'],
  ['what was ww2', 'World War II'],
  ['timeline of the varn tower', 'Varn Tower'],
])('"%s" means %s', (question, title) => expect(search(question).subjects).toMatchObject([{ title }]));

test('a university is not the universe', () => {
  expect(titles(search('how old is the universe'))).toEqual(['Universe']);
});

test('a passing mention is no source for a how-to', () => {
  expect(titles(search('how to boil an egg'))).toEqual([]);
});

test('a newer copy of an article replaces what the old one said', () => {
  const { db, search } = library();
  keepArticles(db, [{ ...article(['Borscht', 'Borscht is a sour soup of beetroot.']), date: '2026' }], Infinity);
  expect(titles(search('boiled egg'))).toEqual([]);
  expect(titles(search('sour beetroot soup'))).toEqual(['Borscht']);
});
