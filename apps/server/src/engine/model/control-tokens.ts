import { prefixesOf } from './prefixes.ts';

const ROLES = ['assistant', 'user', 'system', 'model', 'final', 'analysis'];
const TURN_OPENERS = ['<|im_start|>', '<|start_header_id|>', '<|start|>', '<|channel|>', '<start_of_turn>'];
const BRACKETED = ['[INST]', '[/INST]', '[TOOL_CALLS]', '[THINK]', '[/THINK]', '[end of text]', '<<SYS>>', '<</SYS>>'];
const TAGS = 's|bos|eos|pad|unk|(?:start|end)_of_turn|think|tool_call';

/** Each opens a stretch that is not for the reader, which runs to the other. */
const HIDDEN: Record<string, string> = {
  '<think>': '</think>',
  '<tool_call>': '</tool_call>',
  '[THINK]': '[/THINK]',
  '<|channel|>analysis': '<|end|>',
};

const anyOf = (words: string[]) => `(?:${words.map((word) => word.replace(/[[\]|]/g, '\\$&')).join('|')})`;
const TOKEN = `${anyOf(TURN_OPENERS)}${anyOf(ROLES)}|<[|｜][^\\s<>]{1,39}[|｜]>|</?(?:${TAGS})>|${anyOf(BRACKETED)}`;

const token = new RegExp(`^(?:${TOKEN})`);
/** Tags that people also use in prompts and XML. They hold reasoning only at the very start of a reply. */
const openingThought = /^<(thinking|thought|reasoning)>/;
const plain = /^(?:`+|[^<[`\n]+|[^])/;
/** More text could change how this is read. */
const undecided = new RegExp(
  `^(?:\`+|<[^\\s<>]{0,41}|${TOKEN}|${anyOf(TURN_OPENERS)}${prefixesOf(...ROLES)}|${prefixesOf(...BRACKETED)})$`,
);

/**
 * Takes a model's reasoning, and the tokens of chat templates that servers let through, out of a streamed reply.
 * A token that the reply talks about stays: one in code, one that stands as a word, and one that the prompt holds.
 */
export class ControlTokenFilter {
  /** The model wrote a tool call that its server did not recognise as one. */
  hidToolCall = false;
  readonly #isInPrompt: (text: string) => boolean;
  #held = '';
  #previous = '\n';
  #hasBegun = false;
  #hiddenUntil?: string;
  #openBackticks = 0;

  constructor(isInPrompt: (text: string) => boolean) {
    this.#isInPrompt = isInPrompt;
  }

  /** What is safe to pass on, which is the same however the reply is cut. `last` releases what was held back. */
  pass(piece: string, last = false): string {
    let rest = this.#pastHidden(this.#held + piece);
    let shown = '';
    while (rest && !this.#hiddenUntil && (last || !undecided.test(rest))) {
      const dropped = this.#dropFrom(rest);
      const kept = dropped ? '' : this.#keepFrom(rest);
      shown += kept;
      rest = this.#pastHidden(rest.slice(dropped + kept.length));
    }
    this.#held = rest;
    return shown;
  }

  #pastHidden(text: string): string {
    const end = this.#hiddenUntil;
    if (!end) return text;
    if (!text.includes(end)) return text.slice(-end.length);
    this.#hiddenUntil = undefined;
    return text.slice(text.indexOf(end) + end.length);
  }

  /** The length of the control token that `text` starts with, or 0. */
  #dropFrom(text: string): number {
    const thought = !this.#hasBegun && openingThought.exec(text);
    const found = (thought || token.exec(text))?.[0];
    if (!found || this.#isTalkedAbout(found, text.charAt(found.length))) return 0;
    this.#hiddenUntil = thought ? `</${thought[1]}>` : HIDDEN[found];
    this.hidToolCall ||= found === '<tool_call>';
    return found.length;
  }

  #isTalkedAbout(found: string, next: string): boolean {
    if (!this.#hasBegun) return next === ' ' && this.#isInPrompt(found);
    const standsAsWord = /[ (*"'“‘]/.test(this.#previous) && /[\s\p{P}]/u.test(next);
    return standsAsWord || (this.#openBackticks > 0 && next !== '') || this.#isInPrompt(found);
  }

  #keepFrom(text: string): string {
    const kept = (token.exec(text) ?? plain.exec(text))?.[0] ?? text;
    if (kept === '\n' && this.#openBackticks < 3) this.#openBackticks = 0;
    if (kept.startsWith('`') && kept.length >= this.#openBackticks) {
      this.#openBackticks = this.#openBackticks ? 0 : kept.length;
    }
    this.#previous = kept.slice(-1);
    this.#hasBegun ||= /\S/.test(kept);
    return kept;
  }
}
