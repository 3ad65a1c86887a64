import { limits, type Notice } from '@visual-ai-answer/contract';
import { shorten } from '../../base/language/sentences.ts';
import type { AttachedFile } from '../attachments/attachments.ts';
import { partsOf } from '../attachments/notes.ts';
import { pickPages, type PageFinding } from '../attachments/pick-pages.ts';
import { defused } from '../retrieve/fenced-sources.ts';
import { pagesIn, readThrough } from './reading-through.ts';
import { evidenceRoomOf, sizeOf } from './room.ts';
import type { Evidence } from './transcript.ts';
import type { Turn } from './turn.ts';

/** Files get this many times the room of a search: about 50 pages, where the context allows. */
const FILE_ROOM = { usual: 12, slow: 3 };
const MOST_PARTS = 48;

const wordless =
  'The user sent this without a question. Say what it is and what matters in it, in the language of their phone.';

/** A turn's attachments: what the model is given of them, and what the user is told of that. */
export class AttachedFiles {
  readonly #turn: Turn;
  #files: AttachedFile[] = [];
  /** The files that did not fit, each with how it was covered instead. */
  readonly #coverage = new Map<AttachedFile, string>();
  #hasNotes = false;
  picturesUnseen = false;
  /** Less than 1 once the model has found a prompt too long. */
  roomShare = 1;

  constructor(turn: Turn) {
    this.#turn = turn;
  }

  get arePartlyRead(): boolean {
    return this.#coverage.size > 0;
  }

  get arePicturesSeen(): boolean {
    return !this.picturesUnseen && this.#files.some(({ picture }) => picture);
  }

  /** About the thread's files that the server no longer has, as after a restore, unless they were attached again. */
  get lost(): string {
    const { thread, attachments: held = [] } = this.#turn.writing;
    const names = new Set(thread.flatMap(({ attachments = [] }) => attachments.map(({ name }) => name)));
    for (const { name } of held) names.delete(name);
    return Array.from(names, (name) => `“${name}” is no longer on the server and must be attached again.`).join(' ');
  }

