import { Image } from 'expo-image';
import { useId, useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useReducedMotion } from './motion';
import { Text } from './Text';
import { radius, space } from './tokens';
import { Touchable } from './Touchable';

interface Props {
  /** An address that can be loaded as it is. */
  uri?: string;
  /** Drawn under the photo, so it also shows when there is none or it fails to load. */
  artwork?: ReactNode;
  credit?: string;
  title?: string;
  caption?: string;
  /** Reserved before the photo loads. Large text may make the card taller. */
  height?: number;
  fit?: 'cover' | 'contain';
  /** A shade would soil a white ground, so the words stand on a small plate. */
  isPale?: boolean;
  style?: StyleProp<ViewStyle>;
  onFailed?: (uri: string) => void;
  onPress?: () => void;
  /** What a tap does, for screen readers. By default they read the card's text. */
  label?: string;
}

/** It reaches just above the words. */
function Shade() {
  const id = useId();
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor="#000" stopOpacity="0" />
          <Stop offset="0.5" stopColor="#000" stopOpacity="0.55" />
          <Stop offset="1" stopColor="#000" stopOpacity="0.78" />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${id})`} />
    </Svg>
  );
}

export function PhotoCard(props: Props) {
  const { uri, artwork, credit, title, caption, height = 170, fit = 'cover', isPale, onFailed, onPress, label } = props;
  const [failedUri, setFailedUri] = useState<string>();
  const still = useReducedMotion();
  const photo = uri === failedUri ? undefined : uri;
  const hasWords = Boolean(title || caption);
  const content = (
    <>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        {artwork}
        {photo ? (
          <Image
            source={{ uri: photo }}
            accessibilityLabel={title ?? caption ?? 'Photo'}
            transition={still ? 0 : 200}
            contentFit={fit}
            contentPosition={{ top: fit === 'cover' ? '30%' : '50%', left: '50%' }}
            onError={() => {
              setFailedUri(photo);
              onFailed?.(photo);
            }}
            style={StyleSheet.absoluteFill}
          />
        ) : null}
      </View>
      {photo && credit ? (
        <Text variant="micro" color="onPhoto" numberOfLines={1} style={styles.credit}>
          {credit}
        </Text>
      ) : null}
      <View style={isPale && hasWords && styles.plate}>
        {hasWords && !isPale && <Shade />}
        <View style={!isPale && styles.words}>
          {title ? (
            <Text variant={isPale ? 'label' : 'subtitle'} color="onPhoto" style={styles.lifted}>
              {title}
            </Text>
          ) : null}
          {caption ? (
            <Text variant="caption" color="onPhoto" numberOfLines={isPale ? 1 : 3} style={styles.lifted}>
              {caption}
            </Text>
          ) : null}
        </View>
      </View>
    </>
  );
  const style = [styles.card, { minHeight: height }, props.style];
  if (onPress && !label) {
    return (
      <Touchable onPress={onPress} style={style}>
        {content}
      </Touchable>
    );
  }
  return (
    <View style={style}>
      {content}
      {onPress && <Touchable aria-label={label} onPress={onPress} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

// The words on a photo are white in both schemes, so its ground is dark in both.
const styles = StyleSheet.create({
  card: { justifyContent: 'flex-end', borderRadius: radius.lg, overflow: 'hidden', backgroundColor: '#22403C' },
  credit: {
    position: 'absolute',
    top: space.sm,
    right: 10,
    maxWidth: '80%',
    paddingHorizontal: 7,
    borderRadius: radius.sm,
    backgroundColor: 'rgba(0, 0, 0, 0.6)',
  },
  plate: {
    alignSelf: 'flex-start',
    maxWidth: '90%',
    margin: 10,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radius.sm,
    backgroundColor: 'rgba(0, 0, 0, 0.7)',
  },
  lifted: { textShadowColor: 'rgba(0, 0, 0, 0.55)', textShadowOffset: { width: 0, height: 1 }, textShadowRadius: 6 },
  words: { paddingHorizontal: space.lg, paddingTop: 36, paddingBottom: 14 },
});
