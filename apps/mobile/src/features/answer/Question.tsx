import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button, column, directionOf, space, Text, useTextScale } from '../../ui';

// For a phone of this width at the usual text size.
const PHONE_WIDTH = 390;
const TITLE_CHARS = 60;
const FOLDED_CHARS = 160;

/** A long question is set smaller and folded, so that the answer still starts on the first screen. */
export function Question({ text, first }: { text: string; first: boolean }) {
  const [unfolded, setUnfolded] = useState(false);
  const width = Math.min(useWindowDimensions().width, column.maxWidth);
  const length = (text.length * useTextScale() * PHONE_WIDTH) / width;
  const folded = length > FOLDED_CHARS && !unfolded;
  return (
    <View {...directionOf(text)}>
      <Text
        heading={first ? 1 : 2}
        variant={length > TITLE_CHARS ? 'subtitle' : 'title'}
        numberOfLines={folded ? 3 : undefined}
      >
        {text}
      </Text>
      {folded && (
        <Button
          variant="plain"
          label="Show all"
          aria-label="Show all of the question"
          onPress={() => setUnfolded(true)}
          style={styles.unfold}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  unfold: { alignSelf: 'flex-start', marginLeft: -space.md, marginBottom: -space.md },
});
