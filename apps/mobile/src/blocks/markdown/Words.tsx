import type { Span } from '@visual-ai-answer/contract';
import { Text as Run } from 'react-native';
import { openPage } from '../../platform/browser';
import { faces, fontUnits, makeStyles } from '../../ui';

const beforeUnit = /(\d) (?=(?:[kcmµ]?m[²³]?|[km]?g|ft|mi|mph|°[CF]|%|BCE?|AD|CE|[AP]M)(?![\w’'-]))/g;

/** A stretch of a text that has one style. */
export function Words({ kind, text, bold, italic, struck, href }: Extract<Span, { text: string }>) {
  const styles = useStyles();
  // A figure stays on the line of its unit.
  const words = kind === 'words' ? text.replace(beforeUnit, '$1\u00a0') : text;
  const face = kind === 'code' ? styles.code : bold ? styles.bold : italic && styles.italic;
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

const useStyles = makeStyles((colors) => ({
  bold: faces.semibold,
  italic: faces.italic,
  code: { ...faces.mono, fontSize: fontUnits(14.5), backgroundColor: colors.skeleton, borderRadius: 4 },
  struck: { textDecorationLine: 'line-through' },
  link: { color: colors.accent, textDecorationLine: 'underline' },
}));
