import { useWindowDimensions } from 'react-native';
import { useTextScale } from './fonts';

/** Narrower than this, a row that also holds a picture would leave its words a few letters a line. */
const CRAMPED_WIDTH = 260;

/** The size that the window would have if its text were of the usual size. */
export function useTextRoom() {
  const { width, height } = useWindowDimensions();
  const scale = useTextScale();
  return { width: width / scale, height: height / scale, isCramped: width / scale < CRAMPED_WIDTH };
}
