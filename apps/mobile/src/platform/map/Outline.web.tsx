import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { useColors, type Colors } from '../../ui';
import { loadLand, type Ring } from './land.web';
import { boxAround, nameSpot, type Box } from './name-spot';
import { toScreen, toWorld, worldWidth } from './projection';
import type { Camera, Marker, Size } from './types';

/** Closer than this, the outline's coasts are too coarse and would put harbours at sea. */
const MAX_ZOOM = 8;
const GRID_PX = 32;
const NAME_GAP_PX = 6;

interface Props {
  camera: Camera;
  size: Size;
  markers: Marker[];
}

/** Where no name may stand: off the sides, and under the markers, a lone marker's label and the corner's button. */
function covered({ camera, size, markers }: Props): Box[] {
  const { width, height } = size;
  const pins = markers.flatMap(({ label, ...point }) => {
    const { x, y } = toScreen(point, camera, size);
    return [
      boxAround(x, y, 28, 28),
      ...(markers.length === 1 ? [boxAround(x, y - 32, 24 + label.length * 8, 30)] : []),
    ];
  });
  const sides = [0, width].map((x) => boxAround(x, height / 2, 8, height));
  return [...pins, ...sides, boxAround(width, 0, 110, 110)];
}

function drawLand(context: CanvasRenderingContext2D, land: Ring[], props: Props, colors: Colors) {
  const { camera, size } = props;
  const scale = worldWidth(camera);
  const centre = toWorld(camera);
  const top = centre.y - size.height / 2 / scale;
  context.fillStyle = colors.water;
  context.fillRect(0, 0, size.width, size.height);
  context.fillStyle = colors.land;
  context.strokeStyle = colors.border;
  context.font = '500 11px Inter, sans-serif';
  const holds = (x: number, y: number) => context.isPointInPath(x * devicePixelRatio, y * devicePixelRatio);
  const taken = covered(props);
  const names: (Box & { name: string })[] = [];
  for (const turn of [-1, 0, 1]) {
    const left = centre.x - size.width / 2 / scale + turn;
    for (const ring of land) {
      const shown = {
        left: Math.max(0, (ring.left - left) * scale),
        right: Math.min(size.width, (ring.right - left) * scale),
        top: Math.max(0, (ring.top - top) * scale),
        bottom: Math.min(size.height, (ring.bottom - top) * scale),
      };
      if (shown.left > shown.right || shown.top > shown.bottom) continue;
      context.beginPath();
      for (const { x, y } of ring.points) context.lineTo((x - left) * scale, (y - top) * scale);
      context.fill();
      context.stroke();
      if (!ring.name) continue;
      const spot = nameSpot({ shown, holds }, context.measureText(ring.name).width, taken);
      if (!spot) continue;
      names.push({ ...spot, name: ring.name });
      taken.push({ ...spot, left: spot.left - NAME_GAP_PX, right: spot.right + NAME_GAP_PX });
    }
  }
  context.fillStyle = colors.muted;
  for (const { name, left, bottom } of names) context.fillText(name, left, bottom - 3);
}

/** A grid that moves with the map, so that panning shows. */
function drawGrid(context: CanvasRenderingContext2D, camera: Camera, { width, height }: Size, colors: Colors) {
  const { x, y } = toWorld(camera);
  const first = (centre: number) => -((centre * worldWidth(camera)) % GRID_PX);
  context.fillStyle = colors.border;
  context.globalAlpha = 0.4;
  for (let left = first(x); left < width; left += GRID_PX) context.fillRect(left, 0, 1, height);
  for (let top = first(y); top < height; top += GRID_PX) context.fillRect(0, top, width, 1);
}

export function Outline({ camera, size, markers }: Props) {
  const canvas = useRef<HTMLCanvasElement>(null);
  const colors = useColors();
  const [land, setLand] = useState<Ring[]>();
  const farEnough = camera.zoom <= MAX_ZOOM;

  useEffect(() => {
    if (farEnough) void loadLand().then(setLand);
  }, [farEnough]);

  useLayoutEffect(() => {
    const context = canvas.current?.getContext('2d');
    if (!context) return;
    context.reset();
    context.scale(devicePixelRatio, devicePixelRatio);
    if (land && farEnough) drawLand(context, land, { camera, size, markers }, colors);
    else drawGrid(context, camera, size, colors);
  }, [camera, colors, farEnough, land, markers, size]);

  return (
    <canvas
      ref={canvas}
      aria-hidden
      width={size.width * devicePixelRatio}
      height={size.height * devicePixelRatio}
      style={{ position: 'absolute', ...size }}
    />
  );
}
