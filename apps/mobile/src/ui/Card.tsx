import { View, type ViewProps } from 'react-native';
import { makeStyles } from './theme';
import { radius, space } from './tokens';

export function Card({ padded = true, style, ...props }: ViewProps & { padded?: boolean }) {
  const styles = useStyles();
  return <View {...props} style={[styles.card, padded && styles.padded, style]} />;
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = makeStyles((colors) => ({
  card: {
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  padded: { padding: space.lg },
  divider: { height: 1, backgroundColor: colors.line },
}));
