import { useEffect, useRef, useState } from 'react';
import { flushSync } from 'react-dom';
import { makeStyles, Text, useScheme } from '../../ui';
import { recordCrash } from '../monitoring';
import { DARKEN, emptyStyle } from './tile-style';
import type { TilesProps } from './types';

/** MapLibre is costly to start, so a map that the user scrolls past never starts it. */
const DWELL_MS = 400;

export function Tiles({ lat, lon, zoom, styleUrl, onMove, onEnd }: TilesProps) {
  const styles = useStyles();
  const dark = useScheme() === 'dark';
  const container = useRef<HTMLDivElement>(null);
  const [inView, setInView] = useState(false);
  const [credit, setCredit] = useState<string>();

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const observer = new IntersectionObserver((entries) => {
      clearTimeout(timer);
      timer = setTimeout(() => setInView(entries.at(-1)?.isIntersecting ?? false), onMove ? 0 : DWELL_MS);
    });
    if (container.current) observer.observe(container.current);
    return () => {
      clearTimeout(timer);
      observer.disconnect();
    };
  }, [onMove]);

  useEffect(() => {
    const element = container.current;
    if (!inView || !element) return;
    const starting = start(element, { lat, lon, zoom, styleUrl, onMove, onEnd }, setCredit);
    return () => void starting.then((map) => map?.remove());
  }, [inView, lat, lon, zoom, styleUrl, onMove, onEnd]);

  return (
    <>
      <div
        ref={container}
        aria-hidden={!onMove}
        style={{
          position: 'absolute',
          inset: 0,
          opacity: credit === undefined ? 0 : 1,
          filter: dark ? DARKEN : undefined,
          ...(onMove ? { touchAction: 'none', cursor: 'grab' } : { pointerEvents: 'none' }),
        }}
      />
      {credit ? (
        <Text variant="micro" color="muted" style={styles.credit}>
          {credit}
        </Text>
      ) : null}
    </>
  );
}

/** When the library, WebGL, the style or a tile cannot be had, the outline underneath stays in view. */
async function start(container: HTMLElement, props: TilesProps, onDrawn: (credit: string) => void) {
  const { lat, lon, zoom, styleUrl, onMove, onEnd } = props;
  try {
    const { createMap } = await import('./maplibre.web');
    const map = createMap({
      container,
      style: styleUrl ?? emptyStyle,
      center: [lon, lat],
      zoom,
      interactive: Boolean(onMove),
    });
    // Once the map is drawn, a missing tile only lets the outline show through.
    const fail = () => onEnd('failed');
    map.on('error', fail);
    map.on('load', () => {
      map.off('error', fail);
      if (styleUrl) onEnd('drawn');
      const credits = Object.keys(map.getStyle().sources).map((id) => map.getSource(id)?.attribution ?? '');
      onDrawn(new DOMParser().parseFromString(credits.join(' '), 'text/html').body.textContent.trim());
    });
    map.on('move', () => {
      const centre = map.getCenter().wrap();
      flushSync(() => onMove?.({ lat: centre.lat, lon: centre.lng, zoom: map.getZoom() }));
    });
    return map;
  } catch (error) {
    recordCrash(error);
    onEnd('failed');
    return undefined;
  }
}

const useStyles = makeStyles((colors) => ({
  credit: { position: 'absolute', right: 0, bottom: 0, paddingHorizontal: 6, backgroundColor: colors.card },
}));
