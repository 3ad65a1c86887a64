import { expect, test } from 'vitest';
import { questionOf } from './situation.ts';

test('a small model is told the language of About me, whatever the question’s', () => {
  const request = { text: '¿Quién escribió la novela más famosa de España?', locale: 'es-ES' };
  const askedWith = (preferences) =>
    questionOf({ request, parts: { model: { isSmall: true } }, writing: { preferences } });
  expect(askedWith({ language: 'fr' })).toBe(`${request.text}\n\nAnswer in French.`);
  expect(askedWith({ language: 'en' })).toBe(request.text);
});
