import { HOUR } from '../../../base/time.ts';
import { ToolsRefused, type ModelPlatform, type Prompt } from '../answer-model.ts';
import { Refusal } from './refusal.ts';
import type { Reply } from './reply.ts';
import { optionalPartsOf, type OptionalPart } from './request.ts';

/** After this a part is tried again: the model behind an address can change. */
const REMEMBERED_MS = HOUR;

export type Send = (without: ReadonlySet<OptionalPart>) => Promise<Reply | Refusal>;

function mayCause({ kind }: Refusal, part: OptionalPart): boolean {
  // llama.cpp refuses pictures with status 500, and a small context has no room for them.
  return kind === 'request' || (part === 'pictures' && (kind === 'fault' || kind === 'length'));
}

/** Finds by trial which optional parts an endpoint refuses, whatever words it refuses them in, and remembers them. */
export class Negotiation {
  readonly #log: ModelPlatform['log'];
  readonly #refusedAt = new Map<OptionalPart, number>();
  readonly #accepted = new Set<OptionalPart>();
  readonly #suspected = new Set<OptionalPart>();

  constructor(log: ModelPlatform['log']) {
    this.#log = log;
  }

  refuses(part: OptionalPart): boolean {
    return Date.now() - (this.#refusedAt.get(part) ?? -Infinity) < REMEMBERED_MS;
  }

  /** The reply to the fullest request that the endpoint takes. */
  async open(prompt: Prompt, send: Send): Promise<Reply | Refusal> {
    const parts = optionalPartsOf(prompt);
    const without = new Set(parts.filter((part) => this.refuses(part)));
    let outcome = await send(without);
    while (outcome instanceof Refusal) {
      const trial = await this.#leaveOut(parts, without, outcome, send);
      if (trial instanceof Refusal) return trial;
      const { culprit, reply, isOnlyLoss } = trial;
      this.#blame(culprit, outcome);
      without.add(culprit);
      if (culprit === 'tools' || !isOnlyLoss) reply.close();
      if (culprit === 'tools') throw new ToolsRefused();
      outcome = isOnlyLoss ? reply : await send(without);
    }
    for (const part of new Set(parts).difference(without)) {
      this.#accepted.add(part);
      this.#suspected.delete(part);
    }
    if (without.has('pictures')) prompt.onPicturesUnseen?.();
    return outcome;
  }

  /** Leaves out one more part at a time, since several may be refused. The last to go is one of them for certain. */
  async #leaveOut(parts: OptionalPart[], without: ReadonlySet<OptionalPart>, refusal: Refusal, send: Send) {
    const fewer = new Set(without);
    let latest = refusal;
    for (const culprit of parts) {
      if (fewer.has(culprit) || !mayCause(latest, culprit)) continue;
      const reply = await send(fewer.add(culprit));
      if (reply instanceof Refusal) latest = reply;
      else return { culprit, reply, isOnlyLoss: fewer.size === without.size + 1 };
    }
    return latest;
  }

  /** Where the cause may be one bad picture or a passing fault, a part is given up only the second time in a row. */
  #blame(part: OptionalPart, { kind }: Refusal): void {
    const isSure = this.#suspected.has(part) || (kind === 'request' && !this.#accepted.has(part));
    this.#suspected.add(part);
    if (!isSure || this.refuses(part)) return;
    this.#refusedAt.set(part, Date.now());
    this.#log.info(`The model endpoint takes no ${part}, so requests go without.`);
  }
}
