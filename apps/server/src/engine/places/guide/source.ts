import type { Point, Source } from '@visual-ai-answer/contract';

export const guidePublisher = 'Bundled trip guide (model-labelled)';

/** The guide has no page on the web, so its entries link to their place on a map. */
export function mapUrl({ lat, lon }: Point, zoom: number): string {
  return `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lon}#map=${zoom}/${lat}/${lon}`;
}

export function guideSource({ name, center }: { name: string; center: Point }, holds: string): Omit<Source, 'n'> {
  const passage = `${holds} for ${name}. Check hours and prices before you go.`;
  return { title: `${name} guide`, url: mapUrl(center, 12), publisher: guidePublisher, passage, date: '2027' };
}
