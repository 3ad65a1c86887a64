import { attachmentOf, escapeMarkdown } from '@visual-ai-answer/contract';
import { amountsIn } from '../../verify/doses/amounts.ts';
import { mayBackDose } from '../../verify/doses/backing.ts';
import { statesUnbackedDose } from '../../verify/doses/guard.ts';
import { locate } from '../../verify/locate.ts';
import { SourceText } from '../../verify/source-text.ts';
import type { Direction } from './direction.ts';

const LONGEST_CHARS = 500;

/** `::quote[2; some words]` shows the source's sentence that has them: all of it, so that no "not" is cut off. */
export const quote: Direction = {
  follow(argument, { sources, question, signal }, layout) {
    const [, n, words = ''] = /^\[?(\d+)\W+(.+)/.exec(argument) ?? [];
    const source = sources.known.find((each) => each.n === Number(n));
    // The app shows a file's words on their page.
    if (!source || attachmentOf(source)) return;
    const page = SourceText.of(source);
    const found = locate(words, page);
    if (!found) return;
    const whole = page.sentences.map(({ text }) => text).join(' ');
    const start = whole.indexOf(found);
    let at = 0;
    const touched = page.sentences.filter(({ text }) => {
      const isBeforeEnd = at < start + found.length;
      return (at += text.length + 1) > start + 1 && isBeforeEnd;
    });
    const text = touched.map((sentence) => sentence.text).join(' ');
    if (start < 0 || text.length > LONGEST_CHARS || statesUnbackedDose(text, { sources, question, signal })) return;
    // A source's words have no dose tags, and an answer loses little without a quote.
    if (!mayBackDose(source) && amountsIn(text).some(({ use }) => use !== 'bulk')) return;
    const payload = { text: `${escapeMarkdown(text)} [${source.n}]`, quote: true };
    layout.show(Promise.resolve({ type: 'text', icon: 'quote', payload, sourceRefs: [source.n] }));
  },
};
