import type { Photo } from '@visual-ai-answer/contract';
import { terms } from '../../../base/language/words.ts';
import { hasPhotoSize } from '../../media/appearance.ts';
import type { Document, PagePicture } from '../../retrieve/document.ts';
import type { Subject } from '../../retrieve/subjects.ts';
import { namesThing, sharesTerm, type Naming } from '../naming.ts';

/** A credited picture whose bytes have not been seen yet. */
export interface Candidate extends Pick<Photo, 'url' | 'credit' | 'sourceUrl'> {
  caption?: string;
  /** A pack's photo, which its maker chose and measured, so that nothing need wait for its bytes. */
  vetted?: Photo;
}

const drawnFormat = /\.(?:svg|ico|gif)\b/i;
/** What sites call their own furniture. */
const furniture =
  /logo|favicon|avatar|placeholder|(?<![a-z])(?:icons?|sprites?|badges?|emojis?|spacer|blank|default|fallback|wordmark|banner)(?![a-z])/i;
/** The name of a preview that serves a whole site. */
const sitePreview =
  /^(?:(?:og|open|graph|social|share|sharing|default|twitter|facebook|fb|meta|seo|site|card)[\W_\dx]*)+(?:image|img|preview)?[\W_\dx]*\.\w+$/i;
const LEAST_SHARED_WITH_STEP = 2;

/** Whether anything in the markup says that a picture is no photo. */
export function mayBePhoto(picture: Omit<PagePicture, 'origin'>): boolean {
  const url = URL.parse(picture.url);
  if (!url || !hasPhotoSize(picture)) return false;
  // A resizing service has the picture's own address as a parameter.
  const path = (url.searchParams.get('url') ?? url.pathname).split(/\/|%2F/i).slice(-2);
  const [name, description = ''] = [path.join('/'), picture.description];
  return !(
    drawnFormat.test(name) ||
    furniture.test(name) ||
    sitePreview.test(path.at(-1) ?? '') ||
    /\b(?:logo|avatar)\b|\bicon$/i.test(description)
  );
}

function candidatesOf(page: Document, pictures: Omit<PagePicture, 'origin'>[]): Candidate[] {
  return pictures
    .filter(mayBePhoto)
    .map(({ url }) => ({ url, credit: page.publisher, sourceUrl: page.url, caption: page.title }));
}

/** Wikimedia's pictures need their author and licence, which only its own data gives. */
const picturesOf = (page: Document) =>
  (page.pictures ?? []).filter(({ url }) => !/^https?:\/\/\w+\.wikimedia\.org\//.test(url));

/** Those that stand for a page as a whole, best first. One in its text may be an advert or its author, so its caption must bear on the title. */
export function mainPictures(page: Document): Candidate[] {
  const { data = [], preview = [], text = [], result = [] } = Object.groupBy(picturesOf(page), ({ origin }) => origin);
  const leading = (page.items?.length ?? 0) > 1 ? [...preview, ...data.slice(0, 1)] : [...data.slice(0, 1), ...preview];
  const onTopic = text.filter(({ description = '' }) => sharesTerm(description, page.title));
  return candidatesOf(page, [...leading, ...onTopic, ...result]);
}

/** The pictures of a page that its data, its captions or its title say are of this very thing. */
export function picturesNaming(page: Document, naming: Naming): Candidate[] {
  const names = (label = '') => namesThing(label, naming, `${page.title} ${page.snippet ?? ''}`);
  const items = (page.items ?? []).flatMap(({ name, pictureUrl: url }) => (url && names(name) ? { url } : []));
  const captioned = picturesOf(page).filter(({ description }) => names(description));
  return [...candidatesOf(page, [...items, ...captioned]), ...(names(page.title) ? mainPictures(page) : [])];
}

/** The pictures whose captions say most of what a step does. Words of the page's title would fit any step. */
export function picturesOfStep(page: Document, step: string): Candidate[] {
  const wanted = new Set(terms(step)).difference(new Set(terms(page.title)));
  const sharedBy = ({ description = '' }: PagePicture) => wanted.intersection(new Set(terms(description))).size;
  const fitting = picturesOf(page).filter((picture) => sharedBy(picture) >= LEAST_SHARED_WITH_STEP);
  return candidatesOf(
    page,
    fitting.sort((a, b) => sharedBy(b) - sharedBy(a)),
  );
}

/** An article's own picture may be a flag or a logo. */
export function pictureOfSubject(subject?: Subject): Candidate[] {
  const picture = subject?.picture;
  if (picture?.url.startsWith('file:')) return [{ ...picture, vetted: picture }];
  return picture && mayBePhoto(picture) ? [picture] : [];
}
