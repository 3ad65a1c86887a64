import type { Claim } from '@visual-ai-answer/contract';
import { View } from 'react-native';
import { Footnote, makeStyles, Sheet, space, Text } from '../../ui';
import type { Citing } from './context';
import { Objections } from './Objections';
import { claimInWords, reasonForDoubt } from './wording';

interface Props extends Pick<Citing, 'sources'> {
  visible: boolean;
  doubted: Claim[];
  onClose: () => void;
}

export function DoubtSheet({ visible, doubted, onClose, sources }: Props) {
  const styles = useStyles();
  return (
    <Sheet visible={visible} onClose={onClose} title="Not found in the sources">
      {doubted.map((claim, index) => (
        <View key={index} style={styles.doubt}>
          <View style={styles.claim}>
            <Text selectable variant="passage">
              {claimInWords(claim)}
            </Text>
            <Text variant="caption" color="muted">
              {reasonForDoubt(claim)}
            </Text>
          </View>
          <Objections claims={[claim]} sources={sources} />
        </View>
      ))}
      <Footnote text="The AI wrote this, and it may still be right. Check it before you rely on it." />
    </Sheet>
  );
}

const useStyles = makeStyles((colors) => ({
  doubt: { gap: space.md },
  claim: { gap: space.xs, paddingStart: 14, borderStartWidth: 3, borderColor: colors.amber },
}));
