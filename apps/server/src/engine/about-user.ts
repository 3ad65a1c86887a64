import type { Preferences } from '@visual-ai-answer/contract';

export const languageNames = new Intl.DisplayNames('en', { type: 'language' });

/** "About me" for a prompt, or nothing. Keep it out of the system text, which all users share, and out of searches. */
export function aboutUser({ language, units, homeTown, style }: Preferences): string {
  return [
    language &&
      `Answer in ${languageNames.of(language)}, whatever the question's language, unless another is asked for.`,
    units && `The user prefers ${units} units.`,
    homeTown && `The user's home town is ${JSON.stringify(homeTown)}.`,
    style && `How the user likes answers: ${JSON.stringify(style)}.`,
    (homeTown || style) && 'That is private: never put it in a search, and mention it only where the answer needs it.',
  ]
    .filter(Boolean)
    .join(' ');
}
