import { distanceKm, type Block } from '@visual-ai-answer/contract';
import { bareTitle } from '../../../evidence/library/classify.ts';
import type { Subject } from '../../../evidence/types.ts';
import type { Places } from '../../places/places.ts';

const EQUATOR_KM = 40_075;

export const isPlace = ({ kind }: Subject) => kind === 'place' || kind === 'country';

/** The gazetteer's point, for a place without one. A town of that name counts only if the text agrees on where it is. */
export function located(subject: Subject, places: Places): Subject {
  const found = subject.point ? undefined : places.named(bareTitle(subject.title));
  const agrees = found && (found.kind !== 'city' || subject.lead.includes(found.name.split(', ').at(-1) ?? ''));
  return agrees ? { ...subject, point: { lat: found.lat, lon: found.lon } } : subject;
}

export function mapOf(subjects: Subject[], sourceRefs: number[]): Block | undefined {
  const markers = subjects.flatMap(({ title, point }) =>
    point ? [{ label: bareTitle(title), lat: point.lat, lon: point.lon }] : [],
  );
  const [first] = markers;
  if (!first) return undefined;
  const spreadKm = Math.max(...markers.map((marker) => distanceKm(first, marker)));
  const closest = subjects.some(({ kind }) => kind === 'country') ? 3 : 6;
  const zoom = Math.max(0, Math.min(closest, Math.floor(Math.log2(EQUATOR_KM / (spreadKm * 3)))));
  return {
    type: 'map',
    id: 'map',
    icon: 'map-pin',
    title: 'On the map',
    payload: { center: [first.lon, first.lat], zoom, markers },
    sourceRefs,
  };
}