  /** The pictures, and the pages that bear on the question and on the one before it. */
  async firstEvidence(): Promise<Evidence> {
    const { request, earlier, parts, writing, sources } = this.#turn;
    const files = (this.#files = await parts.attachments.filesOf(writing));
    const queries = [request.text, ...earlier.slice(-1).map(({ question }) => `${question} ${request.text}`)];
    const findings = pickPages(files, { queries, maxChars: this.#charsIn(this.#room), bestOnly: !parts.model.ready });
    const bestFirst = sources.add(findings);
    this.#coverage.clear();
    for (const file of parts.model.ready ? files : []) this.#noteCoverage(file, findings);

    const shown = files
      .flatMap(({ picture, document }) => (picture ? { picture, document } : []))
      .slice(-this.#mostPictures);
    const listed = shown.flatMap(({ document }) => sources.add([{ document, page: 1, passage: '' }]));
    // A small model repeats what it is told of a picture, instead of looking at it.
    const ofPictures = parts.model.isSmall ? [] : listed;
    const inOrder = files.flatMap(({ document }) =>
      bestFirst.filter(({ url }) => url === document.url).sort((a, b) => (a.page ?? 0) - (b.page ?? 0)),
    );
    const numbers = ofPictures.map(({ n }) => `[${n}]`).join(', ');
    const notes = [
      ...Array.from(
        this.#coverage.keys(),
        ({ attachment }) => `You have only extracts of “${attachment.name}”, which has ${attachment.pages} pages.`,
      ),
      ...this.#unreadScans,
      numbers && `The pictures are, in order, ${numbers}. A picture's text was read by a machine, and may have errors.`,
      !request.text && wordless,
    ];
    return {
      sources: [
        ...ofPictures.filter(({ n }) => !bestFirst.some((each) => each.n === n)),
        ...(this.arePartlyRead ? bestFirst : inOrder),
      ],
      note: defused(notes.filter(Boolean).join(' ')),
      pictures: shown.map(({ picture }) => ({ mediaType: 'image/jpeg', bytes: picture })),
    };
  }

  /** The pages with these numbers or else those that bear on `about`, in the files at these addresses or in all. */
  readPages({ urls, pages, about }: { urls?: string[]; pages?: number[]; about: string }, maxChars: number): Evidence {
    const files = this.#files.filter(({ document }) => urls?.includes(document.url) ?? true);
    const numbered = files.flatMap(({ document, pages: texts }) =>
      (pages ?? []).flatMap((page) => (texts[page - 1] ? { document, page, passage: texts[page - 1] ?? '' } : [])),
    );
    const findings = pages?.length
      ? numbered.map((found) => ({ ...found, passage: shorten(found.passage, Math.ceil(maxChars / numbered.length)) }))
      : pickPages(files, { queries: [about], maxChars, bestOnly: true });
    return findings.length > 0 ? { sources: this.#turn.sources.add(findings) } : { note: 'No such page has text.' };
  }

  /** Has the model read every page of the files that did not fit, a part at a time, and returns its notes. */
  async readAll(task: string): Promise<Evidence> {
    const files = [...this.#coverage.keys()];
    const parts = files.flatMap((file) => partsOf(file, this.#room));
    if (this.#hasNotes) return { note: 'The files have been read through once. Use those notes.' };
    if (parts.length > MOST_PARTS) return { note: 'That is too much to read through. Say that you saw only extracts.' };
    this.#hasNotes = true;

    const { noted, note } = await readThrough(parts, task, this.#turn);
    for (const [file, own] of Map.groupBy(noted, ({ file }) => file)) {
      const missed = own.filter(({ notes }) => !notes).map(pagesIn);
      const but = missed.length > 0 ? `, except ${missed.join(' and ')}` : '';
      if (missed.length < own.length) this.#coverage.set(file, `notes on all of its ${file.pages.length} pages${but}`);
    }
    return { note };
  }

  get notices(): Notice[] {
    const partly = Array.from(
      this.#coverage,
      ([{ attachment }, how]) => `“${attachment.name}” is too long to read at once. This answer used ${how}.`,
    );
    const notices: Notice[] = [
      { code: 'file-coverage', message: [...partly, ...this.#unreadScans, this.lost].join(' ').trim() },
    ];
    if (this.picturesUnseen) {
      const hasText = this.#files.some(({ picture, document }) => picture && document.text);
      const instead = hasText ? 'It was given only the text in your photo.' : 'No text was found in your photo either.';
      notices.push({ code: 'picture-unseen', message: `This server’s model cannot see pictures. ${instead}` });
    } else if (this.#files.filter(({ picture }) => picture).length > this.#mostPictures) {
      const message = `The model saw only the last ${this.#mostPictures} of your photos, and got the text in the others.`;
      notices.push({ code: 'picture-unseen', message });
    }
    return notices.filter(({ message }) => message);
  }

  /** Room is counted in bytes, of which a letter takes two or three in many scripts. */
  #charsIn(room: number): number {
    const text = this.#files.map(({ document }) => document.text).join('');
    return Math.floor((room * (text.length + 1)) / (sizeOf(text) + 1));
  }

  get #mostPictures(): number {
    return Math.ceil(limits.attachments * this.roomShare);
  }

  get #room(): number {
    return this.roomShare * evidenceRoomOf(this.#turn, FILE_ROOM[this.#turn.parts.model.isSlow ? 'slow' : 'usual']);
  }

  get #unreadScans(): string[] {
    return this.#files.flatMap(({ attachment: { name, pages, unreadPages } }) =>
      unreadPages ? `${unreadPages} of the ${pages} pages of “${name}” are scans that could not be read in time.` : [],
    );
  }

  #noteCoverage(file: AttachedFile, findings: PageFinding[]): void {
    const own = findings.filter(({ document }) => document === file.document);
    if (own.filter(({ isWhole }) => isWhole).length >= file.pages.filter((text) => text.trim()).length) return;
    this.#coverage.set(file, `passages from ${own.length} of its ${file.pages.length} pages`);
  }
}
