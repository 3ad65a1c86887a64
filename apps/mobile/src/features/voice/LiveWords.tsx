import { useRef, type ComponentRef } from 'react';
import { ScrollView, type StyleProp, type ViewStyle } from 'react-native';
import type { Heard } from '../../platform/recogniser';
import { Text, type TextVariant } from '../../ui';

export const withWords = (text: string, words: string) => (/\S$/.test(text) && words ? `${text} ` : text) + words;

interface Props {
  /** What the field held before. */
  text: string;
  heard: Heard;
  variant: TextVariant;
  style: StyleProp<ViewStyle>;
  onPress: () => void;
}

/** Stands in for the field while the microphone is on. Words that may still change are muted. */
export function LiveWords({ text, heard: { settled, guess }, variant, style, onPress }: Props) {
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const sure = withWords(text, settled.trim());
  const unsure = withWords(sure, guess.trim()).slice(sure.length);
  return (
    <ScrollView ref={scroller} style={style} onContentSizeChange={() => scroller.current?.scrollToEnd()}>
      <Text variant={variant} onPress={onPress} suppressHighlighting>
        {sure}
        <Text variant={variant} color="muted">
          {sure || unsure ? unsure : 'Listening'}…
        </Text>
      </Text>
    </ScrollView>
  );
}
