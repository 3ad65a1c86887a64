import type { PartOf } from '@visual-ai-answer/contract';
import { Image } from 'expo-image';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { usePictureUrl } from '../../data';
import { openPage } from '../../platform/browser';
import { Button, column, FullScreen, PhotoCard, space, Text, ThemeProvider } from '../../ui';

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
        height={Math.round(cardWidth / ratio)}
        label="Open the photo full screen"
        onPress={() => setOpen(true)}
      />
      <ThemeProvider appearance="dark">
        <FullScreen visible={open} label={name} onClose={() => setOpen(false)}>
          <ScrollView maximumZoomScale={4} centerContent contentContainerStyle={styles.fill}>
            <Image source={{ uri }} accessibilityLabel={name} contentFit="contain" style={styles.fill} />
          </ScrollView>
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

const styles = StyleSheet.create({ fill: { flex: 1 }, words: { ...column, gap: space.sm, padding: space.gutter } });
