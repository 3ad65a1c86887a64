import type { Message } from './answer-model.ts';

const notice = 'A picture came with this message, and you cannot see it. Do not guess at what it shows.';

export const hasPictures = (message: Message) => message.role === 'user' && Boolean(message.pictures?.length);

export function withoutPictures(messages: Message[]): Message[] {
  return messages.map((message) =>
    hasPictures(message) ? { role: 'user', content: `${notice}\n\n${message.content}` } : message,
  );
}
