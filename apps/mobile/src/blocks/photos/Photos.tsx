import type { PartOf } from '@visual-ai-answer/contract';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { ChipRow, column, space } from '../../ui';
import { Gallery } from './Gallery';
import { Picture } from './Picture';

const RATIO = 1.7;
const TALLEST = 320;
/** In a strip, the next photo shows at the edge. */
const STRIP_SHARE = 0.72;

export const useColumnWidth = () => Math.min(useWindowDimensions().width, column.maxWidth) - 2 * space.gutter;

const usePhotoHeight = (inset = 0) => Math.min(TALLEST, Math.round((useColumnWidth() - inset) / RATIO));

/** One large photo, two side by side, or a strip. `inset` is how much narrower than the column its place is. */
export function Photos({
  photo,
  title,
  caption,
  more = [],
  inset = 0,
}: Omit<PartOf<'photo'>, 'type'> & { inset?: number }) {
  const [opened, setOpened] = useState<number>();
  const [room, height] = [useColumnWidth() - inset, usePhotoHeight(inset)];
  const photos = [{ photo, title, caption }, ...more];
  const width = more.length === 1 ? (room - space.sm) / 2 : room * STRIP_SHARE;
  return (
    <>
      {more.length === 0 ? (
        <Picture {...{ photo, title, caption, height }} width={room} onPress={() => setOpened(0)} />
      ) : (
        <View role="group" aria-label={`${photos.length} photos`}>
          <ChipRow>
            {photos.map((each, index) => (
              <Picture
                key={index}
                {...{ width, height }}
                photo={each.photo}
                caption={each.title ?? each.caption}
                onPress={() => setOpened(index)}
                style={{ width }}
              />
            ))}
          </ChipRow>
        </View>
      )}
      <Gallery photos={photos} index={opened} onChange={setOpened} />
    </>
  );
}
