import { useState } from 'react';
import { Frame } from './Frame';
import { Outline } from './Outline.web';
import { cameraFor } from './projection';
import { Sketch } from './Sketch';
import { Tiles } from './Tiles.web';
import type { Camera, MapProps, Size } from './types';

/** Without tiles, one marker says nothing until coasts and borders are in view. */
const COUNTRY_ZOOM = 3.6;

/** Three layers under one camera: the bundled outline, MapLibre's tiles when they load, and the markers. */
function Layers({ size, ...props }: MapProps & { size: Size }) {
  const { markers, route, interactive } = props;
  const [failed, setFailed] = useState(false);
  const styleUrl = failed ? undefined : props.styleUrl;
  const [moved, setMoved] = useState<Camera>();
  const wanted = cameraFor(props, size);
  const alone = !styleUrl && markers.length + route.length < 2;
  const fitted = alone ? { ...wanted, zoom: Math.min(wanted.zoom, COUNTRY_ZOOM) } : wanted;
  const camera = moved ?? fitted;
  return (
    <>
      <Outline camera={camera} size={size} markers={markers} />
      {(styleUrl || interactive) && (
        <Tiles {...fitted} styleUrl={styleUrl} onFailed={setFailed} onMove={interactive ? setMoved : undefined} />
      )}
      <Sketch {...props} camera={camera} size={size} />
    </>
  );
}

export function MapCanvas(props: MapProps) {
  return <Frame>{(size) => <Layers {...props} size={size} />}</Frame>;
}
