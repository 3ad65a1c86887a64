import { prefixesOf, rewriterOf } from './rewriter.ts';

const ROLES = ['assistant', 'user', 'system', 'model', 'final'];
const TURN_OPENERS = ['<|im_start|>', '<|start_header_id|>', '<|start|>', '<|channel|>', '<start_of_turn>'];
const ANALYSIS = '<|channel|>analysis';
const BRACKETED = ['[INST]', '[/INST]', '[TOOL_CALLS]', '[THINK]', '[/THINK]', '[end of text]', '<<SYS>>', '<</SYS>>'];
const HIDDEN_TAGS = 'think|thinking|thought|reasoning|tool_call';

const anyOf = (words: string[]) => `(?:${words.map((word) => word.replace(/[[\]|]/g, '\\$&')).join('|')})`;

/** Takes out a model's reasoning, and the tokens of chat templates that servers let through. */
export const withoutControlTokens = rewriterOf([
  {
    starts: '<',
    undecided: /<\/?[a-z_]{0,16}$/y,
    match: new RegExp(`<(${HIDDEN_TAGS})>`, 'y'),
    until: ([, tag]) => `</${tag}>`,
  },
  {
    starts: '<',
    undecided: new RegExp(`${prefixesOf(ANALYSIS)}$`, 'y'),
    match: new RegExp(anyOf([ANALYSIS]), 'y'),
    until: () => '<|end|>',
  },
  {
    starts: '<',
    undecided: new RegExp(`(?:<[|｜][^\\s<>]{0,40}|${anyOf(TURN_OPENERS)}${prefixesOf(...ROLES)}?)$`, 'y'),
    match: new RegExp(
      `${anyOf(TURN_OPENERS)}${anyOf(ROLES)}|<[|｜][^\\s<>]{1,39}[|｜]>|</?(?:s|bos|eos|pad|unk|(?:start|end)_of_turn|${HIDDEN_TAGS})>`,
      'y',
    ),
  },
  {
    starts: '[',
    undecided: new RegExp(`${prefixesOf('[THINK')}$`, 'y'),
    match: /\[THINK\]/y,
    until: () => '[/THINK]',
  },
  {
    starts: '[<',
    undecided: new RegExp(`${prefixesOf(...BRACKETED)}$`, 'y'),
    match: new RegExp(anyOf(BRACKETED), 'y'),
  },
]);
