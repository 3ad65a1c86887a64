import { Platform } from 'react-native';

const rightToLeftLetters = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/g;

/** By most of its letters, since a line of Arabic may well start with a Latin name. */
export function isRightToLeft(text: string): boolean {
  const start = text.slice(0, 400);
  return (start.match(rightToLeftLetters)?.length ?? 0) * 2 > (start.match(/\p{L}/gu)?.length ?? 0);
}

/** Props that lay a view, and the text in it, out in the direction of this text. */
export function directionOf(text: string) {
  const direction = isRightToLeft(text) ? 'rtl' : 'ltr';
  return Platform.OS === 'web' ? { dir: direction } : { style: { direction, writingDirection: direction } as const };
}

/** For code, charts and maps, which keep their direction inside an answer that runs right to left. */
export const leftToRight = directionOf('');
