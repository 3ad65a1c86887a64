import type { AnswerRequest } from './request.ts';

/** A short word after a number whose case carries meaning, as in 5 mW and 5 MW, or 8 Mb and 8 MB. */
const unitAfterNumber =
  /(\d ?(?:[kKmMgGtTpPµ]?[bB](?:ps|\/s)?|[mMpP](?:W|Wh|V|A|Ah|J|Hz|Pa|N|Ω|Sv|F|H|T|m|g|l|L))(?![\p{L}\d]))/u;

function normalizeQuestion(text: string): string {
  return text
    .normalize('NFC')
    .replace(/\s+/g, ' ')
    .replace(/^[ ¿¡]+/, '')
    .replace(/(\d!)?[ ?!.…。？！؟]*$/, '$1') // 5! is a factorial
    .split(unitAfterNumber)
    .map((part, index) => (index % 2 === 1 ? part : part.toLowerCase()))
    .join('');
}

function sortedKeys(_key: string, value: unknown): unknown {
  if (value === null || typeof value !== 'object' || Array.isArray(value)) return value;
  return Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)));
}

function inputsOf(request: AnswerRequest): unknown[] {
  switch (request.kind) {
    case 'ask': {
      const { id, kind, refresh, retryOf, text, parentId, locale, timeZone, ...scope } = request;
      const narrowed = Object.values(scope).some((value) => value !== undefined) ? [scope] : [];
      return [normalizeQuestion(text), parentId, locale?.toLowerCase(), timeZone, ...narrowed];
    }
    case 'skill':
      return [
        request.skill,
        request.text,
        request.targetLang?.toLowerCase(),
        request.options ?? {},
        ...(request.attachments ?? []),
        ...(request.refine ? [request.refine] : []),
      ];
    case 'trip':
      return [request.trip];
    case 'news':
      return request.version ? [request.storyId, request.version] : [request.storyId];
  }
}

/** Equal for two requests of one user that may share an answer. It holds the user's text. */
export function cacheKey(request: AnswerRequest): string {
  return JSON.stringify([request.kind, ...inputsOf(request)], sortedKeys);
}
