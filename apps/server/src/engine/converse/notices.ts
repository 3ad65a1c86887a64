import { isDeep, type Notice, type Source } from '@visual-ai-answer/contract';
import { DAY } from '../../base/time.ts';
import type { Turn } from './turn.ts';

const CURRENT_MS = 400 * DAY;
const names = new Intl.ListFormat('en');

/** Small models write no directions, so the plain words count too. In a follow-up, "nearby" is near its subject. */
function lacksTown({ wantsTown, asks, earlier, request: { text } }: Turn): boolean {
  const isAsked = wantsTown || /\bnear me\b/i.test(text) || (earlier.length === 0 && /\bnearby\b/i.test(text));
  return isAsked && !asks.some(({ near }) => near);
}

/** What the user should know was missing when this answer was made. */
export function noticesOf(turn: Turn, hadModel: boolean): Notice[] {
  const { failedProviders, sources, results, writing } = turn;
  // "Today" in a question seldom means that its sources have aged, and a capable model tells when it does.
  const aboutNow = turn.parts.model.isSmall || sources.listed.length === 0 ? turn.aboutNow : turn.isSurelyAboutNow;
  // A search result without a date is the page as it stands today.
  const isCurrent = ({ date }: Source) => date === null || writing.now.getTime() - Date.parse(date) < CURRENT_MS;
  const { notices } = turn.files;
  if (failedProviders.size > 0) {
    const them = failedProviders.size > 1 ? 'them' : 'it';
    const effect = turn.research ? 'this report may have gaps' : `this answer was made without ${them}`;
    const message = `${names.format(failedProviders)} failed, so ${effect}.`;
    notices.push({ code: 'source-failed', message });
  }
  if (!hadModel) {
    const instead = sources.listed.length > 0 ? 'These are the search results.' : 'The search found nothing.';
    const lack = isDeep(turn.request)
      ? 'Deep research needs a model, and none is available.'
      : 'No model is available to write an answer.';
    notices.push({ code: 'no-model', message: `${lack} ${instead}` });
  } else if (aboutNow && results.length === 0 && !sources.listed.some(isCurrent)) {
    const lack = sources.listed.length > 0 ? 'its sources are over a year old' : 'no current source was found';
    const message = `This can change over time, and ${lack}.`;
    notices.push({ code: 'unchecked', message });
  }
  if (lacksTown(turn))
    notices.push({ code: 'needs-location', message: 'Name your town for an answer about what is near you.' });
  return notices;
}
