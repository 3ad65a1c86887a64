import { attachmentOf } from '@visual-ai-answer/contract';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Check from 'lucide-react-native/icons/check';
import Info from 'lucide-react-native/icons/info';
import Phone from 'lucide-react-native/icons/phone';
import Scale from 'lucide-react-native/icons/scale';
import { use, useState } from 'react';
import { View } from 'react-native';
import { openPage } from '../../platform/browser';
import { call } from '../../platform/call';
import {
  Button,
  Icon,
  makeStyles,
  NumberBadge,
  Sheet,
  space,
  Text,
  textUnits,
  type ColorName,
  type Glyph,
} from '../../ui';
import { isPicture } from '../attachments/labels';
import { PageSheet } from '../attachments/PageSheet';
import type { Evidence } from './context';
import { MarkedWords } from './MarkedWords';
import { SourceActionsContext } from './source-actions';
import { checksMade, claimInWords, dateAndLicence, markPassage, passageFor } from './wording';

const CONTEXT_CHARS = 90;

/** It opens at the marked words, with the rest a tap away. */
function Passage(evidence: Evidence) {
  const { passage, marks } = passageFor(evidence);
  const styles = useStyles();
  const [whole, setWhole] = useState(false);
  const stretches = markPassage(passage, marks, whole ? undefined : CONTEXT_CHARS);
  const isCut = stretches.map(({ text }) => text).join('') !== passage;
  return (
    <View>
      <View style={styles.passage}>
        {passage ? <MarkedWords selectable stretches={stretches} /> : null}
        <Text variant="caption" color="muted">
          {dateAndLicence(evidence.source)}
        </Text>
      </View>
      {isCut && (
        <Button variant="plain" label="Show the whole passage" onPress={() => setWhole(true)} style={styles.more} />
      )}
    </View>
  );
}

interface Finding {
  lines: string[];
  icon: Glyph;
  color: ColorName;
  /** Anything else is said above the passage, where it cannot be missed. */
  isBorneOut?: boolean;
}

function findingOn({ source, claim, quoted, unchecked }: Evidence): Finding | undefined {
  if (claim?.conflict?.n === source.n)
    return { lines: [`This differs from the answer: “${claimInWords(claim)}”`], icon: Scale, color: 'warning' };
  const support = claim?.support.find(({ n }) => n === source.n);
  const lines = quoted ? ['Quoted from this passage'] : support ? checksMade(support) : [];
  if (lines.length > 0) return { lines, icon: Check, color: 'accent', isBorneOut: true };
  const unconfirmed = isPicture(source)
    ? 'This is what the AI saw in the photo, which cannot be checked'
    : 'The check has not confirmed that this passage says it';
  return unchecked ? { lines: [unconfirmed], icon: Info, color: 'muted' } : undefined;
}

function Checks({ lines, icon, color }: Finding) {
  const styles = useStyles();
  return (
    <View style={styles.checks}>
      {lines.map((line) => (
        <View key={line} style={styles.check}>
          <View style={styles.firstLine}>
            <Icon icon={icon} size={16} color={color} />
          </View>
          <Text variant="control" weight="regular" color={color} style={styles.fill}>
            {line}
          </Text>
        </View>
      ))}
    </View>
  );
}

interface Props {
  visible: boolean;
  evidence: Evidence;
  onClose: () => void;
}

export function EvidenceSheet({ visible, evidence, onClose }: Props) {
  const { source, phone } = evidence;
  const styles = useStyles();
  const actionsFor = use(SourceActionsContext);
  const finding = findingOn(evidence);
  const checked = finding && <Checks {...finding} />;
  if (attachmentOf(source))
    return <PageSheet visible={visible} evidence={evidence} checks={checked} onClose={onClose} />;
  const header = (
    <View style={styles.row}>
      <NumberBadge number={source.n} />
      <View style={styles.names}>
        <Text heading={2} variant="label" numberOfLines={3} style={styles.name}>
          {source.title}
        </Text>
        <Text variant="control" weight="regular" color="muted" numberOfLines={2} style={styles.name}>
          {source.publisher}
        </Text>
      </View>
    </View>
  );
  return (
    <Sheet visible={visible} onClose={onClose} title={`Source ${source.n}`} header={header}>
      {!finding?.isBorneOut && checked}
      <Passage {...evidence} />
      {finding?.isBorneOut && checked}
      {phone && <Button icon={Phone} label={`Call ${phone.text}`} onPress={() => call(phone.dial)} />}
      <Button
        variant="secondary"
        label="Open the source"
        trailingIcon={ArrowUpRight}
        onPress={() => openPage(source.url)}
      />
      {actionsFor?.(source, onClose)}
    </Sheet>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  fill: { flex: 1 },
  names: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.sm },
  name: { maxWidth: '100%' },
  passage: { gap: space.sm, paddingLeft: 14, borderLeftWidth: 3, borderColor: colors.accent },
  more: { alignSelf: 'flex-start', marginLeft: 5, marginBottom: -space.md },
  checks: { gap: 6 },
  check: { flexDirection: 'row', gap: space.sm },
  firstLine: { height: textUnits(20), justifyContent: 'center' },
}));
