import { attachmentOf } from '@visual-ai-answer/contract';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Check from 'lucide-react-native/icons/check';
import Info from 'lucide-react-native/icons/info';
import { use, useState } from 'react';
import { View } from 'react-native';
import { openPage } from '../../platform/browser';
import { Button, Icon, makeStyles, NumberBadge, Sheet, space, Text } from '../../ui';
import { isPicture } from '../attachments/labels';
import { PageSheet } from '../attachments/PageSheet';
import type { Evidence } from './context';
import { MarkedWords } from './MarkedWords';
import { SourceActionsContext } from './source-actions';
import { checksMade, dateAndLicence, markPassage, passageFor } from './wording';

const CONTEXT_CHARS = 90;

/** It opens at the marked words, with the rest a tap away. */
function Passage({ source, claim }: Evidence) {
  const { passage, marks } = passageFor(source, claim);
  const styles = useStyles();
  const [whole, setWhole] = useState(false);
  const stretches = markPassage(passage, marks, whole ? undefined : CONTEXT_CHARS);
  const isCut = stretches.map(({ text }) => text).join('') !== passage;
  return (
    <View>
      <View style={styles.passage}>
        {passage ? <MarkedWords selectable stretches={stretches} /> : null}
        <Text variant="caption" color="muted">
          {dateAndLicence(source)}
        </Text>
      </View>
      {isCut && (
        <Button variant="plain" label="Show the whole passage" onPress={() => setWhole(true)} style={styles.more} />
      )}
    </View>
  );
}

function Checks({ lines, source }: { lines: string[] } & Pick<Evidence, 'source'>) {
  const styles = useStyles();
  const checked = lines.length > 0;
  const color = checked ? 'accent' : 'muted';
  const unconfirmed = isPicture(source)
    ? 'This is what the AI saw in the photo, which cannot be checked'
    : 'The check has not confirmed that this passage says it';
  return (
    <View style={styles.checks}>
      {(checked ? lines : [unconfirmed]).map((line) => (
        <View key={line} style={styles.row}>
          <Icon icon={checked ? Check : Info} size={16} color={color} />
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

export function EvidenceSheet({ visible, evidence: { source, claim, quoted, unchecked }, onClose }: Props) {
  const styles = useStyles();
  const actionsFor = use(SourceActionsContext);
  const support = claim?.support.find(({ n }) => n === source.n);
  const checks = quoted ? ['Quoted from this passage'] : support ? checksMade(support) : [];
  const checked = (checks.length > 0 || unchecked) && <Checks lines={checks} source={source} />;
  if (attachmentOf(source))
    return <PageSheet visible={visible} evidence={{ source, claim }} checks={checked} onClose={onClose} />;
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
      <Passage source={source} claim={claim} />
      {checked}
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
}));
