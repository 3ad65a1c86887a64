import { use } from 'react';
import { Platform, Pressable, Text as Run, type TextStyle } from 'react-native';
import { faces, fontUnits, haptics, makeStyles, radius, Text, textUnits, touchTarget } from '../../ui';
import { citationLabel } from '../attachments/labels';
import { BlockContext } from '../context';
import { CitingContext, type Evidence } from './context';
import { evidenceName } from './wording';

const DOT = 18;
const GAP = 3;
const REACH = (touchTarget - DOT) / 2;

// Together these keep a superscript on the line of its word.
const WORD_JOINER = '\u2060';
const unbroken = Platform.select({ web: { whiteSpace: 'nowrap' } as TextStyle });

/** The area that takes taps is 44 px, yet only the dot takes room in the line. */
function hitArea(follows: boolean) {
  // One that follows another reaches only to the right, so as not to cover its neighbour.
  const [left, right] = follows ? [0, REACH * 2] : [REACH, REACH];
  if (Platform.OS !== 'web')
    return { hitSlop: { top: REACH, bottom: REACH, left, right }, style: { paddingLeft: GAP } };
  const padding = { paddingVertical: REACH, paddingLeft: left, paddingRight: right };
  return { style: { ...padding, marginVertical: -REACH, marginLeft: GAP - left, marginRight: -right } };
}

export function Superscript({ follows, ...evidence }: Evidence & { follows: boolean }) {
  const { source, unchecked } = evidence;
  const styles = useStyles();
  const citing = use(CitingContext);
  const { isTinted } = use(BlockContext);
  const open = () => {
    haptics.select();
    citing?.open(evidence);
  };
  return (
    <Run style={unbroken}>
      {WORD_JOINER}
      <Pressable role="button" aria-label={evidenceName(evidence)} onPress={open} {...hitArea(follows)}>
        {({ pressed }) => (
          <Text
            variant="micro"
            color={unchecked ? 'muted' : 'accent'}
            selectable={false}
            style={[
              styles.dot,
              source.page !== undefined && styles.worded,
              isTinted && styles.onTint,
              unchecked && styles.unchecked,
              pressed && styles.pressed,
            ]}
          >
            {citationLabel(source)}
          </Text>
        )}
      </Pressable>
    </Run>
  );
}

const useStyles = makeStyles((colors) => ({
  dot: {
    ...faces.semibold,
    minWidth: textUnits(DOT),
    lineHeight: fontUnits(DOT - 2),
    ...Platform.select({ web: { top: -5 }, default: { overflow: 'hidden' } as const }),
    textAlign: 'center',
    paddingHorizontal: 2,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radius.pill,
    backgroundColor: colors.tint,
  },
  worded: { paddingHorizontal: 5 },
  onTint: { backgroundColor: colors.card },
  // Hollow, so that it differs in more than its colour.
  unchecked: { borderStyle: 'dashed', borderColor: colors.muted, backgroundColor: 'transparent' },
  pressed: { opacity: 0.6 },
}));
