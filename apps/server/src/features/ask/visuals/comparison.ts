import { sourceRefsOf, type Claim } from '@visual-ai-answer/contract';
import { comparisonOf } from '../../../model/markdown/comparison.ts';
import { nameInSentence } from '../names.ts';
import type { SourceList } from '../source-list.ts';
import { claimBlock } from '../text-block.ts';
import { amountOf, IN_SHORT, measuresOf, type Measure } from './measures.ts';
import type { Detail, Scene } from './scene.ts';

/** One measure for each side. */
type Row = Measure[];

const MOST_ROWS = 6;
const notForComparing = new Set(['Borders', 'Symbol', 'Time zone']);

/** What asks for the most and for the least of a measure, and the rows that settle it, best first. */
const contests: [most: RegExp, least: RegExp, labels: string[]][] = [
  [
    /\b(?:more|most|bigger|larger|higher) (?:people|popul)/,
    /\b(?:fewer|less|smaller) (?:people|popul)/,
    ['Population'],
  ],
  [/\b(?:farther|further) from the sun/, /\b(?:closer|nearer) to the sun/, ['Distance from the Sun']],
  [/\b(?:is|are)\b.*\b(?:bigger|larger)\b/, /\b(?:is|are)\b.*\bsmaller\b/, ['Diameter', 'Area', 'Population']],
  [/\b(?:taller|higher)(?! \w*(?:point|gdp))\b/, /\blower(?! \w*(?:point|gdp))\b/, ['Height']],
  [/\blonger\b(?! (?:day|year|life))/, /\bshorter\b(?! (?:day|year|life))/, ['Length']],
  [/\bdeeper\b/, /\bshallower\b/, ['Depth']],
  [/\b(?:hotter|warmer)\b/, /\b(?:colder|cooler)\b/, ['Mean temperature']],
  [/\b(?:heavier|denser)\b/, /\blighter\b/, ['Density', 'Weight']],
  [/\b(?:younger|born later)\b/, /\b(?:older|born (?:first|earlier))\b/, ['Born']],
];

function cite(row: Row, sources: SourceList): Claim[] | undefined {
  const cells = row.flatMap(({ from, sentence, value }) => sources.cite(from.url, sentence, value) ?? []);
  return cells.length === row.length ? cells : undefined;
}

/** The row that the question asks about, with the sides from the winner down. */
function contestIn(question: string, rows: Row[]): { row: Row; order: number[]; wantsMost: boolean } | undefined {
  const asked = question.toLowerCase();
  const [most, , labels = []] = contests.find(([most, least]) => most.test(asked) || least.test(asked)) ?? [];
  const [row] = labels.flatMap((label) => rows.filter(([first]) => first?.label === label));
  const amounts = row?.map(amountOf).filter((amount) => amount !== undefined) ?? [];
  if (!row || !most || new Set(amounts).size < row.length) return undefined;
  const wantsMost = most.test(asked);
  const order = [...amounts.keys()].sort((a, b) => ((amounts[a] ?? 0) - (amounts[b] ?? 0)) * (wantsMost ? -1 : 1));
  return { row, order, wantsMost };
}

function leadIn(label: string, wantsMost: boolean): string {
  if (label === 'Born') return wantsMost ? 'was born later' : 'was born first';
  const [more, less] = /temperature|Density/.test(label) ? ['higher', 'lower'] : ['greater', 'smaller'];
  return `has the ${wantsMost ? more : less} ${label.charAt(0).toLowerCase()}${label.slice(1)}`;
}

export function comparisonFrom({ shape, subjects, findings: { question } }: Scene): Detail | undefined {
  if (shape !== 'comparison' || subjects.length < 2) return undefined;
  const sides = subjects.map(measuresOf);
  const names = subjects.map(nameInSentence);
  const shared = [...new Set(sides[0]?.map(({ label }) => label))]
    .filter((label) => !notForComparing.has(label))
    .map((label) => sides.flatMap((side) => side.find((measure) => measure.label === label) ?? []))
    .filter((row) => row.length === sides.length)
    // Beside enough figures, what each thing is goes without saying.
    .filter(([first], at) => first?.label !== IN_SHORT || at < 3);
  const contest = question.language === 'en' ? contestIn(question.text, shared) : undefined;
  // Where a city ends is a matter of definition, so its head count settles nothing.
  const isMoot = contest?.row[0]?.label === 'Population' && subjects.some(({ kind }) => kind !== 'country');
  const rows = [...new Set([...(contest ? [contest.row] : []), ...shared])].slice(0, MOST_ROWS);
  if (rows.length === 0) return undefined;

  return {
    passages: rows.flat().map(({ from, sentence }) => ({ ...from, text: sentence })),
    verdict(sources) {
      const cells = contest && cite(contest.row, sources);
      if (!cells || isMoot) return undefined;
      const [winner = 0, ...others] = contest.order;
      const name = (names[winner] ?? '').replace(/^./, (first) => first.toUpperCase());
      const against = others.map((side) => `${cells[side]?.text} for ${names[side]}`).join(' and ');
      const text = `**${name}** ${leadIn(contest.row[0]?.label ?? '', contest.wantsMost)}: ${cells[winner]?.text}, against ${against}.`;
      return claimBlock({ text, support: cells.flatMap(({ support }) => support) });
    },
    build(sources) {
      const cited = rows.flatMap((row) => {
        const cells = cite(row, sources);
        return cells ? [{ label: row[0]?.label ?? '', cells }] : [];
      });
      const header = names.map((name) =>
        name.replace(/^(?:the|an?) /, '').replace(/^.(?![A-Z])/, (first) => first.toUpperCase()),
      );
      const lines = cited.map(({ label, cells }) => [label, ...cells.map(({ text }) => text)]);
      const payload = comparisonOf([['', ...header], ...lines], false);
      const claims = cited.flatMap(({ cells }) => cells);
      const frame = { id: 'comparison', icon: 'columns-2', title: 'Side by side' };
      return payload && { type: 'comparison', ...frame, payload, claims, sourceRefs: sourceRefsOf(claims) };
    },
  };
}
