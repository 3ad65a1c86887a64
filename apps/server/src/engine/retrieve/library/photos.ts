import type { Database } from 'better-sqlite3';
import type { z } from 'zod';
import { fold, nameKey } from '../../../base/language/words.ts';
import type { Picture } from '../../media/picture.ts';
import type { photoRow } from '../../pack/layout.ts';

type Labels = Pick<z.infer<typeof photoRow>, 'group' | 'place' | 'subject'>;

const viewWords = / (?:building|exterior|interior|facade|west front|aerial|view|night|skyline|panorama)$/;

/** A pack writes a place as its title or as a slug: "St Paul's Cathedral", "st-pauls-cathedral". */
const slugOf = (title: string) => `/${fold(title).replace(/[^\p{L}\p{N}]/gu, '')}`;

/** The keys under which a photo is found. With a `town`, the name alone could mean something elsewhere. */
function keysOf({ group, place, subject = '' }: Labels) {
  const whole = { key: slugOf(place), town: '', rank: 0 };
  if (group.toLowerCase() !== 'city') return [whole];
  const [town, sight] = [nameKey(place), nameKey(subject).replace(viewWords, '')];
  const withoutTown = ` ${sight} `.replace(` ${town} `, ' ').trim();
  return [
    { ...whole, rank: /skyline|panorama/i.test(subject) ? 0 : 1 },
    { key: sight, town: sight === withoutTown ? town : '', rank: 1 },
    { key: withoutTown, town, rank: 2 },
  ].filter(({ key }) => key);
}

export function photoWriter(db: Database): (labels: Labels, picture: Picture) => void {
  db.exec('CREATE TABLE photos (key, town, rank, picture); CREATE INDEX photos_by_key ON photos (key)');
  const insert = db.prepare('INSERT INTO photos VALUES (@key, @town, @rank, @picture)');
  return (labels, picture) => keysOf(labels).forEach((key) => insert.run({ ...key, picture: JSON.stringify(picture) }));
}

/** Finds the pack's photo of exactly one thing. `context` must name a sight's town. */
export function photoReader(db: Database): (name: string, context?: string) => Picture | undefined {
  const select = db.prepare<[string, string], { town: string; picture: string }>(
    'SELECT town, picture FROM photos WHERE key IN (?, ?) ORDER BY rank, rowid',
  );
  return (name, context = '') => {
    const photo = select
      .all(slugOf(name), nameKey(name))
      .find(({ town }) => !town || ` ${nameKey(context)} `.includes(` ${town} `));
    return photo && (JSON.parse(photo.picture) as Picture);
  };
}
