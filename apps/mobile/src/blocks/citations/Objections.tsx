import { objectionsTo } from '@visual-ai-answer/contract';
import Scale from 'lucide-react-native/icons/scale';
import { Text as Run, View } from 'react-native';
import { faces, Icon, makeStyles, radius, Text, textUnits, Touchable } from '../../ui';
import type { Citing } from './context';

type Props = Pick<Citing, 'claims' | 'sources'> & Partial<Pick<Citing, 'open'>>;

/** What sources say against these claims. Given `open`, a tap opens the source at those words. */
export function Objections({ claims = [], sources, open }: Props) {
  const styles = useStyles();
  const Note = open ? Touchable : View;
  return objectionsTo(claims, sources).map(({ claim, source, lead, quote }) => (
    <Note key={quote} {...(open && { onPress: () => open({ source, claim }) })} style={styles.note}>
      <View style={styles.firstLine}>
        <Icon icon={Scale} size={17} color="warning" />
      </View>
      <Text variant="control" weight="regular" color="warning" style={styles.words}>
        <Run style={faces.semibold}>{lead}</Run> {quote}
      </Text>
    </Note>
  ));
}

const useStyles = makeStyles((colors) => ({
  note: {
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: 11,
    borderRadius: radius.md,
    backgroundColor: colors.warningTint,
  },
  firstLine: { height: textUnits(20), justifyContent: 'center' },
  words: { flex: 1 },
}));
