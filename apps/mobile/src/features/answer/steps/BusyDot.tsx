import { makeStyles, Pulse } from '../../../ui';

export function BusyDot() {
  return <Pulse style={useStyles().dot} />;
}

const useStyles = makeStyles((colors) => ({
  dot: { width: 8, height: 8, borderRadius: 4, backgroundColor: colors.accent },
}));
