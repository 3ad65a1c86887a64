import { urlOfAttachment } from '@visual-ai-answer/contract';
import type { Platform } from '../../base/platform.ts';
import type { Document } from '../retrieve/document.ts';
import type { Chunked } from '../retrieve/rank/selection.ts';
import { joinPages } from '../retrieve/readers/reader.ts';
import { Unreadable, type Retrieval } from '../retrieve/retrieval.ts';
import { AnswerFailure, type Writing } from '../writing.ts';
import { loadAttachment, type StoredAttachment } from './store.ts';

export type Attachments = ReturnType<typeof createAttachments>;

/** An attachment, ready for its pages to be picked. */
export type AttachedFile = StoredAttachment & Chunked;

interface AttachmentParts {
  platform: Pick<Platform, 'db'>;
  retrieval: Pick<Retrieval, 'read' | 'chunksOf'>;
}

type Owner = Pick<Writing, 'userId' | 'attachments' | 'signal'>;

function documentOf({ attachment, pages, picture }: StoredAttachment): Document {
  const publisher = picture ? 'Attached photo' : 'Attached file';
  return { ...joinPages(pages), url: urlOfAttachment(attachment), title: attachment.name, publisher, date: null };
}

/** Hands a writer the attachments of its answer. They are read from the database each time, and kept in no cache. */
export function createAttachments({ platform: { db }, retrieval }: AttachmentParts) {
  async function load({ userId, attachments = [] }: Owner): Promise<StoredAttachment[]> {
    const stored = await Promise.all(attachments.map(({ id }) => loadAttachment(db, userId, id)));
    return stored.filter((each) => each !== undefined);
  }

  function readLink(url: string, signal: AbortSignal): Promise<Document> {
    return retrieval.read(url, { namedByUser: true, signal }).catch((error: unknown) => {
      if (!(error instanceof Unreadable)) throw error;
      throw new AnswerFailure('failed', `${new URL(url).host} could not be read: ${error.message}.`);
    });
  }

  return {
    async filesOf(writing: Owner): Promise<AttachedFile[]> {
      const files = (await load(writing)).map((stored) => ({ ...stored, document: documentOf(stored) }));
      return Promise.all(files.map(async (file) => ({ ...file, chunks: await retrieval.chunksOf(file.document) })));
    },

    /** The whole text of the attachments and of these links. Throws an `AnswerFailure` that names the cause. */
    async documentsOf(writing: Owner, links: string[] = []): Promise<Document[]> {
      const documents = (await load(writing)).map(documentOf);
      const blank = documents.find(({ text }) => !text.trim());
      if (blank) throw new AnswerFailure('failed', `No text could be read in “${blank.title}”.`);
      return [...documents, ...(await Promise.all(links.map((url) => readLink(url, writing.signal))))];
    },
  };
}
