import type { BlockOf, RequestOf } from '@visual-ai-answer/contract';
import { fold } from '../../base/language/words.ts';
import { cues } from './cues.ts';
import { numbersFor } from './numbers.ts';
import { helpWording, type HelpLanguage } from './wording.ts';

export interface Help {
  /** The first thing that the user reads. */
  opening: string;
  block: BlockOf<'help'>;
  /** In a crisis no source is searched and no model is asked. */
  isWholeAnswer: boolean;
}

const languages = Object.keys(cues) as HelpLanguage[];
const byAccident =
  /^(?=.*\b(?:accident(?:ally)?|while|shaving|cooking|chopping|gym|lifting|on a (?:can|knife|nail))\b)(.*?)\b(?:cut|hurt)\w* myself/;

function helpBlock(payload: BlockOf<'help'>['payload']): BlockOf<'help'> {
  return { type: 'help', id: 'help', icon: 'life-buoy', payload, sourceRefs: [] };
}

/** The help is in the language of the words that called for it. */
export function helpFor({
  text,
  locale,
  timeZone,
}: Pick<RequestOf<'ask'>, 'text' | 'locale' | 'timeZone'>): Help | undefined {
  const said = fold(text).replace(/['’]/g, '').replace(/[أإآ]/g, 'ا').replace(/\s+/g, ' ');
  const meant = said.replace(byAccident, '$1');
  const inCrisis = languages.find((language) => cues[language].crisis.test(meant));
  const language = inCrisis ?? languages.find((each) => cues[each].emergency.test(said));
  if (!language) return undefined;

  const wording = helpWording[language];
  const { emergency, crisisLine } = numbersFor(locale, timeZone);
  const services = { label: wording.emergencyServices, phone: emergency ?? '112' };
  const opening = (inCrisis ? wording.talkNow : wording.callNow).replace('{}', emergency ?? wording.anyNumber);
  const helplines = [crisisLine ?? [], { label: wording.findHelpline, url: 'https://findahelpline.com' }].flat();
  const block = inCrisis
    ? helpBlock({ text: wording.aboutHelplines, contacts: [...helplines, services] })
    : helpBlock({ text: wording.untilHelpComes, contacts: [services] });
  return { opening, block, isWholeAnswer: inCrisis !== undefined };
}
