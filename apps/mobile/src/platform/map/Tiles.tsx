import { Camera, Map, type ViewStateChangeEvent } from '@maplibre/maplibre-react-native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useScheme } from '../../ui';
import { DARKEN, emptyStyle } from './tile-style';
import type { TilesProps } from './types';

/** Android draws nothing of a view that is wholly transparent, and its map would then never finish. */
const UNSEEN = 0.01;

export function Tiles({ lat, lon, zoom, styleUrl, onMove, onEnd }: TilesProps) {
  const dark = useScheme() === 'dark';
  const [isDrawn, setDrawn] = useState(false);
  const view = { center: [lon, lat] as [number, number], zoom };

  function follow({ nativeEvent: { center, zoom, userInteraction } }: { nativeEvent: ViewStateChangeEvent }) {
    if (isDrawn || userInteraction) onMove?.({ lon: center[0], lat: center[1], zoom });
  }

  return (
    <View
      aria-hidden={!onMove}
      style={[
        StyleSheet.absoluteFill,
        { opacity: styleUrl && isDrawn ? 1 : UNSEEN, filter: dark ? DARKEN : undefined },
        !onMove && styles.still,
      ]}
    >
      <Map
        testID="tiles"
        mapStyle={styleUrl ?? emptyStyle}
        // The default surface can be neither faded, filtered nor given round corners.
        androidView="texture"
        logo={false}
        compass={false}
        touchRotate={false}
        touchPitch={false}
        onRegionIsChanging={follow}
        onRegionDidChange={follow}
        onDidFailLoadingMap={() => onEnd('failed')}
        onDidFinishRenderingMapFully={() => {
          setDrawn(true);
          if (styleUrl) onEnd('drawn');
        }}
      >
        <Camera initialViewState={view} {...(!onMove && view)} />
      </Map>
    </View>
  );
}

const styles = StyleSheet.create({ still: { pointerEvents: 'none' } });
