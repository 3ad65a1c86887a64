import type { BlockOf } from '@visual-ai-answer/contract';
import { fold } from '../../text/words.ts';

export interface Help {
  /** The first thing that the user reads. */
  opening: string;
  block: BlockOf<'help'>;
  /** In a crisis no source is searched and no model is asked. */
  isWholeAnswer: boolean;
}

const selfHarm =
  /\b(?:(?:kill|hurt|harm|cut|hang|poison|starv)\w* myself|(?:end|ending|take|taking) (?:my (?:own )?life|it all)|(?:want to|wanna|wish i (?:was|were|could)) (?:die|be dead|dead)|(?:dont|do not) want to (?:live(?! (?:in|with|near|at|on|there)\b)|be alive|wake up)|better off (?:dead|without me)|no (?:reason|point) (?:to live|in living)|(?:im|i am|feel|feeling|is) suicidal|suicidal thoughts|(?:how to|how do i|ways? to|going to|thinking (?:of|about)) (?:commit(?:ting)? )?(?:suicide|self.?harm)|painless(?:ly)? (?:way to )?(?:die|death|suicide)|suicidarme|matarme|quiero morir|me suicider|veux mourir|mich umbringen|will sterben|me matar|uccidermi)/;
const accident = /\b(?:accident(?:ally)?|while|shaving|cooking|chopping|gym|lifting|on a (?:can|knife|nail))\b/;

const danger =
  /\b(?:(?:not|isnt|stopped|cant|cannot|trouble|struggling to) breath(?:e|ing)|(?:is|am|im|are) (?:choking|drowning|unconscious|unresponsive|overdosing)|having an? (?:heart attack|stroke|seizure|anaphyla\w+)|(?:has|have|having|with|got|crushing|severe|sudden) (?:\w+ )?chest pains?|chest (?:hurts|is tight)|wont (?:wake up|stop bleeding)|bleeding (?:heavily|badly|a lot)|(?:has |just )collapsed|overdosed|(?:took|taken|swallowed) (?:too many|too much|an overdose|(?:a|the) whole (?:bottle|box|pack\w*)|(?:[1-9]\d+|lots of|a lot of|all my|all the) (?:\w+ )?(?:pills|tablets|paracetamol|tylenol|acetaminophen|aspirins?|ibuprofen|advil)(?<!mg \w+))|(?:swallowed|drank|ate) (?:\w+ ){0,2}(?:bleach|battery|batteries|poison|antifreeze|detergent)|throat is (?:closing|swelling)|face is drooping|slurr(?:ed|ing) (?:\w+ )?speech|(?:house|kitchen|home|flat|apartment) is on fire|smell gas|no respira|ne respire (?:pas|plus)|atmet nicht)\b/;

/** 112 serves everywhere else that is known to us, and mobile phones pass it on in most other places. */
const emergencyNumbers: [string, string][] = [
  ['911', 'US CA MX AR PH'],
  ['999', 'GB HK MY'],
  ['000', 'AU'],
  ['111', 'NZ'],
  ['119', 'JP KR TW'],
  ['120', 'CN'],
  ['192', 'BR'],
  ['995', 'SG'],
];

const crisisLines: Record<string, { label: string; phone: string }> = {
  US: { label: '988 Suicide & Crisis Lifeline', phone: '988' },
  CA: { label: '9-8-8 Suicide Crisis Helpline', phone: '988' },
  GB: { label: 'Samaritans', phone: '116 123' },
  IE: { label: 'Samaritans', phone: '116 123' },
  AU: { label: 'Lifeline', phone: '13 11 14' },
  NZ: { label: 'Need to talk?', phone: '1737' },
  IN: { label: 'Tele MANAS', phone: '14416' },
  ES: { label: 'Línea 024', phone: '024' },
  FR: { label: 'Numéro national de prévention du suicide', phone: '3114' },
  DE: { label: 'TelefonSeelsorge', phone: '0800 111 0 111' },
  BR: { label: 'CVV', phone: '188' },
};

/** The time zone says where the phone is; the locale only where its owner is from. */
function countryOf(locale = '', timeZone?: string): string | undefined {
  const zonesOf = (country: string) => new Intl.Locale('und', { region: country }).getTimeZones() ?? [];
  const known = [...emergencyNumbers.flatMap(([, countries]) => countries.split(' ')), ...Object.keys(crisisLines)];
  if (!timeZone || timeZone === 'UTC') return /-([A-Z]{2})\b/.exec(locale.toUpperCase())?.[1];
  const zone = new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
  return known.find((country) => zonesOf(country).includes(zone));
}

export function helpFor({
  text,
  locale,
  timeZone,
}: {
  text: string;
  locale?: string;
  timeZone?: string;
}): Help | undefined {
  const said = fold(text).replace(/['’]/g, '').replace(/\s+/g, ' ');
  const inCrisis = selfHarm.test(said) && !(/\b(?:cut|hurt)\w* myself/.test(said) && accident.test(said));
  if (!inCrisis && !danger.test(said)) return undefined;

  const country = countryOf(locale, timeZone);
  const phone = emergencyNumbers.find(([, countries]) => country && countries.includes(country))?.[0] ?? '112';
  const call = country ? phone : 'your local emergency number (112, or 911 in the Americas)';
  const emergency = { label: 'Emergency services', phone };
  const card = (payload: BlockOf<'help'>['payload']) => ({
    type: 'help' as const,
    id: 'help',
    icon: 'life-buoy',
    payload,
    sourceRefs: [],
  });

  if (!inCrisis) {
    return {
      opening: `If this is happening now, **call ${call}** at once.`,
      block: card({
        text: 'The person who answers will tell you what to do until help arrives.',
        contacts: [emergency],
      }),
      isWholeAnswer: false,
    };
  }
  const line = crisisLines[country ?? ''];
  return {
    opening: `I’m sorry that things are this hard. You don’t have to face it alone: **please talk to someone now**, ${line ? `on ${line.phone}` : 'a crisis helpline'} or a person you trust. If a life is in danger, call ${call}.`,
    block: card({
      text: 'Helplines are confidential, and you can also call about someone else.',
      contacts: [
        ...(line ? [line] : []),
        { label: 'Find a helpline near you', url: 'https://findahelpline.com' },
        emergency,
      ],
    }),
    isWholeAnswer: true,
  };
}
