import type { Media } from '../media/picture.ts';
import type { Places } from '../places/places.ts';
import type { PictureSearch } from '../retrieve/picture-search.ts';
import type { Subjects } from '../retrieve/subjects.ts';

/** The data behind photos, cards, maps and facts. */
export interface VisualParts {
  subjects: Subjects;
  media: Pick<Media, 'adopt' | 'examine'>;
  places: Pick<Places, 'named'>;
  searchPictures: PictureSearch;
}
