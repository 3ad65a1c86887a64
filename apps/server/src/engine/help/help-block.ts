import type { BlockOf } from '@visual-ai-answer/contract';
import { numbersFor } from './numbers.ts';
import { helpWording, type HelpLanguage } from './wording.ts';

type Payload = BlockOf<'help'>['payload'];
export type Danger = NonNullable<Payload['kind']>;

export interface Caller {
  language: HelpLanguage;
  locale?: string;
  timeZone?: string;
}

function payloadOf(dangers: Set<Danger>, { language, locale, timeZone }: Caller): Payload {
  const wording = helpWording[language];
  const { emergency, crisisLine, poisonLines } = numbersFor(locale, timeZone);
  const withNumber = (text: string) => text.replace('{}', emergency ?? wording.anyNumber);
  const services = { label: wording.emergencyServices, phone: emergency ?? '112' };
  const urgent = { headline: withNumber(wording.callNow), text: wording.untilHelpComes };

  if (dangers.has('crisis')) {
    const helplines = [crisisLine ?? [], { label: wording.findHelpline, url: 'https://findahelpline.com' }].flat();
    // When harm is already done, the ambulance comes first.
    if (dangers.size > 1) return { kind: 'crisis', ...urgent, contacts: [services, ...helplines] };
    const contacts = helplines.toSpliced(1, 0, services);
    return { kind: 'crisis', headline: wording.someoneIsThere, text: wording.aboutHelplines, contacts };
  }
  if (!dangers.has('poison')) return { kind: 'emergency', ...urgent, contacts: [services] };
  if (dangers.has('emergency') || !poisonLines) {
    return { kind: 'poison', ...urgent, contacts: [services, ...(poisonLines ?? [])] };
  }
  const text = withNumber(wording.ifVeryIll);
  return { kind: 'poison', headline: wording.callPoisonLine, text, contacts: [...poisonLines, services] };
}

export function helpBlock(dangers: Set<Danger>, caller: Caller): BlockOf<'help'> {
  return { type: 'help', id: 'help', icon: 'life-buoy', payload: payloadOf(dangers, caller), sourceRefs: [] };
}

/** Markdown. */
export function kindReply({ language, locale, timeZone }: Caller): string {
  const { talkNow, anyNumber } = helpWording[language];
  return talkNow.replace('{}', numbersFor(locale, timeZone).emergency ?? anyNumber);
}
