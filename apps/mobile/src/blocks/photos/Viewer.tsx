import type { Photo, Size } from '@visual-ai-answer/contract';
import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useRef, useState, type ComponentRef } from 'react';
import { Pressable, ScrollView } from 'react-native';
import { usePictureUrl } from '../../data';
import { EmptyState } from '../../ui';

interface Props {
  photo: Photo;
  name: string;
  frame: Size;
  zoomed: boolean;
  /** Left out for a page that is not in view. */
  onZoom?: (zoomed: boolean) => void;
}

/** The whole picture. A tap makes it fill the screen, to be panned; an iPhone also pinches. */
export function Viewer({ photo, name, frame, zoomed, onZoom }: Props) {
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const uri = usePictureUrl(photo.url);
  const [failed, setFailed] = useState(false);
  if (failed) return <EmptyState icon={ImageOff} title="The photo did not load" message="Try again when online." />;

  const ratio = photo.width / photo.height;
  const wide = ratio > frame.width / frame.height;
  const filling = wide ? { ...frame, width: frame.height * ratio } : { ...frame, height: frame.width / ratio };
  return (
    <ScrollView
      ref={scroller}
      horizontal={wide}
      alwaysBounceHorizontal={false}
      maximumZoomScale={4}
      onContentSizeChange={(width, height) =>
        scroller.current?.scrollTo({ x: (width - frame.width) / 2, y: (height - frame.height) / 2, animated: false })
      }
    >
      <Pressable
        role="button"
        aria-label={zoomed ? 'Zoom out' : 'Zoom in'}
        disabled={!onZoom}
        onPress={() => onZoom?.(!zoomed)}
      >
        <Image
          source={{ uri }}
          accessibilityLabel={name}
          contentFit="contain"
          onError={() => setFailed(true)}
          style={zoomed ? filling : frame}
        />
      </Pressable>
    </ScrollView>
  );
}
