import { Image } from 'expo-image';
import Newspaper from 'lucide-react-native/icons/newspaper';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { usePictureUrl } from '../../data';
import { Icon, makeStyles } from '../../ui';

function Photo({ url }: { url: string }) {
  const uri = usePictureUrl(url);
  return (
    <Image
      source={{ uri }}
      accessibilityLabel=""
      contentPosition={{ top: '30%', left: '50%' }}
      style={StyleSheet.absoluteFill}
    />
  );
}

interface Props {
  url: string | null;
  style: StyleProp<ViewStyle>;
}

/** Holds its space with a tinted tile, which stays when there is no picture or it fails to load. */
export function StoryPicture({ url, style }: Props) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.tile, style]}>
      <Icon icon={Newspaper} size={24} color="accent" />
      {url ? <Photo url={url} /> : null}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  tile: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', backgroundColor: colors.tint },
}));
