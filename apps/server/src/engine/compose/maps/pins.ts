import { withoutQualifier } from '../../places/names.ts';
import type { Document } from '../../retrieve/document.ts';
import type { Subject } from '../../retrieve/subjects.ts';
import { extentOf } from '../../wikimedia/extent.ts';
import { shortDescriptionOf } from '../description.ts';
import type { Lookup } from '../lookup.ts';
import { pinAt, type Pin } from '../map.ts';
import { isSameName, namesThing, qualifierOf } from '../naming.ts';
import { extentKmOf } from './extent.ts';

function pinOfSubject(subject: Subject | undefined, title = subject?.title ?? ''): Pin | undefined {
  return (
    subject?.point && {
      ...subject.point,
      label: withoutQualifier(title),
      detail: shortDescriptionOf(subject),
      extentKm: extentKmOf(subject),
    }
  );
}

/** A restaurant or hotel has no article, but its page may say where it is. */
function pinOfItem({ items = [], title, snippet }: Document, name: string): Pin | undefined {
  const item = items.find((each) => each.point && namesThing(each.name, { name, context: '' }, `${title} ${snippet}`));
  return item?.point && { ...item.point, label: withoutQualifier(name), extentKm: extentOf('landmark') };
}

/** The gazetteer has a hamlet of almost any name, so it is asked only for a town with its region. */
function pinOfTown(title: string, { parts }: Lookup): Pin | undefined {
  const town = title.includes(', ') ? parts.places.named(title) : undefined;
  if (town?.kind !== 'city' || !isSameName(town.name, title)) return undefined;
  return town.name.split(', ').some((area) => isSameName(area, qualifierOf(title))) ? pinAt(town) : undefined;
}

/** The places with exactly these titles. Undefined for one that no data has. */
export async function pinsTitled(titles: string[], lookup: Lookup): Promise<(Pin | undefined)[]> {
  const subjects = await lookup.subjectsTitled(titles, 'point');
  const pins = titles.map(
    async (title) =>
      pinOfSubject(subjects.get(title), title) ??
      pinOfTown(title, lookup) ??
      (await lookup.pages()).map((page) => pinOfItem(page, title)).find(Boolean),
  );
  return Promise.all(pins);
}

/** Where a source is, if it is about a place. */
export async function pinOfPage(page: Document, lookup: Lookup): Promise<Pin | undefined> {
  const own = page.items?.find(({ name, point }) => point && namesThing(page.title, { name, context: page.title }));
  return own ? pinOfItem(page, own.name) : pinOfSubject(await lookup.subjectOf(page));
}
