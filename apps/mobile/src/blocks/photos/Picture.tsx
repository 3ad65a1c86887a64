import type { CaptionedPhoto } from '@visual-ai-answer/contract';
import { Image } from 'expo-image';
import ImageIcon from 'lucide-react-native/icons/image';
import { useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { usePictureUrl } from '../../data';
import { Icon, makeStyles, PhotoCard } from '../../ui';

/** A picture that would lose more than this share of its height is shown whole, over a blur of itself. */
const MOST_CROPPED = 0.4;

interface Props extends CaptionedPhoto {
  width: number;
  height: number;
  /** What it shows, for screen readers. */
  name?: string;
  /** Too small to carry its credit, which must then stand beside it. */
  isThumbnail?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A photo in a frame of about this width, which keeps its size whatever the photo's. */
export function Picture({
  photo,
  title,
  caption,
  width,
  height,
  name = title ?? caption,
  isThumbnail,
  ...props
}: Props) {
  const styles = useStyles();
  const uri = usePictureUrl(photo.url);
  const [failedUri, setFailedUri] = useState<string>();
  const isTall = photo.width / photo.height < (width / height) * (1 - MOST_CROPPED);
  const ground =
    failedUri === uri ? (
      <View style={[styles.ground, styles.missing]}>
        <Icon icon={ImageIcon} size={28} color="muted" />
      </View>
    ) : (
      <View style={[styles.ground, photo.isCutOut && styles.white]}>
        {isTall && !photo.isCutOut && (
          <Image source={{ uri }} accessibilityLabel="" blurRadius={24} style={styles.blur} />
        )}
      </View>
    );
  return (
    <PhotoCard
      {...props}
      {...{ uri, title, height }}
      // Two lines would cover much of a narrow picture.
      caption={isTall && title ? undefined : caption}
      credit={isThumbnail ? undefined : photo.credit}
      artwork={ground}
      fit={isTall || photo.isCutOut ? 'contain' : 'cover'}
      isPale={photo.isCutOut}
      label={name ? `Open the photo full screen: ${name}` : 'Open the photo full screen'}
      onFailed={setFailedUri}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  ground: { flex: 1, backgroundColor: colors.skeleton },
  white: { backgroundColor: colors.onPhoto },
  missing: { alignItems: 'center', justifyContent: 'center' },
  blur: { ...StyleSheet.absoluteFill, transform: [{ scale: 1.3 }] },
}));
