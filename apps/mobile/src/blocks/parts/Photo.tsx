import type { PartOf } from '@visual-ai-answer/contract';
import { Image } from 'expo-image';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import ImageIcon from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useRef, useState, type ComponentRef } from 'react';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { usePictureUrl } from '../../data';
import { openPage } from '../../platform/browser';
import { Button, column, EmptyState, FullScreen, Icon, PhotoCard, space, Text, ThemeProvider } from '../../ui';

interface ViewerProps {
  uri: string;
  name: string;
  /** Width over height. */
  ratio: number;
}

/** The whole picture. A tap makes it fill the screen, to be panned; an iPhone also pinches. */
function Viewer({ uri, name, ratio }: ViewerProps) {
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const [frame, setFrame] = useState({ width: 1, height: 1 });
  const [zoomed, setZoomed] = useState(false);
  const [failed, setFailed] = useState(false);
  if (failed) return <EmptyState icon={ImageOff} title="The photo did not load" message="Try again when online." />;

  const wide = ratio > frame.width / frame.height;
  const filling = wide ? { ...frame, width: frame.height * ratio } : { ...frame, height: frame.width / ratio };
  return (
    <ScrollView
      ref={scroller}
      horizontal={wide}
      maximumZoomScale={4}
      onLayout={({ nativeEvent: { layout } }) => setFrame({ width: layout.width, height: layout.height })}
      onContentSizeChange={(width, height) =>
        scroller.current?.scrollTo({ x: (width - frame.width) / 2, y: (height - frame.height) / 2, animated: false })
      }
      style={styles.fill}
    >
      <Pressable role="button" aria-label={zoomed ? 'Zoom out' : 'Zoom in'} onPress={() => setZoomed(!zoomed)}>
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

export function Photo({ photo, title, caption }: PartOf<'photo'>) {
  const { url, width, height, credit, sourceUrl } = photo;
  const uri = usePictureUrl(url);
  const [open, setOpen] = useState(false);
  const cardWidth = Math.min(useWindowDimensions().width, column.maxWidth) - 2 * space.gutter;
  // A portrait gets a taller card, so that a face or a tower is not cut to a strip.
  const ratio = width / height > 1.2 ? 2 : 1.2;
  const name = title ?? caption ?? 'Photo';
  return (
    <>
      <PhotoCard
        {...{ uri, credit, title, caption }}
        artwork={
          <View style={styles.missing}>
            <Icon icon={ImageIcon} size={36} color="onPhoto" />
          </View>
        }
        height={Math.round(cardWidth / ratio)}
        label="Open the photo full screen"
        onPress={() => setOpen(true)}
      />
      <ThemeProvider appearance="dark">
        <FullScreen visible={open} label={name} onClose={() => setOpen(false)}>
          <Viewer uri={uri} name={name} ratio={width / height} />
          <View style={styles.words}>
            {title ? <Text variant="subtitle">{title}</Text> : null}
            <Text variant="caption" color="muted">
              {[caption, credit].filter(Boolean).join(' · ')}
            </Text>
            <Button
              variant="secondary"
              label="About this photo"
              trailingIcon={ArrowUpRight}
              onPress={() => openPage(sourceUrl)}
            />
          </View>
        </FullScreen>
      </ThemeProvider>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  missing: { flex: 1, alignItems: 'center', justifyContent: 'center', opacity: 0.4 },
  words: { ...column, gap: space.sm, padding: space.gutter },
});
