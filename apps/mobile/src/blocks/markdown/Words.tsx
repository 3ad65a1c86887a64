import { use } from 'react';
import { Platform, Text as Run, type TextProps, type TextStyle } from 'react-native';
import { openPage } from '../../platform/browser';
import { faces, fontUnits, makeStyles } from '../../ui';
import { CitingContext, type Subject } from '../citations/context';
import { callableName, unfoundName } from '../citations/wording';
import { BlockContext } from '../context';
import type { WordsPiece } from './pieces';

const beforeUnit = /(\d) (?=(?:[kcmµ]?m[²³]?|[km]?g|k?Wh?|ft|mi|mph|°[CF]|%|BCE?|AD|CE|[AP]M)(?![\w’'-]))/g;
const blank = /(\[\p{L}[^[\]\n]{0,80}\])/u;

function Opener({ subject, ...props }: TextProps & { subject: Subject }) {
  const citing = use(CitingContext);
  return <Run role="link" onPress={() => citing?.open(subject)} {...props} />;
}

function Styled({ kind, text, bold, italic, struck, href }: WordsPiece) {
  const styles = useStyles();
  const { isDraft } = use(BlockContext);
  // A figure stays on the line of its unit.
  const joined = kind === 'words' ? text.replace(beforeUnit, '$1\u00a0') : text;
  const marked = (part: string, index: number) =>
    index % 2 ? (
      <Run key={index} style={styles.blank}>
        {part}
      </Run>
    ) : (
      part
    );
  const words = isDraft ? joined.split(blank).map(marked) : joined;
  const face =
    kind === 'code' ? styles.code : bold ? faces[isDraft ? 'serifBold' : 'semibold'] : italic && styles.italic;
  if (!face && !struck && !href) return words;
  return (
    <Run
      {...(href && { role: 'link', onPress: () => openPage(href) })}
      style={[face, struck && styles.struck, Boolean(href) && styles.link]}
    >
      {words}
    </Run>
  );
}

/** A stretch of a text that has one style. */
export function Words({ claim, callable, ...span }: WordsPiece) {
  const styles = useStyles();
  const words = <Styled {...span} />;
  if (callable) {
    return (
      <Opener subject={callable} aria-label={callableName(span.text)} style={styles.link}>
        {words}
      </Opener>
    );
  }
  return claim ? (
    <Opener subject={{ doubted: [claim] }} aria-label={unfoundName(span.text)} style={styles.unfound}>
      {words}
    </Opener>
  ) : (
    words
  );
}

const useStyles = makeStyles((colors) => ({
  unfound: {
    textDecorationLine: 'underline',
    textDecorationStyle: 'dotted',
    textDecorationColor: colors.amber,
    ...Platform.select({ web: { textDecorationThickness: 2, textUnderlineOffset: 4 } as TextStyle }),
  },
  italic: faces.italic,
  code: { ...faces.mono, fontSize: fontUnits(14.5), backgroundColor: colors.line, borderRadius: 4 },
  blank: { color: colors.warning, backgroundColor: colors.warningTint, borderRadius: 4 },
  struck: { textDecorationLine: 'line-through' },
  link: { color: colors.accent, textDecorationLine: 'underline' },
}));
