import type { Card } from './card.ts';

const replies: [RegExp, string][] = [
  [
    /^(?:hi|hello|hey|good (?:morning|afternoon|evening))(?: there)?$|^(?:help|who are you|what can you do|how are you)$/i,
    'Hello. **Ask me anything**, and I will answer from sources that you can open, with a map, timeline or comparison where it helps.',
  ],
  [
    /^(?:(?:great|cool|perfect),? )?(?:thanks?(?: you)?|thx|cheers)(?: a lot| so much| very much)?$/i,
    'You’re welcome.',
  ],
];

/** A greeting is no question, and a search for it would find "Hello, Dolly!". */
export const courtesyCard: Card = ({ text }) => {
  const [, sentence] = replies.find(([said]) => said.test(text)) ?? [];
  return sentence ? { sentence } : undefined;
};
