import type { MarkedExtension } from 'marked';

export interface MathToken {
  type: 'math';
  raw: string;
  tex: string;
  display: boolean;
}

const texMark = /[\\^_=]/;
const isTerm = (tex: string) => texMark.test(tex) || !/[a-z]{4}|^[\d.,]+[a-z]* |[^ -~]/i.test(tex);

/** Brackets are also Markdown's escapes and dollars are also prices, so what they enclose must look like TeX. */
const forms: { pattern: RegExp; display: boolean; fits: (tex: string) => boolean }[] = [
  { pattern: /^\\\(([^\n]{1,500}?)\\\)/, display: false, fits: () => true },
  { pattern: /^\\\[([^]{1,2000}?)\\\]/, display: true, fits: (tex) => texMark.test(tex) || /^\s/.test(tex) },
  { pattern: /^\$\$([^$]{1,2000})\$\$/, display: true, fits: (tex) => /\w/.test(tex) && isTerm(` ${tex}`) },
  { pattern: /^\$((?!\s)[^$\n]{0,300}[^\s$\\(/*])\$(?![\w$])/, display: false, fits: isTerm },
];

function mathAt(source: string): MathToken | undefined {
  for (const { pattern, display, fits } of forms) {
    const [raw, tex = ''] = pattern.exec(source) ?? [];
    if (raw && tex.trim() && fits(tex)) return { type: 'math', raw, tex: tex.trim(), display };
  }
  return undefined;
}

export const maths: MarkedExtension = {
  extensions: [
    {
      name: 'displayMath',
      level: 'block',
      start(source) {
        const next = /\n(?:\n|[ \t]*(\\\[|\$\$))/.exec(source);
        return next?.[1] ? next.index + 1 : undefined;
      },
      tokenizer(source) {
        const indent = /^[ \t]*/.exec(source)?.[0] ?? '';
        const token = mathAt(source.slice(indent.length));
        if (!token?.display) return undefined;
        const lineEnd = /^[ \t]*(?:\n|$)/.exec(source.slice(indent.length + token.raw.length));
        return lineEnd ? { ...token, raw: indent + token.raw + lineEnd[0] } : undefined;
      },
    },
    {
      name: 'math',
      level: 'inline',
      start: (source) => source.indexOf('$'),
      tokenizer(source, before) {
        const endsAmount = source.startsWith('$') && /[\w$]/.test(before.at(-1)?.raw.at(-1) ?? '');
        return endsAmount ? undefined : mathAt(source);
      },
    },
  ],
  hooks: {
    // A formula's stars and underscores neither open nor close the emphasis around it.
    emStrongMask: (source) =>
      source.replace(/\$[^$\n]{1,300}\$/g, (raw) => (mathAt(raw) ? raw.replace(/[*_]/g, 'a') : raw)),
  },
};
