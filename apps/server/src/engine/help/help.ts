import {
  applyToBlocks,
  hasContent,
  isCrisisReply,
  openingBlockId,
  withoutCitations,
  type Block,
  type ContentEvent,
  type RequestOf,
} from '@visual-ai-answer/contract';
import { detectLanguage } from '../../base/language/detect.ts';
import { textBlock } from '../compose/text-block.ts';
import type { Writing } from '../writing.ts';
import { helpBlock, kindReply, type Caller, type Danger } from './help-block.ts';
import { statedDangers } from './stated.ts';
import { helpWording, type HelpLanguage } from './wording.ts';

const blocksOfWords = new Set<string>(['text', 'steps', 'timeline', 'comparison', 'cards']);

/** In a crisis only the reply's own words are shown: no source, citation, mark, picture, card or suggestion. */
function inCrisis(event: ContentEvent): ContentEvent | undefined {
  if (['delta', 'remove', 'stage'].includes(event.type)) return event;
  if (!('payload' in event)) return undefined;
  if (!blocksOfWords.has(event.type)) return { type: 'remove', id: event.id };
  const uncited = JSON.stringify({ ...event, claims: undefined, sourceRefs: [] }, (_, value: unknown) =>
    typeof value === 'string' ? withoutCitations(value) : value,
  );
  return JSON.parse(uncited) as Block;
}

/** The help of one answer. All the answer's events pass through it, so that help stands first whenever it is raised. */
export class Help {
  readonly #request: RequestOf<'ask'>;
  readonly #writing: Pick<Writing, 'emit' | 'thread'>;
  readonly #dangers = new Set<Danger>();
  #language?: HelpLanguage;
  /** Those under the help. */
  #blocks: Block[] = [textBlock('')];

  constructor(request: RequestOf<'ask'>, writing: Pick<Writing, 'emit' | 'thread'>) {
    this.#request = request;
    this.#writing = writing;
  }

  get isRaised(): boolean {
    return this.#dangers.size > 0;
  }

  get isCrisis(): boolean {
    return this.#dangers.has('crisis');
  }

  readonly emit = (given: ContentEvent): void => {
    const event = this.isCrisis ? inCrisis(given) : given;
    if (!event) return;
    if ('id' in event) this.#blocks = applyToBlocks(this.#blocks, event);
    this.#writing.emit(event);
  };

  /** For what the question plainly says. A crisis lasts through its thread, where a harmless question may not be. */
  raiseIfStated(): void {
    const stated = statedDangers(this.#request.text);
    this.#language = stated?.language;
    this.#raise([...(stated?.dangers ?? []), ...(this.#writing.thread.some(isCrisisReply) ? ['crisis' as const] : [])]);
  }

  /** For the model's direction. A kind that it made up raises nothing. */
  raiseDirected(kinds: string): void {
    this.#raise((['crisis', 'emergency', 'poison'] as const).filter((danger) => kinds.includes(danger)));
  }

  /** Gives the written reply of a crisis if the model gave none, or broke off. */
  ensureKindReply({ brokeOff = false } = {}): void {
    const hasReply = this.#blocks.some(hasContent);
    if (!this.isCrisis || (hasReply && !brokeOff)) return;
    this.emit(textBlock(kindReply(this.#caller), hasReply ? 'kind-reply' : openingBlockId));
  }

  get #caller(): Caller {
    const { text, locale, timeZone } = this.#request;
    const language = this.#language ?? detectLanguage(text, locale);
    return { language: language in helpWording ? (language as HelpLanguage) : 'en', locale, timeZone };
  }

  #raise(dangers: Danger[]): void {
    if (dangers.every((danger) => this.#dangers.has(danger))) return;
    for (const danger of dangers) this.#dangers.add(danger);
    // Blocks show in order of first appearance, so those so far are withdrawn and follow the help.
    const below = this.#blocks;
    for (const { id } of below) this.emit({ type: 'remove', id });
    this.#writing.emit(helpBlock(this.#dangers, this.#caller));
    if (this.isCrisis) {
      this.#writing.emit({ type: 'sources', sources: [] });
      this.#writing.emit({ type: 'suggestions', suggestions: [] });
    }
    below.forEach(this.emit);
  }
}
