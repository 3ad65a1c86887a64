import type { Notice, Source } from '@visual-ai-answer/contract';
import { DAY } from '../../base/time.ts';
import type { Turn } from './turn.ts';

const CURRENT_MS = 400 * DAY;
const names = new Intl.ListFormat('en');

/** What the user should know was missing when this answer was made. */
export function noticesOf({ failedProviders, aboutNow, sources, results, writing }: Turn, hadModel: boolean): Notice[] {
  // A search result without a date is the page as it stands today.
  const isCurrent = ({ date }: Source) => date === null || writing.now.getTime() - Date.parse(date) < CURRENT_MS;
  const notices: Notice[] = [];
  if (failedProviders.size > 0) {
    const them = failedProviders.size > 1 ? 'them' : 'it';
    const message = `${names.format(failedProviders)} failed, so this answer was made without ${them}.`;
    notices.push({ code: 'source-failed', message });
  }
  if (!hadModel) {
    const instead = sources.listed.length > 0 ? 'These are the search results.' : 'The search found nothing.';
    notices.push({ code: 'no-model', message: `No model is available to write an answer. ${instead}` });
  } else if (aboutNow && results.length === 0 && !sources.listed.some(isCurrent)) {
    const message = 'This can change over time, and it could not be checked against a current source.';
    notices.push({ code: 'unchecked', message });
  }
  return notices;
}
