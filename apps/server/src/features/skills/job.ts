import { earlierIdeasOption, languages, readIdeas, skills } from '@visual-ai-answer/contract';
import type { Idea, Language, Preferences, RequestOf, Skill } from '@visual-ai-answer/contract';
import { Refusal } from '../../base/http/refusal.ts';
import { fold } from '../../base/language/words.ts';
import { aboutUser } from '../../engine/about-user.ts';

/** What the model is to do with a text. */
export interface Job extends Pick<Skill, 'role' | 'temperature' | 'size'> {
  instruction: string;
  example?: { instruction: string; text: string; reminder?: string; result: string };
  /** A text that the model is shown but does not work on, with the words that introduce it. */
  background?: { lead: string; text: string };
  /** Said after the text. */
  reminder?: string;
  /** The one to translate into. */
  language?: Language;
}

const IDEAS_TO_AVOID_CHARS = 900;
/** At a temperature near 0, another try would give the same words. */
const RETRY_TEMPERATURE = 0.5;

const badInput = (message: string) => new Refusal(400, 'bad_input', message);

/** Takes a BCP 47 tag, or a language's name as people type it. */
function languageOf(given: string): Language {
  const wanted = fold(given.trim()).replaceAll('_', '-');
  const listed = languages.find(({ tag, name, own }) => [tag, name, own].some((spelling) => fold(spelling) === wanted));
  if (listed) return listed;
  try {
    const nameIn = (locale: string) => new Intl.DisplayNames(locale, { type: 'language', fallback: 'none' }).of(wanted);
    const name = nameIn('en');
    if (name && wanted !== 'und') return { tag: wanted, name, own: nameIn(wanted) ?? name };
  } catch {
    // Not a tag at all, which is refused like an unknown one.
  }
  throw badInput('Choose a language to translate into: targetLang takes a tag such as es or pt-BR.');
}

function chosenSentences({ label, options = {} }: Skill, given: Record<string, string>): string[] {
  const unknown = Object.keys(given).find((name) => !Object.hasOwn(options, name));
  if (unknown)
    throw badInput(`${label} has no option “${unknown}”. It has: ${Object.keys(options).join(', ') || 'none'}.`);
  return Object.entries(options).map(([name, { choices }]) => {
    const wanted = given[name]?.trim().toLowerCase();
    const [, sentence] = Object.entries(choices).find(([choice]) => !wanted || choice === wanted) ?? [];
    if (!sentence) throw badInput(`The ${name} must be one of: ${Object.keys(choices).join(', ')}.`);
    return sentence;
  });
}

export function earlierIdeasOf({ skill, options }: RequestOf<'skill'>): Idea[] {
  return skills[skill].view === 'ideas' ? readIdeas(options?.[earlierIdeasOption] ?? '') : [];
}

/** As much of "About me" as the skill may use. */
export function aboutWriter({ personal = [] }: Skill, preferences: Preferences): string {
  return aboutUser(Object.fromEntries(personal.map((field) => [field, preferences[field]])));
}

export const loosened = (job: Job): Job => ({ ...job, temperature: Math.max(job.temperature, RETRY_TEMPERATURE) });

/** Throws a `Refusal` that names a wrong option or language. */
export function jobOf(request: RequestOf<'skill'>, preferences: Preferences = {}): Job {
  const skill = skills[request.skill];
  if (request.attachments?.length && !skill.reads)
    throw badInput(`${skill.label} takes no files. Paste the text instead.`);
  const language = skill.translates ? languageOf(request.targetLang ?? '') : undefined;
  const task = skill.task(language?.name ?? '');
  const { [earlierIdeasOption]: earlier, ...choices } = request.options ?? {};
  const titles = earlierIdeasOf(request)
    .map(({ title }) => title)
    .join('; ')
    .slice(-IDEAS_TO_AVOID_CHARS);
  const sentences = [
    task,
    ...chosenSentences(skill, choices),
    titles && `They must be new, and unlike these: ${titles}.`,
    aboutWriter(skill, preferences),
  ];
  const { role, temperature, size, example } = skill;
  const job = {
    ...{ role, temperature, size, language },
    instruction: sentences.filter(Boolean).join(' '),
    example: example && { ...example, instruction: task },
  };
  return request.retryOf ? loosened(job) : job;
}
