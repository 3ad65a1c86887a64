import { readFileSync } from 'node:fs';
import {
  CLOSEST_OUTLINE_ZOOM,
  landInView,
  mapUrlOf,
  numbered,
  outlineCameraFor,
  placePins,
  ringsOf,
  scaleOf,
  type CountryShape,
  type PartOf,
  type PlacedPin,
  type Ring,
} from '@visual-ai-answer/contract';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import { html, type Html } from '../../base/http/html.ts';
import { outsideLink } from './parts.ts';

const size = { width: 350, height: 210 };
const SCALE_PX = 80;

/** Some 5 MB, so it is kept only until memory is next collected. */
let kept: WeakRef<Ring[]> | undefined;

function readLand(): Ring[] {
  const file = readFileSync(new URL(import.meta.resolve('world-atlas/countries-50m.json')), 'utf8');
  const world = JSON.parse(file) as Topology<{ countries: GeometryCollection }>;
  const land = (feature(world, world.objects.countries).features as CountryShape[]).flatMap(ringsOf);
  kept = new WeakRef(land);
  return land;
}

function pinHtml({ x, y, number, label, name }: PlacedPin): Html {
  return html`<circle cx="${x}" cy="${y}" r="${number ? 12.5 : 9}" /><text class="number" x="${x}" y="${y + 4.5}"
      >${number}</text
    >
    ${name && html`<text class="name" x="${name.x}" y="${y + 4.5}" text-anchor="${name.anchor}">${label}</text>`}`;
}

/** The page has no script and contacts no tile service, so its map is the outline of the land. */
export function mapHtml(part: PartOf<'map'>): Html {
  const markers = numbered(part.markers);
  const camera = outlineCameraFor({ ...part, route: [] }, size);
  const pins = placePins(markers, camera, size, true);
  const land = camera.zoom <= CLOSEST_OUTLINE_ZOOM && landInView(kept?.deref() ?? readLand(), camera, size, pins);
  const scale = scaleOf(camera, SCALE_PX);
  const ground = land
    ? html`<rect width="100%" height="100%" /><path d="${land.path}" />
        ${land.names.map(({ name, x, y }) => html`<text x="${x}" y="${y}" text-anchor="middle">${name}</text>`)}`
    : html`<text x="12" y="${size.height - 16}">${scale.label}</text
        ><path class="scale" d="M12 ${size.height - 13}v5h${scale.px}v-5" />`;
  return html`<div class="map">
      <svg viewBox="0 0 ${size.width} ${size.height}" aria-hidden="true">${ground} ${pins.map(pinHtml)}</svg>
      <ul aria-label="Places on the map">
        ${markers.map(
          (marker) =>
            html`<li>
              ${marker.number && html`<span class="badge">${marker.number}</span>`}
              <p>${outsideLink(mapUrlOf(marker), marker.label)} <small>${marker.detail}</small></p>
            </li>`,
        )}
      </ul>
    </div>
    ${part.note && html`<p><small>${part.note}</small></p>`}`;
}
