import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { ControlTokenFilter } from './control-tokens.ts';

function filtered(pieces: string[], prompt = '') {
  const filter = new ControlTokenFilter((text) => prompt.includes(text));
  return pieces.map((piece) => filter.pass(piece)).join('') + filter.pass('', true);
}

it.each([
  '<think>\nIs `it` so?\n</think>Yes.',
  '<reasoning>Hm</reasoning>Yes.',
  '[THINK]Hm[/THINK]Yes.</s>',
  '<|im_start|>assistantYes.<|im_end|><|endoftext|>',
  '<|channel|>analysis<|message|>Hm<|end|><|start|>assistant<|channel|>final<|message|>Yes.',
  'Yes.<tool_call>{"name":"search"}</tool_call>',
  'Yes.<｜end▁of▁sentence｜>',
])('shows only the answer of %s', (reply) => expect(filtered([...reply])).toBe('Yes.'));

it.each([
  'ChatML opens a turn with <|im_start|> and closes it with <|im_end|>.',
  'The `<think>` tag opens it, and "</think>" ends it.',
  'Llama 2 uses:\n```\n<s>[INST] <<SYS>>\nHi\n<</SYS>> [/INST]</s>\n```',
  'Try this prompt:\n<reasoning>Steps go here</reasoning>\n<answer>…</answer>',
  'If a < b [1] and x<y, see [THE END].',
])('keeps all of %s', (reply) => expect(filtered([...reply])).toBe(reply));

it('keeps the tokens that the user asks about, and still hides the reasoning', () => {
  const answer = '<think> opens it:\n<think>\nlike so';
  expect(filtered([...`<think>\nHm</think>${answer}`], 'What does <think> do?')).toBe(answer);
});

it('gives the same text wherever the reply is cut', async () => {
  const parts =
    '<think> </think> <thought> </thought> <|im_start|> <|channel|> analysis user <|end|> [INST] [ < ` ``` a';
  const reply = fc.array(fc.constantFrom(...parts.split(' '), ' ', '\n'), { maxLength: 12 });
  const isSame = (pieces: string[]) => {
    const whole = pieces.join('');
    expect([filtered(pieces), filtered([...whole])]).toEqual([filtered([whole]), filtered([whole])]);
  };
  await fc.assert(fc.property(reply, isSame), { seed: 1, numRuns: 2_000 });
});
