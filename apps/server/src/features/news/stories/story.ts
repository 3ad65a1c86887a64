import { hash } from 'node:crypto';
import type { NewsStory } from '@visual-ai-answer/contract';
import { splitList } from '../../../engine/feeds/report.ts';
import type { Section } from '../../../engine/feeds/sections.ts';
import type { Media } from '../../../engine/media/picture.ts';
import type { Headline } from '../article.ts';
import { isSidePiece } from './roles.ts';

export interface Story<Member extends Headline = Headline> {
  id: string;
  lead: Member;
  /** Oldest first, copies included. */
  articles: Member[];
  /** Oldest first, without copies. */
  reports: Member[];
  outlets: number;
  /** That of its latest report. */
  publishedAt: string;
}

/** A story is in a section when this share of its reports is. */
const SECTION_SHARE = 1 / 3;

/** Takes one story's articles, oldest first, or those of them that a reader has not hidden. */
export function storyOf<Member extends Headline>(articles: Member[]): Story<Member> | undefined {
  const reports = articles.filter(({ role }) => role !== 'copy');
  const latest = reports.at(-1);
  if (!latest) return undefined;
  const lead = reports.find(({ role }) => role === 'lead') ?? reports.findLast((each) => !isSidePiece(each)) ?? latest;
  const outlets = new Set(reports.map(({ publisher }) => publisher)).size;
  return { id: lead.storyId, lead, articles, reports, outlets, publishedAt: latest.publishedAt };
}

export function isInSection({ reports }: Story, section: Section): boolean {
  const filed = reports.filter(({ sections }) => splitList(sections).includes(section));
  return filed.length >= reports.length * SECTION_SHARE;
}

export function versionOf({ articles }: Story): string {
  return hash('sha256', articles.map(({ id, arrivedAt }) => id + arrivedAt).join()).slice(0, 12);
}

export function picturedIn({ lead, articles }: Story): Headline | undefined {
  return lead.imageUrl ? lead : articles.findLast((article) => article.imageUrl && !isSidePiece(article));
}

/** Pictures are served from here, so that publishers do not learn who reads what. */
export async function cardOf(story: Story, media: Pick<Media, 'addressOf'>): Promise<NewsStory> {
  const { id, lead, outlets, publishedAt } = story;
  const picture = picturedIn(story)?.imageUrl;
  const imageUrl = picture ? await media.addressOf(picture) : null;
  return {
    id,
    title: lead.title,
    imageUrl,
    publisher: lead.publisher,
    publishedAt,
    outlets,
    version: versionOf(story),
  };
}
