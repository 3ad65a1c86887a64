import { cameraFor, outlineCameraFor, placePins } from '@visual-ai-answer/contract';
import { useState } from 'react';
import { Frame } from './Frame';
import { Outline } from './Outline';
import { Sketch } from './Sketch';
import { Tiles } from './Tiles';
import type { Camera, MapProps, Size } from './types';

/** Three layers under one camera: the bundled outline, MapLibre's tiles when they load, and the markers. */
function Layers({ size, ...props }: MapProps & { size: Size }) {
  const { markers, route, interactive, named } = props;
  const [tiles, setTiles] = useState<'drawn' | 'failed'>();
  const styleUrl = tiles === 'failed' ? undefined : props.styleUrl;
  const [moved, setMoved] = useState<Camera>();
  const fitted = (styleUrl ? cameraFor : outlineCameraFor)(props, size);
  const camera = moved ?? fitted;
  const view = { camera, size, pins: placePins(markers, camera, size, named && markers.length > 1) };
  return (
    <>
      {!(styleUrl && tiles === 'drawn' && interactive) && <Outline {...view} />}
      {(styleUrl || interactive) && (
        <Tiles {...fitted} styleUrl={styleUrl} onEnd={setTiles} onMove={interactive ? setMoved : undefined} />
      )}
      <Sketch {...view} route={route} />
    </>
  );
}

export function LayeredMap(props: MapProps) {
  return <Frame>{(size) => <Layers {...props} size={size} />}</Frame>;
}
