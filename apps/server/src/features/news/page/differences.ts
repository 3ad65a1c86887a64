import { escapeMarkdown, plainInline, withoutCitations, type BlockOf, type Source } from '@visual-ai-answer/contract';
import { agrees, sameKind } from '../../../base/language/figures/agreement.ts';
import { valueOf, type Figure } from '../../../base/language/figures/figures.ts';
import { shorten } from '../../../base/language/sentences.ts';
import { restingOn } from './blocks.ts';
import type { Page } from './page.ts';
import type { Cited } from './quotes.ts';
import { countsIn } from './selection.ts';

export const differenceIds = ['difference-1', 'difference-2'];
const MATTER_CHARS = 60;
const MOST_OUTLETS = 6;

interface Account extends Cited {
  source: Source & { date: string };
  figure?: Figure;
}

/** "what is at issue | one account [1] | another [3]" */
export function readDifference(line: string): { matter: string; accounts: string[] } {
  const [matter = '', ...accounts] = line.split('|').map((part) => part.trim());
  return { matter, accounts: accounts.filter(Boolean).slice(0, MOST_OUTLETS) };
}

/** One account for each outlet that is cited, from its latest report, oldest first. */
function accountsOf(lines: Cited[], { story, sources, language }: Page): Account[] {
  const accounts = lines.flatMap(({ text: written, claims }) =>
    claims
      .flatMap(({ support }) => support)
      .flatMap((support) => {
        const source = sources.numbered(support.n);
        const date = story.articles.find(({ url }) => url === source?.url)?.publishedAt;
        if (!source || !date) return [];
        const words = withoutCitations(written).trim();
        const text = `${words} [${source.n}]`;
        const claim = { text, support: [support] };
        return { text, claims: [claim], source: { ...source, date }, figure: countsIn(words, language)[0] };
      }),
  );
  accounts.sort((a, b) => a.source.date.localeCompare(b.source.date));
  return accounts.filter(
    (each) => accounts.findLast(({ source }) => source.publisher === each.source.publisher) === each,
  );
}

function differ(a: Account, b: Account): boolean {
  if (!a.figure || !b.figure) return withoutCitations(a.text) !== withoutCitations(b.text);
  return !agrees(a.figure, b.figure) && !agrees(b.figure, a.figure);
}

/** Bars need one kind of figure in every account. */
function barsOf(accounts: Account[]): number[] {
  const figures = accounts.flatMap(({ figure }) => figure ?? []);
  const sizes = figures.map((figure) => valueOf(figure) * (figure.unit?.factor ?? 1));
  const areAlike = figures.every((a) => figures.every((b) => sameKind(a, b))) && sizes.every((size) => size > 0);
  return figures.length === accounts.length && areAlike ? sizes.map((size) => size / Math.max(...sizes)) : [];
}

/** The model says what is at issue. Outlets and times come from the reports, and two outlets must really differ. */
export function differenceBlocks(
  differences: { matter: string; accounts: Cited[] }[],
  page: Page,
): BlockOf<'comparison'>[] {
  const timeOf = (date: string) =>
    new Date(date).toLocaleString('en-GB', {
      ...{ day: 'numeric', month: 'short', hour: '2-digit', minute: '2-digit' },
      ...{ timeZone: page.timeZone, timeZoneName: 'short' },
    });
  return differences
    .map(({ matter, accounts }) => ({ matter, accounts: accountsOf(accounts, page) }))
    .filter(({ accounts }) => accounts.some((a) => accounts.some((b) => differ(a, b))))
    .flatMap(({ matter, accounts }, place) => {
      const [id, bars] = [differenceIds[place], barsOf(accounts)];
      const columns = [escapeMarkdown(shorten(plainInline(matter), MATTER_CHARS)), 'Reported'];
      const rows = accounts.map(({ text, source }, row) => ({
        label: escapeMarkdown(source.publisher),
        cells: [{ text, bar: bars[row] }, { text: timeOf(source.date) }],
      }));
      const title = place === 0 ? 'Where outlets differ' : 'Where they also differ';
      return id
        ? { type: 'comparison', id, icon: 'scale', title, payload: { columns, rows }, ...restingOn(accounts) }
        : [];
    });
}
