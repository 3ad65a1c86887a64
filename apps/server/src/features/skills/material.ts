import { limits, skills, type RequestOf } from '@visual-ai-answer/contract';
import type { Attachments } from '../../engine/attachments/attachments.ts';
import { linksOfSkill, withoutLinks } from '../../engine/converse/links.ts';
import { AnswerFailure, type Writing } from '../../engine/writing.ts';

/** Up to this length, words typed beside a file say what is wanted of it. */
const WISH_CHARS = 300;

export interface Material {
  text: string;
  /** What the user wants of their file or link, such as "only the costs". */
  wish?: string;
  isLinked?: boolean;
}

/** What a skill works on: the typed text, or the files and links given in its place. */
export async function materialOf(
  attachments: Pick<Attachments, 'documentsOf'>,
  request: RequestOf<'skill'>,
  writing: Writing,
): Promise<Material> {
  const links = linksOfSkill(request);
  const isLinked = links.length > 0;
  if (!isLinked && !request.attachments?.length) return { text: request.text.trim() };

  writing.emit({ type: 'stage', stage: isLinked ? 'Reading the page' : 'Reading your file' });
  const documents = await attachments.documentsOf(writing, links);
  const pageTitle = isLinked && documents.at(-1)?.title;
  if (pageTitle) writing.emit({ type: 'title', title: pageTitle });
  const { translates } = skills[request.skill];
  const typed = isLinked ? withoutLinks(request.text) : request.text.trim();
  const isWish = !translates && typed.length <= WISH_CHARS;
  const texts = documents.map(({ title, text }) => (documents.length > 1 ? `${title}\n\n${text}` : text));
  const text = [isWish ? '' : typed, ...texts].join('\n\n').trim();
  if (translates && text.length > limits.translatedFileChars) {
    const [has, most] = [text.length, limits.translatedFileChars].map((chars) => chars.toLocaleString('en'));
    const message = `That has ${has} characters, and Translate takes up to ${most}. Try a part of it, or Summarize.`;
    throw new AnswerFailure('failed', message);
  }
  return { text, wish: isWish ? typed : undefined, isLinked };
}
