import { Lookup, namesIn, type Name } from '../lookup.ts';
import type { VisualParts } from '../parts.ts';
import { photoBlockOf, photoOfPage, photoOfThing } from '../photos/find.ts';
import type { Direction } from './direction.ts';

const MOST_PHOTOS = 8;
/** The words before a direction that tell a thing from its namesakes. */
const CONTEXT_CHARS = 500;
const sourceNumber = /^\d{1,3}$/;

/** Models also write source numbers as they would cite them. */
function wantedIn(argument: string): Name[] {
  const isNumbers = /^[\d\s,;[\]]+$/.test(argument);
  return namesIn(isNumbers ? argument.replace(/\D+/g, ';') : argument, MOST_PHOTOS).filter(
    ({ title }) => !/^none$/i.test(title),
  );
}

async function photosOf(wanted: Name[], context: string, lookup: Lookup, step?: string) {
  const subjects = await lookup.subjectsTitled(
    wanted.map(({ title }) => title).filter((title) => !sourceNumber.test(title)),
    'picture',
  );
  const photos = wanted.map(async ({ title: name, shown }) => {
    if (!sourceNumber.test(name)) {
      const found = await photoOfThing({ name, context, isTitle: true, subject: subjects.get(name) }, lookup);
      return found && shown ? { photo: found.photo, title: shown } : found;
    }
    const page = await lookup.page(Number(name));
    return page && photoOfPage(page, lookup, step);
  });
  return Promise.all(photos);
}

/** `::photo[Canberra]` shows the things named, `::photo[2; 4]` those sources' pictures, and `::photo[none]` nothing. */
export const photo = (parts: VisualParts): Direction => ({
  follow(argument, composition, layout) {
    const wanted = wantedIn(argument);
    if (wanted.length === 0) return;
    const lookup = new Lookup(composition, parts, layout.timeUp);
    const context = `${composition.question}\n${layout.written().slice(-CONTEXT_CHARS)}`;
    if (!layout.illustrateStep) return void layout.show(photosOf(wanted, context, lookup).then(photoBlockOf), 'photo');
    layout.illustrateStep(async (step) => (await photosOf(wanted.slice(0, 1), context, lookup, step))[0]?.photo);
  },
});
