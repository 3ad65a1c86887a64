import type { Point } from '@visual-ai-answer/contract';

export const guidePublisher = 'Bundled trip guide (model-labelled)';

/** The guide has no page on the web, so its entries link to their place on a map. */
export function mapUrl({ lat, lon }: Point, zoom: number): string {
  return `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lon}#map=${zoom}/${lat}/${lon}`;
}
