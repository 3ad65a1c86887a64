import { Text as Run } from 'react-native';
import { makeStyles, Text, type TextProps } from '../../ui';
import type { Stretch } from './wording';

/** A source's own words, with those marked that bear on a claim. */
export function MarkedWords({ stretches, ...props }: TextProps & { stretches: Stretch[] }) {
  const styles = useStyles();
  return (
    <Text variant="passage" {...props}>
      {stretches.map(({ text, marked }, index) =>
        marked ? (
          <Run key={index} testID="supporting-words" style={styles.marked}>
            {text}
          </Run>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

const useStyles = makeStyles((colors) => ({ marked: { color: colors.accent, backgroundColor: colors.tint } }));
