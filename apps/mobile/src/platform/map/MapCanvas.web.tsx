import { useState } from 'react';
import { Frame } from './Frame';
import { Outline } from './Outline.web';
import { cameraFor } from './projection';
import { Sketch } from './Sketch';
import { Tiles } from './Tiles.web';
import type { Camera, MapProps, Size } from './types';

/** Three layers under one camera: the bundled outline, MapLibre's tiles when they load, and the markers. */
function Layers({ size, ...props }: MapProps & { size: Size }) {
  const { styleUrl, interactive } = props;
  const [moved, setMoved] = useState<Camera>();
  const fitted = cameraFor(props, size);
  const camera = moved ?? fitted;
  return (
    <>
      <Outline camera={camera} size={size} />
      {(styleUrl || interactive) && (
        <Tiles {...fitted} styleUrl={styleUrl} onMove={interactive ? setMoved : undefined} />
      )}
      <Sketch {...props} camera={camera} size={size} />
    </>
  );
}

export function MapCanvas(props: MapProps) {
  return <Frame>{(size) => <Layers {...props} size={size} />}</Frame>;
}
