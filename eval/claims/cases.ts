import { splitSentences } from '../../apps/server/src/base/language/sentences.ts';
import type { RunOptions } from '../../bench/support/figure.ts';
import { halves, readLines, readText } from '../support/data.ts';
import { plantFaults } from './plant-fault.ts';

/** An answer that cites one source. */
export interface Case {
  question: string;
  statement: string;
  title?: string;
  passage: string;
  page?: string;
  /** "supported", "partly supported", "unsupported", or a kind of planted fault. */
  label: string;
  /** A cell's row and column. */
  labels?: string;
  /** The words that were planted. */
  planted?: string;
}

const labels: Record<string, string> = {
  complete_support: 'supported',
  partial_support: 'partly supported',
  no_support: 'unsupported',
  Complete: 'supported',
  supported: 'supported',
  partially_supported: 'partly supported',
  not_supported: 'unsupported',
};
const labelled = (label: string) => labels[label] ?? 'partly supported';
const withoutMarker = (line: string) => line.replace(/^(?:\d+\.|[-*]) /, '');

export const withoutPage = (cases: Case[]) => cases.map((each) => ({ ...each, page: '' }));

export function verifiability(options: RunOptions): Case[] {
  return readLines<Case>(options, 'web/verifiability-dev.jsonl.gz')
    .slice(0, options.size)
    .map((row) => ({ ...row, label: labelled(row.label) }));
}

export function withPlantedFaults(cases: Case[], seed = 0): Case[] {
  return withoutPage(cases.filter(({ label }) => label === 'supported')).flatMap((row, at) =>
    plantFaults(withoutMarker(row.statement), row.passage, seed + at).map((fault) => ({ ...row, ...fault })),
  );
}

/** Short sentences and cells, which the public sets lack. Model-written: a passage, then true (+) and false (-) claims. */
export function shortClaims(file: 'short-claims' | 'later-short-claims'): Case[] {
  return readText({ data: import.meta.dirname }, `${file}.txt`)
    .trim()
    .split('\n\n')
    .flatMap((paragraph) => {
      const [rows = '', ...lines] = paragraph.split('\n');
      const passage = rows.replaceAll(' ; ', '\n');
      return lines.map((line) => {
        const [statement = '', labels] = line.slice(2).split(' = ').reverse();
        return { question: '', statement, labels, passage, label: line.startsWith('+') ? 'supported' : 'unsupported' };
      });
    });
}

export function expertQa(options: RunOptions): Case[] {
  type Row = Record<'question' | 'claim' | 'support', string> & { evidence: string[] };
  return readLines<Row>(options, 'knowledge/citations/expertqa-claims.jsonl.gz')
    .slice(0, options.size)
    .map(({ question, claim, evidence, support }) => ({
      question,
      statement: withoutMarker(claim.replace(/\s*\[\d+\]/g, '').replace(/\s+/g, ' ')),
      passage: evidence.map((text) => text.replace(/^\[\d+\] \S+\s*/, '')).join('\n'),
      label: labelled(support),
    }));
}

export function wice(options: RunOptions): Case[] {
  type Row = Record<'claim' | 'label', string> & { evidence: string[]; meta: Record<'claim_title', string> };
  return readLines<Row>(options, 'knowledge/citations/wice-dev.jsonl.gz')
    .slice(0, options.size)
    .map(({ claim, evidence, label, meta }) => ({
      question: meta.claim_title,
      statement: claim,
      passage: evidence.join('\n').slice(0, 60_000),
      label: labelled(label),
    }));
}

/** The first sentences of the answers that people wrote from the passages. */
export function mtrag(options: RunOptions): Case[] {
  type Turn = Record<'standalone' | 'answerability' | 'reference', string> & {
    passages: Record<'title' | 'text', string>[];
  };
  return readLines<{ turns: Turn[] }>(options, 'web/conversations-mtrag.jsonl.gz')
    .flatMap(({ turns }) => turns.filter(({ answerability }) => answerability === 'ANSWERABLE'))
    .slice(0, options.size)
    .flatMap(({ standalone, reference, passages }) =>
      splitSentences(reference)
        .filter((sentence) => sentence.length > 40 && !sentence.endsWith(':'))
        .slice(0, 2)
        .map((sentence) => ({
          question: standalone,
          statement: withoutMarker(sentence),
          title: passages.map(({ title }) => title).join('; '),
          passage: passages.map(({ text }) => text).join('\n'),
          label: 'supported',
        })),
    );
}

interface Squad {
  data: {
    title: string;
    paragraphs: { context: string; qas: { question: string; answers: { text: string }[] }[] }[];
  }[];
}

/** A question with its answer of up to three words, and with another question's from the same paragraph. */
export function bareAnswers(options: RunOptions, half: 'tuning' | 'reported'): Case[] {
  const { data } = JSON.parse(readText(options, 'knowledge/questions/squad2-dev-half.json.gz')) as Squad;
  const articles = halves(data)[half];
  return articles
    .flatMap(({ title, paragraphs }) =>
      paragraphs.flatMap(({ context, qas }) => {
        const [first, ...rest] = qas.filter(({ answers: [answer] }) => answer && answer.text.split(' ').length <= 3);
        const differs = (other: string) =>
          !first?.answers.some(({ text }) => text.includes(other) || other.includes(text));
        const wrong = rest.map(({ answers }) => answers[0]?.text ?? '').findLast(differs);
        if (!first || !wrong) return [];
        const asked = { question: first.question, title: title.replaceAll('_', ' '), passage: context };
        return [
          { ...asked, statement: first.answers[0]?.text ?? '', label: 'supported' },
          { ...asked, statement: wrong, label: 'unsupported' },
        ];
      }),
    )
    .slice(0, options.size);
}

export function translations(options: RunOptions): Case[] {
  return readLines<Record<string, string>>(options, 'knowledge/skills/ntrex.jsonl.gz')
    .slice(0, options.size ?? 100)
    .flatMap((row) =>
      ['spa', 'fra', 'deu', 'jpn'].map((language) => ({
        question: '',
        statement: row[language] ?? '',
        passage: row.eng ?? '',
        label: 'supported',
      })),
    );
}
