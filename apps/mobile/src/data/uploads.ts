import {
  attachmentProgressSchema,
  attachmentSchema,
  limits,
  tooLargeMessage,
  type AnswerKind,
  type Attachment,
  type AttachmentProgress,
} from '@visual-ai-answer/contract';
import { createStore } from 'zustand/vanilla';
import { fail, invalid, isTemporary, succeed, unreachable, type RequestFailure, type Result } from './api/failure.ts';
import type { PickedFile } from './environment.ts';
import type { Parts } from './parts.ts';

/** A file in a message that has not been sent. It is stored with the draft's text, and goes when that does. */
export interface DraftFile {
  id: string;
  file: PickedFile;
  /** Set once the server has read it. */
  attachment?: Attachment;
  readAt?: number;
  /** Why it cannot be sent, however often that is tried. */
  refusal?: string;
}

export interface Transfer {
  /** The share of its bytes that have left, from 0 to 1. */
  sent: number;
  pages?: AttachmentProgress;
  /** Why it stopped, when another try may succeed. */
  failure?: RequestFailure;
}

export type DraftKey = `draft:${string}`;

const PREFIX = 'draft:files:';
const POLL_MS = 700;
const UPLOAD_TIMEOUT_MS = 15 * 60_000;
/** The server erases a file that no question has used within a day. */
const KEPT_MS = 23 * 3_600_000;

export const filesKeyOf = (draft: DraftKey) => draft.replace('draft:', PREFIX);

const tooMany = invalid(`You can attach up to ${limits.attachments} files. The rest were left out.`);
const goneMessage = (name: string) => `“${name}” is no longer there. Attach it again.`;

export function createUploads({ env, api, consent, store }: Pick<Parts, 'env' | 'api' | 'consent' | 'store'>) {
  const { values } = store;
  const transfers = createStore<Record<string, Transfer | undefined>>(() => ({}));
  const running = new Map<string, { cancel: () => void; ended: Promise<void> }>();

  const keysIn = (stored: object) => Object.keys(stored).filter((key) => key.startsWith(PREFIX));
  const listed = (key: string) => values.get<DraftFile[]>(key) ?? [];
  const list = (key: string, files: DraftFile[]) => values.set(key, files.length > 0 ? files : undefined);

  function settle(key: string, { id, file }: DraftFile, outcome: Omit<DraftFile, 'id' | 'file'>): void {
    const files = listed(key).map((other) => (other.id === id ? { id, file, ...outcome } : other));
    list(key, files);
    transfers.setState({ [id]: undefined });
    env.pickedFiles.discard(file);
  }

  function followReading(id: string, signal: AbortSignal): void {
    env.later(POLL_MS, () => {
      if (signal.aborted) return;
      void api.request(`/attachments/${id}/progress`, { schema: attachmentProgressSchema, signal }).then((reply) => {
        if (reply.ok && !signal.aborted) transfers.setState({ [id]: { sent: 1, pages: reply.value } });
        followReading(id, signal);
      });
    });
  }

  async function upload(key: string, draft: DraftFile, signal: AbortSignal): Promise<void> {
    const { id, file } = draft;
    let isSent = false;
    transfers.setState({ [id]: { sent: 0 } });
    const reply = await api.request('/attachments', {
      method: 'POST',
      query: { id, name: file.name },
      schema: attachmentSchema,
      timeoutMs: UPLOAD_TIMEOUT_MS,
      signal,
      upload: {
        file,
        onProgress(sent) {
          if (isSent || signal.aborted) return;
          isSent = sent >= 1;
          transfers.setState({ [id]: { sent } });
          if (isSent) followReading(id, signal);
        },
      },
    });
    if (signal.aborted) return;
    if (reply.ok) settle(key, draft, { attachment: reply.value, readAt: env.now() });
    else if (isTemporary(reply.failure)) transfers.setState({ [id]: { sent: 0, failure: reply.failure } });
    else settle(key, draft, { refusal: reply.failure.message });
  }

  /** Starts every upload that is due. The server takes the same id twice as one file. */
  function advance(key: string): void {
    for (const draft of listed(key)) {
      const { id, file, readAt, refusal } = draft;
      if (refusal || running.has(id)) continue;
      const isGone = readAt === undefined ? !env.pickedFiles.has(file) : env.now() - readAt > KEPT_MS;
      if (file.size > limits.attachmentBytes) settle(key, draft, { refusal: tooLargeMessage(file.name) });
      else if (isGone) settle(key, draft, { refusal: goneMessage(file.name) });
      else if (readAt === undefined) {
        const controller = new AbortController();
        const cancel = () => controller.abort();
        const ended = upload(key, draft, controller.signal)
          .catch(env.monitor.error)
          .finally(() => {
            running.delete(id);
            cancel();
          });
        running.set(id, { cancel, ended });
      }
    }
  }

  // However a file leaves its draft, sign-out and Clear history included, its upload stops and its copy goes.
  values.state.subscribe((now, before) => {
    for (const key of keysIn(before).filter((other) => now[other] !== before[other])) {
      for (const { id, file } of (before[key] as DraftFile[] | undefined) ?? []) {
        if (listed(key).some((kept) => kept.id === id)) continue;
        running.get(id)?.cancel();
        transfers.setState({ [id]: undefined });
        env.pickedFiles.discard(file);
      }
    }
  });

  return {
    transfers,
    retry: (draft: DraftKey) => advance(filesKeyOf(draft)),
    resumeAll: () => keysIn(values.state.getState()).forEach(advance),

    /** Nothing leaves the device before the user has agreed to the services that this kind of request reaches. */
    async add(draft: DraftKey, kind: AnswerKind, picked: PickedFile[]): Promise<RequestFailure | undefined> {
      const key = filesKeyOf(draft);
      const allowed = await consent.obtain(kind);
      const kept = listed(key).filter(({ refusal }) => !refusal);
      const room = allowed.ok ? limits.attachments - kept.length : 0;
      for (const file of picked.slice(room)) env.pickedFiles.discard(file);
      if (!allowed.ok) return allowed.failure;
      list(key, [...kept, ...picked.slice(0, room).map((file) => ({ id: env.newId(), file }))]);
      advance(key);
      return picked.length > room ? tooMany : undefined;
    },

    remove(draft: DraftKey, id: string): void {
      const key = filesKeyOf(draft);
      const others = listed(key).filter((file) => file.id !== id);
      list(key, others);
      // If this is lost, the server erases the file after a day.
      void api.request(`/attachments/${id}`, { method: 'DELETE' });
    },

    /** Empties the draft once a request has taken its files. */
    release: (draft: DraftKey) => list(filesKeyOf(draft), []),

    /** Waits for the draft's uploads. A question is never sent without a file that was meant to go with it. */
    async ids(draft: DraftKey): Promise<Result<string[] | undefined>> {
      const key = filesKeyOf(draft);
      const underWay = () => listed(key).flatMap(({ id }) => running.get(id)?.ended ?? []);
      advance(key);
      while (underWay().length > 0) await Promise.all(underWay());
      const files = listed(key);
      const unread = files.find(({ attachment }) => !attachment);
      if (unread?.refusal) return fail(invalid(`${unread.refusal} Remove it to go on.`));
      if (unread) return fail(transfers.getState()[unread.id]?.failure ?? unreachable);
      return succeed(files.length > 0 ? files.map(({ id }) => id) : undefined);
    },
  };
}
