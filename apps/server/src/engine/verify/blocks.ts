import {
  citedNumbers,
  openingBlockId,
  sourceRefsOf,
  withoutCitations,
  type Block,
  type BlockOf,
  type Claim,
} from '@visual-ai-answer/contract';
import { findFigures } from '../../base/language/figures/figures.ts';
import type { Judge } from './judge.ts';
import { checkClaim, checkProse } from './prose.ts';

const unanswered: Record<string, string> = {
  en: 'The sources do not answer this.',
  es: 'Las fuentes no responden a esta pregunta.',
  fr: 'Les sources ne répondent pas à cette question.',
  de: 'Die Quellen beantworten diese Frage nicht.',
  it: 'Le fonti non rispondono a questa domanda.',
  pt: 'As fontes não respondem a esta pergunta.',
  nl: 'De bronnen beantwoorden deze vraag niet.',
  ru: 'В источниках нет ответа на этот вопрос.',
  ar: 'لا تجيب المصادر عن هذا السؤال.',
  hi: 'स्रोतों में इसका उत्तर नहीं है।',
  ja: '情報源にはこの質問の答えがありません。',
  zh: '资料来源没有回答这个问题。',
};

const WITHDRAWN_CELL = '—';

function withClaims<Checked extends Block>(block: Checked, payload: Checked['payload'], claims: Claim[]): Checked {
  return { ...block, payload, claims, sourceRefs: sourceRefsOf(claims) };
}

/** A block may cite as a whole, with no number in its text. */
function citedBy(block: Block, ...parts: string[]): number[] {
  return citedNumbers(JSON.stringify(block.payload)).length === 0 ? block.sourceRefs : citedNumbers(parts.join(' '));
}

/** An entry is one claim, cited at its end. Gives its heading and body as they may stand. */
async function checkEntry(block: Block, [date, heading, body]: [string, string, string], judge: Judge) {
  const text = [date, heading, body].filter(Boolean).join(': ');
  const claim = await checkClaim(body || heading, { text, cited: citedBy(block, heading, body) }, judge);
  return claim && { claim, heading: body ? withoutCitations(heading) : claim.text, body: body && claim.text };
}

async function checkText(block: BlockOf<'text'>, judge: Judge, language: string) {
  const checked = await checkProse(block.payload.text, block.sourceRefs, judge, language);
  const preface = block.id === openingBlockId && checked.firstWithdrawn ? (unanswered[language] ?? unanswered.en) : '';
  const text = [preface, checked.text].filter(Boolean).join(' ');
  return text === '' && block.id !== openingBlockId
    ? undefined
    : withClaims(block, { ...block.payload, text }, checked.claims);
}

async function checkTimeline(block: BlockOf<'timeline'>, judge: Judge) {
  const [events, claims]: [typeof block.payload.events, Claim[]] = [[], []];
  for (const { date, label, detail } of block.payload.events) {
    const entry = await checkEntry(block, [date, label, detail], judge);
    if (!entry) continue;
    events.push({ date, label: entry.heading, detail: entry.body });
    claims.push(entry.claim);
  }
  return events.length === 0 ? undefined : withClaims(block, { events }, claims);
}

async function checkSteps(block: BlockOf<'steps'>, judge: Judge) {
  const [steps, claims]: [typeof block.payload.steps, Claim[]] = [[], []];
  for (const { title, text } of block.payload.steps) {
    const entry = await checkEntry(block, ['', title ?? '', text], judge);
    if (!entry) continue;
    steps.push({ title: title && entry.heading, text: entry.body });
    claims.push(entry.claim);
  }
  return steps.length === 0 ? undefined : withClaims(block, { steps }, claims);
}

/** The unit that a heading gives for its cells, as in "Distance (million km)". */
function unitIn(heading: string): string | undefined {
  const unit = /\((?:in )?([^()]+)\)$/.exec(withoutCitations(heading).trim())?.[1];
  const sample = `1 ${unit}`;
  return unit && findFigures(sample)[0]?.end === sample.length ? unit : undefined;
}

/** A figure is looked for beside its row's label; the label alone proves nothing. */
function claimOfCell(cell: string, label: string, column: string): string {
  const plain = withoutCitations(cell).replaceAll('*', '').trim();
  if (findFigures(plain).length === 0) return cell;
  const unit = /\p{L}/u.test(plain) ? undefined : (unitIn(label) ?? unitIn(column));
  // "(Earth = 1)" explains the scale and claims nothing.
  const measure = label.replace(unit && unitIn(label) ? / ?\([^()]*\)/ : / ?\([^()]*= ?1\)/, '');
  return `${measure}: ${unit ? `${plain} ${unit}` : cell}`;
}

async function checkComparison(block: BlockOf<'comparison'>, judge: Judge) {
  const { columns } = block.payload;
  const [rows, claims]: [typeof block.payload.rows, Claim[]] = [[], []];
  for (const { label, cells } of block.payload.rows) {
    const kept: typeof cells = [];
    for (const [index, cell] of cells.entries()) {
      const about = { column: columns[index] ?? '', neighbours: columns.toSpliced(index, 1) };
      const text = claimOfCell(cell.text, label, about.column);
      const cited = citedBy(block, about.column, label, ...cells.map((each) => each.text));
      const own = citedNumbers(cell.text);
      const blank = !/[\p{L}\d]/u.test(withoutCitations(cell.text));
      const claim = blank
        ? undefined
        : await checkClaim(cell.text, { text, cited: own.length > 0 ? own : cited, about }, judge);
      kept.push(claim ? { ...cell, text: claim.text } : { text: WITHDRAWN_CELL });
      if (claim) claims.push(claim);
    }
    if (kept.some(({ text }) => text !== WITHDRAWN_CELL)) rows.push({ label: withoutCitations(label), cells: kept });
  }
  return rows.length === 0 ? undefined : withClaims(block, { columns: columns.map(withoutCitations), rows }, claims);
}

/** A heading only labels, unless it states a measure, a price or a year. */
async function checkTitle(block: Block, judge: Judge): Promise<Block> {
  const { title = '', sourceRefs } = block;
  const states = findFigures(title).some(({ unit, form, vague }) => !vague && (unit !== undefined || form === 'year'));
  const isInvented = states && (await judge({ text: title, cited: sourceRefs })) === 'withdrawn';
  return isInvented ? { ...block, title: undefined } : block;
}

/** The block with its claims checked; the block itself if it makes none; nothing if all are withdrawn. */
export async function checkBlock(draft: Block, judge: Judge, language: string): Promise<Block | undefined> {
  const block = await checkTitle(draft, judge);
  switch (block.type) {
    case 'text':
      return block.payload.quote ? block : checkText(block, judge, language);
    case 'timeline':
      return checkTimeline(block, judge);
    case 'steps':
      return checkSteps(block, judge);
    case 'comparison':
      return checkComparison(block, judge);
    default:
      return block;
  }
}
