import type { CaptionedPhoto, Size } from '@visual-ai-answer/contract';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useRef, useState, type ComponentRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { openPage } from '../../platform/browser';
import { Button, column, FullScreen, IconButton, space, Text, ThemeProvider, useReducedMotion } from '../../ui';
import { Viewer } from './Viewer';

interface Props {
  photos: CaptionedPhoto[];
  /** Undefined while it is closed. */
  index?: number;
  onChange: (index?: number) => void;
}

const nameOf = ({ title, caption }: CaptionedPhoto) => title ?? caption ?? 'Photo';

function Pages({ photos, index, shown, onChange }: Props & { index: number; shown: CaptionedPhoto }) {
  const pager = useRef<ComponentRef<typeof ScrollView>>(null);
  const animated = !useReducedMotion();
  const [frame, setFrame] = useState<Size>({ width: 0, height: 0 });
  const [zoomed, setZoomed] = useState(false);
  const turnTo = (page: number) => {
    setZoomed(false);
    pager.current?.scrollTo({ x: page * frame.width, animated });
  };
  return (
    <View style={styles.fill}>
      <ScrollView
        ref={pager}
        horizontal
        pagingEnabled
        scrollEnabled={!zoomed}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onLayout={({ nativeEvent: { layout } }) => setFrame({ width: layout.width, height: layout.height })}
        onScroll={({ nativeEvent: { contentOffset, layoutMeasurement } }) => {
          const page = Math.round(contentOffset.x / layoutMeasurement.width);
          if (page !== index && photos[page]) onChange(page);
        }}
        onContentSizeChange={() => pager.current?.scrollTo({ x: index * frame.width, animated: false })}
        style={styles.fill}
      >
        {photos.map((each, page) => (
          <View key={page} aria-hidden={page !== index} style={frame}>
            {frame.width > 0 && Math.abs(page - index) <= 1 && (
              <Viewer
                photo={each.photo}
                name={nameOf(each)}
                frame={frame}
                zoomed={zoomed && page === index}
                onZoom={page === index ? setZoomed : undefined}
              />
            )}
          </View>
        ))}
      </ScrollView>
      {!zoomed && (
        <View style={styles.foot}>
          <View style={styles.words}>
            {shown.title ? <Text variant="subtitle">{shown.title}</Text> : null}
            <Text variant="caption">{[shown.caption, shown.photo.credit].filter(Boolean).join(' · ')}</Text>
            <View style={styles.controls}>
              <Button
                variant="secondary"
                label="About this photo"
                trailingIcon={ArrowUpRight}
                onPress={() => openPage(shown.photo.sourceUrl)}
              />
              {photos.length > 1 && (
                <View style={styles.controls}>
                  <IconButton
                    icon={ChevronLeft}
                    label="Previous photo"
                    disabled={index === 0}
                    onPress={() => turnTo(index - 1)}
                  />
                  <Text variant="control" role="status">{`${index + 1} of ${photos.length}`}</Text>
                  <IconButton
                    icon={ChevronRight}
                    label="Next photo"
                    disabled={index === photos.length - 1}
                    onPress={() => turnTo(index + 1)}
                  />
                </View>
              )}
            </View>
          </View>
        </View>
      )}
    </View>
  );
}

/** Photos full screen, one to a page, each with its credit and the way to its source. */
export function Gallery({ photos, index, onChange }: Props) {
  const shown = index === undefined ? undefined : photos[index];
  if (index === undefined || !shown) return null;
  return (
    <ThemeProvider appearance="dark">
      <FullScreen visible label={nameOf(shown)} onClose={() => onChange(undefined)}>
        <Pages {...{ photos, index, shown, onChange }} />
      </FullScreen>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // It lies over the pages, which would otherwise change size with each caption.
  foot: { position: 'absolute', left: 0, right: 0, bottom: 0, backgroundColor: 'rgba(19, 20, 18, 0.8)' },
  words: { ...column, gap: space.sm, padding: space.gutter },
  controls: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
});
