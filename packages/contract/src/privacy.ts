import { z } from 'zod';
import type { ServerConfig } from './auth.ts';
import { answerIdSchema } from './request.ts';

export type ThirdParty = ServerConfig['thirdParties'][number];

/** What each kind of outside service is sent. */
export const sentTo: Record<ThirdParty['purpose'], string> = {
  model:
    'An AI model that writes the answers. It gets your question with its thread, or the text you give a skill, the photos and files that you attach, and what you wrote under About me.',
  search:
    'Finds sources and pictures. It gets your question, searches written for it and names from the answer, without email addresses or phone numbers. It gets a town only when you choose one for a question. The server then fetches the pages and pictures that it finds.',
};

/** Who hears a spoken question. `default` is a browser. */
export const whereSoundGoes = {
  ios: 'On an iPhone or iPad, Apple turns your speech into text, on the device or on its servers.',
  android:
    'On Android, the phone’s speech service, usually Google’s, turns your speech into text and may send the sound to its servers.',
  default:
    'Your browser turns your speech into text. Chrome sends the sound to Google and Edge to Microsoft, and Safari may send it to Apple.',
};

/** Report reasons are a fixed list, so that a report holds none of its user's words. */
export const reportReasons = {
  offensive: 'Offensive or hateful',
  harmful: 'Dangerous or illegal',
  wrong: 'Wrong or misleading',
  private: 'Reveals private information',
  other: 'Something else',
} as const;
export type ReportReason = keyof typeof reportReasons;

export const reportSchema = z.object({
  answerId: answerIdSchema,
  reason: z.enum(Object.keys(reportReasons) as ReportReason[]),
});

function outsideServices(parties: ThirdParty[]): string[] {
  if (parties.length === 0)
    return ['This server sends your questions and texts to no outside model or search service.'];
  return [
    'The app asks you before your words first go to these services. They are not told who you are. You can withdraw your consent in Settings.',
    ...parties.map(({ name, purpose }) => `${name}: ${sentTo[purpose]}`),
  ];
}

/** The privacy notice of one server, as the app and `/privacy` both show it. */
export function privacyNotice({
  thirdParties,
  operatorContact,
}: Pick<ServerConfig, 'thirdParties' | 'operatorContact'>) {
  return [
    {
      title: 'What is stored',
      icon: 'book-open',
      paragraphs: [
        'The server keeps the email address or phone number that you sign in with, your currency, About me, blocked sites, news choices, what you follow and when you last looked at it, and your questions, texts, trips, answers, bookmarks, shared links and reports. Each question carries your language and time zone. Your devices keep a copy, so that it opens offline. An iPhone’s own backups include that copy.',
        'Of a file that you attach, the server keeps its name and text, and of a photo also a smaller copy without its location. It is never searched for or shared, and is erased with the last answer that uses it, or after a day if you do not send it.',
        'There are no adverts and no tracking. Other users see an answer only if you share it.',
      ],
    },
    { title: 'Who gets your words', icon: 'users', paragraphs: outsideServices(thirdParties) },
    {
      title: 'Your voice',
      icon: 'quote',
      paragraphs: [
        'The microphone is on only from your tap until you pause. The app records nothing, and the server gets only the words that you send.',
        ...Object.values(whereSoundGoes),
        'Your device reads answers aloud. If its voice is an online one, the maker of that voice gets the text.',
      ],
    },
    {
      title: 'Other services',
      icon: 'route',
      paragraphs: [
        'A mail or text-message provider gets your address in order to deliver your sign-in code. Weather and travel sources get the place that you ask about, but not who asked. So does the model, when a trip goes to a little-known place. When you change a trip in words or ask about it, the model gets its plan, with your hotels and appointments.',
        'The server fetches the pages that a search finds and the links that you paste. Those sites see the server’s address, but not who asked or what.',
        'Your device loads maps from Apple, Google or a tile service, and some pictures from their publishers. They see its network address.',
        'Your approximate location is read only when you choose it, for the start of a trip or a question about what is near you. The server turns it into the nearest town, and only that name goes any further.',
      ],
    },
    {
      title: 'Faults and reports',
      icon: 'triangle-alert',
      paragraphs: [
        'The phone app may send crashes and slow or broken answers to Google’s Firebase Crashlytics, with the kind of device and an installation id. These reports and the server’s logs hold none of your questions or texts.',
        'When you report an answer, the operator can read that answer and its question until you delete them.',
      ],
    },
    {
      title: 'Deleting and exporting',
      icon: 'scale',
      paragraphs: [
        'Your data stays until you delete it. Clear history erases your questions and answers from the server and from every device, except those that you saved. Delete account erases everything. Backups that the operator made earlier last until the operator discards them.',
        'Export my data, in Settings, gives you a copy as one file.',
      ],
    },
    ...(operatorContact
      ? [{ title: 'Contact', icon: 'life-buoy', paragraphs: [`This server is run by ${operatorContact}.`] }]
      : []),
  ];
}
