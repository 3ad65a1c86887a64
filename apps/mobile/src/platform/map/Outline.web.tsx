import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { useColors, type Colors } from '../../ui';
import { loadLand, type Ring } from './land.web';
import { toWorld, worldWidth } from './projection';
import type { Camera, Size } from './types';

/** Closer than this, the outline's coasts are too coarse and would put harbours at sea. */
const MAX_ZOOM = 8;
const GRID_PX = 32;
/** The room that a marker and its label take. */
const MARKER_PX = 48;

function inView(from: number, to: number, length: number) {
  const [first, last] = [Math.max(0, from), Math.min(length, to)];
  return { middle: (first + last) / 2, length: last - first };
}

function drawLand(context: CanvasRenderingContext2D, land: Ring[], camera: Camera, size: Size, colors: Colors) {
  const scale = worldWidth(camera);
  const centre = toWorld(camera);
  const top = centre.y - size.height / 2 / scale;
  context.fillStyle = colors.water;
  context.fillRect(0, 0, size.width, size.height);
  context.fillStyle = colors.land;
  context.strokeStyle = colors.border;
  context.font = '500 11px Inter, sans-serif';
  const names: { name: string; x: number; y: number }[] = [];
  for (const turn of [-1, 0, 1]) {
    const left = centre.x - size.width / 2 / scale + turn;
    for (const ring of land) {
      const beside = ring.right < left || ring.left > left + size.width / scale;
      if (beside || ring.bottom < top || ring.top > top + size.height / scale) continue;
      context.beginPath();
      for (const { x, y } of ring.points) context.lineTo((x - left) * scale, (y - top) * scale);
      context.fill();
      context.stroke();
      if (!ring.name) continue;
      // The middle of what shows of it, or a little lower where the marker is. A name that is not on its land is left out.
      const across = inView((ring.left - left) * scale, (ring.right - left) * scale, size.width);
      const down = inView((ring.top - top) * scale, (ring.bottom - top) * scale, size.height);
      const isByMarker =
        Math.abs(down.middle - size.height / 2) < MARKER_PX && Math.abs(across.middle - size.width / 2) < 2 * MARKER_PX;
      const [x, y] = [across.middle, isByMarker ? size.height / 2 + MARKER_PX / 2 : down.middle];
      const fits = context.measureText(ring.name).width < across.length * 0.8 && down.length > MARKER_PX / 2;
      if (fits && context.isPointInPath(x * devicePixelRatio, y * devicePixelRatio))
        names.push({ name: ring.name, x, y });
    }
  }
  context.fillStyle = colors.muted;
  context.textAlign = 'center';
  for (const { name, x, y } of names) context.fillText(name, x, y + 4);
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

export function Outline({ camera, size }: { camera: Camera; size: Size }) {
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
    if (land && farEnough) drawLand(context, land, camera, size, colors);
    else drawGrid(context, camera, size, colors);
  }, [camera, colors, farEnough, land, size]);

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
