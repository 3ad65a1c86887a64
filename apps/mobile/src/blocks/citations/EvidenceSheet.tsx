import type { Source, Support } from '@visual-ai-answer/contract';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Check from 'lucide-react-native/icons/check';
import Info from 'lucide-react-native/icons/info';
import { use, useState } from 'react';
import { Text as Run, View } from 'react-native';
import { openPage } from '../../platform/browser';
import { Button, Icon, makeStyles, Notice, NumberBadge, Sheet, space, Text } from '../../ui';
import { plainText } from '@visual-ai-answer/contract';
import type { Evidence } from './context';
import { SourceActionsContext } from './source-actions';
import { checksMade, dateAndLicence, markPassage } from './wording';

const CONTEXT_CHARS = 140;

function Passage({ source, marks }: { source: Source; marks: Support['marks'] }) {
  const styles = useStyles();
  const [whole, setWhole] = useState(false);
  const stretches = markPassage(source.passage, marks, whole ? undefined : CONTEXT_CHARS);
  const isCut = stretches.map(({ text }) => text).join('') !== source.passage;
  return (
    <View>
      <View style={styles.passage}>
        {source.passage ? (
          <Text selectable variant="passage">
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
        ) : null}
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

function Checks({ lines }: { lines: string[] }) {
  const styles = useStyles();
  const checked = lines.length > 0;
  const color = checked ? 'accent' : 'muted';
  return (
    <View style={styles.checks}>
      {(checked ? lines : ['The answer’s wording has not been compared with this passage']).map((line) => (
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

export function EvidenceSheet({ visible, evidence: { source, claim, quoted }, onClose }: Props) {
  const styles = useStyles();
  const actionsFor = use(SourceActionsContext);
  if (!source) {
    return (
      <Sheet visible={visible} onClose={onClose} title="No source for this">
        <Text variant="passage" style={[styles.passage, styles.unsourced]}>
          {plainText(claim?.text ?? '')}
        </Text>
        <Notice
          tone="warning"
          message="The AI wrote this, and none of this answer’s sources was found to say it. It may still be right; check it before you rely on it."
        />
      </Sheet>
    );
  }

  const support = claim?.support.find(({ n }) => n === source.n);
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
      <Passage source={source} marks={support?.marks ?? []} />
      <Checks lines={quoted ? ['Quoted from this passage'] : support ? checksMade(support) : []} />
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
  unsourced: { borderColor: colors.amber },
  marked: { color: colors.accent, backgroundColor: colors.tint },
  more: { alignSelf: 'flex-start', marginLeft: 5, marginBottom: -space.md },
  checks: { gap: 6 },
}));
