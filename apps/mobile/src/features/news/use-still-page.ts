import { useRef, useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent, type ScrollViewProps } from 'react-native';
import type { LocalAnswer } from '../../data';
import type { ScrollHandle } from '../../ui';

/** A smaller scroll is no sign of reading further down. */
const LEAST_SCROLL = 60;

const wordsOf = ({ blocks }: LocalAnswer) => JSON.stringify(blocks.map(({ payload }) => payload));

/** While someone reads below the key points, the page stays as it was. What is written meanwhile waits for their return. */
export function useStillPage(answer: LocalAnswer | null | undefined) {
  const { height } = useWindowDimensions();
  const scroll = useRef<ScrollHandle>(null);
  const keyPointsEnd = useRef(Infinity);
  const [held, setHeld] = useState<LocalAnswer>();
  const still = held?.id === answer?.id ? held : undefined;

  const onScroll: ScrollViewProps['onScroll'] = ({ nativeEvent: { contentOffset } }) => {
    const readsBelow = contentOffset.y > Math.max(LEAST_SCROLL, keyPointsEnd.current - height / 3);
    if (!readsBelow) setHeld(undefined);
    else if (!still && answer?.status === 'streaming') setHeld(answer);
  };

  return {
    shown: still ?? answer,
    hasMore: Boolean(still && answer && wordsOf(still) !== wordsOf(answer)),
    scrollProps: { ref: scroll, onScroll },
    onKeyPointsLayout: ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
      keyPointsEnd.current = layout.y + layout.height;
    },
    catchUp: () => {
      scroll.current?.scrollTo({ y: 0, animated: false });
      setHeld(undefined);
    },
  };
}
