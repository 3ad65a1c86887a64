import type { Answer, RequestOf, Step } from '@visual-ai-answer/contract';
import { Help } from '../help/help.ts';
import { lifetimes } from '../lifetimes.ts';
import { SourceList } from '../retrieve/source-list.ts';
import type { Writing } from '../writing.ts';
import { AttachedFiles } from './attached-files.ts';
import { quickBudget, type Budget } from './budget.ts';
import { recallTurns, type EarlierTurn } from './earlier-turns.ts';
import type { AskParts } from './parts.ts';
import type { Research } from './research/research.ts';

const holdsOwnText = ({ request, attachments }: Pick<Answer, 'request' | 'attachments'>) =>
  request.kind === 'skill' || attachments !== undefined;

/** One question being answered: what its tools work with, and what they have learnt and spent. */
export class Turn {
  readonly request: RequestOf<'ask'>;
  readonly writing: Writing;
  readonly parts: AskParts;
  readonly help: Help;
  readonly sources: SourceList;
  readonly earlier: EarlierTurn[];
  readonly files: AttachedFiles = new AttachedFiles(this);
  /** The thread holds a draft or a file of the user's. Nothing is then searched, since a query could quote it. */
  readonly isPrivate: boolean;
  /** What tools worked out, which bears out the figures that the model repeats. */
  readonly results: string[] = [];
  /** What the cards so far are about, in order. */
  readonly cardSubjects = new Set<string>();
  readonly failedProviders = new Set<string>();
  /** Set for a deep question, once it is clear that it will be researched. */
  research?: Research;
  /** In characters: what this turn's prompt has left for evidence. */
  evidenceLimit = Infinity;
  pagesFetched = 0;
  hasCalledTools = false;
  aboutNow = false;
  /** The model said so, where the question's words only suggest it. */
  isSurelyAboutNow = false;
  isAboutMedicine = false;
  wantsTown = false;
  #lifetimeMs = lifetimes.lasting;
  #steps = 0;

  constructor(request: RequestOf<'ask'>, writing: Writing, parts: AskParts) {
    this.request = request;
    this.help = new Help(request, writing);
    this.writing = { ...writing, emit: this.help.emit };
    this.parts = parts;
    this.sources = new SourceList((sources) => this.writing.emit({ type: 'sources', sources }));
    this.earlier = recallTurns(writing.thread, this.sources, writing.preferences.blockedSites);
    this.isPrivate = [...writing.thread, { request, attachments: writing.attachments }].some(holdsOwnText);
  }

  get budget(): Budget {
    return this.research?.budget ?? quickBudget;
  }

  /** The thread's questions, oldest first, ending with this one. */
  get asks(): RequestOf<'ask'>[] {
    return [...this.writing.thread.map(({ request }) => request), this.request].filter((each) => each.kind === 'ask');
  }

  /** How long the answer may be served from the cache. */
  get lifetimeMs(): number {
    return Math.min(this.#lifetimeMs, this.aboutNow ? lifetimes.aboutNow : Infinity);
  }

  limitLifetime(ms: number): void {
    this.#lifetimeMs = Math.min(this.#lifetimeMs, ms);
  }

  /** Shows a step as running, and returns the function that ends it. */
  startStep(tool: string, label: string, stage = 'working'): (ending: Pick<Step, 'status' | 'pages'>) => void {
    const step = { id: `step-${++this.#steps}`, tool, label };
    this.writing.emit({ type: 'stage', stage, step: { ...step, status: 'running' } });
    return (ending) => this.writing.emit({ type: 'stage', stage, step: { ...step, ...ending } });
  }
}
